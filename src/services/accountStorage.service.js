// What the phone keeps for the signed-in account: mirrored lists, drafts and queues. Sign-out wipes it.
import { device } from '../context/handedIn';

const ROOT = 'account:';

// Null while nobody is signed in, so that a late write cannot outlive the wipe.
let prefix = null;

const keysStartingWith = async (start) =>
    (await device.storage.getAllKeys()).filter((key) => key.startsWith(start));

export const openAccountStorage = (account) => {
    prefix = `${ROOT}${account.employeeId}:`;
};

export const wipeAccountStorage = async () => {
    prefix = null;
    await device.storage.removeMany(await keysStartingWith(ROOT));
};

export const readStored = async (name) => prefix && JSON.parse(await device.storage.getItem(prefix + name));

/** Gives `[name, value]` for every entry whose name begins with `start`. */
export const readAllStored = async (start) => {
    const own = prefix;
    const entries = own ? await device.storage.getMany(await keysStartingWith(own + start)) : {};
    return Object.entries(entries).map(([key, json]) => [key.slice(own.length), JSON.parse(json)]);
};

export const writeStored = async (name, value) =>
    prefix && device.storage.setItem(prefix + name, JSON.stringify(value));

export const removeStored = async (...names) =>
    prefix && device.storage.removeMany(names.map((name) => prefix + name));

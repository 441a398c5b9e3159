// A browser has no keystore, so its entries go to localStorage.
import { phoneName } from '../phoneName';

const PREFIX = `${phoneName}:keystore:`;

export const keystore = {
    read: async (name) => JSON.parse(localStorage.getItem(PREFIX + name)),
    write: async (name, value) => localStorage.setItem(PREFIX + name, JSON.stringify(value)),
    remove: async (name) => localStorage.removeItem(PREFIX + name),
    clear: async () =>
        Object.keys(localStorage)
            .filter((key) => key.startsWith(PREFIX))
            .forEach((key) => localStorage.removeItem(key)),
};

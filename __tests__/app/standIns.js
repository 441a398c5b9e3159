// What the tests hand the app in place of the adapters that need native code.
import { DatePicker } from '../../src/device/DatePicker';
import { identity } from '../../src/device/identity';
import { openSettings } from '../../src/device/openSettings';
import { pushGateway } from '../../src/device/pushGateway';

const nothing = async () => {};

const inMemory = () => {
    const items = new Map();
    const getItem = (key) => items.get(key) ?? null;
    return {
        getItem: async (key) => getItem(key),
        getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, getItem(key)])),
        getAllKeys: async () => [...items.keys()],
        setItem: async (key, value) => items.set(key, value),
        removeMany: async (keys) => keys.forEach((key) => items.delete(key)),
    };
};

const keystoreOn = ({ getItem, getAllKeys, setItem, removeMany }) => ({
    read: getItem,
    write: setItem,
    remove: (name) => removeMany([name]),
    clear: () => getAllKeys().then(removeMany),
});

/** A new phone, which is online and stands at `{ lat, lng }`. */
export const newDevice = ({ lat, lng }) => ({
    DatePicker,
    identity,
    openSettings,
    pushGateway,
    storage: inMemory(),
    keystore: keystoreOn(inMemory()),
    network: { watch: () => nothing },
    deviceLock: { isAvailable: async () => true, unlock: async () => true },
    alerts: {
        askOnce: nothing,
        areBlocked: async () => false,
        show: nothing,
        dismiss: nothing,
        dismissAll: nothing,
        onPress: () => nothing,
    },
    location: {
        permission: async () => 'granted',
        watch: (onFix) => {
            const timer = setTimeout(() =>
                onFix({ lat, lng, accuracyM: 10, mocked: false, takenAt: Date.now() }),
            );
            return () => clearTimeout(timer);
        },
    },
});

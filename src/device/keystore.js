// The phone's secure keystore, holding JSON values by name.
import {
    ACCESSIBLE,
    STORAGE_TYPE,
    getAllGenericPasswordServices,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
} from 'react-native-keychain';

const PREFIX = 'staffroom.';

export const keystore = {
    /** An entry that cannot be decrypted, as after a restore to another phone, counts as missing. */
    read: async (name) => {
        const entry = await getGenericPassword({ service: PREFIX + name }).catch(() => false);
        return entry ? JSON.parse(entry.password) : null;
    },

    write: async (name, value) => {
        await setGenericPassword(name, JSON.stringify(value), {
            service: PREFIX + name,
            accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
            storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
        });
    },

    remove: async (name) => {
        await resetGenericPassword({ service: PREFIX + name });
    },

    clear: async () => {
        const services = await getAllGenericPasswordServices();
        const own = services.filter((service) => service.startsWith(PREFIX));
        await Promise.all(own.map((service) => resetGenericPassword({ service })));
    },
};

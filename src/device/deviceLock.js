// The phone's own lock: face, fingerprint or passcode. Android 10 and older offer no passcode here.
import Biometrics from 'react-native-biometrics';

const biometrics = new Biometrics({ allowDeviceCredentials: true });

export const deviceLock = {
    isAvailable: async () => (await biometrics.isSensorAvailable()).available,

    /** Gives false when the person cancels, and rejects when the phone refuses, as after too many tries. */
    unlock: async ({ reason, cancelLabel }) =>
        (await biometrics.simplePrompt({ promptMessage: reason, cancelButtonText: cancelLabel })).success,
};

// How this phone is named in a list of sessions and in an approval prompt.
import { Platform } from 'react-native';

const deviceName = () =>
    Platform.OS === 'android'
        ? `${Platform.constants.Model}, Android ${Platform.constants.Release}`
        : `${Platform.isPad ? 'iPad' : 'iPhone'}, ${Platform.constants.systemName} ${Platform.Version}`;

export const identity = {
    describe: () => ({
        deviceName: deviceName(),
        timezone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    }),
};

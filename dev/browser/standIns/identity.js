// Names the browser as a phone would name itself.
import { phoneName } from '../phoneName';

export const identity = {
    describe: () => ({
        deviceName: `Browser (${phoneName})`,
        timezone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    }),
};

// The browser's file chooser, in place of the phone's photo picker.
import { files } from './files';

export const imagePicker = {
    pick: async () => (await files.pick({ mostBytes: Infinity }))?.data ?? null,
};

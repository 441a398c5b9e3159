// What the entry point hands in: the device's adapters (see src/device) and the Firebase connection.

export const device = {};
export const firebase = {};

export const handIn = (outside) => {
    Object.assign(device, outside.device);
    Object.assign(firebase, outside.firebase);
};

export const seedUpdates = async () => {};

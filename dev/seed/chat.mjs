export const seedChat = async () => {};

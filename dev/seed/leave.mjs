export const seedLeave = async () => {};

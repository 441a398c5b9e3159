export const seedSecurity = async () => {};

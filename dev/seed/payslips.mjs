export const seedPayslips = async () => {};

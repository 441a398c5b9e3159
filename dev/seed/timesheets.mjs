export const seedTimesheets = async () => {};

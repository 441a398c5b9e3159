export const seedAttendance = async () => {};

// Attendance: clocking, corrections and sites.
export { recordClockEvent } from './clock.js';
export { correctAttendance, requestCorrection, withdrawCorrection } from './corrections.js';
export { deleteSite, saveSite } from './sites.js';

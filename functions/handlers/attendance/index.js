// Attendance's actions.
export { recordClockEvent } from './clock.js';
export { deleteSite, saveSite } from './sites.js';

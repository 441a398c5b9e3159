// Leave: requests, balances, types, public holidays and who is out.
export { adjustLeaveBalance } from './adjust.js';
export { deleteHolidayCalendar, saveHolidayCalendar } from './calendars.js';
export { cancelOwnLeave, revokeLeave } from './cancel.js';
export { removeHoliday, saveHolidays } from './holidays.js';
export { listHolidayRegions, listPublicHolidays } from './publicHolidays.js';
export { recordLeave, applyForLeave } from './submit.js';
export { saveLeaveType } from './types.js';
export { listTeamOnLeave, listWhoIsOut } from './whoIsOut.js';

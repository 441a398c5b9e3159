// Filling in timesheets. The approvals inbox decides them.
export { saveTimesheet, submitTimesheet } from './fillIn.js';

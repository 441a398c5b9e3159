// The timesheets' actions.
export { saveTimesheet, submitTimesheet } from './fillIn.js';

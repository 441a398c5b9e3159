export { saveTimesheet, submitTimesheet } from './fillIn.js';

// Valid calls of the timesheets' actions.
import { byNewcomer, thisWeek } from './setUp.mjs';

export const saveTimesheet = byNewcomer(thisWeek);

export const submitTimesheet = byNewcomer(thisWeek);

// Valid calls of the timesheets' actions.
import { randomUUID } from 'node:crypto';
import { byNewcomer, thisWeek } from './setUp.mjs';

const firstDraft = () => ({ ...thisWeek(), draft: { id: randomUUID(), basedOn: 0 } });

export const saveTimesheet = byNewcomer(firstDraft);

export const submitTimesheet = byNewcomer(firstDraft);

// Valid calls of the actions of month end, exports and the audit log.
import { randomUUID } from 'node:crypto';
import { addDays, addMonths, monthOf } from '../../functions/domain/days.js';
import { actFreely, byEmployee, byHr, create, today } from './setUp.mjs';

const lastMonth = () => ({ month: addMonths(monthOf(today()), -1) });

// Long ago, so that closing it stands in the way of no other call.
const oldMonth = () => ({ month: addMonths(monthOf(today()), -36) });

const kind = 'attendance';

export const listConcerns = byHr();

export const reviewMonth = byHr(lastMonth);

export const compareTimesheets = byHr(lastMonth);

export const closeMonth = byHr(async ({ hr }) => {
    await actFreely(hr, 'reopenMonth', { ...oldMonth(), reason: 'A late correction' });
    return oldMonth();
});

export const reopenMonth = byHr(async ({ hr }) => {
    await actFreely(hr, 'closeMonth', oldMonth());
    return { ...oldMonth(), reason: 'A late correction' };
});

export const startExport = byHr(() => ({ id: randomUUID(), kind, ...lastMonth() }));

export const readExportPart = byHr(async ({ hr }) => ({
    id: await create(hr, 'startExport', { kind, ...lastMonth() }),
    kind,
}));

export const searchAuditLog = byHr(() => ({ from: addDays(today(), -30), to: addDays(today(), 1) }));

export const listOwnChanges = byEmployee();

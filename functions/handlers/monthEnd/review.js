// A month's loose ends.
import { addMonths, firstDayOf, lastDayOf } from '../../domain/days.js';
import {
    comparisonInput,
    disagreeingDays,
    missingClockOutsIn,
    monthInput,
} from '../../domain/monthEnd/closing.js';
import { HR } from '../../domain/roles.js';
import { peopleMissingClockOuts } from '../../domain/sources/attendance.js';
import { approvalsWaitingIn, handedInTimesheets } from '../../domain/sources/monthEnd.js';
import { weekStartsOf } from '../../domain/timesheets/week.js';
import { db } from '../../lib/admin.js';
import { readPage } from '../../lib/pages.js';
import { readList } from '../../lib/store.js';
import { todayOf } from '../../lib/zone.js';
import { readById } from './records.js';

export const readMissingClockOuts = async ({ tx = db, org, input: { month } }, today) => {
    const [until] = [today, firstDayOf(addMonths(month, 1))].sort();
    const source = peopleMissingClockOuts({ orgId: org.id, today: until });
    const people = await readList(tx, { ...source, limit: null, select: ['fullName', 'photoUrl', 'clock'] });
    return missingClockOutsIn(month, people);
};

export const reviewMonth = {
    access: HR,
    input: monthInput,
    transaction: false,
    run: async (context) => {
        const { org, input } = context;
        const days = { from: firstDayOf(input.month), to: lastDayOf(input.month) };
        const [missingClockOuts, approvals] = await Promise.all([
            readMissingClockOuts(context, todayOf(context)),
            readList(db, approvalsWaitingIn({ orgId: org.id, ...days })),
        ]);
        return { missingClockOuts, approvals };
    },
};

/** Goes through a page of the month's timesheets, and gives the weeks that disagree with the clock. */
export const compareTimesheets = {
    access: HR,
    input: comparisonInput,
    transaction: false,
    run: async ({ org, input: { month, after } }) => {
        const source = handedInTimesheets({ orgId: org.id, weekStarts: weekStartsOf(month) });
        const { items: weeks, next } = await readPage(source, after);
        const ownersOf = (some) => some.map(({ employeeId }) => employeeId);

        const months = await readById(ownersOf(weeks), (id) => org.employee(id, 'attendanceMonths', month));
        const differing = weeks
            .map((week) => ({ ...week, days: disagreeingDays(month, week, months.get(week.employeeId)) }))
            .filter(({ days }) => days.length > 0);

        const people = await readById(ownersOf(differing), org.employee, ['fullName', 'photoUrl']);
        const items = differing.map(({ id, dayTotals, ...week }) => ({
            ...week,
            ...people.get(week.employeeId),
        }));
        return { items, next };
    },
};

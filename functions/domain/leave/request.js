// What may be requested and cancelled. The form runs these rules while dates are picked, and the server again.
import * as v from 'valibot';
import { demandOpenMonths } from '../closedMonths.js';
import { yearOf } from '../days.js';
import { day, flag, id, optional, text } from '../input.js';
import { refuse } from '../refusal.js';
import { firstOverdraft, openYears } from './balance.js';
import { daysIn, firstOverlap, holdsDays, rebook } from './books.js';

const reason = text(500);

export const leaveRequestInput = v.object({
    id,
    leaveTypeId: id,
    startDate: day,
    endDate: day,
    startHalf: flag,
    endHalf: flag,
    reason: optional(reason),
});

export const recordedLeaveInput = v.object({ ...leaveRequestInput.entries, employeeId: id });

export const revocationInput = v.object({ id, employeeId: id, comment: reason });

export const demandOpenDates = (organization, { startDate, endDate }) =>
    demandOpenMonths(organization, { from: startDate, to: endDate, field: 'startDate' });

export const demandEmployed = (employee, { startDate, portions }) => {
    if (startDate < employee.startDate) {
        refuse('leave.beforeStart', 'startDate', { date: employee.startDate });
    }
    if (Object.keys(portions).some((date) => date > employee.leftOn)) {
        refuse('leave.afterLeaving', 'endDate', { date: employee.leftOn });
    }
};

const demandBookableDates = ({ organization, employee, books, today }, request) => {
    const years = openYears(today);
    if (yearOf(request.startDate) < years[0]) {
        refuse('leave.tooEarly', 'startDate', { year: years[0] });
    }
    if (yearOf(request.endDate) > years.at(-1)) {
        refuse('leave.tooFarAhead', 'endDate', { year: years.at(-1) });
    }
    demandEmployed(employee, request);
    demandOpenDates(organization, request);
    const date = firstOverlap(books, request);
    if (date) {
        refuse('leave.overlap', 'startDate', { date });
    }
};

/** Refuses a counted request that this `employee` cannot book of this `type`. */
export const demandBookable = (situation, request) => {
    const { employee, type, books, today } = situation;
    if (type.retired) {
        refuse('leave.retiredType', 'leaveTypeId');
    }
    demandBookableDates(situation, request);
    const { ledger } = rebook(books, null, { ...request, status: 'pending' });
    const short = firstOverdraft({ employee, type, today }, books.ledger, ledger);
    if (short) {
        const { year, left } = short;
        const needed = daysIn(request, year);
        // A year can also fall short by losing days that were to be carried into it.
        const code = needed > Math.max(0, left) ? 'leave.overBalance' : 'leave.carryOverSpent';
        refuse(code, null, { year, count: needed, left: Math.max(0, left) });
    }
};

export const mayCancel = (request, today) =>
    request.status === 'pending' || (holdsDays(request) && request.startDate > today);

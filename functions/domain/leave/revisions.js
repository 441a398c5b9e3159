// How booked leave follows a change of holidays, or a leaver's last day. Closed months stay as they are.
// A revision is `{ dates, days, change }`, where `change` holds the request's new fields, or null for nothing.
// A request's `waivedDates` are those that only a holiday keeps free.
import { closedMonthIn } from '../closedMonths.js';
import { scheduleOf } from '../workdays.js';
import { chargedDatesOf, firstOverlap, holdsDays } from './books.js';
import { portionsOn } from './count.js';
import { sumDays } from './days.js';

/** Cancelled by a revision that left it no days. A request that a person cancels keeps its count. */
export const hasLapsed = (request) => request.days === 0;

const revisionOf = (request, dates, { chargedDates, ...fields }) => {
    if (dates.length === 0) {
        return null;
    }
    const portions = portionsOn(request, chargedDates);
    const days = sumDays(Object.values(portions));
    const standing = request.approverId ? 'approved' : 'pending';
    return {
        dates,
        days: Math.abs(days - request.days),
        change: { ...fields, portions, days, status: days > 0 ? standing : 'cancelled' },
    };
};

const openAmong = (organization, dates) => dates.filter((date) => !closedMonthIn(organization, date)).sort();

const except = (dates, others) => dates.filter((date) => !others.includes(date));

/** For those of the added `dates` that are now holidays of the request's employee. */
export const holidayRefundOf = (request, { dates, ...records }) => {
    const { holidays } = scheduleOf(records);
    const charged = chargedDatesOf(request);
    const freed = openAmong(records.organization, dates).filter(
        (date) => charged.includes(date) && date in holidays,
    );
    return revisionOf(request, freed, {
        chargedDates: except(charged, freed),
        waivedDates: [...(request.waivedDates ?? []), ...freed],
    });
};

/**
 * For those of the removed `dates` that are no longer the employee's holidays, whatever is left of the balance.
 * A lapsed request comes back, unless the `books` show other leave in its place.
 */
export const holidayChargeOf = (request, { dates, books, ...records }) => {
    if (hasLapsed(request) ? firstOverlap(books, request) : !holdsDays(request)) {
        return null;
    }
    const { holidays } = scheduleOf(records);
    const isAfterLeaving = (date) => date > records.employee.leftOn || date > request.releasedAfter;
    const due = openAmong(records.organization, dates).filter(
        (date) => request.waivedDates.includes(date) && !(date in holidays) && !isAfterLeaving(date),
    );
    return revisionOf(request, due, {
        chargedDates: [...chargedDatesOf(request), ...due],
        waivedDates: except(request.waivedDates, due),
    });
};

export const leaverRefundOf = (request, { organization, employee: { leftOn } }) => {
    const charged = chargedDatesOf(request);
    const freed = openAmong(organization, charged).filter((date) => date > leftOn);
    return revisionOf(request, freed, { chargedDates: except(charged, freed), releasedAfter: leftOn });
};

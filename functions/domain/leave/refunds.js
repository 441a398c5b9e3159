// What booked leave gets back for dates that are no longer working days. A refund is `{ dates, days, change }`,
// where `change` holds the request's new fields, or null for nothing. Closed months stay as they are.
import { closedMonthIn } from '../closedMonths.js';
import { scheduleOf } from '../workdays.js';
import { holdsDays } from './books.js';
import { sumDays } from './days.js';

const refundOf = (request, organization, isFree) => {
    const isRefunded = (date) => isFree(date) && !closedMonthIn(organization, date);
    const dates = Object.keys(request.portions).filter(isRefunded).sort();
    if (!holdsDays(request) || dates.length === 0) {
        return null;
    }
    const portions = Object.fromEntries(
        Object.entries(request.portions).filter(([date]) => !isRefunded(date)),
    );
    const days = sumDays(Object.values(portions));
    return {
        dates,
        days: request.days - days,
        change: { portions, days, status: days > 0 ? request.status : 'cancelled' },
    };
};

/** For those of the added `dates` that are now holidays of the request's employee. */
export const holidayRefundOf = (request, { dates, ...records }) => {
    const { holidays } = scheduleOf(records);
    return refundOf(request, records.organization, (date) => dates.includes(date) && date in holidays);
};

export const leaverRefundOf = (request, { organization, employee }) =>
    refundOf(request, organization, (date) => date > employee.leftOn);

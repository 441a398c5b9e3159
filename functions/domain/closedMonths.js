// A closed month's attendance, leave and timesheets cannot change.
import { monthOf } from './days.js';
import { refuse } from './refusal.js';

/** The first closed month that the days from `from` to `to` touch, if any. */
export const closedMonthIn = (organization, from, to = from) =>
    organization.closedMonths.find((month) => month >= monthOf(from) && month <= monthOf(to));

export const demandOpenMonths = (organization, { from, to, field }) => {
    const month = closedMonthIn(organization, from, to);
    if (month) {
        refuse('monthClosed', field, { month });
    }
};

// A person's leave ledger: one small document for all their years, so that any balance costs one read.
// `years[year][leaveTypeId]` is `{ used, pending, opening }`. Each change gives a new ledger.
import { sumDays } from './days.js';

const EMPTY = { years: {}, adjustments: [] };

export const totalsOf = (ledger, leaveTypeId, year) =>
    ledger?.years[year]?.[leaveTypeId] ?? { used: 0, pending: 0, opening: null };

export const adjustmentsOf = (ledger, leaveTypeId, year) =>
    (ledger ?? EMPTY).adjustments.filter((each) => each.leaveTypeId === leaveTypeId && each.year === year);

const withTotals = (ledger, { leaveTypeId, year }, change) => {
    const { years, adjustments } = ledger ?? EMPTY;
    const totals = { ...totalsOf(ledger, leaveTypeId, year), ...change };
    return { adjustments, years: { ...years, [year]: { ...years[year], [leaveTypeId]: totals } } };
};

/** Adds `days`, which may be negative, to the `used` or `pending` column. */
export const withBookedDays = (ledger, { column, days, ...key }) =>
    withTotals(ledger, key, {
        [column]: sumDays([totalsOf(ledger, key.leaveTypeId, key.year)[column], days]),
    });

/** The `days` brought from another system stand in for that year's allowance and carry-over. */
export const withOpeningBalance = (ledger, { days, ...key }) => withTotals(ledger, key, { opening: days });

export const withAdjustment = (ledger, adjustment) => {
    const { years, adjustments } = ledger ?? EMPTY;
    return { years, adjustments: [...adjustments, adjustment] };
};

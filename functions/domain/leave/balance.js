// Balances. A person's ledger stores only what happened: days used and pending, opening balances and
// adjustments. What they are entitled to is worked out from it, so a new year needs no scheduled job.
import { daysApart, yearOf } from '../days.js';
import { addedOnOf } from '../people/employment.js';
import { sumDays } from './days.js';
import { adjustmentsOf, totalsOf } from './ledger.js';
import { termsOf, typesOf } from './types.js';

/** A first or last year is prorated by calendar days, to the nearest half day. */
const proratedDays = (annualDays, year, { startDate, leftOn }) => {
    const [first, last] = [`${year}-01-01`, `${year}-12-31`];
    const employed = daysApart(startDate > first ? startDate : first, leftOn < last ? leftOn : last) + 1;
    const share = Math.max(0, employed) / (daysApart(first, last) + 1);
    return Math.min(annualDays, Math.round(annualDays * share * 2) / 2);
};

// Of a year before the type or the person was on record, nobody knows how much was taken.
const firstYearOnRecord = ({ type, employee }) => Math.max(type.firstYear, yearOf(addedOnOf(employee)));

const carriedInto = ({ year, ...account }) => {
    const { carryOverCap } = termsOf(account.type, year - 1);
    if (carryOverCap === 0 || year <= firstYearOnRecord(account)) {
        return [];
    }
    const unused = balanceOf({ ...account, year: year - 1 }).left;
    return unused > 0 ? [{ kind: 'carriedOver', days: Math.min(unused, carryOverCap), unused }] : [];
};

const grantedLines = (account) => {
    const { type, year } = account;
    const { startDate, leftOn } = account.employee;
    const { annualDays } = termsOf(type, year);
    const lines = [{ kind: 'allowance', days: annualDays }];
    const cutTo = (span) =>
        sumDays([proratedDays(annualDays, year, span), ...lines.map(({ days }) => -days)]);
    if (startDate > `${year}-01-01`) {
        lines.push({ kind: 'prorated', days: cutTo({ startDate }), startDate });
    }
    if (leftOn < `${year}-12-31`) {
        lines.push({ kind: 'afterLeaving', days: cutTo({ startDate, leftOn }), leftOn });
    }
    return [...lines, ...carriedInto(account)];
};

/**
 * One person's balance of one type in one year; `ledger` is null until something is booked.
 * `lines`, each `{ kind, days }`, add up to `entitled`. An uncapped type has no `entitled` or `left`.
 */
export const balanceOf = (account) => {
    const { ledger, employee, type, year } = account;
    const { used, pending, opening } = totalsOf(ledger, type.id, year);
    const booked = { employeeId: employee.id, leaveTypeId: type.id, year, used, pending };
    if (termsOf(type, year).uncapped) {
        return { ...booked, uncapped: true, entitled: null, left: null, lines: [] };
    }
    const lines = [
        ...(opening === null ? grantedLines(account) : [{ kind: 'opening', days: opening }]),
        ...adjustmentsOf(ledger, type.id, year).map((adjustment) => ({ kind: 'adjustment', ...adjustment })),
    ];
    const entitled = sumDays(lines.map(({ days }) => days));
    return { ...booked, uncapped: false, entitled, left: sumDays([entitled, -used, -pending]), lines };
};

/** The year's balances, each with its type's `name`. A retired type counts only where it has bookings. */
export const balancesOf = ({ leaveTypes, ledger, employee, year }) =>
    typesOf(leaveTypes).flatMap((type) => {
        const balance = { ...balanceOf({ ledger, employee, type, year }), name: type.name };
        return type.retired && balance.used + balance.pending === 0 ? [] : [balance];
    });

/** Leave can be booked, and balances adjusted, in last year, this year and next. */
export const openYears = (today) => [-1, 0, 1].map((step) => yearOf(today) + step);

/** The first balance, as it stood `before`, that the ledger `after` takes below zero or further below. */
export const firstOverdraft = ({ employee, type, today }, before, after) =>
    openYears(today)
        .map((year) => balanceOf({ ledger: before, employee, type, year }))
        .find(
            ({ year, left, uncapped }) =>
                !uncapped && balanceOf({ ledger: after, employee, type, year }).left < Math.min(0, left),
        );

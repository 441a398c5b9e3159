// The days of a holiday calendar.
import { isDeepStrictEqual } from 'node:util';
import { itemOf, itemsOf } from '../../domain/catalog.js';
import { HOUR } from '../../domain/days.js';
import { sumDays } from '../../domain/leave/days.js';
import { MOST_HOLIDAYS, holidayKeyInput, holidaysInput } from '../../domain/leave/holidays.js';
import { found, refuse } from '../../domain/refusal.js';
import { HR } from '../../domain/roles.js';
import { audit } from '../../lib/audit.js';
import { putCatalogItem } from '../../lib/catalog.js';
import { readsHolidays } from './calendars.js';
import { findAffected, payRefunds } from './refunds.js';

const MOST_LISTED = 50;

const without = (days, date) => Object.fromEntries(Object.entries(days).filter(([each]) => each !== date));

const storeDays = (context, calendar, days) => {
    if (!isDeepStrictEqual(calendar.days, days)) {
        putCatalogItem(context, 'holidays', { ...calendar, days });
        audit(context, {
            kind: 'leave.holidaysChanged',
            label: calendar.name,
            before: calendar.days,
            after: days,
        });
    }
};

const summaryOf = (affected) => ({
    total: affected.length,
    people: affected
        .map(({ employee, refunds }) => ({
            id: employee.id,
            fullName: employee.fullName,
            photoUrl: employee.photoUrl,
            dates: refunds.flatMap(({ dates }) => dates).sort(),
            days: sumDays(refunds.map(({ days }) => days)),
        }))
        .sort((a, b) => a.fullName.localeCompare(b.fullName))
        .slice(0, MOST_LISTED),
});

/**
 * Where leave is booked over the holidays, saves nothing and answers who is `affected`, until it is
 * called again as `confirmed`. Repeating a call finishes any refund that was interrupted.
 */
export const saveHolidays = {
    access: HR,
    input: holidaysInput,
    reads: readsHolidays,
    limit: { count: 300, per: HOUR },
    run: async (context) => {
        const { input, docs, afterCommit } = context;
        const calendar = found(itemOf(docs.holidays, input.calendarId), 'calendarId');
        const added = Object.fromEntries(input.holidays.map(({ date, name }) => [date, name]));
        const days = { ...without(calendar.days, input.replaces), ...added };
        const items = { ...docs.holidays.items, [calendar.id]: { ...calendar, days } };
        const change = { holidays: { ...docs.holidays, items }, dates: Object.keys(added) };
        if (itemsOf(change.holidays).flatMap((each) => Object.keys(each.days)).length > MOST_HOLIDAYS) {
            refuse('tooMany', null, { limit: MOST_HOLIDAYS });
        }
        const unconfirmed = input.confirmed ? [] : await findAffected(context, change);
        if (unconfirmed.length > 0) {
            return { affected: summaryOf(unconfirmed) };
        }
        storeDays(context, calendar, days);
        // Looking again after the commit also finds leave that was booked in the meantime.
        afterCommit(() => payRefunds(context, change));
        return { affected: null };
    },
};

export const removeHoliday = {
    access: HR,
    input: holidayKeyInput,
    reads: readsHolidays,
    run: (context) => {
        const { input, docs } = context;
        const calendar = found(itemOf(docs.holidays, input.calendarId), 'calendarId');
        storeDays(context, calendar, without(calendar.days, input.date));
    },
};

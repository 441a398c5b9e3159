// The days of a holiday calendar.
import { isDeepStrictEqual } from 'node:util';
import { itemOf, itemsOf } from '../../domain/catalog.js';
import { HOUR } from '../../domain/days.js';
import { sumDays } from '../../domain/leave/days.js';
import { MOST_HOLIDAYS, holidayRemovalInput, holidaysInput } from '../../domain/leave/holidays.js';
import { found, refuse } from '../../domain/refusal.js';
import { HR } from '../../domain/roles.js';
import { audit } from '../../lib/audit.js';
import { putCatalogItem } from '../../lib/catalog.js';
import { readsHolidays } from './calendars.js';
import { findAffected, followHolidays } from './followHolidays.js';

const MOST_LISTED = 50;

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

const gainOf = ({ request, change }) => request.days - change.days;

const summaryOf = (affected) => ({
    total: affected.length,
    hasCharges: affected.flat().some((revision) => gainOf(revision) < 0),
    people: affected
        .map((revisions) => {
            const { id, fullName, photoUrl } = revisions[0].employee;
            const dates = [...new Set(revisions.flatMap((revision) => revision.dates))].sort();
            return { id, fullName, photoUrl, dates, days: sumDays(revisions.map(gainOf)) };
        })
        .sort((a, b) => a.fullName.localeCompare(b.fullName))
        .slice(0, MOST_LISTED),
});

/**
 * Where booked leave would change, saves nothing and answers who is `affected`, until it is called again
 * as `confirmed`. Repeating a call finishes any revision that was interrupted.
 */
const changeDays = async (context, { holidays = [], removedDate }) => {
    const { input, docs, afterCommit } = context;
    const calendar = found(itemOf(docs.holidays, input.calendarId), 'calendarId');
    const added = Object.fromEntries(holidays.map(({ date, name }) => [date, name]));
    const kept = Object.entries(calendar.days).filter(([date]) => date !== removedDate);
    const days = { ...Object.fromEntries(kept), ...added };
    const change = {
        holidays: {
            ...docs.holidays,
            items: { ...docs.holidays.items, [calendar.id]: { ...calendar, days } },
        },
        calendarId: calendar.id,
        added: Object.keys(added),
        removed: removedDate ? [removedDate] : [],
    };
    if (itemsOf(change.holidays).flatMap((each) => Object.keys(each.days)).length > MOST_HOLIDAYS) {
        refuse('tooMany', null, { limit: MOST_HOLIDAYS });
    }
    const unconfirmed = input.confirmed ? [] : await findAffected(context, change);
    if (unconfirmed.length > 0) {
        return { affected: summaryOf(unconfirmed) };
    }
    storeDays(context, calendar, days);
    // Looking again after the commit also finds leave that was booked in the meantime.
    afterCommit(() => followHolidays(context, change));
    return { affected: null };
};

export const saveHolidays = {
    access: HR,
    input: holidaysInput,
    reads: readsHolidays,
    limit: { count: 300, per: HOUR },
    run: (context) =>
        changeDays(context, { holidays: context.input.holidays, removedDate: context.input.replaces }),
};

export const removeHoliday = {
    access: HR,
    input: holidayRemovalInput,
    reads: readsHolidays,
    run: (context) => changeDays(context, { removedDate: context.input.date }),
};

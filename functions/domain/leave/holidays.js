// Holiday calendars.
import * as v from 'valibot';
import { itemOf, itemsOf } from '../catalog.js';
import { yearOf } from '../days.js';
import { day, flag, id, list, optional, text } from '../input.js';
import { year } from './amounts.js';

// All calendars share one document.
export const MOST_CALENDARS = 30;
export const MOST_HOLIDAYS = 3000;

export const LONGEST_HOLIDAY_NAME = 80;

export const calendarInput = v.object({ id, name: text(60), isDefault: flag });

const holidayInput = v.object({ date: day, name: text(LONGEST_HOLIDAY_NAME) });

/** A date holds one holiday, so the form refuses a date of the calendar's `days` that another one has. */
export const holidayFormInput = (days, ownDate) =>
    v.pipe(
        holidayInput,
        v.forward(
            v.check(({ date, name }) => date === ownDate || (days[date] ?? name) === name, 'leave.dateTaken'),
            ['date'],
        ),
    );

/** `replaces` is the old date of a holiday that moves. */
export const holidaysInput = v.object({
    calendarId: id,
    holidays: v.pipe(list(holidayInput, 90), v.nonEmpty()),
    replaces: optional(day),
    confirmed: flag,
});

export const holidayRemovalInput = v.object({ calendarId: id, date: day, confirmed: flag });

export const publicHolidaysInput = v.object({ region: text(40), year });

/** A year's `{ date, name }` out of a calendar's `days`, in order. */
export const holidaysIn = (days, wantedYear) =>
    Object.keys(days)
        .filter((date) => yearOf(date) === wantedYear)
        .sort()
        .map((date) => ({ date, name: days[date] }));

/** Which of the `dates` each calendar has had `added` and `removed` between two states of the catalog. */
export const holidayChangesOn = (dates, before, after) =>
    itemsOf(after).map(({ id: calendarId, days }) => {
        const earlier = itemOf(before, calendarId)?.days ?? {};
        return {
            calendarId,
            added: dates.filter((date) => date in days && !(date in earlier)),
            removed: dates.filter((date) => date in earlier && !(date in days)),
        };
    });

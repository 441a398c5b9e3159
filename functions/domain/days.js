// Calendar days (`YYYY-MM-DD`) and months (`YYYY-MM`). They are counted in UTC, so that a date is the
// same date in every time zone. Instants are milliseconds since 1970.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The instant at which the day begins in UTC. */
export const midnightOf = (day) => Date.parse(`${day}T00:00:00Z`);

/** The day of an instant where clocks are `utcOffset` minutes ahead of UTC. */
export const dayAt = (instant, utcOffset = 0) =>
    new Date(instant + utcOffset * MINUTE).toISOString().slice(0, 10);

export const isDay = (value) =>
    /^(19|20)\d\d-\d\d-\d\d$/.test(value) &&
    !Number.isNaN(midnightOf(value)) &&
    dayAt(midnightOf(value)) === value;

export const addDays = (day, count) => dayAt(midnightOf(day) + count * DAY);

export const daysApart = (from, to) => (midnightOf(to) - midnightOf(from)) / DAY;

/** Both ends included. */
export const eachDay = (from, to) =>
    Array.from({ length: daysApart(from, to) + 1 }, (_, index) => addDays(from, index));

/** 0 is Sunday and 6 is Saturday, as in a work week. */
export const weekdayOf = (day) => new Date(midnightOf(day)).getUTCDay();

export const yearOf = (dayOrMonth) => Number(dayOrMonth.slice(0, 4));

export const monthOf = (day) => day.slice(0, 7);

export const dayOfMonth = (day) => Number(day.slice(8));

export const addMonths = (month, count) =>
    monthOf(dayAt(Date.UTC(yearOf(month), Number(month.slice(5)) - 1 + count)));

export const firstDayOf = (month) => `${month}-01`;

export const lastDayOf = (month) => addDays(firstDayOf(addMonths(month, 1)), -1);

export const daysOfMonth = (month) => eachDay(firstDayOf(month), lastDayOf(month));

// Hours as people type them. They are counted in whole milliseconds, so that every sum is exact.
import { DAY, HOUR, MINUTE } from '../days.js';

const DECIMAL = /^(?=.*\d)\d*[.,]?\d{0,4}$/;
const ON_THE_CLOCK = /^(\d+):([0-5]\d)?$/;

const durationOf = (text) => {
    const clock = ON_THE_CLOCK.exec(text);
    if (clock) {
        return clock[1] * HOUR + (clock[2] ?? 0) * MINUTE;
    }
    return DECIMAL.test(text) ? Math.round(text.replace(',', '.') * HOUR) : NaN;
};

/** Reads `7.5`, `7,5` or `7:30`. A blank is 0, and whatever is not between 0 and 24 hours is null. */
export const parseHours = (text) => {
    const duration = durationOf(text.trim() || '0');
    return duration <= DAY ? duration : null;
};

/** Whole minutes, as `7:20`. */
export const hoursAndMinutes = (duration) =>
    `${Math.floor(duration / HOUR)}:${String(Math.floor((duration % HOUR) / MINUTE)).padStart(2, '0')}`;

/** What `parseHours` reads back exactly: a decimal, or `7:20` where a decimal would never end. */
export const writeHours = (duration) =>
    duration % (HOUR / 10_000) === 0 ? String(duration / HOUR) : hoursAndMinutes(duration);

export const sumOf = (durations) => durations.reduce((sum, duration) => sum + duration, 0);

/** Leaves out whatever cannot be read. */
export const totalOf = (texts) => sumOf(texts.map((text) => parseHours(text) ?? 0));

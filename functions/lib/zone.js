// Time zones are resolved on the server only, because Hermes has rejected valid zone names.
import { TZDate, tzOffset } from '@date-fns/tz';
import { DAY, MINUTE, dayAt } from '../domain/days.js';

export const isTimezone = (name) => {
    try {
        return Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
    } catch {
        return false;
    }
};

/** Minutes by which the zone's clocks are ahead of UTC at that instant. */
export const utcOffsetAt = (timezone, instant) => tzOffset(timezone, new Date(instant));

export const dayIn = (timezone, instant) => dayAt(instant, utcOffsetAt(timezone, instant));

/** The organization's day, in an action's context. */
export const todayOf = ({ organization, now }) => dayIn(organization.timezone, now);

/** The instant at which the zone's clocks show `time`, `HH:MM`, on that day. */
export const instantIn = (timezone, day, time = '00:00') => {
    const [year, month, date] = day.split('-').map(Number);
    const [hours, minutes] = time.split(':').map(Number);
    return new TZDate(year, month - 1, date, hours, minutes, timezone).getTime();
};

/** The `{ at, utcOffset }` at which clocks on that offset show the day and time. */
export const momentOn = (utcOffset, day, time) => ({
    at: Date.parse(`${day}T${time}Z`) - utcOffset * MINUTE,
    utcOffset,
});

/** Each such moment in a zone, in order: two in the hour that repeats when clocks go back, none in a skipped one. */
export const momentsIn = (timezone, day, time) => {
    const offsets = [-DAY, DAY].map((shift) => utcOffsetAt(timezone, momentOn(0, day, time).at + shift));
    return [...new Set(offsets)]
        .map((utcOffset) => momentOn(utcOffset, day, time))
        .filter(({ at, utcOffset }) => utcOffsetAt(timezone, at) === utcOffset);
};

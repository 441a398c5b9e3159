// A shift is `{ id, in, out }`: the stamps of a pair of events, with `out` null while it is open.
// It belongs to the organization's day on which it began, and counts in real elapsed time.
import { HOUR, MINUTE, dayAt } from '../days.js';

export const EVENT_TYPES = ['in', 'out'];

/** A shift that stays open for longer earns hours only through a correction. */
const LONGEST_SHIFT = 16 * HOUR;

export const MOST_SHIFTS_A_DAY = 24;

/** What a shift keeps of an event. */
export const stampOf = ({ id, at, utcOffset, source, siteName, offsite, mocked, unconfirmed }) => ({
    id,
    at,
    utcOffset,
    source,
    siteName,
    offsite,
    mocked,
    unconfirmed,
});

/** The day and the `HH:MM` that the organization's clocks showed at a stamp. */
export const wallClockOf = ({ at, utcOffset }) => ({
    day: dayAt(at, utcOffset),
    time: new Date(at + utcOffset * MINUTE).toISOString().slice(11, 16),
});

/** The same as one text, `YYYY-MM-DD HH:MM`, for exports and the audit log. */
export const wallClockText = (stamp) => {
    const { day, time } = wallClockOf(stamp);
    return `${day} ${time}`;
};

/** An unconfirmed `out` is only the employee's word, until it is approved. */
export const isSettled = (shift) => Boolean(shift.out) && !shift.out.unconfirmed;

export const isOverdue = (shift, now) => !shift.out && now - shift.in.at > LONGEST_SHIFT;

/** Milliseconds. */
export const timeWorked = (shifts) =>
    shifts.filter(isSettled).reduce((sum, shift) => sum + shift.out.at - shift.in.at, 0);

/** How long an open shift has lasted so far. It is shown, but not credited until the shift ends. */
export const timeRunning = (shifts, now) => {
    const open = shifts.find((shift) => !shift.out);
    return open && !isOverdue(open, now) ? Math.max(0, now - open.in.at) : 0;
};

/** Those of `missingOut`, `mocked`, `offsite` and `corrected` that hold for a day's shifts, gravest first. */
export const flagsOf = ({ day, shifts }, { today, now }) => {
    const stamps = shifts.flatMap((shift) => [shift.in, shift.out]).filter(Boolean);
    const holds = {
        missingOut: shifts.some((shift) =>
            shift.out ? shift.out.unconfirmed : day < today || isOverdue(shift, now),
        ),
        mocked: stamps.some(({ mocked }) => mocked),
        offsite: stamps.some(({ offsite }) => offsite),
        corrected: stamps.some(({ source }) => source === 'admin_edit'),
    };
    return Object.keys(holds).filter((name) => holds[name]);
};

/** A day's shifts once each event has taken its place in the shift that it names. */
export const withEvents = (shifts, events) => {
    const byId = new Map(shifts.map((shift) => [shift.id, shift]));
    for (const event of events) {
        const shift = byId.get(event.shiftId) ?? { id: event.shiftId, out: null };
        byId.set(shift.id, { ...shift, [event.type]: stampOf(event) });
    }
    return [...byId.values()].sort((a, b) => a.in.at - b.in.at);
};

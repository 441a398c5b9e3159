// A correction gives a shift new times, adds one that was never clocked, or removes one clocked by mistake.
import * as v from 'valibot';
import { MINUTE, addDays } from '../days.js';
import { day, flag, id, optional, text } from '../input.js';
import { found, refuse } from '../refusal.js';
import { noteText } from './clock.js';
import { EVENT_TYPES, wallClockOf, wallClockText } from './shifts.js';

const timeOfDay = v.pipe(text(5), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/));

/** Which is meant of a time that came twice, because the clocks went back. */
export const OCCURRENCES = ['first', 'second'];

/**
 * Without a `shiftId` it adds a shift. One that `removes` its shift needs no times; otherwise only a shift
 * that is still open may go without an `outTime`.
 */
export const correctionInput = v.object({
    id,
    day,
    shiftId: optional(id),
    removes: flag,
    inTime: optional(timeOfDay),
    inOccurrence: optional(v.picklist(OCCURRENCES)),
    outDay: optional(day),
    outTime: optional(timeOfDay),
    outOccurrence: optional(v.picklist(OCCURRENCES)),
    reason: noteText,
});

export const endedShiftInput = v.object({
    ...correctionInput.entries,
    inTime: timeOfDay,
    outTime: timeOfDay,
});

export const directCorrectionInput = v.object({ ...correctionInput.entries, employeeId: id });

/** A shift ends on the day it began, or on the next. */
export const lastOutDayOf = (shiftDay) => addDays(shiftDay, 1);

const typedTime = (input, type, momentsAt) => {
    const typed = { type, day: (type === 'out' && input.outDay) || input.day, time: input[`${type}Time`] };
    const moments = typed.time && momentsAt(typed);
    return moments && { ...typed, moments, chosen: moments[OCCURRENCES.indexOf(input[`${type}Occurrence`])] };
};

const momentOf = ({ type, moments, chosen }) => {
    if (moments.length > 1) {
        return chosen ?? refuse('attendance.repeatedTime', `${type}Occurrence`);
    }
    return moments[0] ?? refuse('attendance.skippedTime', `${type}Time`);
};

const stillHolds = (stamp, { chosen = stamp, ...typed }) =>
    Boolean(stamp) &&
    !stamp.unconfirmed &&
    wallClockText(stamp) === `${typed.day} ${typed.time}` &&
    stamp.utcOffset === chosen.utcOffset;

// Times are typed to the minute but clocked exactly, so 12:00 must not overlap a clock-out at 12:00:40.
const notBeforeClockOuts = (moment, others) => {
    const ends = others.map(({ out }) => out?.at).filter((at) => at < moment.at + MINUTE);
    return { ...moment, at: Math.max(moment.at, ...ends) };
};

const REMOVAL = { in: null, out: null };

export const isRemoval = (changes) => !changes.in && !changes.out;

/**
 * The moments that a correction changes, as `{ in, out }`, with null for one that stays as it was clocked.
 * A removal has neither. `momentsAt({ day, time })` gives each `{ at, utcOffset }` in the organization's time zone.
 */
export const changesOf = (input, { shift, others, momentsAt }) => {
    if (input.removes) {
        return found(shift) && REMOVAL;
    }
    const [arrival, departure] = EVENT_TYPES.map((type) => typedTime(input, type, momentsAt));
    if (!arrival) {
        refuse('required', 'inTime');
    }
    if (!departure && (!shift || shift.out)) {
        refuse('required', 'outTime');
    }
    if (departure?.day < input.day || departure?.day > lastOutDayOf(input.day)) {
        refuse('attendance.outDay', 'outDay');
    }
    const changes = {
        in: stillHolds(shift?.in, arrival) ? null : notBeforeClockOuts(momentOf(arrival), others),
        out: !departure || stillHolds(shift?.out, departure) ? null : momentOf(departure),
    };
    if (!changes.in && !changes.out) {
        // Where a time came twice, the other one may be meant.
        [arrival, departure].filter(Boolean).forEach(momentOf);
        refuse('attendance.unchanged');
    }
    return changes;
};

const minuteOf = (moment) => moment && Math.floor(moment.at / MINUTE);

/** After a lost reply the form is still open, and what it sends next may have been edited. */
export const demandSameAsStored = (input, stored, momentsAt) => {
    const changes = changesOf(input, { shift: stored.before, others: [], momentsAt });
    const hasMoved = EVENT_TYPES.some((type) => minuteOf(changes[type]) !== minuteOf(stored.changes[type]));
    if (hasMoved || input.reason !== stored.reason) {
        refuse('attendance.alreadySent');
    }
};

const touches = ({ changes }, type) => isRemoval(changes) || Boolean(changes[type]);

/** Whether approving one of two corrections would undo the other. */
export const areAboutSameEvent = (a, b) =>
    Boolean(a.shiftId) &&
    a.shiftId === b.shiftId &&
    EVENT_TYPES.some((type) => touches(a, type) && touches(b, type));

/** The `{ in, out }` that a correction leaves its shift with, or null if it removes the shift. */
export const shiftAfter = ({ before, changes }) =>
    isRemoval(changes) ? null : { in: changes.in ?? before.in, out: changes.out ?? before.out };

/** Refuses changes that lie in the future, or after which events would not alternate. */
export const demandOrder = ({ changes, shift, others, now }) => {
    const start = (changes.in ?? shift.in).at;
    const end = (changes.out ?? shift.out)?.at ?? Infinity;
    if (changes.in?.at > now) {
        refuse('attendance.future', 'inTime');
    }
    if (changes.out?.at > now) {
        refuse('attendance.future', 'outTime');
    }
    if (end <= start) {
        refuse('attendance.outBeforeIn', changes.out ? 'outTime' : 'inTime');
    }
    const clash = others.find((other) => other.in.at < end && start < (other.out?.at ?? Infinity));
    if (clash) {
        const code = clash.out ? 'attendance.overlap' : 'attendance.overlapsOpen';
        refuse(code, clash.in.at <= start || !changes.out ? 'inTime' : 'outTime', {
            day: wallClockOf(clash.in).day,
        });
    }
};

// A correction gives new times for a shift, or adds one that was never clocked.
import * as v from 'valibot';
import { addDays } from '../days.js';
import { day, id, optional, text } from '../input.js';
import { refuse } from '../refusal.js';
import { noteText } from './clock.js';
import { wallClockOf } from './shifts.js';

const timeOfDay = v.pipe(text(5), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/));

/** Without a `shiftId` it adds a shift. Only a shift that is still open may go without an `outTime`. */
export const correctionInput = v.object({
    id,
    day,
    shiftId: optional(id),
    inTime: timeOfDay,
    outDay: optional(day),
    outTime: optional(timeOfDay),
    reason: noteText,
});

export const endedShiftInput = v.object({ ...correctionInput.entries, outTime: timeOfDay });

export const directCorrectionInput = v.object({ ...correctionInput.entries, employeeId: id });

/** A shift ends on the day it began, or on the next. */
export const lastOutDayOf = (shiftDay) => addDays(shiftDay, 1);

const stillHolds = (stamp, wanted) => {
    const shown = stamp && !stamp.unconfirmed && wallClockOf(stamp);
    return Boolean(shown) && shown.day === wanted.day && shown.time === wanted.time;
};

/**
 * The moments that a correction changes, as `{ in, out }`, with null for one that stays as it was clocked.
 * `momentAt({ day, time })` gives `{ at, utcOffset }` in the organization's time zone.
 */
export const changesOf = (input, shift, momentAt) => {
    const arrival = { day: input.day, time: input.inTime };
    const departure = { day: input.outDay ?? input.day, time: input.outTime };
    if (!departure.time && (!shift || shift.out)) {
        refuse('required', 'outTime');
    }
    if (departure.day < input.day || departure.day > lastOutDayOf(input.day)) {
        refuse('attendance.outDay', 'outDay');
    }
    const changes = {
        in: stillHolds(shift?.in, arrival) ? null : momentAt(arrival),
        out: !departure.time || stillHolds(shift?.out, departure) ? null : momentAt(departure),
    };
    return changes.in || changes.out ? changes : refuse('attendance.unchanged');
};

/** Refuses changes that lie in the future, or after which events would not alternate. */
export const demandOrder = ({ changes, shift, neighbours, now }) => {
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
    const clash = neighbours.find(
        (other) => other.id !== shift?.id && other.in.at < end && start < (other.out?.at ?? Infinity),
    );
    if (clash) {
        const code = clash.out ? 'attendance.overlap' : 'attendance.overlapsOpen';
        refuse(code, clash.in.at <= start || !changes.out ? 'inTime' : 'outTime', {
            day: wallClockOf(clash.in).day,
        });
    }
};

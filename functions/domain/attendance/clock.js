// An employee's `clock` holds the `shifts` of the last `day` they attended, and the `unsettledDays` that
// still lack a confirmed clock-out. It is all that clocking, Home and the team's list need to read.
import * as v from 'valibot';
import { demandOpenMonths } from '../closedMonths.js';
import { id, optional, text } from '../input.js';
import { refuse } from '../refusal.js';
import { fixInput } from './fix.js';
import { EVENT_TYPES, MOST_SHIFTS_A_DAY, isOverdue, isSettled, timeRunning, timeWorked } from './shifts.js';

export const noteText = text(300);

export const clockInput = v.object({
    id,
    type: v.picklist(EVENT_TYPES),
    fix: fixInput,
    note: optional(noteText),
});

export const openShiftOf = (clock) => clock?.shifts.find((shift) => !shift.out) ?? null;

/** Each `{ person, day, open }` without a confirmed clock-out, oldest first. `open` is its running shift, if any. */
export const missingClockOutsOf = (people) =>
    people
        .flatMap((person) =>
            person.clock.unsettledDays.map((day) => ({
                person,
                day,
                open: person.clock.day === day ? openShiftOf(person.clock) : null,
            })),
        )
        .sort((a, b) => a.day.localeCompare(b.day));

export const demandRoomForShift = (shifts) => {
    if (shifts.length >= MOST_SHIFTS_A_DAY) {
        refuse('attendance.tooManyShifts', null, { limit: MOST_SHIFTS_A_DAY });
    }
};

const slotForIn = ({ clock, eventId, organization, today }) => {
    if (openShiftOf(clock)) {
        refuse('attendance.alreadyIn');
    }
    // A change of time zone can turn the date back; shifts stay in order all the same.
    const { day, shifts } = clock?.day >= today ? clock : { day: today, shifts: [] };
    demandOpenMonths(organization, { from: day });
    demandRoomForShift(shifts);
    return { day, shifts, shiftId: eventId };
};

const slotForOut = ({ clock, now }) => {
    const open = openShiftOf(clock) ?? refuse('attendance.notIn');
    if (isOverdue(open, now)) {
        refuse('attendance.leavingTimeNeeded');
    }
    return { day: clock.day, shifts: clock.shifts, shiftId: open.id };
};

/** Where the next event belongs, as `{ day, shifts, shiftId }`. Refuses one that would not alternate. */
export const slotFor = (type, state) => (type === 'in' ? slotForIn(state) : slotForOut(state));

/** The clock once a day's shifts have changed. */
export const clockAfter = (clock, changed) => {
    const { day, shifts } = clock?.day > changed.day ? clock : changed;
    const others = (clock?.unsettledDays ?? []).filter((each) => each !== changed.day);
    const unsettledDays = changed.shifts.every(isSettled) ? others : [...others, changed.day].sort();
    return {
        day,
        shifts,
        unsettledDays,
        unsettledSince: unsettledDays[0] ?? null,
        version: (clock?.version ?? 0) + 1,
    };
};

const ABSENCES = { 0: 'notIn', 0.5: 'onHalfLeave', 1: 'onLeave' };

/**
 * How someone stands now: `status` is `in`, `out`, `missingOut` or the absence for today's portion of `leave`.
 * `shifts` are today's, or those of the day whose shift is still open, and `worked` includes the running time.
 */
export const presenceOf = (clock, { today, now }, leave = 0) => {
    const open = openShiftOf(clock);
    const shifts = open || clock?.day >= today ? clock.shifts : [];
    const worked = timeWorked(shifts) + timeRunning(shifts, now);
    if (open) {
        return { status: isOverdue(open, now) ? 'missingOut' : 'in', shifts, worked };
    }
    return { status: shifts.length > 0 ? 'out' : ABSENCES[leave], shifts, worked };
};

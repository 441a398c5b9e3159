// A person's month. The stored document has `days`, a map from each day attended to its `{ shifts }`.
import { daysOfMonth } from '../days.js';
import { addedOnOf } from '../people/employment.js';
import { flagsOf, timeRunning, timeWorked } from './shifts.js';

/** `attendanceMonth` is null for a month with no events. */
export const shiftsOn = (attendanceMonth, day) => attendanceMonth?.days[day]?.shifts ?? [];

/** Milliseconds credited to that day. */
export const workedOn = (attendanceMonth, day) => timeWorked(shiftsOn(attendanceMonth, day));

/**
 * Gives each day of `month`, and its totals. `calendar` maps a day to `{ kind, holiday, leave }`, where
 * `leave` is the approved portion. Today counts towards the rate once it is attended, and the rate is null
 * until a day counts.
 */
export const summarizeMonth = ({ month, attendanceMonth, calendar, employee, today, now }) => {
    const addedOn = addedOnOf(employee);
    const firstDay = employee.startDate ?? addedOn;
    const days = daysOfMonth(month).map((day) => {
        const { kind, holiday, leave } = calendar[day];
        const shifts = shiftsOn(attendanceMonth, day);
        const isEmployed = day >= firstDay && day <= (employee.leftOn ?? day);
        const isExpected = isEmployed && kind === 'working' && leave < 1;
        return {
            day,
            kind,
            holiday,
            leave,
            shifts,
            worked: timeWorked(shifts),
            running: timeRunning(shifts, now),
            flags: flagsOf({ day, shifts }, { today, now }),
            isEmployed,
            isExpected,
            // Nobody could clock in before they were on record.
            isAbsent: isExpected && day >= addedOn && day < today && shifts.length === 0,
        };
    });
    const attended = days.filter(({ shifts }) => shifts.length > 0);
    const daysKept = attended.filter(({ isExpected }) => isExpected).length;
    const daysAbsent = days.filter(({ isAbsent }) => isAbsent).length;
    return {
        days,
        worked: days.reduce((sum, { worked }) => sum + worked, 0),
        daysAttended: attended.length,
        daysAbsent,
        rate: daysKept + daysAbsent > 0 ? daysKept / (daysKept + daysAbsent) : null,
    };
};

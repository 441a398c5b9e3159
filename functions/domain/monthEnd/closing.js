// What stands between a month and its closing.
import * as v from 'valibot';

import { missingClockOutsOf } from '../attendance/clock.js';
import { workedOn } from '../attendance/month.js';
import { MINUTE, monthOf } from '../days.js';
import { id, month, optional, text } from '../input.js';
import { daysOfWeek } from '../timesheets/week.js';

/** People round their hours, so a day may differ by this much. */
export const DAILY_TOLERANCE = 30 * MINUTE;

export const monthInput = v.object({ month });

export const reopeningInput = v.object({ month, reason: text(500) });

export const comparisonInput = v.object({ month, after: optional(v.strictTuple([id, id])) });

/** Each day of the month that lacks a confirmed clock-out, oldest first. `isOpen` when its shift still runs. */
export const missingClockOutsIn = (wanted, people) =>
    missingClockOutsOf(people)
        .filter(({ day }) => monthOf(day) === wanted)
        .map(({ person: { id: employeeId, fullName, photoUrl }, day, open }) => ({
            employeeId,
            fullName,
            photoUrl,
            day,
            isOpen: Boolean(open),
        }));

/** Why the month cannot be closed yet, as a refusal's `{ code, params }`, or null. */
export const obstacleToClosing = (wanted, { today, missingClockOuts }) => {
    if (wanted >= monthOf(today)) {
        return { code: 'monthEnd.notEnded', params: { month: wanted } };
    }
    const count = missingClockOuts.filter(({ isOpen }) => isOpen).length;
    return count > 0 ? { code: 'monthEnd.shiftsOpen', params: { count } } : null;
};

/** The month's days on which a timesheet week and the clock differ, with both in milliseconds. */
export const disagreeingDays = (wanted, week, attendanceMonth) =>
    daysOfWeek(week.weekStart)
        .filter((each) => monthOf(each) === wanted)
        .map((each) => ({
            day: each,
            entered: week.dayTotals[each] ?? 0,
            clocked: workedOn(attendanceMonth, each),
        }))
        .filter(({ entered, clocked }) => Math.abs(entered - clocked) > DAILY_TOLERANCE);

// A timesheet week runs from Monday to Sunday, and is keyed by its Monday's date.
import { closedMonthIn } from '../closedMonths.js';
import { addDays, daysOfMonth, eachDay, monthOf, weekdayOf } from '../days.js';
import { sumOf } from './hours.js';

// Far enough for someone to hand in their weeks before going away.
const WEEKS_AHEAD = 4;

export const weekStartOf = (day) => addDays(day, -((weekdayOf(day) + 6) % 7));

export const weekEndOf = (weekStart) => addDays(weekStart, 6);

export const addWeeks = (weekStart, count) => addDays(weekStart, 7 * count);

export const daysOfWeek = (weekStart) => eachDay(weekStart, weekEndOf(weekStart));

/** The first days of the weeks that touch the month. */
export const weekStartsOf = (month) => [...new Set(daysOfMonth(month).map(weekStartOf))];

export const furthestWeekOn = (today) => addWeeks(weekStartOf(today), WEEKS_AHEAD);

/** `week` is null until something is saved. */
export const isLocked = (week) => Boolean(week) && week.status !== 'draft';

/** Its status, but `returned` for a draft that an approver sent back. */
export const weekStageOf = (week) => {
    if (isLocked(week)) {
        return week.status;
    }
    return week?.decidedAt ? 'returned' : 'draft';
};

export const closedDaysOf = (organization, weekStart) =>
    daysOfWeek(weekStart).filter((day) => closedMonthIn(organization, day));

/**
 * A closed month's figures never move, so a week that is approved while it straddles one counts wholly in its
 * other month. Gives that month, or null for a week whose days count in their own.
 */
export const monthToCountIn = (organization, weekStart) => {
    const open = [weekStart, weekEndOf(weekStart)].filter((day) => !closedMonthIn(organization, day));
    return open.length === 1 ? monthOf(open[0]) : null;
};

/** Milliseconds. `weeks` are those that touch the month, with nothing for one that was never saved. */
export const approvedTimeIn = (month, weeks) =>
    sumOf(
        weeks
            .filter((week) => week?.status === 'approved')
            .flatMap(({ dayTotals, countsIn }) =>
                Object.entries(dayTotals).map(([day, time]) =>
                    (countsIn ?? monthOf(day)) === month ? time : 0,
                ),
            ),
    );

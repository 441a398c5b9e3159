// How many days a stretch of leave costs. `startHalf` begins it at midday, and `endHalf` ends it at midday.
import { daysApart, eachDay } from '../days.js';
import { refuse } from '../refusal.js';
import { isWorkingDay, kindOfDay } from '../workdays.js';
import { sumDays } from './days.js';

// So that a request touches at most two years.
const MOST_DAYS = 366;

/** The `morning` or `afternoon` that the leave takes of that date, or null for all of it. */
export const halfOn = ({ startDate, endDate, startHalf, endHalf }, date) => {
    if (startHalf && date === startDate) {
        return 'afternoon';
    }
    return endHalf && date === endDate ? 'morning' : null;
};

const demandSoundRange = (schedule, { startDate, endDate, startHalf, endHalf }) => {
    if (endDate < startDate) {
        refuse('leave.endBeforeStart', 'endDate');
    }
    if (daysApart(startDate, endDate) >= MOST_DAYS) {
        refuse('leave.tooLong', 'endDate');
    }
    if (startHalf && !isWorkingDay(schedule, startDate)) {
        refuse('leave.halfOnDayOff', 'startHalf', { date: startDate });
    }
    if (endHalf && !isWorkingDay(schedule, endDate)) {
        refuse('leave.halfOnDayOff', 'endHalf', { date: endDate });
    }
    if (startHalf && endHalf && startDate === endDate) {
        refuse('leave.bothHalves', 'endHalf');
    }
};

export const portionsOn = (range, dates) =>
    Object.fromEntries(dates.map((date) => [date, halfOn(range, date) ? 0.5 : 1]));

/** Gives `{ portions, days }`: what each charged date costs, and their sum. */
export const countLeave = (schedule, range) => {
    demandSoundRange(schedule, range);
    const dates = eachDay(range.startDate, range.endDate).filter((date) => isWorkingDay(schedule, date));
    if (dates.length === 0) {
        refuse('leave.noWorkingDays', 'endDate');
    }
    const portions = portionsOn(range, dates);
    return { portions, days: sumDays(Object.values(portions)) };
};

/** The dates that cost nothing: `restDays`, and `holidays` as `{ date, name }`. */
export const skippedDays = (schedule, { startDate, endDate }) => {
    const ofKind = (kind) => eachDay(startDate, endDate).filter((date) => kindOfDay(schedule, date) === kind);
    return {
        restDays: ofKind('restDay'),
        holidays: ofKind('holiday').map((date) => ({ date, name: schedule.holidays[date] })),
    };
};

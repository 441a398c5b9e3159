// Leave as colleagues see it: the dates, with neither type nor reason.
import { eachDay, yearOf } from '../days.js';
import { bookingsOn } from './days.js';

/** One person's stretches of leave in the range, as `{ dates, half, isPending }`. A day off does not split one. */
export const absencesIn = (leaveYears, { startDate, endDate }, showsPending) => {
    const absences = [];
    let current = null;
    for (const date of eachDay(startDate, endDate)) {
        const shown = bookingsOn(leaveYears[yearOf(date)], date).filter(
            ({ status }) => showsPending || status === 'approved',
        );
        const charged = shown.filter(({ portion }) => portion > 0);
        if (shown.length === 0) {
            current = null;
        } else if (charged.length > 0) {
            const half = charged.length === 1 ? charged[0].half : null;
            const isPending = charged.some(({ status }) => status === 'pending');
            if (current?.half !== half || current.isPending !== isPending) {
                current = { dates: [], half, isPending };
                absences.push(current);
            }
            current.dates.push(date);
        }
    }
    return absences;
};

/** Those of the `away` who are out on the date, each with only that absence. */
export const awayOn = (away, date) =>
    away
        .map((person) => ({
            ...person,
            absences: person.absences.filter(({ dates }) => dates.includes(date)),
        }))
        .filter(({ absences }) => absences.length > 0);

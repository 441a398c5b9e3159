// Leave as colleagues see it: the dates, with neither type nor reason.
import { addDays } from '../days.js';
import { bookingsOn } from './days.js';

/** Gives `{ date, half, isPending }`, or null when the person is in. */
export const absenceOn = (leaveYear, date, showsPending) => {
    const bookings = bookingsOn(leaveYear, date).filter(
        ({ status, portion }) => portion > 0 && (showsPending || status === 'approved'),
    );
    if (bookings.length === 0) {
        return null;
    }
    return {
        date,
        half: bookings.length === 1 ? bookings[0].half : null,
        isPending: bookings.some(({ status }) => status === 'pending'),
    };
};

/** Joins like absences on consecutive dates into `{ from, to, half, isPending }`. */
export const stretchesOf = (absences) => {
    const stretches = [];
    for (const { date, half, isPending } of absences) {
        const last = stretches.at(-1);
        if (last && addDays(last.to, 1) === date && last.half === half && last.isPending === isPending) {
            last.to = date;
        } else {
            stretches.push({ from: date, to: date, half, isPending });
        }
    }
    return stretches;
};

/** Those of the `away` who are out on the date, each with only that absence. */
export const awayOn = (away, date) =>
    away
        .map((person) => ({ ...person, absences: person.absences.filter((each) => each.date === date) }))
        .filter(({ absences }) => absences.length > 0);

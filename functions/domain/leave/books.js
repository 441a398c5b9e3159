// A person's books are `{ ledger, leaveYears }`: their totals, and their booked days by year. Every change
// to a request goes through `rebook`, which keeps both equal to the sum of the requests.
import { eachDay, yearOf } from '../days.js';
import { halfOn } from './count.js';
import { bookingsOn, sumDays } from './days.js';
import { withBookedDays } from './ledger.js';

const COLUMNS = { pending: 'pending', approved: 'used' };

export const holdsDays = (request) => Boolean(COLUMNS[request?.status]);

export const chargedDatesOf = (request) => (holdsDays(request) ? Object.keys(request.portions) : []);

export const yearsOf = ({ startDate, endDate }) => [...new Set([yearOf(startDate), yearOf(endDate)])];

export const daysIn = ({ portions }, year) =>
    sumDays(Object.entries(portions).map(([date, portion]) => (yearOf(date) === year ? portion : 0)));

const charged = (ledger, request, sign) => {
    if (!holdsDays(request)) {
        return ledger;
    }
    const place = { leaveTypeId: request.leaveTypeId, column: COLUMNS[request.status] };
    return yearsOf(request).reduce(
        (sofar, year) => withBookedDays(sofar, { ...place, year, days: sign * daysIn(request, year) }),
        ledger,
    );
};

const bookingOf = (request, date) => ({
    requestId: request.id,
    leaveTypeId: request.leaveTypeId,
    status: request.status,
    portion: request.portions[date] ?? 0,
    half: halfOn(request, date),
});

// Dates that were given back to a leaver can be booked again, should they return.
const occupies = (request, date) =>
    holdsDays(request) && (date in request.portions || date <= (request.releasedAfter ?? date));

const rebookedYear = (leaveYear, year, request) => {
    const days = { ...leaveYear?.days };
    for (const date of eachDay(request.startDate, request.endDate).filter((day) => yearOf(day) === year)) {
        const others = bookingsOn(leaveYear, date).filter(({ requestId }) => requestId !== request.id);
        days[date] = occupies(request, date) ? [...others, bookingOf(request, date)] : others;
        if (days[date].length === 0) {
            delete days[date];
        }
    }
    return { year, days };
};

/** Releases what `before` stored, never a recount, and books `after`. `before` is null for a new request. */
export const rebook = ({ ledger, leaveYears }, before, after) => ({
    ledger: charged(charged(ledger, before, -1), after, 1),
    leaveYears: {
        ...leaveYears,
        ...Object.fromEntries(
            yearsOf(after).map((year) => [year, rebookedYear(leaveYears[year], year, after)]),
        ),
    },
});

/** The first date on which the range meets booked leave. A morning and an afternoon do not meet. */
export const firstOverlap = ({ leaveYears }, range) =>
    eachDay(range.startDate, range.endDate).find((date) => {
        const wanted = halfOn(range, date);
        return bookingsOn(leaveYears[yearOf(date)], date).some(
            ({ half }) => !half || !wanted || half === wanted,
        );
    });

// Keeping booked leave in step with the holidays. A `change` is the `holidays` catalog as it will be, with
// the dates `added` to the calendar `calendarId` and `removed` from it.
import { holidayChargeOf, holidayRefundOf } from '../../domain/leave/revisions.js';
import { leaveChargedOn, leaveWaivedOn } from '../../domain/sources/leave.js';
import { byPerson, findRevisions, sweep } from './sweep.js';
import { daysInWords } from './words.js';

// Charges come first, so that a request under both dates of a moved holiday does not lapse in between.
const causesOf = ({ calendarId, added, removed }) => [
    {
        event: 'charged',
        calendarId,
        dates: removed,
        source: leaveWaivedOn,
        revisionOf: holidayChargeOf,
        noticeOf: ({ days }) => `A removed public holiday now counts as ${daysInWords(days)} of your leave`,
    },
    {
        event: 'refunded',
        calendarId,
        dates: added,
        source: leaveChargedOn,
        revisionOf: holidayRefundOf,
        noticeOf: ({ days }) => `A new public holiday gives you back ${daysInWords(days)} of leave`,
    },
];

/** A list for each person whose leave would change: its revisions, each with its `employee` and `request`. */
export const findAffected = async (context, change) => {
    const found = causesOf(change).map((cause) => findRevisions(context, change.holidays, cause));
    return byPerson((await Promise.all(found)).flat());
};

export const followHolidays = async (context, change) => {
    for (const cause of causesOf(change)) {
        await sweep(context, change.holidays, cause);
    }
};

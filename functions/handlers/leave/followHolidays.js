// Keeping booked leave in step with the holidays. A `change` is the `holidays` catalog as it will be, with
// the dates `added` to it and `removed` from it.
import { hasLapsed, holidayChargeOf, holidayRefundOf } from '../../domain/leave/revisions.js';
import { leaveChargedOn, leaveWaivedOn } from '../../domain/sources/leave.js';
import { db } from '../../lib/admin.js';
import { MOST_VALUES_IN_A_FILTER, chunksOf } from '../../lib/chunks.js';
import { readEach, readList, readNamed } from '../../lib/store.js';
import { bookRefs, booksIn } from './books.js';
import { reviseInTurn } from './revise.js';
import { daysInWords } from './words.js';

const PEOPLE_AT_ONCE = 50;

// Charges come first, so that a request under both dates of a moved holiday does not lapse in between.
const causesOf = ({ added, removed }) => [
    {
        event: 'charged',
        dates: removed,
        source: leaveWaivedOn,
        revisionOf: holidayChargeOf,
        noticeOf: ({ days }) => `A removed public holiday now counts as ${daysInWords(days)} of your leave`,
    },
    {
        event: 'refunded',
        dates: added,
        source: leaveChargedOn,
        revisionOf: holidayRefundOf,
        noticeOf: ({ days }) => `A new public holiday gives you back ${daysInWords(days)} of leave`,
    },
];

const findRevisions = async ({ org, organization }, { holidays }, { dates, source, revisionOf }) => {
    const pages = await Promise.all(
        chunksOf(dates, MOST_VALUES_IN_A_FILTER).map((some) =>
            readList(db, source({ orgId: org.id, dates: some })),
        ),
    );
    const requests = [
        ...new Map(pages.flat().map((each) => [`${each.employeeId}/${each.id}`, each])).values(),
    ];
    const employees = await readEach(
        db,
        requests.map(({ employeeId }) => org.employee(employeeId)),
    );
    const found = requests.map(async (request, index) => {
        const employee = employees[index];
        const books =
            hasLapsed(request) && booksIn(await readNamed(db, bookRefs(org, employee.id, request)), request);
        const revision = revisionOf(request, { organization, employee, holidays, dates, books });
        return revision && { employee, request, ...revision };
    });
    return (await Promise.all(found)).filter(Boolean);
};

const byPerson = (revisions) => {
    const lists = {};
    revisions.forEach((revision) => (lists[revision.employee.id] ??= []).push(revision));
    return Object.values(lists);
};

/** A list for each person whose leave would change: its revisions, each with its `employee` and `request`. */
export const findAffected = async (context, change) =>
    byPerson(
        (await Promise.all(causesOf(change).map((cause) => findRevisions(context, change, cause)))).flat(),
    );

export const followHolidays = async (context, change) => {
    for (const cause of causesOf(change)) {
        for (const people of chunksOf(
            byPerson(await findRevisions(context, change, cause)),
            PEOPLE_AT_ONCE,
        )) {
            const requestsOfEach = people.map((revisions) => revisions.map(({ request }) => request));
            await Promise.all(requestsOfEach.map((requests) => reviseInTurn(context, requests, cause)));
        }
    }
};

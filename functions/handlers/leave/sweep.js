// Revising everyone's leave on some dates. A `cause` is that of revise.js with its `dates`, the `source` that
// finds their requests and, for a change to the holidays, the `calendarId` whose people it concerns.
import { hasLapsed } from '../../domain/leave/revisions.js';
import { calendarOf } from '../../domain/workdays.js';
import { db } from '../../lib/admin.js';
import { MOST_VALUES_IN_A_FILTER, chunksOf } from '../../lib/chunks.js';
import { readEach, readList, readNamed } from '../../lib/store.js';
import { bookRefs, booksIn } from './books.js';
import { reviseInTurn } from './revise.js';

const PEOPLE_AT_ONCE = 50;

/** What the cause would change under these `holidays`: each revision, with its `employee` and `request`. */
export const findRevisions = async ({ org, organization }, holidays, cause) => {
    const { dates, source, calendarId, revisionOf } = cause;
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
        if (calendarId && calendarOf(holidays, employee)?.id !== calendarId) {
            return null;
        }
        const books =
            hasLapsed(request) && booksIn(await readNamed(db, bookRefs(org, employee.id, request)), request);
        const revision = revisionOf(request, { organization, employee, holidays, dates, books });
        return revision && { employee, request, ...revision };
    });
    return (await Promise.all(found)).filter(Boolean);
};

export const byPerson = (revisions) => {
    const lists = {};
    revisions.forEach((revision) => (lists[revision.employee.id] ??= []).push(revision));
    return Object.values(lists);
};

export const sweep = async (context, holidays, cause) => {
    for (const people of chunksOf(byPerson(await findRevisions(context, holidays, cause)), PEOPLE_AT_ONCE)) {
        const requestsOfEach = people.map((revisions) => revisions.map(({ request }) => request));
        await Promise.all(requestsOfEach.map((requests) => reviseInTurn(context, requests, cause)));
    }
};

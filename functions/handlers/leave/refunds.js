// Giving days back to leave that was booked over a new holiday. A `change` is the `holidays` catalog
// as it will be, and the `dates` added to it.
import { refundOf } from '../../domain/leave/holidays.js';
import { leaveChargedOn } from '../../domain/sources/leave.js';
import { db } from '../../lib/admin.js';
import { amendApproval, withdrawApproval } from '../../lib/approvals/index.js';
import { chunksOf } from '../../lib/chunks.js';
import { readEach, readList, readNamed } from '../../lib/store.js';
import { bookRefs, inboxSummaryOf, requestRefs, writeRequest } from './books.js';
import { daysInWords } from './words.js';

const DATES_PER_QUERY = 30;
const PEOPLE_AT_ONCE = 50;

/** Gives `{ employee, refunds }` for each person who gets days back; a refund is `{ request, dates, days }`. */
export const findAffected = async ({ org, organization }, change) => {
    const pages = await Promise.all(
        chunksOf(change.dates, DATES_PER_QUERY).map((dates) =>
            readList(db, leaveChargedOn({ orgId: org.id, dates })),
        ),
    );
    const requestsOf = {};
    for (const request of pages.flat()) {
        requestsOf[request.employeeId] = { ...requestsOf[request.employeeId], [request.id]: request };
    }
    const employees = await readEach(
        db,
        Object.keys(requestsOf).map((id) => org.employee(id)),
    );
    return employees.flatMap((employee) => {
        const refunds = Object.values(requestsOf[employee.id]).flatMap((request) => {
            const refund = refundOf(request, { organization, employee, ...change });
            return refund ? [{ request, ...refund }] : [];
        });
        return refunds.length > 0 ? [{ employee, refunds }] : [];
    });
};

const payRefund = async (context, change, request) => {
    const { tx, org, organization } = context;
    const docs = await readNamed(tx, {
        ...requestRefs(org, request.employeeId, request.id),
        ...bookRefs(org, request.employeeId, request),
    });
    const refund = refundOf(docs.request, { organization, employee: docs.employee, ...change });
    if (!refund) {
        return;
    }
    writeRequest(context, docs, {
        change: refund.change,
        step: { event: 'refunded', dates: refund.dates, days: refund.days },
        notice: `A new public holiday gives you back ${daysInWords(refund.days)} of leave`,
    });
    if (refund.change.status === 'cancelled') {
        withdrawApproval(context, docs.approval);
    } else if (docs.approval) {
        amendApproval(context, docs.approval.id, inboxSummaryOf(docs, { ...request, ...refund.change }));
    }
};

/** Each request has a transaction of its own. One person's run in turn, as they share a ledger. */
export const payRefunds = async (context, change) => {
    for (const people of chunksOf(await findAffected(context, change), PEOPLE_AT_ONCE)) {
        await Promise.all(
            people.map(async ({ refunds }) => {
                for (const { request } of refunds) {
                    await db.runTransaction((tx) => payRefund({ ...context, tx }, change, request));
                }
            }),
        );
    }
};

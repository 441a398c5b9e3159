// Giving days back to leave that was booked over a new holiday, or for after a leaver's last day.
// A `change` is the `holidays` catalog as it will be, and the `dates` added to it.
import { holidayRefundOf, leaverRefundOf } from '../../domain/leave/refunds.js';
import { leaveChargedOn, leaveEndingAfter } from '../../domain/sources/leave.js';
import { db } from '../../lib/admin.js';
import { amendApproval, withdrawApproval } from '../../lib/approvals/index.js';
import { MOST_VALUES_IN_A_FILTER, chunksOf } from '../../lib/chunks.js';
import { readEach, readList, readNamed } from '../../lib/store.js';
import { bookRefs, inboxSummaryOf, requestRefs, writeRequest } from './books.js';
import { daysInWords } from './words.js';

const PEOPLE_AT_ONCE = 50;

/** Gives `{ employee, refunds }` for each person who gets days back; a refund is `{ request, dates, days }`. */
export const findAffected = async ({ org, organization }, change) => {
    const pages = await Promise.all(
        chunksOf(change.dates, MOST_VALUES_IN_A_FILTER).map((dates) =>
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
            const refund = holidayRefundOf(request, { organization, employee, ...change });
            return refund ? [{ request, ...refund }] : [];
        });
        return refunds.length > 0 ? [{ employee, refunds }] : [];
    });
};

const payRefund = async (context, request, { event, refundOf, noticeOf }) => {
    const { tx, org, organization } = context;
    const docs = await readNamed(tx, {
        ...requestRefs(org, request.employeeId, request.id),
        ...bookRefs(org, request.employeeId, request),
    });
    const refund = refundOf(docs.request, { organization, employee: docs.employee });
    if (!refund) {
        return;
    }
    writeRequest(context, docs, {
        change: refund.change,
        step: { event, dates: refund.dates, days: refund.days },
        notice: noticeOf?.(refund),
    });
    if (refund.change.status === 'cancelled') {
        withdrawApproval(context, docs.approval);
    } else if (docs.approval) {
        amendApproval(context, docs.approval.id, inboxSummaryOf(docs, { ...request, ...refund.change }));
    }
};

/** Each request has a transaction of its own. One person's run in turn, as they share a ledger. */
const payInTurn = async (context, requests, cause) => {
    for (const request of requests) {
        await db.runTransaction((tx) => payRefund({ ...context, tx }, request, cause));
    }
};

export const payRefunds = async (context, change) => {
    const cause = {
        event: 'refunded',
        refundOf: (request, records) => holidayRefundOf(request, { ...records, ...change }),
        noticeOf: ({ days }) => `A new public holiday gives you back ${daysInWords(days)} of leave`,
    };
    for (const people of chunksOf(await findAffected(context, change), PEOPLE_AT_ONCE)) {
        const requestsOfEach = people.map(({ refunds }) => refunds.map(({ request }) => request));
        await Promise.all(requestsOfEach.map((requests) => payInTurn(context, requests, cause)));
    }
};

export const releaseLeaveAfter = async (context, employeeId, day) => {
    const requests = await readList(db, leaveEndingAfter({ orgId: context.org.id, employeeId, day }));
    await payInTurn(context, requests, { event: 'released', refundOf: leaverRefundOf });
};

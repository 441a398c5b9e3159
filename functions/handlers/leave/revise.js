// Applying revisions to booked leave. A `cause` is `{ event, revisionOf }`, and optionally `{ dates, noticeOf }`.
import { hasLapsed } from '../../domain/leave/revisions.js';
import { db } from '../../lib/admin.js';
import { amendApproval, withdrawApproval } from '../../lib/approvals/index.js';
import { readNamed } from '../../lib/store.js';
import { bookRefs, booksIn, inboxSummaryOf, requestRefs, writeRequest } from './books.js';
import { askForApproval } from './submit.js';

const revise = async (context, request, { event, revisionOf, dates, noticeOf }) => {
    const { tx, org } = context;
    // A month may have closed, or the holiday changed again, since the call began.
    const docs = await readNamed(tx, {
        organization: org.ref,
        holidays: org.catalog('holidays'),
        ...requestRefs(org, request.employeeId, request.id),
        ...bookRefs(org, request.employeeId, request),
    });
    const revision = revisionOf(docs.request, { ...docs, dates, books: booksIn(docs, request) });
    if (!revision) {
        return;
    }
    const { change, ...step } = revision;
    const revised = { ...docs.request, ...change };
    if (hasLapsed(revised)) {
        withdrawApproval(context, docs.approval);
    } else if (hasLapsed(docs.request) && revised.status === 'pending') {
        await askForApproval(context, docs, revised);
    } else {
        amendApproval(context, docs.approval, {
            status: revised.status,
            summary: inboxSummaryOf(docs, revised),
        });
    }
    writeRequest(context, docs, { change, step: { event, ...step }, notice: noticeOf?.(revision) });
};

/** Each request has a transaction of its own. One person's run in turn, as they share a ledger. */
export const reviseInTurn = async (context, requests, cause) => {
    for (const request of requests) {
        await db.runTransaction((tx) => revise({ ...context, tx }, request, cause));
    }
};

// Reading a person's books, and writing a request together with them.
import { itemOf } from '../../domain/catalog.js';
import { chargedDatesOf, rebook, yearsOf } from '../../domain/leave/books.js';
import { approvalRef } from '../../lib/approvals/index.js';
import { audit } from '../../lib/audit.js';
import { ledgerRef, writeLedger } from '../../lib/leaveLedger.js';
import { notify } from '../../lib/notify.js';

export const requestRef = (org, employeeId, id) => org.employee(employeeId, 'leaveRequests', id);

export const leaveYearRef = (org, employeeId, year) => org.employee(employeeId, 'leaveYears', String(year));

/** The named reads of a stored request, its approval and its employee. */
export const requestRefs = (org, employeeId, requestId) => ({
    request: requestRef(org, employeeId, requestId),
    approval: approvalRef(org, { kind: 'leave', employeeId, requestId }),
    employee: org.employee(employeeId),
});

/** The named reads that `booksIn` needs for a range of dates. */
export const bookRefs = (org, employeeId, range) => ({
    ledger: ledgerRef(org, employeeId),
    leaveTypes: org.catalog('leaveTypes'),
    ...Object.fromEntries(yearsOf(range).map((year) => [`year${year}`, leaveYearRef(org, employeeId, year)])),
});

export const booksIn = (docs, range) => ({
    ledger: docs.ledger,
    leaveYears: Object.fromEntries(yearsOf(range).map((year) => [year, docs[`year${year}`]])),
});

const typeNameOf = ({ leaveTypes }, request) => itemOf(leaveTypes, request.leaveTypeId).name;

export const inboxSummaryOf = (docs, request) => ({
    typeName: typeNameOf(docs, request),
    days: request.days,
});

const audited = ({ status, days }) => ({ status, days });

/**
 * Applies `change` to `docs.request`, which is null for a new one, and keeps the books in step.
 * `step`, an `{ event, comment }`, joins the request's history and the audit log. `notice` is sent to its employee.
 */
export const writeRequest = (context, docs, { change, step, notice }) => {
    const { tx, org, me, now } = context;
    const before = docs.request;
    const after = { ...before, ...change };
    const { id, employeeId } = after;
    tx.set(requestRef(org, employeeId, id), {
        ...after,
        chargedDates: chargedDatesOf(after),
        history: [...(before?.history ?? []), { comment: null, ...step, at: now, byName: me.fullName }],
    });

    const { ledger, leaveYears } = rebook(booksIn(docs, after), before, after);
    writeLedger(context, employeeId, ledger);
    for (const { year, days } of Object.values(leaveYears)) {
        tx.set(leaveYearRef(org, employeeId, year), { orgId: org.id, employeeId, year, days });
    }

    const kind = `leave.${step.event}`;
    audit(context, {
        kind,
        subject: docs.employee,
        label: typeNameOf(docs, after),
        span: { from: after.startDate, to: after.endDate },
        before: before && audited(before),
        after: audited(after),
        reason: step.comment,
    });
    if (notice) {
        notify(context, employeeId, { kind, title: notice, targetRoute: 'LeaveRequest', targetId: id });
    }
};

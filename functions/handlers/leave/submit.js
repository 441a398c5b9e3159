// New requests: one's own, which waits for approval, and one that HR records for someone, which does not.
import { itemOf } from '../../domain/catalog.js';
import { HOUR } from '../../domain/days.js';
import { countLeave, skippedDays } from '../../domain/leave/count.js';
import { demandBookable, leaveRequestInput, recordedLeaveInput } from '../../domain/leave/request.js';
import { found, refuse } from '../../domain/refusal.js';
import { HR, STAFF } from '../../domain/roles.js';
import { scheduleOf } from '../../domain/workdays.js';
import { openApproval, readRouting } from '../../lib/approvals/index.js';
import { isRetry } from '../../lib/retries.js';
import { todayOf } from '../../lib/zone.js';
import { bookRefs, booksIn, inboxSummaryOf, requestRef, writeRequest } from './books.js';
import { daysInWords } from './words.js';

const refsFor = (org, employeeId, input) => ({
    request: requestRef(org, employeeId, input.id),
    holidays: org.catalog('holidays'),
    ...bookRefs(org, employeeId, input),
});

const isStored = ({ docs, input }) => isRetry(docs.request, input, 'leave.alreadySent');

const checkedRequest = (context, employee) => {
    const { org, organization, docs, input } = context;
    const type = found(itemOf(docs.leaveTypes, input.leaveTypeId), 'leaveTypeId');
    const schedule = scheduleOf({ organization, employee, holidays: docs.holidays });
    const request = {
        ...input,
        ...countLeave(schedule, input),
        waivedDates: skippedDays(schedule, input).holidays.map(({ date }) => date),
        releasedAfter: null,
        orgId: org.id,
        employeeId: employee.id,
        status: 'pending',
        approvalId: null,
        approverId: null,
        decidedAt: null,
        comment: null,
    };
    const today = todayOf(context);
    demandBookable({ organization, employee, type, today, books: booksIn(docs, input) }, request);
    return type.requiresReason && !input.reason ? refuse('leave.reasonRequired', 'reason') : request;
};

/** It reads and then writes. Gives the approval's id. */
export const askForApproval = async (context, docs, request) =>
    openApproval(context, await readRouting(context, docs.employee), {
        kind: 'leave',
        requestId: request.id,
        firstDay: request.startDate,
        lastDay: request.endDate,
        summary: inboxSummaryOf(docs, request),
        title: `${docs.employee.fullName} asked for ${daysInWords(request.days)} of leave`,
    });

export const applyForLeave = {
    access: STAFF,
    input: leaveRequestInput,
    limit: { count: 60, per: HOUR },
    reads: ({ org, caller, input }) => refsFor(org, caller.employeeId, input),
    run: async (context) => {
        const { docs, me } = context;
        if (isStored(context)) {
            return { days: docs.request.days, approvalId: docs.request.approvalId };
        }
        const request = checkedRequest(context, me);
        const records = { ...docs, employee: me };
        const approvalId = await askForApproval(context, records, request);
        writeRequest(context, records, { change: { ...request, approvalId }, step: { event: 'submitted' } });
        return { days: request.days, approvalId };
    },
};

export const recordLeave = {
    access: HR,
    input: recordedLeaveInput,
    reads: ({ org, input }) => ({
        employee: org.employee(input.employeeId),
        ...refsFor(org, input.employeeId, input),
    }),
    run: (context) => {
        const { docs, input, me, now } = context;
        if (input.employeeId === me.id) {
            refuse('leave.ownRecord');
        }
        if (isStored(context)) {
            return;
        }
        const request = checkedRequest(context, found(docs.employee, 'employeeId'));
        writeRequest(context, docs, {
            change: { ...request, status: 'approved', approverId: me.id, decidedAt: now },
            step: { event: 'recorded' },
            notice: `${me.fullName} recorded ${daysInWords(request.days)} of leave for you`,
        });
    },
};

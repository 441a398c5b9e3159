// Cancelling: one's own leave before it begins, or, by HR with a reason, anyone else's.
import { idInput } from '../../domain/input.js';
import { holdsDays } from '../../domain/leave/books.js';
import { demandOpenDates, mayCancel, revocationInput } from '../../domain/leave/request.js';
import { found, refuse } from '../../domain/refusal.js';
import { HR, STAFF } from '../../domain/roles.js';
import { withdrawApproval } from '../../lib/approvals/index.js';
import { notify } from '../../lib/notify.js';
import { readNamed } from '../../lib/store.js';
import { todayOf } from '../../lib/zone.js';
import { bookRefs, requestRefs, writeRequest } from './books.js';

// Whoever approved the leave, and the manager, have planned around it.
const notifyPlanners = (context) => {
    const { request, approval, employee } = context.docs;
    const others = [request.approverId, employee.managerId].filter((id) => id && id !== context.me.id);
    for (const id of new Set(others)) {
        notify(context, id, {
            kind: 'leave.cancelled',
            title: `${employee.fullName}’s approved leave was cancelled`,
            ...(approval ? { targetRoute: 'Approval', targetId: approval.id } : { targetRoute: 'WhoIsOut' }),
        });
    }
};

const cancel = async (context, { isAllowed, comment = null, notice }) => {
    const { tx, org, organization, docs } = context;
    const request = found(docs.request);
    if (request.status === 'cancelled') {
        return;
    }
    if (!isAllowed(request)) {
        refuse(holdsDays(request) ? 'leave.alreadyBegun' : 'leave.alreadyRejected');
    }
    const wasApproved = request.status === 'approved';
    if (wasApproved) {
        demandOpenDates(organization, request);
    }
    const books = await readNamed(tx, bookRefs(org, request.employeeId, request));
    writeRequest(
        context,
        { ...docs, ...books },
        {
            change: { status: 'cancelled' },
            step: { event: 'cancelled', comment },
            notice,
        },
    );
    withdrawApproval(context, docs.approval);
    if (wasApproved) {
        notifyPlanners(context);
    }
};

export const cancelOwnLeave = {
    access: STAFF,
    input: idInput,
    reads: ({ org, caller, input }) => requestRefs(org, caller.employeeId, input.id),
    run: (context) => cancel(context, { isAllowed: (request) => mayCancel(request, todayOf(context)) }),
};

export const revokeLeave = {
    access: HR,
    input: revocationInput,
    reads: ({ org, input }) => requestRefs(org, input.employeeId, input.id),
    run: (context) => {
        const { input, me } = context;
        if (input.employeeId === me.id) {
            refuse('leave.ownRecord');
        }
        const notice = `${me.fullName} cancelled your leave`;
        return cancel(context, { isAllowed: holdsDays, comment: input.comment, notice });
    },
};

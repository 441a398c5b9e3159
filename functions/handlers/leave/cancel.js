// Cancelling: one's own leave before it begins, or, by HR with a reason, anyone else's.
import { idInput } from '../../domain/input.js';
import { holdsDays } from '../../domain/leave/books.js';
import { demandOpenDates, mayCancel, revocationInput } from '../../domain/leave/request.js';
import { found, refuse } from '../../domain/refusal.js';
import { HR, STAFF } from '../../domain/roles.js';
import { withdrawApproval } from '../../lib/approvals/index.js';
import { readNamed } from '../../lib/store.js';
import { dayIn } from '../../lib/zone.js';
import { bookRefs, requestRefs, writeRequest } from './books.js';

const cancel = async (context, { isAllowed, comment = null, notice }) => {
    const { tx, org, organization, docs } = context;
    const request = found(docs.request);
    if (request.status === 'cancelled') {
        return;
    }
    if (!isAllowed(request)) {
        refuse(holdsDays(request) ? 'leave.alreadyBegun' : 'leave.alreadyRejected');
    }
    demandOpenDates(organization, request);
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
};

export const cancelOwnLeave = {
    access: STAFF,
    input: idInput,
    reads: ({ org, caller, input }) => requestRefs(org, caller.employeeId, input.id),
    run: (context) => {
        const today = dayIn(context.organization.timezone, context.now);
        return cancel(context, { isAllowed: (request) => mayCancel(request, today) });
    },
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

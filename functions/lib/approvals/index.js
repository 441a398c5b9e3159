// How a kind of request opens, amends and withdraws its approval. handlers/approvals decides it.
import { createHash } from 'node:crypto';
import { notify } from '../notify.js';
import { storeApproval } from './queues.js';
import { routedFields } from './routing.js';

export { prepareRerouting } from './rerouting.js';
export { readRouting } from './routing.js';

const MOST_NOTIFIED = 20;

/** Derived from the request, so that both can be read in the same round trip. */
export const approvalRef = (org, { kind, employeeId, requestId }) => {
    const hash = createHash('sha256').update(`${kind}/${employeeId}/${requestId}`);
    return org.doc('approvals', hash.digest('hex').slice(0, 32));
};

export const notifyApprovers = (context, { approvers }, { id, title }) =>
    approvers.slice(0, MOST_NOTIFIED).forEach((approver) =>
        notify(context, approver.id, {
            kind: 'approvals.waiting',
            title,
            targetRoute: 'Approval',
            targetId: id,
        }),
    );

/**
 * Puts a request in its approvers' inbox, notifies them with `title`, and gives the approval's id.
 * `routing` comes from `readRouting`, and `summary` holds what the kind's inbox row shows.
 */
export const openApproval = (context, routing, { kind, requestId, firstDay, lastDay, summary, title }) => {
    const { id } = approvalRef(context.org, { kind, employeeId: routing.requester.id, requestId });
    storeApproval(context, null, {
        id,
        kind,
        requestId,
        firstDay,
        lastDay,
        summary,
        status: 'pending',
        submittedAt: context.now,
        ...routedFields(routing),
    });
    notifyApprovers(context, routing, { id, title });
    return id;
};

/** For a request that has changed since it was submitted. One that never needed an approval passes null. */
export const amendApproval = (context, approval, fields) =>
    approval && storeApproval(context, approval, { ...approval, ...fields });

/** For a cancelled request, decided or not. */
export const withdrawApproval = (context, approval) =>
    amendApproval(context, approval, { status: 'cancelled' });

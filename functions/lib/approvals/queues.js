// Storing approvals, with the queues that count them, so that a badge costs one read however many wait.
//
// A queue has `waiting` by kind, and `asked`: its owner's own waiting requests, by queue and kind, which
// their badge leaves out. Transactions write queues without reading them, so a team never waits on one.
import { FieldValue } from 'firebase-admin/firestore';

export const queueRef = (org, queueId) => org.doc('approvalQueues', queueId);

const changeQueue = ({ tx, org }, { id, ownerId }, fields) =>
    tx.set(
        queueRef(org, id),
        { ownerId, watcherIds: FieldValue.arrayUnion(ownerId), ...fields },
        { merge: true },
    );

const tally = (context, { kind, employeeId, queueId, ownerId }, step) => {
    const count = { [kind]: FieldValue.increment(step) };
    changeQueue(context, { id: queueId, ownerId }, { waiting: count, changedAt: context.now });
    changeQueue(context, { id: employeeId, ownerId: employeeId }, { asked: { [queueId]: count } });
};

const waitsIn = (approval) => (approval?.status === 'pending' ? approval.queueId : null);

/** `before` is null for a new one. */
export const storeApproval = (context, before, after) => {
    const { id, ...fields } = after;
    context.tx.set(context.org.doc('approvals', id), fields);
    if (waitsIn(before) === waitsIn(after)) {
        return;
    }
    if (waitsIn(before)) {
        tally(context, before, -1);
    }
    if (waitsIn(after)) {
        tally(context, after, 1);
    }
};

/** Gives a new manager their inbox before the first request arrives. */
export const openQueue = (context, managerId) =>
    changeQueue(context, { id: managerId, ownerId: managerId }, { changedAt: context.now });

/** `standIn` is `{ id, fullName, managerName, from, to }`, or null for none. */
export const storeStandIn = (context, managerId, standIn) =>
    changeQueue(
        context,
        { id: managerId, ownerId: managerId },
        { standIn, watcherIds: standIn ? [managerId, standIn.id] : [managerId], changedAt: context.now },
    );

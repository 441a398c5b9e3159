// Reads what the who-may-decide rule needs. A routing is `{ requester, manager, assignee, queue, approvers }`.
import { approversOf, ownerOf, queueFor } from '../../domain/approvals/approvers.js';
import { db } from '../admin.js';
import { readNamed } from '../store.js';
import { todayOf } from '../zone.js';
import { queueRef } from './queues.js';

const readRoutingFor = async (context, { requester, employeeId, managerId, assigneeId }) => {
    const { org, tx = db } = context;
    const [people, { managersQueue, headcount }] = await Promise.all([
        readNamed(tx, {
            requester: !requester && org.employee(employeeId),
            manager: managerId && org.employee(managerId),
            assignee: assigneeId && org.employee(assigneeId),
        }),
        // Outside the transaction, because its locks would make colleagues' requests wait for each other.
        readNamed(db, {
            managersQueue: managerId && queueRef(org, managerId),
            headcount: org.catalog('headcount'),
        }),
    ]);
    const parties = { ...people, requester: requester ?? people.requester };
    const { id, ownerId } = queueFor(parties);
    // Disabling someone ends their standing in, so a stand-in on record is active.
    const queue = { id, ownerId, standIn: id === managerId ? managersQueue?.standIn : null };
    const approvers = approversOf({ ...parties, queue, admins: headcount.admins }, todayOf(context));
    return { ...parties, queue, approvers };
};

/** One round trip, or two if the approval's copy of `managerId` no longer matches the requester's record. */
export const readRoutingOf = async (context, approval) => {
    const routing = await readRoutingFor(context, approval);
    const { requester } = routing;
    return requester.managerId === approval.managerId
        ? routing
        : readRoutingFor(context, { ...approval, requester, managerId: requester.managerId });
};

/** Where a new request of this employee would go. One round trip. */
export const readRouting = (context, requester) =>
    readRoutingFor(context, { requester, managerId: requester.managerId });

/** What an approval keeps of its routing, so that an inbox is one query. */
export const routedFields = ({ requester, manager, assignee, queue }) => ({
    employeeId: requester.id,
    fullName: requester.fullName,
    photoUrl: requester.photoUrl,
    managerId: requester.managerId,
    assigneeId: assignee?.id ?? null,
    involvedIds: [requester.id, requester.managerId, assignee?.id].filter(Boolean),
    queueId: queue.id,
    ownerId: queue.ownerId,
    ownerName: ownerOf({ assignee, manager, queue })?.fullName ?? null,
});

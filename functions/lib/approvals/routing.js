// Reads what the who-may-decide rule needs. A routing is `{ requester, manager, assignee, queue }`.
import { HR_DESK, mayDecide, queueFor, standInOn } from '../../domain/approvers.js';
import { activeAdmins } from '../../domain/sources/people.js';
import { db } from '../admin.js';
import { readList, readNamed, readOne } from '../store.js';
import { todayOf } from '../zone.js';
import { queueRef } from './queues.js';

const MOST_ADMINS_NOTIFIED = 20;

const readPeople = async ({ org, tx = db }, { requester, employeeId, managerId, assigneeId }) => {
    const [people, managersQueue] = await Promise.all([
        readNamed(tx, {
            requester: !requester && org.employee(employeeId),
            manager: managerId && org.employee(managerId),
            assignee: assigneeId && org.employee(assigneeId),
        }),
        // Outside the transaction, because its lock would make a team's requests wait for each other.
        managerId && readOne(db, queueRef(org, managerId)),
    ]);
    const routing = { ...people, requester: requester ?? people.requester };
    const queue = queueFor(routing);
    return {
        ...routing,
        queue: { ...queue, standIn: queue.id === managerId ? managersQueue?.standIn : null },
    };
};

/** One round trip. The approval's own `managerId` only saves a second one: the requester's record decides. */
export const readRoutingOf = async (context, approval) => {
    const routing = await readPeople(context, approval);
    const { requester } = routing;
    return requester.managerId === approval.managerId
        ? routing
        : readPeople(context, { ...approval, requester, managerId: requester.managerId });
};

const readCandidates = (context, { manager, assignee, queue }) => {
    const { org, tx = db } = context;
    if (queue.ownerId === HR_DESK) {
        return readList(tx, activeAdmins({ orgId: org.id, limit: MOST_ADMINS_NOTIFIED }));
    }
    const owner = queue.id === manager?.id ? manager : assignee;
    const standIn = standInOn(queue, todayOf(context));
    // Disabling someone ends their standing in, so a stand-in on record is active.
    return standIn ? [owner, { ...standIn, status: 'active' }] : [owner];
};

/** Everyone who may decide today, each with at least `id` and `fullName`. Only HR's queue costs a read. */
export const readApprovers = async (context, routing) =>
    (await readCandidates(context, routing)).filter((person) => mayDecide(person, routing, todayOf(context)));

/** Where a new request of this employee would go, with its `approvers`. */
export const readRouting = async (context, requester) => {
    const routing = await readPeople(context, { requester, managerId: requester.managerId });
    return { ...routing, approvers: await readApprovers(context, routing) };
};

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
    ownerName: [assignee, manager].find((person) => person?.id === queue.ownerId)?.fullName ?? null,
});

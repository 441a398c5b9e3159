// Moves waiting requests to the right inbox when the people around them change.
import { HR_DESK, queueFor } from '../../domain/approvals/approvers.js';
import { queuesCoveredBy, waitingApprovalsInvolving } from '../../domain/sources/approvals.js';
import { MOST_VALUES_IN_A_FILTER, chunksOf } from '../chunks.js';
import { notify } from '../notify.js';
import { readEach, readList } from '../store.js';
import { openQueue, storeApproval, storeStandIn } from './queues.js';
import { routedFields } from './routing.js';

// An approval is routed by the first two, and keeps a copy of the others.
const WATCHED_FIELDS = ['managerId', 'status', 'fullName', 'photoUrl'];

const byId = (records) => new Map(records.map((record) => [record.id, record]));

const readForEach = async ({ tx, org }, source, people) => {
    const lists = await Promise.all(
        chunksOf(people, MOST_VALUES_IN_A_FILTER).map((chunk) =>
            readList(tx, source({ orgId: org.id, ids: chunk.map(({ id }) => id) })),
        ),
    );
    return [...byId(lists.flat()).values()];
};

const readRerouted = async ({ tx, org }, approvals, changes) => {
    const changed = byId(changes.map(({ after }) => after));
    const successors = new Map(changes.map(({ after, successorId }) => [after.id, successorId]));
    const partiesTo = ({ employeeId, managerId, assigneeId }) => [
        employeeId,
        changed.has(employeeId) ? changed.get(employeeId).managerId : managerId,
        successors.get(assigneeId) ?? assigneeId,
    ];
    const unread = [...new Set(approvals.flatMap(partiesTo))].filter((id) => id && !changed.has(id));
    const others = await readEach(
        tx,
        unread.map((id) => org.employee(id)),
    );
    const people = byId([...others.filter(Boolean), ...changed.values()]);
    return approvals.map((approval) => {
        const [requester, manager, assignee] = partiesTo(approval).map((id) => people.get(id));
        const routing = { requester, manager, assignee };
        return [approval, { ...approval, ...routedFields({ ...routing, queue: queueFor(routing) }) }];
    });
};

const notifyNewOwners = (context, moves) => {
    const moved = moves.filter(([before, after]) => ![before.ownerId, HR_DESK].includes(after.ownerId));
    new Set(moved.map(([, after]) => after.ownerId)).forEach((ownerId) =>
        notify(context, ownerId, {
            kind: 'approvals.waiting',
            title: 'Waiting requests were passed to you',
            targetRoute: 'Approvals',
        }),
    );
};

const newManagerIdsIn = (changes) =>
    new Set(
        changes
            .filter(({ before, after }) => after.managerId && after.managerId !== before?.managerId)
            .map(({ after }) => after.managerId),
    );

/**
 * Takes the `{ before, after }` changes of `writeEmployees`; a leaver's `successorId` inherits what was
 * reassigned to them. It only reads, and gives the function that writes, for when all reading is done.
 */
export const prepareRerouting = async (context, changes) => {
    const affected = changes
        .filter(
            ({ before, after }) => before && WATCHED_FIELDS.some((field) => before[field] !== after[field]),
        )
        .map(({ after }) => after);
    const gone = affected.filter(({ status }) => status === 'disabled');
    const [approvals, uncovered] = await Promise.all([
        readForEach(context, waitingApprovalsInvolving, affected),
        readForEach(context, queuesCoveredBy, gone),
    ]);
    const moves = await readRerouted(context, approvals, changes);
    return () => {
        moves.forEach(([before, after]) => storeApproval(context, before, after));
        notifyNewOwners(context, moves);
        uncovered.forEach(({ id }) => storeStandIn(context, id, null));
        newManagerIdsIn(changes).forEach((id) => openQueue(context, id));
    };
};

// Moves waiting requests to the right inbox when the people around them change.
import { HR_DESK, queueFor } from '../../domain/approvers.js';
import { queuesCoveredBy, waitingApprovalsInvolving } from '../../domain/sources/approvals.js';
import { notify } from '../notify.js';
import { readEach, readList } from '../store.js';
import { openQueue, storeApproval, storeStandIn } from './queues.js';
import { routedFields } from './routing.js';

const MOST_VALUES_IN_A_FILTER = 30;
const ROUTED_BY = ['managerId', 'status', 'fullName', 'photoUrl'];

const byId = (records) => new Map(records.map((record) => [record.id, record]));

const readForEach = async ({ tx, org }, source, people) => {
    const ids = people.map(({ id }) => id);
    const reads = [];
    while (ids.length > 0) {
        reads.push(readList(tx, source({ orgId: org.id, ids: ids.splice(0, MOST_VALUES_IN_A_FILTER) })));
    }
    return [...byId((await Promise.all(reads)).flat()).values()];
};

const readRerouted = async ({ tx, org }, approvals, changed) => {
    const ids = approvals.flatMap(({ involvedIds, employeeId }) => [
        ...involvedIds,
        changed.get(employeeId)?.managerId,
    ]);
    const refs = [...new Set(ids)].filter((id) => id && !changed.has(id)).map((id) => org.employee(id));
    const people = byId([...(await readEach(tx, refs)).filter(Boolean), ...changed.values()]);
    return approvals.map((approval) => {
        const requester = people.get(approval.employeeId);
        const routing = {
            requester,
            manager: people.get(requester.managerId),
            assignee: people.get(approval.assigneeId),
        };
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
 * Takes the `{ before, after }` changes of `writeEmployees`. It only reads, and gives the function that
 * writes, to be called once the transaction has done all its reading.
 */
export const prepareRerouting = async (context, changes) => {
    const affected = changes
        .filter(({ before, after }) => before && ROUTED_BY.some((field) => before[field] !== after[field]))
        .map(({ after }) => after);
    const gone = affected.filter(({ status }) => status === 'disabled');
    const [approvals, uncovered] = await Promise.all([
        readForEach(context, waitingApprovalsInvolving, affected),
        readForEach(context, queuesCoveredBy, gone),
    ]);
    const moves = await readRerouted(context, approvals, byId(changes.map(({ after }) => after)));
    return () => {
        moves.forEach(([before, after]) => storeApproval(context, before, after));
        notifyNewOwners(context, moves);
        uncovered.forEach(({ id }) => storeStandIn(context, id, null));
        newManagerIdsIn(changes).forEach((id) => openQueue(context, id));
    };
};

// Who may decide a request: the person HR reassigned it to; else the current manager, or their stand-in
// during its dates; else HR. Never the requester, and anyone who is not active counts as none.
//
// A request waits in one queue, and whoever serves that queue on the day may decide it.
import { HR_ADMIN } from '../roles.js';

/** Stands for every HR admin. No employee's id starts with an underscore. */
export const HR_DESK = '_hr';

/** Gives `{ id, ownerId }`. Reassigned requests have a queue of their own, which no stand-in serves. */
export const queueFor = ({ requester, assignee, manager }) => {
    const canApprove = (person) => person?.status === 'active' && person.id !== requester.id;
    if (canApprove(assignee)) {
        return { id: `_for_${assignee.id}`, ownerId: assignee.id };
    }
    const ownerId = canApprove(manager) ? manager.id : HR_DESK;
    return { id: ownerId, ownerId };
};

/** The person whose queue it is. HR's has none. */
export const ownerOf = ({ assignee, manager, queue }) =>
    [assignee, manager].find((person) => person?.id === queue.ownerId);

/** The `ownerId` of each queue that a person owns: their own id and, for an admin, HR's. */
export const ownerIdsOf = ({ id, role }) => (role === HR_ADMIN ? [id, HR_DESK] : [id]);

const standInOn = ({ standIn }, day) => (standIn?.from <= day && day <= standIn.to ? standIn : null);

export const serves = (person, queue, today) =>
    ownerIdsOf(person).includes(queue.ownerId) || standInOn(queue, today)?.id === person.id;

export const mayDecide = (person, { requester, queue }, today) =>
    person.status === 'active' && person.id !== requester.id && serves(person, queue, today);

/** Everyone who may decide today, each with an `id` and `fullName`. `admins` maps the active ones' ids to names. */
export const approversOf = ({ requester, assignee, manager, queue, admins = {} }, today) => {
    const candidates =
        queue.ownerId === HR_DESK
            ? Object.entries(admins).map(([id, fullName]) => ({ id, fullName }))
            : [ownerOf({ assignee, manager, queue }), standInOn(queue, today)];
    return candidates.filter((person) => person && person.id !== requester.id);
};

/** How many requests of each kind wait for a person, given the queues that they watch. */
export const countWaiting = (person, queues, today) => {
    const asked = queues.find(({ id }) => id === person.id)?.asked;
    const counts = {};
    for (const queue of queues.filter((each) => serves(person, each, today))) {
        for (const [kind, count] of Object.entries(queue.waiting ?? {})) {
            counts[kind] = (counts[kind] ?? 0) + count - (asked?.[queue.id]?.[kind] ?? 0);
        }
    }
    return counts;
};

/** Whether a person gets the inbox: requests come to them, or have before, or their role says they will. */
export const isApprover = (person, queues, today) =>
    person.role !== 'employee' || queues.some((queue) => queue.changedAt && serves(person, queue, today));

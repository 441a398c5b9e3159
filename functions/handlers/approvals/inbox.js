// Reading approvals. It goes through the server because a stand-in or an assignee may see a request, but
// not the rest of the requester's records.
import { HR_DESK, mayDecide, ownerIdsOf, serves } from '../../domain/approvals/approvers.js';
import { approversInput, inboxInput } from '../../domain/approvals/input.js';
import { idInput } from '../../domain/input.js';
import { forbid, found } from '../../domain/refusal.js';
import { HR_ADMIN, STAFF } from '../../domain/roles.js';
import { decidedApprovals, waitingApprovals, watchedQueues } from '../../domain/sources/approvals.js';
import { db } from '../../lib/admin.js';
import { readRouting, readRoutingOf } from '../../lib/approvals/routing.js';
import { readPage } from '../../lib/pages.js';
import { readList } from '../../lib/store.js';
import { todayOf } from '../../lib/zone.js';
import { readsApproval, readCase } from './decide.js';

// One's own requests may wait in a queue that one serves, and even fill a page of it.
const readOthersPage = async (source, after, me) => {
    const { items, next } = await readPage(source, after);
    const others = items.filter(({ employeeId }) => employeeId !== me.id);
    return others.length === 0 && next ? readOthersPage(source, next, me) : { items: others, next };
};

const VIEWS = {
    pending: async (context) => {
        const { org, me, input } = context;
        const queues = await readList(db, watchedQueues({ orgId: org.id, employeeId: me.id, role: me.role }));
        const queueIds = queues.filter((queue) => serves(me, queue, todayOf(context))).map(({ id }) => id);
        if (queueIds.length === 0) {
            return { items: [], next: null };
        }
        const source = waitingApprovals({ orgId: org.id, queueIds, kind: input.kind });
        return readOthersPage(source, input.after, me);
    },
    history: ({ org, me, input: { kind, after } }) =>
        readPage(decidedApprovals({ orgId: org.id, ownerIds: ownerIdsOf(me), kind }), after),
    everyone: ({ org, me, input: { kind, after } }) =>
        me.role === HR_ADMIN ? readPage(waitingApprovals({ orgId: org.id, kind }), after) : forbid(),
};

export const listApprovals = {
    access: STAFF,
    input: inboxInput,
    transaction: false,
    run: (context) => VIEWS[context.input.view](context),
};

const demandMayView = (context, approval, routing) => {
    const { me } = context;
    const { id, managerId } = routing.requester;
    const hasPart = me.role === HR_ADMIN || [id, managerId, ...(approval.historyOf ?? [])].includes(me.id);
    if (!hasPart && !mayDecide(me, routing, todayOf(context))) {
        forbid();
    }
};

const namesOf = ({ queue, approvers }) => ({
    isHr: queue.ownerId === HR_DESK,
    names: approvers.map(({ fullName }) => fullName),
});

export const showApproval = {
    access: STAFF,
    input: idInput,
    reads: readsApproval,
    transaction: false,
    run: async (context) => {
        const approval = found(context.docs.approval);
        const { kind, routing, docs } = await readCase(context, approval);
        demandMayView(context, approval, routing);
        const { requester } = routing;
        return {
            approval,
            requester: { fullName: requester.fullName, title: requester.title, photoUrl: requester.photoUrl },
            canDecide: approval.status === 'pending' && mayDecide(context.me, routing, todayOf(context)),
            details: await kind.describe(context, { approval, requester, docs }),
        };
    },
};

/** Who may decide an approval today or, without an `id`, the caller's next request. */
export const findApprovers = {
    access: STAFF,
    input: approversInput,
    reads: readsApproval,
    transaction: false,
    run: async (context) => {
        if (!context.input.id) {
            return namesOf(await readRouting(context, context.me));
        }
        const approval = found(context.docs.approval);
        const routing = await readRoutingOf(context, approval);
        demandMayView(context, approval, routing);
        return namesOf(routing);
    },
};

// Handing requests to someone else: a manager's stand-in, and HR's reassigning.
import { reassignmentInput, standInInput } from '../../domain/approvals/input.js';
import { HOUR } from '../../domain/days.js';
import { noInput } from '../../domain/input.js';
import { found, refuse } from '../../domain/refusal.js';
import { HR, STAFF } from '../../domain/roles.js';
import { queuesCoveredBy } from '../../domain/sources/approvals.js';
import { notifyApprovers } from '../../lib/approvals/index.js';
import { queueRef, storeApproval, storeStandIn } from '../../lib/approvals/queues.js';
import { readRoutingOf, routedFields } from '../../lib/approvals/routing.js';
import { audit } from '../../lib/audit.js';
import { notify } from '../../lib/notify.js';
import { readList } from '../../lib/store.js';
import { todayOf } from '../../lib/zone.js';
import { readsApproval, demandWaiting } from './decide.js';

// An inbox is one query, and a query can name at most 30 queues.
const MOST_MANAGERS_COVERED = 20;

const demandActive = (person, field) => {
    if (person?.status !== 'active') {
        refuse('approvals.notActive', field);
    }
};

/** A null `assigneeId` gives the request back to its usual approver. */
export const reassignApproval = {
    access: HR,
    input: reassignmentInput,
    reads: readsApproval,
    run: async (context) => {
        const { assigneeId } = context.input;
        const approval = found(context.docs.approval);
        demandWaiting(approval);
        if (approval.employeeId === context.me.id) {
            refuse('approvals.ownReassignment');
        }
        if (assigneeId === approval.assigneeId) {
            return;
        }
        if (assigneeId === approval.employeeId) {
            refuse('approvals.ownRequest', 'assigneeId');
        }
        const routing = await readRoutingOf(context, { ...approval, assigneeId });
        if (assigneeId) {
            demandActive(routing.assignee, 'assigneeId');
        }
        const after = { ...approval, ...routedFields(routing) };
        storeApproval(context, approval, after);
        notifyApprovers(context, routing, {
            id: approval.id,
            title: `A request from ${after.fullName} was passed to you`,
        });
        audit(context, {
            kind: 'approvals.reassigned',
            subject: routing.requester,
            span: { from: approval.firstDay, to: approval.lastDay },
            before: { approver: approval.ownerName },
            after: { approver: after.ownerName },
        });
    },
};

const ownQueue = ({ org, caller }) => ({ queue: queueRef(org, caller.employeeId) });

const audited = (standIn) => standIn && { standIn: standIn.fullName, from: standIn.from, to: standIn.to };

const demandFitStandIn = async (context) => {
    const { tx, org, me, docs, input } = context;
    const today = todayOf(context);
    if (input.standInId === me.id) {
        refuse('approvals.ownStandIn', 'standInId');
    }
    demandActive(docs.person, 'standInId');
    if (input.to < today) {
        refuse('approvals.alreadyOver', 'to');
    }
    const covered = await readList(tx, queuesCoveredBy({ orgId: org.id, ids: [input.standInId] }));
    if (
        covered.filter(({ id, standIn }) => id !== me.id && standIn.to >= today).length >=
        MOST_MANAGERS_COVERED
    ) {
        refuse('approvals.coversTooMany', 'standInId');
    }
};

export const nameStandIn = {
    access: STAFF,
    input: standInInput,
    limit: { count: 20, per: HOUR },
    reads: (request) => ({ ...ownQueue(request), person: request.org.employee(request.input.standInId) }),
    run: async (context) => {
        const { me, docs, input } = context;
        const { standInId: id, from, to } = input;
        const before = docs.queue?.standIn;
        await demandFitStandIn(context);
        if (before?.id === id && before.from === from && before.to === to) {
            return;
        }
        const standIn = { id, fullName: docs.person.fullName, managerName: me.fullName, from, to };
        storeStandIn(context, me.id, standIn);
        notify(context, id, {
            kind: 'approvals.standIn',
            title: `${me.fullName} named you as their stand-in for approvals`,
            targetRoute: 'StandIn',
        });
        audit(context, {
            kind: 'approvals.standInNamed',
            subject: me,
            before: audited(before),
            after: audited(standIn),
        });
    },
};

export const removeStandIn = {
    access: STAFF,
    input: noInput,
    reads: ownQueue,
    run: (context) => {
        const { me, docs } = context;
        if (docs.queue?.standIn) {
            storeStandIn(context, me.id, null);
            audit(context, {
                kind: 'approvals.standInRemoved',
                subject: me,
                before: audited(docs.queue.standIn),
            });
        }
    },
};

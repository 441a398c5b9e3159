// Approving and rejecting, one request or several.
import { mayDecide } from '../../domain/approvals/approvers.js';
import { decisionInput, severalInput } from '../../domain/approvals/input.js';
import { HOUR } from '../../domain/days.js';
import { Refusal, forbid, found, refuse } from '../../domain/refusal.js';
import { STAFF } from '../../domain/roles.js';
import { db } from '../../lib/admin.js';
import { storeApproval } from '../../lib/approvals/queues.js';
import { readRoutingOf } from '../../lib/approvals/routing.js';
import { readNamed } from '../../lib/store.js';
import { todayOf } from '../../lib/zone.js';
import * as kinds from './kinds.js';

export const readsApproval = ({ org, input }) => ({ approval: input.id && org.doc('approvals', input.id) });

/** An approval's kind, its routing and the kind's own documents, in one round trip. */
export const readCase = async (context, approval) => {
    const kind = kinds[approval.kind];
    const [routing, docs] = await Promise.all([
        readRoutingOf(context, approval),
        readNamed(context.tx ?? db, kind.reads?.({ org: context.org, approval }) ?? {}),
    ]);
    return { kind, routing, docs };
};

export const demandWaiting = ({ status, deciderName }) => {
    if (status === 'cancelled') {
        refuse('approvals.cancelled');
    }
    if (status !== 'pending') {
        refuse('approvals.decided', null, { name: deciderName });
    }
};

const settleApproval = async (context, approval, { status, comment }) => {
    const { me, now } = context;
    if (approval.status === status && approval.deciderId === me.id) {
        return;
    }
    const { kind, routing, docs } = await readCase(context, approval);
    if (!mayDecide(me, routing, todayOf(context))) {
        forbid();
    }
    demandWaiting(approval);
    await kind.decide(context, { approval, requester: routing.requester, docs, status, comment });
    storeApproval(context, approval, {
        ...approval,
        status,
        comment,
        deciderId: me.id,
        deciderName: me.fullName,
        decidedAt: now,
        historyOf: [...new Set([me.id, routing.queue.ownerId])],
    });
};

export const decideApproval = {
    access: STAFF,
    input: decisionInput,
    reads: readsApproval,
    run: (context) => settleApproval(context, found(context.docs.approval), context.input),
};

// A month may have closed, or the caller lost their access, since the call began.
const approveAfresh = async (context, id) => {
    const { tx, org, me } = context;
    const { approval, ...current } = await readNamed(tx, {
        approval: org.doc('approvals', id),
        organization: org.ref,
        me: org.employee(me.id),
    });
    await settleApproval({ ...context, ...current }, found(approval), { status: 'approved', comment: null });
};

/** Each request has its own transaction, so that one refusal does not hold back the rest. */
export const approveSeveral = {
    access: STAFF,
    input: severalInput,
    limit: { count: 120, per: HOUR },
    transaction: false,
    run: async (context) => {
        const refused = [];
        for (const id of context.input.ids) {
            try {
                await db.runTransaction((tx) => approveAfresh({ ...context, tx }, id));
            } catch (error) {
                if (!(error instanceof Refusal)) {
                    throw error;
                }
                refused.push({ id, code: error.code, params: error.params });
            }
        }
        return { refused };
    },
};

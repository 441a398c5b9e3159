// Reads of approvals, which only the server may run, and of the queues that count them.
import { ownerIdsOf } from '../approvals/approvers.js';

const PAGE = 30;
const PENDING = ['status', '==', 'pending'];

const ofKind = (kind) => (kind ? [['kind', '==', kind]] : []);

/** The queues that a person owns, or is named as stand-in for. */
export const watchedQueues = ({ orgId, employeeId, role }) => ({
    collection: `orgs/${orgId}/approvalQueues`,
    where: [['watcherIds', 'array-contains-any', ownerIdsOf({ id: employeeId, role })]],
    mirror: true,
});

export const queuesCoveredBy = ({ orgId, ids }) => ({
    collection: `orgs/${orgId}/approvalQueues`,
    where: [['standIn.id', 'in', ids]],
});

/** Oldest first. Without `queueIds`, the whole organization's. */
export const waitingApprovals = ({ orgId, queueIds, kind }) => ({
    collection: `orgs/${orgId}/approvals`,
    where: [PENDING, ...(queueIds ? [['queueId', 'in', queueIds]] : []), ...ofKind(kind)],
    orderBy: [['submittedAt'], ['__name__']],
    limit: PAGE,
});

export const decidedApprovals = ({ orgId, ownerIds, kind }) => ({
    collection: `orgs/${orgId}/approvals`,
    where: [['historyOf', 'array-contains-any', ownerIds], ...ofKind(kind)],
    orderBy: [
        ['decidedAt', 'desc'],
        ['__name__', 'desc'],
    ],
    limit: PAGE,
});

export const waitingApprovalsInvolving = ({ orgId, ids }) => ({
    collection: `orgs/${orgId}/approvals`,
    where: [PENDING, ['involvedIds', 'array-contains-any', ids]],
});

// Deploys the work that follows a change. Both are safe to repeat, so a failed run is tried again.
import { onDocumentWritten } from 'firebase-functions/firestore';
import { orgRefs } from '../../lib/store.js';
import { realignAudiences } from './audiences.js';
import { runNextBatch } from './fanOut.js';

export const notifyAudience = onDocumentWritten(
    { document: 'orgs/{orgId}/fanOuts/{announcementId}', retry: true },
    ({ params, data }) => data.after.exists && runNextBatch(orgRefs(params.orgId), params.announcementId),
);

export const followDepartments = onDocumentWritten(
    { document: 'orgs/{orgId}/catalog/departments', retry: true },
    ({ params, data }) => realignAudiences(orgRefs(params.orgId), data.before.data(), data.after.data()),
);

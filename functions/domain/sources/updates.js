// Reads of announcements, their read marker, and photos.

const collectionOf = (orgId) => `orgs/${orgId}/announcements`;

/** Newest first. Only HR may leave out `audiences`, which the rules check against the reader's department. */
export const announcements = ({ orgId, audiences, limit = 20 }) => ({
    collection: collectionOf(orgId),
    where: audiences ? [['audience', 'array-contains-any', audiences]] : [],
    orderBy: [['publishedAt', 'desc']],
    limit,
    mirror: true,
});

export const announcement = ({ orgId, id }) => ({ doc: `${collectionOf(orgId)}/${id}`, mirror: true });

export const departmentAnnouncements = ({ orgId, departmentId }) => ({
    collection: collectionOf(orgId),
    where: [['audienceDepartmentIds', 'array-contains', departmentId]],
});

export const updatesMarker = ({ orgId, employeeId }) => ({
    doc: `orgs/${orgId}/employees/${employeeId}/markers/updates`,
    mirror: true,
});

export const photo = ({ orgId, id }) => ({ doc: `orgs/${orgId}/photos/${id}` });

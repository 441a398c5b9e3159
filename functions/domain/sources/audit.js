// Reads of the audit log, newest first.
const entries = (orgId, where) => ({
    collection: `orgs/${orgId}/audit`,
    where: where.filter(Boolean),
    orderBy: [
        ['at', 'desc'],
        ['__name__', 'desc'],
    ],
    limit: 30,
});

export const auditEntries = ({ orgId, personId, kind, topic, since, until }) =>
    entries(orgId, [
        personId && ['personIds', 'array-contains', personId],
        kind ? ['kind', '==', kind] : topic && ['topic', '==', topic],
        since && ['at', '>=', since],
        until && ['at', '<', until],
    ]);

export const auditEntriesAbout = ({ orgId, employeeId }) => entries(orgId, [['subjectId', '==', employeeId]]);

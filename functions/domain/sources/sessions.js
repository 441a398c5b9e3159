// Reads of sessions.

export const session = ({ orgId, sessionId }) => ({ doc: `orgs/${orgId}/sessions/${sessionId}` });

export const liveSessions = ({ orgId, employeeId }) => ({
    collection: `orgs/${orgId}/sessions`,
    where: [
        ['employeeId', '==', employeeId],
        ['status', '==', 'live'],
    ],
});

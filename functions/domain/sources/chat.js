// Reads of chat.

const conversationsOf = (orgId) => `orgs/${orgId}/conversations`;

export const conversations = ({ orgId, employeeId }) => ({
    collection: conversationsOf(orgId),
    where: [['memberIds', 'array-contains', employeeId]],
    orderBy: [['updatedAt', 'desc']],
    limit: 30,
    mirror: true,
});

/** Watched on every screen, for alerts. It starts out empty, so it costs one read. */
export const conversationsChanged = ({ since, ...account }) => {
    const { where, ...source } = conversations(account);
    return { ...source, where: [...where, ['updatedAt', '>=', since]], mirror: false };
};

/** A query, not a document, so that one that is missing looks the same as one that belongs to others. */
export const conversation = ({ orgId, employeeId, conversationId }) => ({
    collection: conversationsOf(orgId),
    where: [
        ['memberIds', 'array-contains', employeeId],
        ['id', '==', conversationId],
    ],
    mirror: true,
});

/** The newest page, or the one `before` an instant. Only the newest is kept on the phone. */
export const messages = ({ orgId, conversationId, before }) => ({
    collection: `${conversationsOf(orgId)}/${conversationId}/messages`,
    where: before ? [['sentAt', '<', before]] : [],
    orderBy: [['sentAt', 'desc']],
    limit: 50,
    mirror: !before,
});

/** Each member's own marker of how far they have read. */
export const readers = ({ orgId, conversationId }) => ({
    collection: `${conversationsOf(orgId)}/${conversationId}/readers`,
    mirror: true,
});

/** `{ read, muted }`, each by conversation: how many messages this person has read, and whether it is muted. */
export const chatMarker = ({ orgId, employeeId }) => ({
    doc: `orgs/${orgId}/employees/${employeeId}/markers/chat`,
    mirror: true,
});

/** `{ received }`: how many messages this person has received, by conversation. */
export const chatCounts = ({ orgId, employeeId }) => ({
    doc: `orgs/${orgId}/employees/${employeeId}/counts/chat`,
    mirror: true,
});

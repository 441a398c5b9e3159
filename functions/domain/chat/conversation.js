// What a conversation is: its id, its unread count, and who may change it.

const DIRECT = 'direct_';

/** Both people arrive at the same id, so a pair has one thread even when both start it at once. */
export const directIdOf = (oneId, otherId) => DIRECT + [oneId, otherId].sort().join('_');

export const isDirectId = (conversationId) => conversationId.startsWith(DIRECT);

/** The other person of a direct conversation, or null in a group. */
export const peerIdOf = ({ kind, memberIds }, myId) =>
    kind === 'direct' ? memberIds.find((memberId) => memberId !== myId) : null;

export const newConversation = (fields) => ({
    title: null,
    ownerId: null,
    memberIds: [],
    names: {},
    messageCount: 0,
    uncounted: {},
    lastMessage: null,
    updatedAt: 0,
    ...fields,
});

/** A direct conversation is stored only with its first message. */
export const newDirectConversation = (myId, peerId) =>
    newConversation({ id: directIdOf(myId, peerId), kind: 'direct', memberIds: [myId, peerId] });

/**
 * How many messages others have sent to this member. `uncounted` holds the rest, their own and those from
 * while they were no member, so that a send changes the sender's figure alone.
 */
export const receivedCountOf = ({ messageCount, uncounted }, memberId) =>
    messageCount - (uncounted[memberId] ?? 0);

export const unreadCountOf = (conversation, memberId, readCount = 0) =>
    Math.max(0, receivedCountOf(conversation, memberId) - readCount);

const countFor = (conversation, personId) =>
    conversation?.memberIds.includes(personId) ? receivedCountOf(conversation, personId) : 0;

/** `[memberId, count]` for each received count that a change moved. It is 0 for someone who has left. */
export const changedCounts = (before, after) =>
    [...new Set([...(before?.memberIds ?? []), ...after.memberIds])]
        .map((memberId) => [memberId, countFor(after, memberId)])
        .filter(([memberId, count]) => count !== countFor(before, memberId));

const shifted = (uncounted, memberIds, step) => ({
    ...uncounted,
    ...Object.fromEntries(memberIds.map((memberId) => [memberId, (uncounted[memberId] ?? 0) + step])),
});

export const withMessageFrom = (conversation, senderId) => ({
    ...conversation,
    messageCount: conversation.messageCount + 1,
    uncounted: shifted(conversation.uncounted, [senderId], 1),
});

/** `people` are employees. Their names are kept for when they are no longer in the directory. */
export const withMembers = (conversation, people) => {
    const { memberIds, names, uncounted, messageCount } = conversation;
    const ids = people.map(({ id }) => id);
    return {
        ...conversation,
        memberIds: [...new Set([...memberIds, ...ids])],
        names: { ...names, ...Object.fromEntries(people.map(({ id, fullName }) => [id, fullName])) },
        uncounted: shifted(uncounted, ids, messageCount),
    };
};

/** Leaving takes off the count that joining again adds, so exactly the messages in between go uncounted. */
export const withoutMember = (conversation, memberId) => {
    const { ownerId, uncounted, messageCount } = conversation;
    const memberIds = conversation.memberIds.filter((each) => each !== memberId);
    const { [memberId]: dropped, ...names } = conversation.names;
    return {
        ...conversation,
        memberIds,
        names,
        ownerId: ownerId === memberId ? (memberIds[0] ?? null) : ownerId,
        uncounted: shifted(uncounted, [memberId], -messageCount),
    };
};

/** The owner removes members. Once the owner has left the organization, any member may. */
export const mayRemoveMembers = ({ ownerId }, myId, isOwnerActive) => ownerId === myId || !isOwnerActive;

// Writing to a conversation's thread.
import { forbid } from '../../domain/refusal.js';

const PREVIEW_LENGTH = 140;

export const conversationRef = (org, id, ...segments) => org.doc('conversations', id, ...segments);

/** A conversation that is missing is refused like one that belongs to others. */
export const demandMembership = (conversation, me) =>
    conversation?.memberIds.includes(me.id) ? conversation : forbid();

/**
 * Stores the conversation with one more line from the caller, and gives its `sentAt`. A line with an
 * `event` tells of a change to the group, and its `body` names what changed.
 */
export const appendLine = ({ tx, org, me, now }, conversation, { id, body, event = null }) => {
    // No two lines share an instant, so `sentAt` alone orders and pages a thread.
    const sentAt = Math.max(now, conversation.updatedAt + 1);
    const line = { senderId: me.id, senderName: me.fullName, body, event, sentAt };
    tx.create(conversationRef(org, conversation.id, 'messages', id), {
        ...line,
        conversationId: conversation.id,
    });
    tx.set(conversationRef(org, conversation.id), {
        ...conversation,
        orgId: org.id,
        lastMessage: { ...line, id, body: [...body].slice(0, PREVIEW_LENGTH).join('') },
        updatedAt: sentAt,
    });
    return sentAt;
};

// Writing to a conversation's thread.
import { FieldValue } from 'firebase-admin/firestore';
import { changedCounts } from '../../domain/chat/conversation.js';
import { forbid } from '../../domain/refusal.js';

const PREVIEW_LENGTH = 140;

export const conversationRef = (org, id, ...segments) => org.doc('conversations', id, ...segments);

/** A conversation that is missing is refused like one that belongs to others. */
export const demandMembership = (conversation, me) =>
    conversation?.memberIds.includes(me.id) ? conversation : forbid();

// Each member has a copy of their count, so that the tab's badge takes one read for all their conversations.
const copyCounts = ({ tx, org, docs }, conversation) => {
    for (const [memberId, count] of changedCounts(docs.conversation, conversation)) {
        const received = { [conversation.id]: count || FieldValue.delete() };
        tx.set(org.employee(memberId, 'counts', 'chat'), { received }, { merge: true });
    }
};

/**
 * Replaces `docs.conversation` with this one and one more line from the caller, and gives the line's `sentAt`.
 * A line with an `event` tells of a change to the group, and its `body` names what changed.
 */
export const appendLine = (context, conversation, { id, body, event = null }) => {
    const { tx, org, me, now } = context;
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
    copyCounts(context, conversation);
    return sentAt;
};

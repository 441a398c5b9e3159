// Sending a message: one read and one commit, whatever the size of the group.
import {
    directIdOf,
    newDirectConversation,
    withMembers,
    withMessageFrom,
} from '../../domain/chat/conversation.js';
import { messageInput } from '../../domain/chat/input.js';
import { MINUTE } from '../../domain/days.js';
import { forbid, refuse } from '../../domain/refusal.js';
import { STAFF } from '../../domain/roles.js';
import { appendLine, conversationRef, demandMembership } from './thread.js';

const directConversation = ({ me, docs: { conversation, recipient } }) => {
    if (recipient?.status !== 'active' || recipient.id === me.id) {
        refuse('chat.unreachable', 'recipientId');
    }
    return conversation ?? withMembers(newDirectConversation(me.id, recipient.id), [me, recipient]);
};

export const sendMessage = {
    access: STAFF,
    input: messageInput,
    limit: { count: 120, per: MINUTE },
    reads: ({ org, caller, input }) => {
        const id = input.conversationId ?? directIdOf(caller.employeeId, input.recipientId);
        return {
            conversation: conversationRef(org, id),
            stored: conversationRef(org, id, 'messages', input.id),
            recipient: input.recipientId && org.employee(input.recipientId),
        };
    },
    run: (context) => {
        const { me, input, docs } = context;
        if (docs.stored) {
            const { conversationId, sentAt, senderId } = docs.stored;
            return senderId === me.id ? { conversationId, sentAt } : forbid();
        }
        const conversation = input.recipientId ? directConversation(context) : docs.conversation;
        demandMembership(conversation, me);
        const sentAt = appendLine(context, withMessageFrom(conversation, me.id), input);
        return { conversationId: conversation.id, sentAt };
    },
};

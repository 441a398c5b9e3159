// Groups: starting one, naming it, and who is in it. A change that is already made is not made again.
import { randomUUID } from 'node:crypto';
import {
    mayRemoveMembers,
    newConversation,
    withMembers,
    withoutMember,
} from '../../domain/chat/conversation.js';
import {
    MOST_MEMBERS,
    groupInput,
    groupMemberInput,
    groupMembersInput,
    groupTitleInput,
    newGroupInput,
} from '../../domain/chat/input.js';
import { HOUR } from '../../domain/days.js';
import { forbid, refuse } from '../../domain/refusal.js';
import { STAFF } from '../../domain/roles.js';
import { isRetry } from '../../lib/retries.js';
import { readEach, readOne } from '../../lib/store.js';
import { appendLine, conversationRef, demandMembership } from './thread.js';

const groupAction = (input, run) => ({
    access: STAFF,
    input,
    limit: { count: 60, per: HOUR },
    reads: ({ org, input: { id } }) => ({ conversation: conversationRef(org, id) }),
    run: async (context) => {
        await run(context, context.docs.conversation);
        return { id: context.input.id };
    },
});

const tellGroup = (context, group, event, body = '') =>
    appendLine(context, group, { id: randomUUID(), event, body });

const readNewcomers = async ({ tx, org, input }, group) => {
    const ids = input.memberIds.filter((id) => !group.memberIds.includes(id));
    if (group.memberIds.length + ids.length > MOST_MEMBERS) {
        refuse('chat.groupFull', 'memberIds', { limit: MOST_MEMBERS });
    }
    const refs = ids.map((id) => org.employee(id));
    const people = await readEach(tx, refs);
    return people.every((person) => person?.status === 'active')
        ? people
        : refuse('chat.notColleagues', 'memberIds');
};

export const createChatGroup = groupAction(newGroupInput, async (context, stored) => {
    const { me, input } = context;
    const wanted = { title: input.title, memberIds: [...new Set([me.id, ...input.memberIds])].sort() };
    const made = stored && { ...demandMembership(stored, me), memberIds: stored.memberIds.toSorted() };
    if (isRetry(made, wanted)) {
        return;
    }
    const fields = { id: input.id, kind: 'group', title: input.title, ownerId: me.id };
    const group = withMembers(newConversation(fields), [me]);
    const newcomers = await readNewcomers(context, group);
    if (newcomers.length === 0) {
        refuse('chat.noMembers', 'memberIds');
    }
    tellGroup(context, withMembers(group, newcomers), 'created', input.title);
});

export const renameChatGroup = groupAction(groupTitleInput, (context, group) => {
    const { title } = context.input;
    if (demandMembership(group, context.me).title !== title) {
        tellGroup(context, { ...group, title }, 'renamed', title);
    }
});

export const addChatMembers = groupAction(groupMembersInput, async (context, group) => {
    const newcomers = await readNewcomers(context, demandMembership(group, context.me));
    if (newcomers.length > 0) {
        const names = newcomers.map(({ fullName }) => fullName).join(', ');
        tellGroup(context, withMembers(group, newcomers), 'added', names);
    }
});

export const removeChatMember = groupAction(groupMemberInput, async (context, group) => {
    const { tx, org, me, input } = context;
    const owner = await readOne(tx, org.employee(demandMembership(group, me).ownerId));
    if (!mayRemoveMembers(group, me.id, owner?.status === 'active')) {
        forbid();
    }
    if (group.memberIds.includes(input.memberId)) {
        tellGroup(context, withoutMember(group, input.memberId), 'removed', group.names[input.memberId]);
    }
});

export const leaveChatGroup = groupAction(groupInput, (context, group) => {
    if (group?.memberIds.includes(context.me.id)) {
        tellGroup(context, withoutMember(group, context.me.id), 'left');
    }
});

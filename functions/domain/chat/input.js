// What chat's actions take.
import * as v from 'valibot';
import { id, list, optional, text } from '../input.js';
import { isDirectId } from './conversation.js';

export const MOST_CHARACTERS = 4000;
export const MOST_MEMBERS = 200;

/** An emoji or a rare Chinese character is one character, though it takes two of a string's units. */
export const lengthOf = (body) => [...body].length;

export const messageBody = v.pipe(
    text(2 * MOST_CHARACTERS),
    v.check((body) => lengthOf(body) <= MOST_CHARACTERS, 'chat.tooLong'),
);

/** A message goes to a person or to a conversation. */
export const messageInput = v.pipe(
    v.object({ id, body: messageBody, recipientId: optional(id), conversationId: optional(id) }),
    v.forward(
        v.check(({ recipientId, conversationId }) => !recipientId !== !conversationId),
        ['conversationId'],
    ),
);

const title = text(80);

const memberIds = v.pipe(
    list(id, MOST_MEMBERS),
    v.nonEmpty('chat.noMembers'),
    v.transform((ids) => [...new Set(ids)]),
);

// A group under a pair's id would stand in the place of their direct conversation.
const groupId = v.pipe(
    id,
    v.check((value) => !isDirectId(value)),
);

export const newGroupInput = v.object({ id: groupId, title, memberIds });

export const groupTitleInput = v.object({ id: groupId, title });

export const groupMembersInput = v.object({ id: groupId, memberIds });

export const groupMemberInput = v.object({ id: groupId, memberId: id });

export const groupInput = v.object({ id: groupId });

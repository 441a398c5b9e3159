// Messages go out through dropped requests, dropped replies, restarts and expired tokens.
import '../stack/attach.mjs';
import { randomUUID } from 'node:crypto';
import { directIdOf } from '../../functions/domain/chat/conversation.js';
import { db } from '../../functions/lib/admin.js';
import { chunksOf } from '../../functions/lib/chunks.js';
import { readList, readOne } from '../../functions/lib/store.js';
import { createTeam } from '../company/index.mjs';
import { FATES, openLossyPhone } from './lossyPhone.mjs';
import { inTurn, shuffled, tally, times, unlessEqual } from './tools.mjs';

const QUEUED_AT_ONCE = 5;

// Dealt a deck at a time, so that even a short run meets every fate.
const DECK = [...Object.keys(FATES), ...Array(5).fill('delivered')];

const messagesOf = (sender, recipients, count) =>
    Array.from({ length: count }, (_, number) => {
        const recipientId = recipients[number % recipients.length].id;
        return {
            id: randomUUID(),
            body: `No. ${number}`,
            recipientId,
            conversationId: directIdOf(sender.id, recipientId),
        };
    });

const checkThread = async (org, id, written) => {
    const ref = org.doc('conversations', id);
    const stored = await readList(db, { collection: `${ref.path}/messages`, orderBy: [['sentAt']] });
    const { messageCount, lastMessage } = (await readOne(db, ref)) ?? {};
    const bodies = written.filter(({ conversationId }) => conversationId === id).map(({ body }) => body);
    return {
        stored,
        faults: [
            ...unlessEqual(
                `Thread ${id}`,
                stored.map(({ body }) => body),
                bodies,
            ),
            ...unlessEqual(
                `Summary of ${id}`,
                [messageCount, lastMessage?.body],
                [bodies.length, bodies.at(-1)],
            ),
        ],
    };
};

export const provoke = async ({ phones, messagesEach, seed }) => {
    const { org, manager, colleague, addPerson } = await createTeam();
    const senders = await times(phones, () => addPerson());

    const runs = await Promise.all(
        senders.map(async (sender, index) => {
            const messages = messagesOf(sender, [manager, colleague], messagesEach);
            const fates = messages.flatMap((_, deal) => shuffled(DECK, seed + index * messagesEach + deal));
            const { write, met } = await openLossyPhone(sender, fates);
            await inTurn(chunksOf(messages, QUEUED_AT_ONCE), write);
            return { messages, met };
        }),
    );

    const written = runs.flatMap(({ messages }) => messages);
    const threadIds = [...new Set(written.map(({ conversationId }) => conversationId))];
    const threads = await inTurn(threadIds, (id) => checkThread(org, id, written));
    return {
        figures: {
            written: written.length,
            stored: threads.flatMap(({ stored }) => stored).length,
            sends: tally(runs.flatMap(({ met }) => met)),
        },
        faults: threads.flatMap(({ faults }) => faults),
    };
};

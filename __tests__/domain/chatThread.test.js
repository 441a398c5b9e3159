import fc from 'fast-check';
import {
    newConversation,
    receivedCountOf,
    withMembers,
    withMessageFrom,
    withoutMember,
} from '../../functions/domain/chat/conversation';
import { isReadByAll, joinNewest, readByOf, threadRows } from '../../functions/domain/chat/thread';
import { DAY, MINUTE, dayAt } from '../../functions/domain/days';

const line = (id, senderId, sentAt, fields) => ({ id, senderId, sentAt, ...fields });

const rowsOf = (oldestFirst, options) =>
    threadRows({ messages: [...oldestFirst].reverse(), queued: [], myId: 'me', dayOf: dayAt, ...options });

test('a run ends with another sender, a pause, a change to the group or a new day', () => {
    const rows = rowsOf([
        line('a', 'cleo', 0),
        line('b', 'cleo', MINUTE),
        line('c', 'me', 2 * MINUTE),
        line('d', 'me', 3 * MINUTE, { event: 'renamed' }),
        line('e', 'me', 4 * MINUTE),
        line('f', 'me', DAY - 1),
        line('g', 'me', DAY),
    ]);
    expect(rows.filter(({ startsRun }) => startsRun).map(({ id }) => id)).toEqual([...'acefg']);
    expect(rows.filter(({ day }) => day).map(({ id }) => id)).toEqual(['a', 'g']);
});

test('the unread separator counts only what others had sent when the thread opened', () => {
    const lines = [
        line('read', 'cleo', 1),
        line('first', 'cleo', 2),
        line('own', 'me', 3),
        line('event', 'cleo', 4, { event: 'added' }),
        line('second', 'cleo', 5),
        line('live', 'cleo', 6),
    ];
    const marked = (count) => rowsOf(lines, { unread: { count, upTo: 5 } }).filter((row) => row.unreadCount);
    expect(marked(2)).toMatchObject([{ id: 'first', unreadCount: 2 }]);
    expect(marked(0)).toEqual([]);
});

test('a queued message shows once, as sent if the thread already holds it', () => {
    const queued = [
        line('slidOut', 'me', 1, { status: 'sent' }),
        line('unanswered', 'me', 2, { status: 'failed' }),
        line('answered', 'me', 4, { status: 'sent' }),
        line('waiting', 'me', 5, { status: 'sending' }),
    ];
    expect(rowsOf([line('unanswered', 'me', 3)], { queued })).toMatchObject([
        { id: 'unanswered', status: 'sent' },
        { id: 'answered', status: 'sent' },
        { id: 'waiting', status: 'sending' },
    ]);
});

test('a message that failed yesterday does not turn the days back', () => {
    const queued = [line('failed', 'me', 0, { status: 'failed' })];
    expect(rowsOf([line('new', 'cleo', DAY)], { queued }).map(({ day }) => day)).toEqual([
        '1970-01-02',
        null,
    ]);
});

test('the live window leaves no gap as it slides or leaps', () => {
    const join = (...windows) =>
        joinNewest(...windows.map((ids) => ids.map((id) => ({ id })))).map(({ id }) => id);
    expect(join([3, 2, 1], [5, 4, 3])).toEqual([5, 4, 3, 2, 1]);
    expect(join([3, 2, 1], [9, 8, 7])).toEqual([9, 8, 7]);
});

test('readBy names the other members whose markers have reached the message', () => {
    const readers = Object.entries({ me: 9, cleo: 5, mara: 4 }).map(([id, readAt]) => ({ id, readAt }));
    expect(readByOf(line('a', 'me', 5), readers)).toEqual(['cleo']);
});

test('a message is read by all without a member who has left the organization', () => {
    const isRead = (readBy, people) =>
        isReadByAll(line('a', 'me', 5), readBy, { memberIds: ['me', 'cleo', 'mara'], people });
    expect(isRead(['cleo'], { me: {}, cleo: {} })).toBe(true);
    expect(isRead(['cleo'], { me: {}, cleo: {}, mara: {} })).toBe(false);
    expect(isRead(['cleo'], undefined)).toBe(false);
    expect(isRead([], { me: {} })).toBe(false);
});

test('a member has received exactly what others sent while they were in the group', () => {
    const step = fc.tuple(fc.constantFrom('ann', 'bo', 'cy'), fc.constantFrom('send', 'send', 'leave'));
    const property = fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
        const received = { ann: 0, bo: 0, cy: 0 };
        let group = newConversation({ kind: 'group' });
        for (const [id, deed] of steps) {
            if (!group.memberIds.includes(id)) {
                group = withMembers(group, [{ id }]);
            } else if (deed === 'leave') {
                group = withoutMember(group, id);
            } else {
                group = withMessageFrom(group, id);
                group.memberIds.filter((other) => other !== id).forEach((other) => (received[other] += 1));
            }
        }
        group.memberIds.forEach((id) => expect(receivedCountOf(group, id)).toBe(received[id]));
    });
    fc.assert(property, { seed: 5 });
});

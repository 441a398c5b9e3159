import { randomUUID } from 'node:crypto';
import { createCompany, createTeam } from '../../dev/company/index.mjs';
import { directIdOf, unreadCountOf } from '../../functions/domain/chat/conversation';
import { MINUTE } from '../../functions/domain/days';
import { chatCounts, conversations, messages } from '../../functions/domain/sources/chat';
import { db } from '../../functions/lib/admin';
import { readList, readOne } from '../../functions/lib/store';

const NOT_PERMITTED = { code: 'notPermitted' };

let team, org, hr, manager, employee, colleague;

beforeAll(async () => {
    team = await createTeam();
    ({ org, hr, manager, employee, colleague } = team);
});

const send = (sender, fields, options) =>
    sender.act('sendMessage', { id: randomUUID(), body: 'Hello', ...fields }, options);

const readConversation = (id) => readOne(db, org.doc('conversations', id));

const readThread = async (conversationId) =>
    (await readList(db, messages({ orgId: org.id, conversationId }))).reverse();

const receivedBy = async (person, conversationId) => {
    const { doc } = chatCounts({ orgId: org.id, employeeId: person.id });
    return (await readOne(db, db.doc(doc)))?.received[conversationId] ?? 0;
};

const createGroup = async (owner, members, id = randomUUID()) => {
    await owner.act('createChatGroup', { id, title: 'Rota', memberIds: members.map((member) => member.id) });
    return id;
};

describe('sending', () => {
    test('a retry of a stored message is a success, and the unread count rises by 1', async () => {
        const message = { id: randomUUID(), recipientId: colleague.id };
        const answer = await send(employee, message);
        await expect(send(employee, message)).resolves.toEqual(answer);
        expect(await readThread(answer.conversationId)).toMatchObject([
            { senderId: employee.id, body: 'Hello' },
        ]);
        const conversation = await readConversation(answer.conversationId);
        expect([colleague, employee].map(({ id }) => unreadCountOf(conversation, id))).toEqual([1, 0]);
        expect(await receivedBy(colleague, answer.conversationId)).toBe(1);
    });

    test("nobody writes over another's message", async () => {
        const id = randomUUID();
        await send(employee, { id, recipientId: manager.id });
        await expect(send(manager, { id, recipientId: employee.id })).rejects.toMatchObject(NOT_PERMITTED);
    });

    test('a pair has one conversation, even when both start it at once', async () => {
        await Promise.all([send(hr, { recipientId: manager.id }), send(manager, { recipientId: hr.id })]);
        const own = await readList(db, conversations({ orgId: org.id, employeeId: hr.id }));
        expect(own).toMatchObject([{ kind: 'direct', messageCount: 2 }]);
    });

    test('messages keep their order when a server clock stands still or runs back', async () => {
        const conversationId = await createGroup(employee, [colleague]);
        const now = Date.now();
        await send(employee, { conversationId, body: 'a' }, { now });
        await send(colleague, { conversationId, body: 'b' }, { now });
        await send(employee, { conversationId, body: 'c' }, { now: now - MINUTE });
        expect((await readThread(conversationId)).map(({ body }) => body)).toEqual(['Rota', 'a', 'b', 'c']);
    });

    test('a message is 1 to 4000 characters in any script', async () => {
        const sendBody = (body) => send(manager, { recipientId: colleague.id, body });
        const { conversationId } = await sendBody('𠮷'.repeat(4000));
        expect((await readConversation(conversationId)).lastMessage.body).toBe('𠮷'.repeat(140));
        await expect(sendBody('a'.repeat(4001))).rejects.toMatchObject({
            code: 'chat.tooLong',
            field: 'body',
        });
        await expect(sendBody(' \n ')).rejects.toMatchObject({ code: 'required', field: 'body' });
    });

    test('only an active colleague can be written to', async () => {
        const disabled = await team.addPerson();
        await team.changePerson(disabled, { status: 'disabled' });
        for (const { id } of [disabled, employee, (await createCompany()).hr]) {
            await expect(send(employee, { recipientId: id })).rejects.toMatchObject({
                code: 'chat.unreachable',
            });
        }
        await expect(send(employee, {})).rejects.toMatchObject({ status: 'invalid-argument' });
    });

    test('the 121st message in a minute waits for the next', async () => {
        const sender = await team.addPerson();
        const now = Date.now();
        await org.employee(sender.id, 'limits', 'sendMessage').set({ used: 119, resetsAt: now + MINUTE });
        const sendAt = (instant) => send(sender, { recipientId: employee.id }, { now: instant });
        await sendAt(now);
        await expect(sendAt(now)).rejects.toMatchObject({ code: 'rateLimited' });
        await expect(sendAt(now + MINUTE)).resolves.toMatchObject({ sentAt: now + MINUTE });
    });
});

describe('groups', () => {
    test('each change is told once, however often it is retried, and none is audited', async () => {
        const countAudit = async () => (await org.ref.collection('audit').get()).size;
        const audited = await countAudit();
        const id = randomUUID();
        const changes = {
            createChatGroup: { title: 'Rota', memberIds: [colleague.id, colleague.id, employee.id] },
            renameChatGroup: { title: 'Shifts' },
            addChatMembers: { memberIds: [manager.id] },
            removeChatMember: { memberId: colleague.id },
            leaveChatGroup: {},
        };
        for (const [action, input] of Object.entries(changes)) {
            await employee.act(action, { id, ...input });
            await employee.act(action, { id, ...input });
        }
        expect((await readThread(id)).map(({ event }) => event)).toEqual([
            'created',
            'renamed',
            'added',
            'removed',
            'left',
        ]);
        expect(await readConversation(id)).toMatchObject({
            title: 'Shifts',
            memberIds: [manager.id],
            ownerId: manager.id,
        });
        expect(await countAudit()).toBe(audited);
    });

    test("a member's count follows messages sent at once, leaving and coming back", async () => {
        const id = await createGroup(employee, [colleague, manager]);
        const counts = () => Promise.all([employee, manager, colleague].map((each) => receivedBy(each, id)));
        await Promise.all([employee, manager].map((sender) => send(sender, { conversationId: id })));
        expect(await counts()).toEqual([1, 1, 2]);
        await colleague.act('leaveChatGroup', { id });
        await send(employee, { conversationId: id });
        expect(await counts()).toEqual([1, 2, 0]);
        await employee.act('addChatMembers', { id, memberIds: [colleague.id] });
        expect(await counts()).toEqual([1, 2, 2]);
    });

    test('neither HR nor a former member can write in a group or change it', async () => {
        const id = await createGroup(employee, [colleague, manager]);
        await employee.act('removeChatMember', { id, memberId: colleague.id });
        const input = { id, title: 'Mine', memberIds: [hr.id, colleague.id], memberId: manager.id };
        for (const outsider of [hr, colleague]) {
            await expect(send(outsider, { conversationId: id })).rejects.toMatchObject(NOT_PERMITTED);
            for (const action of [
                'createChatGroup',
                'renameChatGroup',
                'addChatMembers',
                'removeChatMember',
            ]) {
                await expect(outsider.act(action, input)).rejects.toMatchObject(NOT_PERMITTED);
            }
        }
    });

    test('only the owner removes members, until the owner has left the organization', async () => {
        const owner = await team.addPerson();
        const id = await createGroup(owner, [employee, colleague]);
        const removeOwner = () => colleague.act('removeChatMember', { id, memberId: owner.id });
        await expect(removeOwner()).rejects.toMatchObject(NOT_PERMITTED);
        await team.changePerson(owner, { status: 'disabled' });
        await removeOwner();
        expect((await readConversation(id)).ownerId).toBe(employee.id);
    });

    test("a pair's conversation cannot be made into a group", async () => {
        const id = directIdOf(manager.id, colleague.id);
        await expect(createGroup(hr, [manager, colleague], id)).rejects.toMatchObject({ field: 'id' });
        await expect(manager.act('addChatMembers', { id, memberIds: [hr.id] })).rejects.toMatchObject({
            field: 'id',
        });
    });

    test('a group holds 2 to 200 active colleagues', async () => {
        const strangers = (length) => Array.from({ length }, () => ({ id: randomUUID() }));
        await expect(createGroup(employee, [employee])).rejects.toMatchObject({ code: 'chat.noMembers' });
        await expect(createGroup(employee, strangers(1))).rejects.toMatchObject({
            code: 'chat.notColleagues',
        });
        await expect(createGroup(employee, strangers(200))).rejects.toMatchObject({ code: 'chat.groupFull' });
    });
});

import { randomUUID } from 'node:crypto';
import { restartOffline } from '../../dev/drive/offline.mjs';
import { directIdOf } from '../../functions/domain/chat/conversation.js';
import { messages } from '../../functions/domain/sources/chat.js';
import { db } from '../../functions/lib/admin.js';
import { readList } from '../../functions/lib/store.js';
import { button, expect, field, openTab, row, sheet, test, text } from './fixtures.mjs';

const thread = (page) => page.getByRole('log', { name: 'Messages' });
const message = (page, body) => thread(page).getByRole('article').filter({ hasText: body });
const alert = (page) => row(page, 'Alert: ');

const send = async (page, body) => {
    await field(page, 'Message').fill(body);
    await button(page, 'Send').click();
};

const startChat = async (page, name) => {
    await openTab(page, 'Chat');
    await button(page, 'New chat').first().click();
    await row(page, name).click();
};

const tell = (sender, recipient, body) =>
    sender.act('sendMessage', { id: randomUUID(), recipientId: recipient.id, body });

const storedBodies = async ({ org, employee, colleague }) => {
    const source = messages({ orgId: org.id, conversationId: directIdOf(employee.id, colleague.id) });
    return (await readList(db, source)).map(({ body }) => body).reverse();
};

/** Hands each send to `interfere`, and lets other actions through. */
const interceptSends = (page, interfere) =>
    page.route('**/act', (route) =>
        route.request().postDataJSON()?.data.action === 'sendMessage' ? interfere(route) : route.fallback(),
    );

test('two people chat live, with an alert, unread counts, a receipt and a kept draft', async ({
    phone,
    team,
}) => {
    const [emil, cleo] = await Promise.all([phone(team.employee), phone(team.colleague)]);
    await startChat(emil, 'Cleo Abara');
    await send(emil, 'Lunch at one? 🍜');
    await expect(alert(cleo)).toHaveAccessibleName('Alert: Emil Novak, Lunch at one? 🍜');
    await expect(cleo.getByRole('tab', { name: 'Chat, 1 unread' })).toBeVisible();
    await send(emil, 'أو الساعة الثانية');

    await openTab(cleo, 'Chat');
    await row(cleo, 'Emil Novak, 2 unread messages').click();
    await expect(message(cleo, 'Lunch at one?')).toContainText(/(Today|Yesterday).*2 unread messages/);
    await expect(message(emil, 'أو الساعة الثانية')).toContainText('Read');

    await send(cleo, 'One suits me');
    await expect(message(emil, 'One suits me')).toBeVisible();
    expect(await alert(emil).count()).toBe(0);

    await field(cleo, 'Message').fill('x'.repeat(4001));
    await expect(text(cleo, '1 character too long')).toBeVisible();
    await expect(button(cleo, 'Send')).toBeDisabled();
    await field(cleo, 'Message').fill('Shall I book');
    await button(cleo, 'Back').click();
    await expect(row(cleo, 'Emil Novak, Draft, Shall I book')).toBeVisible();
    await cleo.reload();
    await expect(cleo.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible();
    await row(cleo, 'Emil Novak').click();
    await expect(field(cleo, 'Message')).toHaveValue('Shall I book');
});

test('Acceptance 12: a message sent offline shows "sending", and is delivered once on reconnecting', async ({
    phone,
    team,
}) => {
    const page = await phone(team.employee);
    await startChat(page, 'Cleo Abara');
    await page.context().setOffline(true);
    const bodies = ['First', 'Second', 'Third'];
    for (const body of bodies) {
        await send(page, body);
        await expect(message(page, body)).toContainText('Sending');
    }
    await restartOffline(page, page.url());
    await expect(thread(page).getByText('Sending')).toHaveCount(3);
    expect(await storedBodies(team)).toEqual([]);

    await page.context().setOffline(false);
    await expect(thread(page).getByRole('img', { name: 'Sent' })).toHaveCount(3);
    expect(await storedBodies(team)).toEqual(bodies);
});

test('queued messages survive a restart, and one whose reply was lost is not doubled', async ({
    phone,
    team,
}) => {
    const page = await phone(team.employee);
    await startChat(page, 'Cleo Abara');
    await expect(field(page, 'Message')).toBeVisible();
    await page.route('**/Listen/**', (route) => route.abort());
    await interceptSends(page, (route) => route.fetch());
    await send(page, 'Stored, but unanswered');
    await send(page, 'Still queued');
    await expect.poll(() => storedBodies(team)).toEqual(['Stored, but unanswered']);
    await expect(thread(page).getByText('Sending')).toHaveCount(2);

    const restarted = await page.context().newPage();
    await page.close();
    await restarted.goto(page.url());
    await expect(thread(restarted).getByRole('img', { name: 'Sent' })).toHaveCount(2);
    expect(await storedBodies(team)).toEqual(['Stored, but unanswered', 'Still queued']);
});

test('a message fails after 3 attempts, and can be retried or deleted', async ({ phone, team }) => {
    const page = await phone(team.employee);
    await startChat(page, 'Cleo Abara');
    let attempts = 0;
    await interceptSends(page, (route) => {
        attempts += 1;
        return route.abort();
    });
    await page.context().setOffline(true);
    await send(page, 'Worth another try');
    await send(page, 'Better unsaid');
    await page.context().setOffline(false);
    await expect(thread(page).getByText('Failed')).toHaveCount(2);
    expect(attempts).toBe(3);

    await page.unrouteAll();
    await button(message(page, 'Better unsaid'), 'Delete').click();
    await button(sheet(page), 'Delete').click();
    await button(message(page, 'Worth another try'), 'Retry').click();
    await expect(thread(page).getByRole('img', { name: 'Sent' })).toBeVisible();
    expect(await storedBodies(team)).toEqual(['Worth another try']);
});

test('a group is started, muted, renamed, changed and left', async ({ phone, team }) => {
    const page = await phone(team.employee);
    const pick = async (...names) => {
        await row(page, 'People: ').click();
        for (const name of names) {
            await sheet(page).getByRole('checkbox', { name }).click();
        }
        await button(sheet(page), 'Done').click();
    };
    await startChat(page, 'New group');
    await field(page, 'Group name').fill('Night shift');
    await button(page, 'Create group').click();
    await expect(text(page, 'Choose at least one colleague.')).toBeVisible();
    await pick('Cleo Abara', 'Mara Lindgren');
    await button(page, 'Create group').click();
    await expect(message(page, 'You created the group “Night shift”')).toBeVisible();
    const conversationId = page.url().split('/').at(-1);

    await button(page, 'Details').click();
    await page.getByRole('switch', { name: 'Mute' }).click();
    await button(page, 'Rename group').click();
    await field(sheet(page), 'Group name').fill('Late shift');
    await button(sheet(page), 'Save').click();
    await button(page, 'Remove Mara Lindgren').click();
    await button(sheet(page), 'Remove').click();
    await button(page, 'Add people').click();
    await pick('Hana Reyes');
    await team.colleague.act('sendMessage', { id: randomUUID(), conversationId, body: 'Evening, all' });
    await button(sheet(page), 'Add people').click();
    await expect(button(page, 'Remove Hana Reyes')).toBeVisible();
    expect(await alert(page).count()).toBe(0);

    await button(page, 'Back').click();
    await expect(message(page, 'You removed Mara Lindgren')).toBeVisible();
    await expect(message(page, 'Evening, all')).toContainText('Cleo Abara');
    await expect(page.getByRole('heading', { name: 'Late shift' })).toBeVisible();
    await button(page, 'Details').click();
    await button(page, 'Leave group').click();
    await button(sheet(page), 'Leave group').click();
    await expect(text(page, 'Write to a colleague, or start a group.')).toBeVisible();
    await page.goto(`/chat/${conversationId}`);
    await expect(text(page, 'You are not in this conversation')).toBeVisible();
});

test("the tab's badge counts an old unread conversation, and a phone that was offline takes no reading back", async ({
    phone,
    team: { org, employee, colleague },
}) => {
    const { conversationId } = await tell(colleague, employee, 'An old question');
    for (const id of ['a', 'b', 'c', 'd', 'e']) {
        await employee.act('createChatGroup', { id, title: 'Rota', memberIds: [colleague.id] });
    }
    await colleague.act('sendMessage', { id: 'new', conversationId: 'e', body: 'A new one' });
    const page = await phone(employee);
    const chatTab = (name) => page.getByRole('tab', { name, exact: true });
    await expect(chatTab('Chat, 2 unread')).toBeVisible();
    await employee.act('leaveChatGroup', { id: 'e' });
    await chatTab('Chat, 1 unread').click();

    await page.route('**/Write/**', (route) => route.abort());
    await row(page, 'Cleo Abara').click();
    await expect(text(thread(page), '1 unread message')).toBeVisible();
    await button(page, 'Back').click();
    const { sentAt } = await tell(colleague, employee, 'Read on another phone');
    const marker = org.employee(employee.id, 'markers', 'chat');
    await marker.set({ read: { [conversationId]: 2 } });
    await page.unrouteAll();
    await page.reload();
    const receipt = org.doc('conversations', conversationId, 'readers', employee.id);
    await expect.poll(async () => (await receipt.get()).get('readAt') < sentAt).toBe(true);
    expect((await marker.get()).get('read')).toEqual({ [conversationId]: 2 });
    await expect(chatTab('Chat')).toBeVisible();
});

test('a thread of 10,000 messages opens at the first unread and pages, with a bounded number of rows drawn', async ({
    phone,
    team,
}) => {
    const { org, employee, colleague } = team;
    const { conversationId, sentAt } = await tell(colleague, employee, 'Note 10000.');
    const line = { conversationId, senderId: colleague.id, senderName: colleague.fullName, event: null };
    let batch = db.batch();
    for (let age = 9999; age > 0; age -= 1) {
        const earlier = { ...line, body: `Note ${10_000 - age}.`, sentAt: sentAt - age * 1000 };
        batch.create(org.doc('conversations', conversationId, 'messages', `note${age}`), earlier);
        if (age % 500 === 1) {
            await batch.commit();
            batch = db.batch();
        }
    }
    await org.doc('conversations', conversationId).update({ messageCount: 130 });

    const page = await phone(employee);
    await openTab(page, 'Chat');
    await row(page, 'Cleo Abara').click();
    await expect(text(message(page, 'Note 9871.'), '130 unread messages')).toBeInViewport();
    await thread(page).hover();
    const drawnCounts = [];
    const scrollUp = async () => {
        await page.mouse.wheel(0, -1500);
        const drawn = await thread(page).getByText(/^Note/).allTextContents();
        drawnCounts.push(drawn.length);
        return Math.min(...drawn.map((body) => Number(body.match(/\d+/))));
    };
    await expect.poll(scrollUp, { intervals: [50], timeout: 60_000 }).toBeLessThan(9750);
    expect(Math.max(...drawnCounts)).toBeLessThan(80);

    await tell(colleague, employee, 'Sent while scrolled away');
    await button(page, 'Go to the newest message').click();
    await expect(message(page, 'Sent while scrolled away')).toBeInViewport();
});

import { DAY } from '../../functions/domain/days.js';
import { db } from '../../functions/lib/admin.js';
import { notify } from '../../functions/lib/notify.js';
import { button, expect, openTab, row, test, text } from './fixtures.mjs';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

const notifyEmployee = ({ org, employee }, notifications) => {
    const tx = db.batch();
    for (const { age = 0, ...notification } of notifications) {
        notify({ tx, org, now: Date.now() - age }, employee.id, {
            kind: 'updates.published',
            ...notification,
        });
    }
    return tx.commit();
};

test('notifications are grouped by day, open their targets, page and are marked read', async ({
    phone,
    team,
}) => {
    await notifyEmployee(team, [
        { title: 'About a tab', targetRoute: 'Directory', age: 3 * DAY },
        { title: 'About something gone', targetRoute: 'Conversation', targetId: 'gone', age: 3 * DAY },
        { title: 'From when you were in HR', targetRoute: 'Admin', age: 3 * DAY },
        ...Array.from({ length: 35 }, (_, index) => ({
            title: `Old news ${index + 1}.`,
            targetRoute: 'Home',
            age: (5 + 2 * index) * DAY,
        })),
    ]);
    const page = await phone(team.employee);
    await button(page, 'Notifications, unread').click();
    await row(page, 'From when you were in HR').click();
    await expect(text(page, 'This is no longer available to you')).toBeVisible();

    await expect(row(page, 'About something gone')).toHaveAccessibleName(/Unread/);
    await row(page, 'About something gone').click();
    await expect(text(page, 'You are not in this conversation')).toBeVisible();
    await button(page, 'Back').click();
    await expect(row(page, 'About something gone')).not.toHaveAccessibleName(/Unread/);

    await row(page, 'About a tab').click();
    await expect(heading(page, 'Directory')).toBeVisible();

    await openTab(page, 'Home');
    await button(page, 'Notifications, unread').click();
    await row(page, 'About a tab').hover();
    await expect(async () => {
        await page.mouse.wheel(0, 3000);
        await expect(row(page, 'Old news 35')).toBeVisible({ timeout: 200 });
    }).toPass();
    await button(page, 'Mark all read').click();
    await page.getByRole('tab', { name: 'Unread' }).click();
    await expect(text(page, 'You are up to date')).toBeVisible();
    await button(page, 'Back').click();
    await expect(button(page, 'Notifications')).toBeVisible();
});

test('each new notification raises an alert, which opens its target, from a cold start too', async ({
    phone,
    team,
}) => {
    const page = await phone(team.employee);
    const alerts = await page.evaluateHandle(() => {
        const titles = [];
        const note = ({ addedNodes }) => addedNodes.forEach(({ dataset }) => titles.push(dataset.title));
        new window.MutationObserver((changes) => changes.forEach(note)).observe(window.phone, {
            childList: true,
        });
        return titles;
    });
    const burst = ['One', 'Three', 'Two'];
    // The emulator loses a write that lands while a listener attaches. Writing it again alerts nobody twice.
    const alertsAfterBurst = async () => {
        await notifyEmployee(
            team,
            burst.map((id) => ({ id, title: id, targetRoute: 'Home' })),
        );
        return (await alerts.jsonValue()).sort();
    };
    await expect.poll(alertsAfterBurst).toEqual(burst);

    await notifyEmployee(team, [{ title: 'Fresh news', targetRoute: 'Notifications' }]);
    await button(page, 'Alert: Fresh news').click();
    await expect(heading(page, /Today|Yesterday/)).toBeVisible();
    await expect(row(page, 'Fresh news')).not.toHaveAccessibleName(/Unread/);

    await page.evaluate(() => window.emitPush('notification', { targetRoute: 'Profile' }));
    await button(page, 'Alert: A sample notification').click();
    await expect(heading(page, 'Profile')).toBeVisible();

    const launchWith = async (push) => {
        const launched = await page.context().newPage();
        await launched.addInitScript((pressed) => (window.launchingPush = pressed), push);
        await launched.goto('/');
        return launched;
    };
    const { conversationId } = await team.colleague.act('sendMessage', {
        id: 'hello',
        recipientId: team.employee.id,
        body: 'Are you in today?',
    });
    await page.close();

    const atTab = await launchWith({ id: 'gone', kind: 'notification', targetRoute: 'Directory' });
    await expect(text(atTab, '4 people')).toBeVisible();
    await atTab.close();

    const inThread = await launchWith({
        kind: 'message',
        targetRoute: 'Conversation',
        targetId: conversationId,
    });
    await expect(text(inThread, 'Are you in today?')).toBeVisible();
    await button(inThread, 'Back').click();
    await expect(heading(inThread, 'Emil Novak')).toBeVisible();
});

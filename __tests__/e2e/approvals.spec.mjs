import { weekOf } from '../../dev/company/timesheets.mjs';
import { addDays, dayAt } from '../../functions/domain/days.js';
import { button, choose, expect, field, openTab, pickDate, sheet, test, text } from './fixtures.mjs';

const inboxRow = (page) => page.getByRole('button', { name: /^Approvals/ });
const requests = (page) => page.getByRole('button', { name: /^Emil Novak/ });

test('a manager rejects one request with a comment, and approves the others at once', async ({
    phone,
    team,
}) => {
    const page = await phone(team.manager);
    await expect(inboxRow(page)).toContainText('Nothing is waiting');
    await team.employee.act('submitTimesheet', weekOf('2025-03-03'));
    await team.employee.act('submitTimesheet', weekOf('2025-03-10'));
    await expect(inboxRow(page)).toContainText('2 timesheets');
    await inboxRow(page).click();
    await expect(requests(page)).toHaveCount(2);
    await team.employee.act('submitTimesheet', weekOf('2025-03-17'));
    await expect(requests(page)).toHaveCount(3);

    await page.getByRole('radio', { name: 'Leave' }).click();
    await expect(text(page, 'There is nothing of this kind')).toBeVisible();
    await page.getByRole('radio', { name: 'Timesheets (3)' }).click();

    await requests(page).first().click();
    await expect(field(page, 'Entered: 15:30')).toBeVisible();
    await button(page, 'Reject').click();
    await button(sheet(page), 'Reject').click();
    await expect(sheet(page).getByRole('alert')).toContainText('Say why');
    await field(page, 'Comment').fill('Wednesday is missing');
    await button(sheet(page), 'Reject').click();
    await expect(requests(page)).toHaveCount(2);

    await page.getByRole('checkbox').first().click();
    await page.getByRole('checkbox').last().click();
    await button(page, 'Approve 2').click();
    await button(sheet(page), 'Approve').click();
    await expect(text(page, '2 requests approved')).toBeVisible();
    await expect(requests(page)).toHaveCount(0);

    await openTab(page, 'History');
    await expect(requests(page).filter({ hasText: 'Approved' })).toHaveCount(2);
    await requests(page).filter({ hasText: 'Rejected' }).click();
    await expect(text(page, 'Wednesday is missing')).toBeVisible();
});

test('an employee named as stand-in gets the inbox and decides', async ({ phone, team }) => {
    await team.employee.act('submitTimesheet', weekOf('2025-03-03'));
    const [manager, standIn] = await Promise.all([phone(team.manager), phone(team.colleague)]);
    await expect(inboxRow(standIn)).toBeHidden();

    await openTab(manager, 'Profile');
    await button(manager, 'Stand-in').click();
    await button(manager, 'Name a stand-in').click();
    await choose(manager, 'Who stands in', 'Cleo Abara');
    await pickDate(manager, 'Last day', addDays(dayAt(Date.now()), 7));
    await button(sheet(manager), 'Save').click();
    await expect(button(manager, 'Remove stand-in')).toBeVisible();

    await inboxRow(standIn).click();
    await requests(standIn).click();
    await expect(field(standIn, 'Atlas, Tuesday')).toHaveValue('7.5');
    await button(standIn, 'Approve').click();
    await expect(text(standIn, 'Nothing is waiting')).toBeVisible();
});

test('HR reassigns a request, and the only admin is told how to get an approver', async ({ phone, team }) => {
    await team.employee.act('submitTimesheet', weekOf('2025-03-03'));
    await team.hr.act('submitTimesheet', weekOf('2025-03-03'));
    const page = await phone(team.hr);
    await inboxRow(page).click();
    await openTab(page, 'Everyone');
    await expect(requests(page)).toContainText('With Mara Lindgren');
    await requests(page).click();
    await button(page, 'Reassign').click();
    await choose(page, 'Who decides', 'Cleo Abara');
    await button(sheet(page), 'Reassign').click();
    await expect(text(page, 'Cleo Abara will decide.')).toBeVisible();
    await expect(button(page, 'Approve')).toBeHidden();

    await page.goto('/timesheet/2025-03-03');
    await expect(text(page, 'Name a manager for yourself, or a second HR admin.')).toBeVisible();
});

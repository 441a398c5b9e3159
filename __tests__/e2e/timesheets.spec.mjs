import { weekOf } from '../../dev/company/timesheets.mjs';
import { HOUR } from '../../functions/domain/days.js';
import { db } from '../../functions/lib/admin.js';
import { readOne } from '../../functions/lib/store.js';
import { button, expect, field, sheet, test, text } from './fixtures.mjs';

const addRow = async (page, project) => {
    await button(page, 'Add row').click();
    await field(page, 'Project').fill(project);
    await button(sheet(page), 'Add').click();
};

const submitWeek = async (page) => {
    await button(page, 'Submit week').click();
    await button(sheet(page), 'Submit').click();
};

test('Acceptance 8: 25 h on one day is rejected, and a submitted week is read-only', async ({
    phone,
    team,
}) => {
    const page = await phone(team.employee, { viewport: { width: 320, height: 640 } });
    await button(page, 'Timesheet').click();
    await addRow(page, 'Atlas');
    const monday = field(page, 'Atlas, Monday');
    expect((await monday.boundingBox()).width).toBeGreaterThanOrEqual(44);

    await monday.fill('25');
    await expect(page.getByRole('alert')).toContainText('Enter 0 to 24 hours');
    await expect(monday).toHaveValue('25');
    await expect(button(page, 'Submit week')).toBeDisabled();

    // 7.5 on an Arabic number pad.
    await monday.fill('٧٫٥');
    await expect(monday).toHaveValue('7.5');
    await monday.fill('7:30');
    await addRow(page, 'Birch');
    await field(page, 'Birch, Monday').fill('17');
    await expect(page.getByRole('alert')).toContainText('more than 24 hours');
    await field(page, 'Birch, Monday').fill('0,5');
    await expect(field(page, 'Entered, Monday: 8 h')).toBeVisible();

    await submitWeek(page);
    await expect(text(page, 'Mara Lindgren will decide.')).toBeVisible();
    await expect(page.locator('input[readonly]')).toHaveCount(14);
    await expect(button(page, 'Add row')).toBeHidden();

    const decide = async (decision) => {
        const { items } = await team.manager.act('listApprovals', { view: 'pending' });
        await team.manager.act('decideApproval', { id: items[0].id, ...decision });
    };
    await decide({ status: 'rejected', comment: 'Tuesday is missing' });
    await expect(text(page, 'Returned by Mara Lindgren')).toBeVisible();
    await expect(text(page, 'Tuesday is missing')).toBeVisible();
    await field(page, 'Atlas, Tuesday').fill('8');
    await submitWeek(page);
    await expect(monday).not.toBeEditable();
    await decide({ status: 'approved' });
    await expect(text(page, 'Approved by Mara Lindgren')).toBeVisible();
    await expect(field(page, 'Atlas, Tuesday')).toHaveValue('8');
    await expect(monday).not.toBeEditable();
});

test('rows come from earlier weeks, and typed hours survive a lost connection and a restart', async ({
    phone,
    team,
}) => {
    const { org, employee } = team;
    const storedHours = async () =>
        (await readOne(db, org.employee(employee.id, 'timesheets', '2025-03-10')))?.total / HOUR;
    await employee.act('saveTimesheet', weekOf('2025-03-03', { Atlas: ['8'], Birch: ['1'] }));
    const page = await phone(employee);
    await page.goto('/timesheet/2025-03-05');
    await button(page, 'Next week').click();

    await button(page, 'Add row').click();
    await button(sheet(page), 'Birch').click();
    await button(page, 'Copy last week').click();
    await expect(page.getByRole('textbox')).toHaveCount(14);
    await expect(field(page, 'Atlas, Monday')).toHaveValue('');

    await page.context().setOffline(true);
    await field(page, 'Atlas, Monday').fill('6');
    await expect(text(page, 'Kept on this phone')).toBeVisible();
    await page.context().setOffline(false);
    await expect.poll(storedHours).toBe(6);

    await page.context().setOffline(true);
    await field(page, 'Birch, Friday').fill('2:15');
    await expect(text(page, 'Kept on this phone')).toBeVisible();
    await page.goto('about:blank');
    await page.context().setOffline(false);
    await page.goto('/');
    await expect.poll(storedHours).toBe(8.25);

    await page.goto('/timesheet/2025-03-10');
    await button(page, 'Edit Birch').click();
    await button(page, 'Remove row').click();
    await button(sheet(page), 'Remove').click();
    await expect.poll(storedHours).toBe(6);
});

test('a closed month’s days are read-only, and no phone’s hours are dropped unasked', async ({
    phone,
    team,
}) => {
    await team.employee.act('saveTimesheet', weekOf('2025-03-31', { Atlas: ['8'] }));
    await team.org.ref.update({ closedMonths: ['2025-03'] });
    const page = await phone(team.employee);
    await page.goto('/timesheet/2025-03-31');
    await expect(text(page, 'March 2025 is closed')).toBeVisible();
    await expect(field(page, 'Atlas, Monday')).not.toBeEditable();

    const typeWhileAnotherPhoneSends = async (typed, action) => {
        await page.context().setOffline(true);
        await field(page, 'Atlas, Tuesday').fill(typed);
        await team.employee.act(action, weekOf('2025-03-31', { Atlas: ['8', '6'] }));
        await page.context().setOffline(false);
    };
    await typeWhileAnotherPhoneSends('4', 'saveTimesheet');
    await expect(page.getByRole('alert')).toContainText('Another phone has saved 14 h');
    await button(page, 'Keep mine').click();
    await expect(text(page, 'Draft saved')).toBeVisible();
    await expect(field(page, 'Atlas, Tuesday')).toHaveValue('4');

    await typeWhileAnotherPhoneSends('5', 'submitTimesheet');
    await expect(page.getByRole('alert')).toContainText('This week has been submitted');
    await button(page, 'Discard mine').click();
    await expect(page.getByRole('alert')).toBeHidden();
    await expect(field(page, 'Atlas, Tuesday')).toHaveValue('6');
});

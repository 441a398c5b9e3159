import { addCrowd } from '../../dev/company/crowd.mjs';
import { mailsTo } from '../../dev/company/http.mjs';
import { newEmail } from '../../dev/company/index.mjs';
import { db } from '../../functions/lib/admin.js';
import { readOne } from '../../functions/lib/store.js';
import { button, choose, enterPassword, expect, field, row, sheet, test, text } from './fixtures.mjs';

const askForLink = async (page, wayIn, email) => {
    await row(page, 'Get started').click();
    await row(page, wayIn).click();
    await field(page, 'Work e-mail').fill(email);
    await button(page, 'Send link').click();
    await expect(text(page, 'Check your e-mail')).toBeVisible();
};

const choosePassword = async (page, { oobCode }) => {
    await page.goto(`/action?mode=resetPassword&oobCode=${oobCode}`);
    await field(page, 'New password').fill('amber meadow bicycle');
    await button(page, 'Save and sign in').click();
};

const pickEmployee = async (page, label, name) => {
    await row(page, `${label}: `).click();
    await row(sheet(page), name).click();
};

test('Acceptance 1: HR creates an organization and invites an employee, who signs up and sees an empty Home', async ({
    phone,
}) => {
    const [founder, invitee] = [newEmail(), newEmail()];
    const hr = await phone(null, { timezoneId: 'Asia/Kolkata' });
    await askForLink(hr, 'Create an organization', founder);
    await choosePassword(hr, (await mailsTo(founder))[0]);
    await button(hr, 'Create an organization').click();
    await field(hr, 'Organization name').fill('Cedar Mill');
    await field(hr, 'Your full name').fill('Fay Moss');
    await expect(button(hr, 'Time zone: Kolkata')).toBeVisible();
    await button(hr, 'Create organization').click();

    await expect(text(hr, 'Add your first employees')).toBeVisible();
    await button(hr, 'Add employee').click();
    await field(hr, 'Full name').fill('Ivy Tan');
    await field(hr, 'Work e-mail').fill(founder);
    await button(hr, 'Add and invite').click();
    await expect(hr.getByRole('alert')).toHaveText('Fay Moss already has this.');
    await field(hr, 'Work e-mail').fill(invitee);
    await button(hr, 'Add and invite').click();
    await expect(text(hr, 'Waiting for them to accept')).toBeVisible();

    const ivy = await phone(null);
    await askForLink(ivy, 'I was invited', invitee);
    const mails = await mailsTo(invitee);
    expect(mails).toHaveLength(2);
    await choosePassword(ivy, mails[1]);
    await expect(ivy.getByRole('heading', { name: 'Cedar Mill' })).toBeVisible();
    await button(ivy, 'Accept invitation').click();
    await expect(text(ivy, 'Nothing yet').first()).toBeVisible();
    await expect(text(ivy, /Ivy/).first()).toBeVisible();
    await expect(text(ivy, 'Add your first employees')).toBeHidden();
    await expect(text(hr, /^Active$/)).toBeVisible();
});

test('a forgotten password is replaced through a mailed link', async ({ phone, team }) => {
    const page = await phone(null);
    await field(page, 'Work e-mail').fill(team.employee.email);
    await button(page, 'Forgot password').click();
    await button(page, 'Send link').click();
    await expect(text(page, 'Check your e-mail')).toBeVisible();
    await choosePassword(page, (await mailsTo(team.employee.email))[0]);
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('HR nests departments, moves people and hands a leaver over', async ({ phone, team }) => {
    await team.hr.act('saveDepartment', { id: 'works', name: 'Works' });
    const page = await phone(team.hr);
    await button(page, 'Admin').click();
    await button(page, 'Departments').click();
    await button(page, 'Add department').click();
    await field(page, 'Name').fill('Paint');
    await choose(page, 'Part of', 'Works');
    await pickEmployee(page, 'Head', 'Mara Lindgren');
    await button(page, 'Save').click();
    await expect(page.getByRole('button', { name: /Paint.*Mara Lindgren/ })).toBeVisible();

    await button(page, 'Back').click();
    await button(page, 'Employees').click();
    await row(page, 'Mara Lindgren').click();
    await button(page, 'Edit').click();
    await choose(page, 'Department', 'Paint');
    await pickEmployee(page, 'Manager', 'Emil Novak');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText('Nobody can report to themselves');
    await button(page, 'Clear Manager').click();
    await team.hr.act('updateEmployee', { id: team.manager.id, title: 'Changed meanwhile' });
    await button(page, 'Save').click();

    await button(page, 'Mark as leaver').click();
    await pickEmployee(page, 'Hand over to', 'Cleo Abara');
    await button(page, 'Confirm leaver').click();
    await expect(text(page, 'They can sign in to their payslips until')).toBeVisible();
    const stored = ({ id }) => readOne(db, team.org.employee(id));
    expect(await stored(team.manager)).toMatchObject({
        title: 'Changed meanwhile',
        departmentId: expect.any(String),
    });
    expect(await stored(team.employee)).toMatchObject({ managerId: team.colleague.id });
    await button(page, 'Back').click();
    await expect(page.getByRole('button', { name: /Mara Lindgren.*Left/ })).toBeVisible();
});

test("HR's search reaches past the first pages, and keeps to the chosen status", async ({ phone, team }) => {
    await addCrowd(team.org, 91, (number) => ({
        fullName: number < 90 ? 'Ada Henderson' : 'Zoë Henderson',
        status: 'invited',
    }));
    const page = await phone(team.hr);
    await page.goto('/admin/employees?status=invited');
    await page.getByRole('searchbox').fill('henderson zoe');
    await expect(text(page, /Henderson/)).toHaveText(['Zoë Henderson']);
    await page.getByRole('radio', { name: 'Active · 4' }).click();
    await expect(text(page, 'No matches')).toBeVisible();
});

test("HR's open list follows a status that changes elsewhere", async ({ phone, team }) => {
    const page = await phone(team.hr);
    await page.goto('/admin/employees');
    await expect(page.getByRole('radio', { name: 'Active · 4' })).toBeVisible();
    await expect(row(page, 'Emil Novak')).toBeVisible();
    await team.hr.act('disableEmployee', { id: team.employee.id });
    await expect(row(page, 'Emil Novak')).toContainText('Disabled');
});

test('being disabled signs the phone out, wipes its lists and explains itself', async ({ phone, team }) => {
    const page = await phone(team.employee);
    const storage = async () => JSON.stringify(await page.context().storageState({ indexedDB: true }));
    await expect.poll(storage).toContain('Emil Novak');
    await team.hr.act('disableEmployee', { id: team.employee.id });
    await enterPassword(page, team.employee);
    await expect(text(page, 'Your access has ended')).toBeVisible();
    expect(await storage()).not.toContain('Emil Novak');
});

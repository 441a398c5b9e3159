import { randomUUID } from 'node:crypto';
import { addDays, eachDay, weekdayOf, yearOf } from '../../functions/domain/days.js';
import { dayIn } from '../../functions/lib/zone.js';
import { button, expect, field, pickDate, row, sheet, test, text } from './fixtures.mjs';

// Next year's March lies ahead and can be booked, whatever today is.
const YEAR = yearOf(dayIn('Europe/London', Date.now())) + 1;
const FRIDAY = eachDay(`${YEAR}-03-01`, `${YEAR}-03-07`).find((date) => weekdayOf(date) === 5);
const [MONDAY, TUESDAY] = [addDays(FRIDAY, 3), addDays(FRIDAY, 4)];

const figure = (page, name) => page.getByRole('group', { name, exact: true });

const offerAnnualLeave = ({ hr }, annualDays) =>
    hr.act('saveLeaveType', { id: 'annual', name: 'Annual leave', annualDays });

const longWeekend = (fields) => ({
    id: randomUUID(),
    leaveTypeId: 'annual',
    startDate: FRIDAY,
    endDate: MONDAY,
    ...fields,
});

const pickDates = async (page, start, end) => {
    await pickDate(page, 'Start date', start);
    await pickDate(page, 'End date', end);
};

const startApplying = async (page) => {
    await button(page, 'Leave').click();
    await button(page, 'Apply').click();
};

// A picked date must be stored as that date, on a phone in Los Angeles as on one in Auckland.
const storedDates = async ({ org, employee }) =>
    (await org.employee(employee.id).collection('leaveRequests').get()).docs.map((request) => [
        request.get('startDate'),
        request.get('endDate'),
    ]);

test('Acceptance 5: Friday to Tuesday, ending on a half day, is 2.5 days pending', async ({
    phone,
    team,
}) => {
    await offerAnnualLeave(team, 10);
    const page = await phone(team.employee, { timezoneId: 'America/Los_Angeles' });
    await expect(row(page, /Annual leave/)).toContainText('10 days left');
    await startApplying(page);
    await pickDates(page, FRIDAY, addDays(FRIDAY, 1));
    await page.getByRole('switch', { name: 'Half day at the end' }).click();
    await expect(page.getByRole('alert')).toContainText('is not a working day');

    await pickDate(page, 'End date', TUESDAY);
    await expect(text(page, /^2\.5 days$/)).toBeVisible();
    await expect(text(page, '2 non-working days')).toBeVisible();
    await expect(text(page, `Leaves 7.5 days for ${YEAR}`)).toBeVisible();
    await button(page, 'Submit').click();

    await expect(row(page, /Annual leave · 2\.5 days/)).toContainText('Pending');
    await button(page, 'Next year').click();
    await expect(row(page, /0 of 10 used · 2\.5 pending/)).toContainText('7.5 days left');
    expect(await storedDates(team)).toEqual([[FRIDAY, TUESDAY]]);
});

test('Acceptance 6: two days on a balance of one are blocked with a message', async ({ phone, team }) => {
    await offerAnnualLeave(team, 1);
    const page = await phone(team.employee, { timezoneId: 'Pacific/Auckland' });
    await startApplying(page);
    await pickDates(page, MONDAY, TUESDAY);
    await expect(page.getByRole('alert')).toContainText(
        `Not enough balance: this needs 2 days in ${YEAR}, with 1 left.`,
    );
    await expect(button(page, 'Submit')).toBeDisabled();

    await pickDate(page, 'End date', MONDAY);
    await button(page, 'Submit').click();
    await expect(row(page, /Annual leave · 1 day/)).toBeVisible();
    expect(await storedDates(team)).toEqual([[MONDAY, MONDAY]]);
});

test('Acceptance 7: an approval notifies the employee and adds to used', async ({ phone, team }) => {
    await offerAnnualLeave(team, 10);
    const teammate = await team.addPerson({ fullName: 'Tove Berg', managerId: team.manager.id });
    await team.hr.act('recordLeave', longWeekend({ employeeId: teammate.id }));
    await team.employee.act('applyForLeave', longWeekend({ reason: 'A wedding' }));
    const [employee, manager] = await Promise.all([phone(team.employee), phone(team.manager)]);

    await row(manager, /Approvals/).click();
    await row(manager, /Emil Novak/).click();
    await expect(text(manager, 'A wedding')).toBeVisible();
    await expect(figure(manager, 'Left: 8')).toBeVisible();
    await expect(text(manager, 'Tove Berg')).toBeVisible();
    await button(manager, 'Approve').click();

    await row(employee, /^Alert: .*Mara Lindgren approved your leave/).click();
    await expect(text(employee, /^Approved$/).first()).toBeVisible();
    await button(employee, 'Back').click();
    await button(employee, 'Leave').click();
    await button(employee, 'Next year').click();
    await expect(row(employee, /2 of 10 used/)).toContainText('8 days left');

    await row(employee, /Annual leave · 2 days/).click();
    await button(employee, 'Cancel leave').click();
    await button(sheet(employee), 'Cancel leave').click();
    await expect(text(employee, /^Cancelled$/).first()).toBeVisible();
    await button(employee, 'Back').click();
    await expect(row(employee, /0 of 10 used/)).toBeVisible();
});

test('HR adds a type, records leave and adjusts the balance', async ({ phone, team }) => {
    const page = await phone(team.hr);
    await button(page, 'Add leave type').click();
    await field(page, 'Name').fill('Sabbatical');
    await button(page, 'Back').click();
    await button(sheet(page), 'Discard').click();
    await button(page, 'Add leave type').click();
    await field(page, 'Name').fill('Annual leave');
    // 20.0 on an Arabic number pad.
    await field(page, 'Days a year').fill('٢٠٫٠');
    await button(page, 'Save').click();
    await expect(row(page, /Annual leave/)).toContainText('20 days left');

    await page.goto(`/admin/employees/${team.employee.id}/leave`);
    await button(page, 'Record leave').click();
    await pickDates(page, FRIDAY, MONDAY);
    await button(page, 'Record leave').click();
    await expect(row(page, /Annual leave · 2 days/)).toContainText('Approved');
    await button(page, 'Next year').click();
    await row(page, /2 of 20 used/).click();
    await button(page, 'Adjust balance').click();
    await page.getByRole('tab', { name: 'Take days away' }).click();
    await field(page, 'Days').fill('1,5');
    await field(page, 'Reason').fill('Sold back');
    await button(page, 'Save').click();
    await expect(figure(page, 'Left: 16.5')).toBeVisible();
    await expect(sheet(page)).toContainText('Sold back');
});

test('HR loads public holidays, and adds and removes one over booked leave', async ({ phone, team }) => {
    await offerAnnualLeave(team, 10);
    await team.hr.act('recordLeave', longWeekend({ employeeId: team.employee.id }));
    const page = await phone(team.hr);
    await page.goto('/admin/holidays');
    await button(page, 'Add calendar').click();
    await field(page, 'Name').fill('Bristol');
    await button(page, 'Save').click();
    await button(page, 'Next year').click();
    await button(page, 'Load public holidays').click();
    await row(page, 'Country or region: ').click();
    await sheet(page).getByRole('searchbox').fill('england');
    await page.getByRole('radio', { name: 'United Kingdom, England' }).click();
    await page.getByRole('checkbox', { name: 'Good Friday' }).click();
    await row(page, /^Add \d+ holidays$/).click();
    await expect(row(page, /Easter Monday/)).toBeVisible();
    await expect(text(page, 'Good Friday')).toHaveCount(0);

    await button(page, 'Add holiday').click();
    await field(page, 'Name').fill('Founders’ Day');
    await pickDate(page, 'Date', `${YEAR}-12-25`);
    await button(page, 'Save').click();
    await expect(sheet(page)).toContainText('Another holiday is already on this date.');
    await pickDate(page, 'Date', MONDAY);
    await button(page, 'Save').click();
    await expect(sheet(page)).toContainText('Emil Novak');
    await button(page, 'Save and give the days back').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);

    await row(page, 'Founders’ Day').click();
    await button(page, 'Remove holiday').click();
    await button(page, 'Remove').click();
    await expect(sheet(page)).toContainText('−1 day');
    await button(page, 'Go ahead and update their leave').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await page.goto(`/admin/employees/${team.employee.id}/leave`);
    await row(page, /Annual leave · 2 days/).click();
    await expect(text(page, '1 day given back')).toBeVisible();
    await expect(text(page, '1 day charged')).toBeVisible();
});

test('a colleague sees who is out, but not the type or the reason', async ({ phone, team }) => {
    const today = dayIn('Europe/London', Date.now());
    await offerAnnualLeave(team, 10);
    const { id } = await team.addPerson({
        fullName: 'Tove Berg',
        managerId: team.manager.id,
        workWeek: [0, 1, 2, 3, 4, 5, 6],
    });
    await team.hr.act(
        'recordLeave',
        longWeekend({ employeeId: id, startDate: today, endDate: addDays(today, 1), reason: 'Clinic' }),
    );
    const page = await phone(team.employee);
    await button(page, 'Leave').click();
    await button(page, 'Who’s out').click();
    await page.getByRole('checkbox', { name: '1 away' }).first().click();
    await expect(text(page, 'Tove Berg')).toBeVisible();
    await expect(text(page, /Annual leave|Clinic/)).toHaveCount(0);
    await page.getByRole('checkbox', { name: '0 away' }).first().click();
    await expect(text(page, 'Nobody is on leave')).toBeVisible();
});

test('saving a leave type keeps what another phone changed meanwhile', async ({ phone, team }) => {
    const type = { id: 'study', name: 'Study', annualDays: 10 };
    await team.hr.act('saveLeaveType', type);
    const page = await phone(team.hr);
    await page.goto('/admin/leave-types');
    await row(page, 'Study').click();
    await field(page, 'Name').fill('Training');
    await team.hr.act('saveLeaveType', { ...type, name: 'Courses', annualDays: 30 });
    await expect(field(page, 'Days a year')).toHaveValue('30');
    await button(page, 'Back').click();
    await button(sheet(page), 'Keep editing').click();
    await button(page, 'Save').click();
    await expect(row(page, 'Training')).toContainText('30 days a year');
});

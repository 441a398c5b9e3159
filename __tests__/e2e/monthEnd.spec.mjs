import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { csvFile } from '../../dev/company/files.mjs';
import { createCompany, newEmail, withNewSession } from '../../dev/company/index.mjs';
import { accept, followPasswordLink } from '../../dev/company/invitations.mjs';
import { weekOf } from '../../dev/company/timesheets.mjs';
import { chooseFile, unlock } from '../../dev/drive/pay.mjs';
import { addDays, addMonths, daysOfMonth, monthOf } from '../../functions/domain/days.js';
import { dayIn } from '../../functions/lib/zone.js';
import { button, choose, expect, field, openTab, row, sheet, test, text } from './fixtures.mjs';

const thisMonth = monthOf(dayIn('Europe/London', Date.now()));
const month = addMonths(thisMonth, -1);
const weekdays = daysOfMonth(month).filter((day) => new Date(day).getUTCDay() % 6 > 0);
const monday = weekdays.find((day) => new Date(day).getUTCDay() === 1);

const download = async (page, control) => {
    const [file] = await Promise.all([page.waitForEvent('download'), control.click()]);
    const content = await readFile(await file.path(), 'utf8');
    expect(content[0]).toBe('\ufeff');
    return Papa.parse(content, { header: true }).data;
};

const newStaff = () =>
    Array.from({ length: 300 }, (_, index) => ({
        number: String(index).padStart(4, '0'),
        email: newEmail(),
        // Every tenth joined during the month.
        startDate: index % 10 === 9 ? weekdays[index % weekdays.length] : '2020-01-06',
        leave: 20 + (index % 11) / 2,
        gross: 2000 + index * 7,
        tax: 300 + index,
    }));

const importEmployees = async (page, staff) => {
    const rows = staff.map(({ number, email, startDate, leave }) => [
        number,
        `Worker ${number}`,
        email,
        startDate,
        leave,
    ]);
    await chooseFile(
        page,
        csvFile([['Employee number', 'Name', 'Email', 'Start date', 'Annual leave'], ...rows]),
    );
    await field(page, 'Annual leave: days in a full year').fill('25');
    await button(page, 'Preview').click();
    await button(page, 'Import 300 employees').click();
    await expect(text(page, '300 invitations were sent.')).toBeVisible({ timeout: 120_000 });
};

const publishPayslips = async (page, staff) => {
    const rows = staff.map(({ number, gross, tax }) => [number, month, 'EUR', gross, tax, gross - tax]);
    const net = staff.reduce((sum, { gross, tax }) => sum + gross - tax, 0);
    await unlock(page);
    await button(page, 'Import a file').click();
    await chooseFile(
        page,
        csvFile([['Employee number', 'Period', 'Currency', 'Gross', 'Tax', 'Net'], ...rows]),
    );
    await button(page, 'Preview').click();
    await button(page, 'Import 300 drafts').click();
    await button(page, 'Review and publish').click();
    await expect(
        page.getByRole('group', { name: `Net pay: €${net.toLocaleString('en-GB')}.00` }),
    ).toBeVisible();
    await button(page, 'Publish 300 payslips').click();
    await button(sheet(page), 'Publish 300 payslips').click();
    await expect(page.getByRole('tab', { name: 'Published (300)' })).toBeVisible({ timeout: 60_000 });
};

/** They join, work 7¼ hours on a Monday, take 1½ days off, and hand in 9 hours, which wait for approval. */
const liveAMonth = async ({ org, hr }, { email }) => {
    const [{ id }] = (await org.ref.collection('employees').where('email', '==', email).get()).docs;
    const token = await followPasswordLink(email);
    await accept(token, { orgId: org.id, id });
    const worker = await withNewSession({ authUserId: token.uid });
    const [leaveTypeId] = Object.keys((await org.catalog('leaveTypes').get()).data().items);
    const record = { id: 'record', employeeId: id, reason: 'From the paper records' };
    await hr.act('correctAttendance', { ...record, day: monday, inTime: '09:00', outTime: '16:15' });
    const days = { startDate: addDays(monday, 1), endDate: addDays(monday, 2), endHalf: true };
    await hr.act('recordLeave', { ...record, leaveTypeId, ...days });
    await worker.act('submitTimesheet', weekOf(monday, { Atlas: ['9'] }));
};

test('from an empty organization, HR imports and pays 300 people, closes the month and exports it', async ({
    phone,
}) => {
    test.slow();
    const company = await createCompany();
    const staff = newStaff();
    const page = await phone(company.hr);
    await button(page, 'Admin').click();
    await row(page, 'Add your employees').click();
    await importEmployees(page, staff);
    await liveAMonth(company, staff[0]);

    await page.goto('/admin');
    await expect(row(page, '299 invitations are not accepted yet')).toBeVisible();
    await button(page, 'Payroll').click();
    await publishPayslips(page, staff);

    await page.goto('/admin');
    await button(page, 'Month end').click();
    await row(page, '1 day differs').click();
    await expect(text(page, 'Timesheet 9 h · Clocked 7 h 15 min')).toBeVisible();
    await button(page, 'Open timesheet').click();
    await button(page, 'Approve').click();
    await expect(row(page, '1 day differs')).toBeVisible();
    await expect(row(page, 'Waiting for HR')).toBeHidden();
    await row(page, /^Close \w+ \d{4}$/).click();
    await button(page, 'Close month').click();
    await button(page, 'Export').click();

    const ofStaff = (rows) => rows.filter((cells) => cells['Employee number']);
    expect(ofStaff(await download(page, row(page, 'Payroll summary')))).toMatchObject(
        staff.map(({ number, email, startDate }, index) => ({
            'Employee number': `\t${number}`,
            'Work email': email,
            'Working days': String(weekdays.filter((day) => day >= startDate).length),
            'Days attended': index === 0 ? '1' : '0',
            'Hours clocked': index === 0 ? '7.25' : '0',
            'Approved timesheet hours': index === 0 ? '9' : '0',
            'Annual leave (days)': index === 0 ? '1.5' : '0',
        })),
    );
    await button(page, 'Next month').click();
    const balances = ofStaff(await download(page, row(page, `Leave balances for ${thisMonth.slice(0, 4)}`)));
    expect(balances.map(({ Entitled }) => Number(Entitled))).toEqual(staff.map(({ leave }) => leave));
});

test('a reopening and an edit are in the audit log, in its export and, for the employee, in their own', async ({
    phone,
    team,
}) => {
    const { hr, employee, colleague } = team;
    await hr.act('closeMonth', { month });
    await hr.act('updateEmployee', { id: employee.id, managerId: colleague.id });
    const page = await phone(hr);
    await button(page, 'Admin').click();
    await button(page, 'Month end').click();
    await button(page, 'Reopen').click();
    await button(page, 'Reopen month').click();
    await expect(text(page, 'This is required.')).toBeVisible();
    await field(page, 'Reason').fill('A late sick note');
    await button(page, 'Reopen month').click();
    await expect(row(page, /^Close \w+ \d{4}$/)).toBeVisible();

    await page.goto('/admin/audit-log');
    const change = 'Manager: Mara Lindgren → Cleo Abara';
    expect(await download(page, button(page, 'Export these entries'))).toMatchObject([
        { Change: 'Audit log exported' },
        { Change: 'Month reopened', By: 'Hana Reyes', Reason: 'A late sick note' },
        { Change: 'Employee changed', Person: 'Emil Novak', Details: change },
        { Change: 'Month closed' },
        { Change: 'Organization created' },
    ]);
    await choose(page, 'Kind', /^People/);
    await expect(row(page, 'Employee changed')).toBeVisible();
    await expect(row(page, 'Month reopened')).toBeHidden();

    const own = await phone(employee);
    await openTab(own, 'Profile');
    await row(own, 'Changes to my records').click();
    await row(own, 'By Hana Reyes').click();
    await expect(sheet(own).getByRole('group', { name: 'Before: Mara Lindgren' })).toBeVisible();
    await expect(sheet(own).getByRole('group', { name: 'After: Cleo Abara' })).toBeVisible();
});

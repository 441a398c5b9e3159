import { addCrowd } from '../../dev/company/crowd.mjs';
import { addDays, monthOf } from '../../functions/domain/days.js';
import { db } from '../../functions/lib/admin.js';
import { readList } from '../../functions/lib/store.js';
import { dayIn, instantIn } from '../../functions/lib/zone.js';
import { button, expect, field, openTab, pickDate, row, sheet, test, text } from './fixtures.mjs';

const SITE = { id: 'office', name: 'Quayside', lat: 51.5, lng: -0.1, radiusM: 100 };
const TIMEZONE = 'Europe/London';
const METRES_PER_DEGREE = 111_195;

const positionAway = (metres, accuracy = 12) => ({
    latitude: SITE.lat + metres / METRES_PER_DEGREE,
    longitude: SITE.lng,
    accuracy,
});

const locatedAt = (geolocation) => ({ geolocation, permissions: ['geolocation'] });

const eventsOf = ({ org, employee }) =>
    readList(db, { collection: `${org.employee(employee.id).path}/attendanceEvents`, orderBy: [['at']] });

// Early enough to be more than 16 hours ago, at whatever hour the test runs.
const clockInYesterdayAtSix = async (person) => {
    const day = addDays(dayIn(TIMEZONE, Date.now()), -1);
    const input = { id: 'early', type: 'in', fix: { ...SITE, accuracyM: 10, ageMs: 0, mocked: true } };
    await person.act('recordClockEvent', input, { now: instantIn(TIMEZONE, day, '06:00') });
    return day;
};

const showMonthOf = async (page, day) => {
    if (monthOf(day) !== monthOf(dayIn(TIMEZONE, Date.now()))) {
        await button(page, 'Previous month').click();
    }
};

test.beforeEach(({ team }) => team.hr.act('saveSite', SITE));

test('Acceptance 2: clock-in at a site', async ({ phone, team }) => {
    const page = await phone(team.employee, locatedAt(positionAway(40)));
    await button(page, 'Clock In').click();
    await expect(button(page, 'Clock Out')).toBeVisible();
    expect(await eventsOf(team)).toMatchObject([{ type: 'in', siteId: SITE.id, offsite: false }]);

    await openTab(page, 'Attendance');
    await expect(text(page, '40 m from Quayside')).toBeVisible();
    await page.context().setGeolocation(positionAway(60, 101));
    await button(page, 'Refresh').click();
    await expect(text(page, 'Accuracy ±101 m')).toBeVisible();
    await button(page, 'Clock Out').click();
    await expect(page.getByRole('alert')).toContainText('accurate to 100 m or better');

    await page.context().setGeolocation(positionAway(60, 100));
    await button(page, 'Clock Out').click();
    await expect(button(page, 'Clock In')).toBeEnabled();
    expect(await eventsOf(team)).toMatchObject([{ type: 'in' }, { type: 'out', accuracyM: 100 }]);

    // After a lost reply, a Retry left on screen would clock the person out again.
    const lostReply = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/act'));
    await page.route('**/act', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await button(page, 'Clock In').click();
    await lostReply;
    await expect(button(page, 'Clock Out')).toBeEnabled();
    await expect(button(page, 'Retry')).toBeHidden();

    await page.context().setOffline(true);
    await expect(button(page, 'Clock Out')).toBeDisabled();
});

test('Acceptance 3: clock-in offsite', async ({ phone, team }) => {
    const page = await phone(team.employee, locatedAt(positionAway(5000)));
    await openTab(page, 'Attendance');
    await button(page, 'Clock In').click();
    await expect(text(sheet(page), '5 km from Quayside')).toBeVisible();
    await button(sheet(page), 'Clock In').click();
    await expect(sheet(page).getByRole('alert')).toHaveText('This is required.');
    expect(await eventsOf(team)).toEqual([]);

    await field(page, 'Note').fill('Visiting a client');
    await button(sheet(page), 'Clock In').click();
    await expect(button(page, 'Clock Out')).toBeVisible();
    expect(await eventsOf(team)).toMatchObject([{ offsite: true, siteId: null, note: 'Visiting a client' }]);
});

test('Acceptance 4: permission denied', async ({ phone, team }) => {
    const page = await phone(team.employee, locatedAt(positionAway(40)));
    await openTab(page, 'Attendance');
    // The good fix that is now at hand must not outlive the permission.
    await expect(text(page, 'On site')).toBeVisible();
    await page.context().clearPermissions();
    await page.context().grantPermissions([]);

    await button(page, 'Clock In').click();
    await expect(page.getByRole('alert')).toContainText('needs location permission');
    await button(page, 'Open settings').click();
    await expect(text(page, 'A phone would open its settings now')).toBeVisible();
    expect(await eventsOf(team)).toEqual([]);
});

test("a forgotten clock-out, from the next morning's tap to its approval", async ({ phone, team }) => {
    const yesterday = await clockInYesterdayAtSix(team.employee);
    const page = await phone(team.employee, locatedAt(positionAway(40)));
    await button(page, 'Clock Out').click();
    await pickDate(page, 'Clock-out time', '14:30');
    await button(page, 'Send for approval').click();
    await button(page, 'Clock In').click();
    await expect(button(page, 'Clock Out')).toBeVisible();

    await openTab(page, 'Attendance');
    await showMonthOf(page, yesterday);
    const day = row(page, '6:00 – 14:30');
    await expect(day).toContainText(/Missing clock-out0 h$/);

    const manager = await phone(team.manager);
    await manager.goto('/approvals');
    await row(manager, 'Clock-out at 14:30').click();
    await expect(text(manager, '8 h 30 min')).toBeVisible();
    await expect(text(manager, 'Mocked position')).toBeVisible();
    await button(manager, 'Approve').click();

    await expect(day).toContainText(/14:30Corrected8 h 30 min$/);
    await day.click();
    await expect(text(page, 'Corrected by Mara Lindgren')).toBeVisible();
    await expect(text(page, 'Replaced')).toBeVisible();
});

test('a shift clocked by mistake is removed by an approver who has only the employee role', async ({
    phone,
    team,
}) => {
    const person = await team.addPerson({ fullName: 'Nia Brandt', managerId: team.employee.id });
    const yesterday = await clockInYesterdayAtSix(person);
    const page = await phone(person);
    await page.goto(`/attendance/days/${yesterday}`);
    await button(page, 'Correct').click();
    await button(page, 'Remove shift').click();
    await button(sheet(page), 'Send for approval').click();
    await expect(button(page, 'Withdraw')).toBeVisible();

    const approver = await phone(team.employee);
    await openTab(approver, 'Attendance');
    await openTab(approver, 'Team');
    await expect(row(approver, 'Nia Brandt')).toContainText('Missing clock-out');
    await approver.goto('/approvals');
    await row(approver, 'Remove shift').click();
    await button(approver, 'Approve').click();
    await expect(page.getByRole('heading', { name: 'Removed' })).toBeVisible();
    await expect(button(page, 'Correct')).toBeHidden();
});

test('a manager sees their 200 reports and nobody else, and HR finds anyone', async ({ phone, team }) => {
    const { org, manager, employee, colleague } = team;
    await addCrowd(org, 199, (number) => ({
        id: `r${number}`,
        fullName: `Rider ${number}`,
        managerId: manager.id,
    }));
    const today = dayIn(TIMEZONE, Date.now());
    await org.ref.update({ workWeek: [0, 1, 2, 3, 4, 5, 6] });
    await team.hr.act('saveLeaveType', { id: 'sick', name: 'Sick leave', uncapped: true });
    // Tomorrow too, in case midnight passes.
    for (const day of [today, addDays(today, 1)]) {
        const leave = { id: day, leaveTypeId: 'sick', startDate: day, endDate: day };
        await team.hr.act('recordLeave', { ...leave, employeeId: 'r0' });
        await team.hr.act('recordLeave', { ...leave, employeeId: colleague.id, endHalf: true });
    }
    expect(await manager.act('listTeamOnLeave', { day: today })).toEqual({ r0: 1 });

    const page = await phone(manager);
    await openTab(page, 'Attendance');
    await openTab(page, 'Team');
    await expect(field(page, 'Not in: 199')).toBeVisible();
    await expect(field(page, 'On leave: 1')).toBeVisible();
    await expect(row(page, 'Rider 0')).toContainText('On leave');
    await employee.act('recordClockEvent', {
        id: 'now',
        type: 'in',
        fix: { ...SITE, accuracyM: 10, ageMs: 0 },
    });
    await expect(row(page, 'Emil Novak')).toContainText('Clocked in');

    await field(page, 'Find a person').fill('rider 198');
    await row(page, 'Rider 198').click();
    await expect(field(page, 'Days in: 0')).toBeVisible();

    await page.goto(`/attendance/people/${colleague.id}`);
    await expect(text(page, 'Not permitted')).toBeVisible();

    const hr = await phone(team.hr);
    await openTab(hr, 'Attendance');
    await openTab(hr, 'Team');
    await expect(row(hr, 'Cleo Abara')).toContainText('On leave for half the day');
    await field(hr, 'Find a person').fill('rider 99');
    await expect(row(hr, 'Rider 99')).toContainText('Not clocked in');
});

test('HR settles a missing clock-out, and adds a site where they stand', async ({ phone, team }) => {
    await clockInYesterdayAtSix(team.employee);
    const page = await phone(team.hr, locatedAt(positionAway(5000)));
    await openTab(page, 'Attendance');
    await openTab(page, 'Team');
    await button(page, 'Missing clock-outs').click();
    await row(page, 'Open since').click();
    await button(page, 'Correct').click();
    await field(page, 'Reason').fill('Seen leaving at noon');
    await pickDate(page, 'Clock-out time', '05:00');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('The clock-out must be after the clock-in.');
    await pickDate(page, 'Clock-out time', '12:00');
    await button(page, 'Save').click();
    await expect(text(page, /^6 h$/)).toBeVisible();
    await button(page, 'Back').click();
    await expect(text(page, 'No missing clock-outs')).toBeVisible();

    await page.goto('/admin/sites');
    await button(page, 'Add site').click();
    await field(page, 'Name').fill('North depot');
    await button(page, 'Use my current position').click();
    await expect(field(page, 'Centre')).toHaveValue('51.544966, -0.1');
    await field(page, 'Radius in metres').fill('49');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('Enter 50 or more.');
    await field(page, 'Radius in metres').fill('50');
    await button(page, 'Save').click();
    await expect(row(page, 'North depot')).toContainText('50 m');

    await row(page, 'Quayside').click();
    await button(page, 'Delete site').click();
    await button(sheet(page), 'Delete').click();
    await expect(row(page, 'North depot')).toBeVisible();
    await expect(row(page, 'Quayside')).toBeHidden();
});

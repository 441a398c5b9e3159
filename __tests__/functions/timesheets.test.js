import { createTeam } from '../../dev/company/index.mjs';
import { weekOf } from '../../dev/company/timesheets.mjs';
import { HOUR, midnightOf } from '../../functions/domain/days.js';
import { approvedTimeIn, weekStageOf } from '../../functions/domain/timesheets/week.js';
import { db } from '../../functions/lib/admin.js';
import { readList, readOne } from '../../functions/lib/store.js';

let org, employee, manager;

beforeAll(async () => {
    ({ org, employee, manager } = await createTeam());
});

const stored = (weekStart) => readOne(db, org.employee(employee.id, 'timesheets', weekStart));
const save = (...week) => employee.act('saveTimesheet', weekOf(...week));
const submit = (...week) => employee.act('submitTimesheet', weekOf(...week));
const decide = ({ approvalId }, status, comment) =>
    manager.act('decideApproval', { id: approvalId, status, comment });

test('a draft is stored with exact totals for each day', async () => {
    await save('2025-03-03', { Atlas: ['6.4', '7:30'], Birch: ['9,8'], Cedar: ['7.8'] });
    expect(await stored('2025-03-03')).toMatchObject({
        orgId: org.id,
        employeeId: employee.id,
        weekStart: '2025-03-03',
        status: 'draft',
        dayTotals: { '2025-03-03': 24 * HOUR, '2025-03-04': 7.5 * HOUR, '2025-03-09': 0 },
        total: 31.5 * HOUR,
    });
});

test.each([
    ['timesheets.hours', { Atlas: ['25'] }],
    ['timesheets.hours', { Atlas: ['-1'] }],
    ['timesheets.dayTooLong', { Atlas: ['12'], Birch: ['12:01'] }],
    ['timesheets.noHours', { Atlas: ['0'] }],
])('%s is refused for %j, and nothing is stored', async (code, projects) => {
    await expect(submit('2025-03-10', projects)).rejects.toMatchObject({ code });
    expect(await stored('2025-03-10')).toBeNull();
});

test('a week can be filled in four weeks ahead, and no further', async () => {
    const now = midnightOf('2025-06-04');
    await employee.act('saveTimesheet', weekOf('2025-06-30'), { now });
    await expect(employee.act('saveTimesheet', weekOf('2025-07-07'), { now })).rejects.toMatchObject({
        code: 'timesheets.tooFarAhead',
    });
});

test('a week is locked by submitting, returned with a comment, and locked for good by approval', async () => {
    const week = '2025-03-17';
    const corrected = { Atlas: ['8', '8'] };
    const first = await submit(week);
    expect(await submit(week)).toEqual(first);
    await expect(save(week, corrected)).rejects.toMatchObject({ code: 'timesheets.locked' });

    await expect(decide(first, 'rejected', ' ')).rejects.toMatchObject({ field: 'comment' });
    await decide(first, 'rejected', 'Tuesday was a full day');
    const returned = await stored(week);
    expect(returned).toMatchObject({ status: 'draft', comment: 'Tuesday was a full day' });
    expect(weekStageOf(returned)).toBe('returned');

    const second = await submit(week, corrected);
    await expect(decide(first, 'approved')).rejects.toMatchObject({ code: 'approvals.decided' });
    await decide(second, 'approved');
    expect(await stored(week)).toMatchObject({ status: 'approved', comment: null, total: 16 * HOUR });
    await expect(save(week)).rejects.toMatchObject({ code: 'timesheets.locked' });
    await expect(submit(week)).rejects.toMatchObject({ code: 'timesheets.locked' });

    const news = await readList(db, {
        collection: `${org.employee(employee.id).path}/notifications`,
        orderBy: [['createdAt']],
    });
    expect(news).toMatchObject([
        {
            title: 'Your timesheet for the week of 17 March was returned',
            targetRoute: 'Timesheet',
            targetId: week,
        },
        { title: 'Your timesheet for the week of 17 March was approved' },
    ]);
});

test('a phone never overwrites hours from another phone that it has not seen', async () => {
    const week = '2025-03-24';
    const send = (action, draft, ...hours) =>
        employee.act(action, { ...weekOf(week, { Atlas: hours }), draft });
    const [first, second] = ['first', 'second'].map((id) => ({ id, basedOn: 0 }));
    await send('saveTimesheet', first, '8');
    await send('saveTimesheet', first, '8', '7');

    for (const action of ['saveTimesheet', 'submitTimesheet']) {
        await expect(send(action, second, '1')).rejects.toMatchObject({
            code: 'timesheets.changedElsewhere',
        });
    }
    expect(await stored(week)).toMatchObject({ total: 15 * HOUR, revision: 2 });
    await send('saveTimesheet', { ...second, basedOn: 2 }, '1');
    await expect(send('saveTimesheet', first, '9')).rejects.toMatchObject({
        code: 'timesheets.changedElsewhere',
    });
    expect(await stored(week)).toMatchObject({ total: HOUR });
});

test('a week that straddles a closed month keeps the closed days, and is paid in the open month', async () => {
    const closed = { code: 'monthClosed', params: { month: '2024-12' } };
    await save('2024-12-30', { Atlas: ['8', '8'] });
    const inside = await submit('2024-12-16');
    await org.ref.update({ closedMonths: ['2024-12'] });

    await expect(save('2024-12-30', { Atlas: ['8', '7'] })).rejects.toMatchObject(closed);
    await expect(save('2024-12-30', { Birch: ['8', '8'] })).rejects.toMatchObject(closed);
    await expect(save('2024-12-30', {})).rejects.toMatchObject(closed);
    await decide(await submit('2024-12-30', { Atlas: ['8', '8:00', '', '6'] }), 'approved');
    const weeks = [await stored('2024-12-30')];
    expect(['2024-12', '2025-01'].map((month) => approvedTimeIn(month, weeks))).toEqual([0, 22 * HOUR]);

    await expect(save('2024-12-09')).rejects.toMatchObject(closed);
    await expect(decide(inside, 'approved')).rejects.toMatchObject(closed);
    await decide(inside, 'rejected', 'Too late for December');
    expect(await stored('2024-12-16')).toMatchObject({ status: 'draft' });
});

test('the approver sees each day’s clocked hours, leave and holiday, across the turn of a year', async () => {
    const {
        hr,
        manager: approver,
        employee: person,
    } = await createTeam({ timezone: 'UTC', now: midnightOf('2025-01-01') });
    const at = (moment) => ({ now: Date.parse(`${moment}Z`) });
    const before = at('2025-12-01T09:00');
    await hr.act('saveLeaveType', { id: 'annual', name: 'Days off', annualDays: 10 }, before);
    await hr.act('saveHolidayCalendar', { id: 'main', name: 'Main', isDefault: true }, before);
    await hr.act(
        'saveHolidays',
        { calendarId: 'main', holidays: [{ date: '2026-01-01', name: 'New Year' }] },
        before,
    );
    const halfDay = {
        leaveTypeId: 'annual',
        startDate: '2025-12-31',
        endDate: '2025-12-31',
        startHalf: true,
    };
    await hr.act('recordLeave', { id: 'eve', employeeId: person.id, ...halfDay }, before);
    const place = { note: 'At home', fix: { lat: 51, lng: 0, accuracyM: 10, ageMs: 0 } };
    await person.act('recordClockEvent', { id: 'in', type: 'in', ...place }, at('2026-01-02T09:00'));
    await person.act('recordClockEvent', { id: 'out', type: 'out', ...place }, at('2026-01-02T15:30'));

    const { approvalId } = await person.act('submitTimesheet', weekOf('2025-12-29'));
    const { details } = await approver.act('showApproval', { id: approvalId });
    expect(details.days.slice(2, 6)).toEqual([
        { day: '2025-12-31', kind: 'working', holiday: null, leave: 0.5, clocked: 0 },
        { day: '2026-01-01', kind: 'holiday', holiday: 'New Year', leave: 0, clocked: 0 },
        { day: '2026-01-02', kind: 'working', holiday: null, leave: 0, clocked: 6.5 * HOUR },
        { day: '2026-01-03', kind: 'restDay', holiday: null, leave: 0, clocked: 0 },
    ]);
});

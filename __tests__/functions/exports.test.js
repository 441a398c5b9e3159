import { addCrowd } from '../../dev/company/crowd.mjs';
import { exportItems } from '../../dev/company/exports.mjs';
import { fileOf } from '../../dev/company/files.mjs';
import { importFile } from '../../dev/company/imports.mjs';
import { createCompany, newEmail } from '../../dev/company/index.mjs';
import { csvOf } from '../../functions/domain/exports/csv';
import { createMonthEndTeam, month } from './support/monthEndTeam';

let team;
let worker;

const exported = async (request) => {
    const [headers, ...rows] = await exportItems(team.hr, request, team.april);
    return rows.map((row) => Object.fromEntries(headers.map((header, index) => [header, row[index]])));
};
const rowsOf = (rows, { email }) => rows.filter((row) => row['Work email'] === email);

beforeAll(async () => {
    team = await createMonthEndTeam();
    const { applyFor, approve, byHr, handIn } = team;
    await byHr('saveHolidayCalendar', { id: 'uk', name: 'England', isDefault: true });
    await byHr('saveHolidays', { calendarId: 'uk', holidays: [{ date: '2027-03-26', name: 'Good Friday' }] });
    worker = await team.addWorker();
    await team.changePerson(worker, { startDate: '2020-01-06' });
    await worker.work('2027-03-01 09:00', '2027-03-01 12:00');
    await worker.work('2027-03-01 13:00', '2027-03-01 17:20');
    // The clocks go forward in the first night, and the second ends in April.
    await worker.work('2027-03-27 22:00', '2027-03-28 06:00');
    await worker.work('2027-03-31 22:00', '2027-04-01 06:00');
    await approve(await applyFor(worker, '2027-03-08', '2027-03-10', { endHalf: true }));
    await approve(await applyFor(worker, '2027-03-25', '2027-03-29', { leaveTypeId: 'sick' }));
    await approve(await applyFor(worker, '2027-04-02'));
    await applyFor(worker, '2027-03-15');
    await approve(await handIn(worker, '2027-03-29', ['', '7:30', '8', '6']));
    await handIn(worker, '2027-03-01', ['8']);
});

test('the payroll summary counts what is approved and falls in the month', async () => {
    expect(rowsOf(await exported({ kind: 'payroll', month }), worker)).toMatchObject([
        {
            'Working days': 22,
            'Days attended': 3,
            'Days absent': 15.5,
            'Hours clocked': 22.33,
            'Missing clock-outs': 0,
            'Approved timesheet hours': 15.5,
            'Annual leave (days)': 2.5,
            'Sick leave (days)': 2,
        },
    ]);
});

test('joiners and leavers count for their part of the month, and nobody outside it is listed', async () => {
    const { addPerson, applyFor, approve, byHr, manager } = team;
    const [joiner, leaver, gone, coming] = await Promise.all(
        ['2027-03-22', '2020-01-06', '2020-01-06', '2027-04-01'].map((startDate) =>
            addPerson({ startDate, managerId: manager.id }),
        ),
    );
    const withdrawn = { id: 'withdrawn', fullName: 'Wes Drew', email: newEmail(), role: 'employee' };
    await byHr('addEmployee', withdrawn);
    await byHr('disableEmployee', withdrawn);
    await approve(await applyFor(leaver, '2027-03-09', '2027-03-12'));
    await byHr('markLeaver', { id: leaver.id, leftOn: '2027-03-10' });
    await byHr('markLeaver', { id: gone.id, leftOn: '2027-02-28' });

    const rows = await exported({ kind: 'payroll', month });
    expect(rowsOf(rows, joiner)).toMatchObject([{ 'Working days': 7, 'Days absent': 7 }]);
    expect(rowsOf(rows, leaver)).toMatchObject([
        { Status: 'Left', 'Last day': '2027-03-10', 'Working days': 8, 'Annual leave (days)': 2 },
    ]);
    expect([gone, coming, withdrawn].flatMap((person) => rowsOf(rows, person))).toEqual([]);
});

test('approved leave covers the days that a longer work week adds to it, at no charge', async () => {
    const { addPerson, applyFor, approve, byHr, manager } = team;
    const person = await addPerson({ startDate: '2027-03-29', workWeek: [1, 3], managerId: manager.id });
    await approve(await applyFor(person, '2027-03-29', '2027-03-31'));
    await byHr('updateEmployee', { id: person.id, workWeek: [1, 2, 3] });
    expect(rowsOf(await exported({ kind: 'payroll', month }), person)).toMatchObject([
        { 'Working days': 3, 'Days absent': 0, 'Annual leave (days)': 2 },
    ]);
});

test('a closed month exports the same figures until it is reopened', async () => {
    const { addPerson, byHr, hr, april } = await createMonthEndTeam();
    const summary = () => exportItems(hr, { kind: 'payroll', month }, april);
    const [late, partTimer, leaver] = await Promise.all(
        ['Ada', 'Bo', 'Cy'].map((fullName) => addPerson({ fullName, startDate: '2020-01-06' })),
    );
    await byHr('closeMonth', { month });
    const closed = await summary();

    await byHr('updateEmployee', { id: late.id, startDate: '2027-03-15' });
    await byHr('updateEmployee', { id: late.id, startDate: '2027-03-22' });
    await byHr('updateEmployee', { id: partTimer.id, workWeek: [1] });
    await byHr('markLeaver', { id: leaver.id, leftOn: '2027-03-10' });
    const added = await addPerson({ startDate: '2020-01-06' });
    await byHr('saveHolidayCalendar', { id: 'uk', name: 'England', isDefault: true });
    await byHr('saveHolidays', { calendarId: 'uk', holidays: [{ date: '2027-03-26', name: 'Good Friday' }] });
    await byHr('updateOrganization', {
        name: 'Alder Works',
        timezone: 'Asia/Tokyo',
        workWeek: [1, 2, 3, 4, 5, 6],
    });
    expect(await summary()).toEqual(closed);

    await byHr('reopenMonth', { month, reason: 'Wrong start date' });
    const reopened = await summary();
    const workingDaysOf = ({ email }) =>
        reopened.find((row) => row.includes(email))[reopened[0].indexOf('Working days')];
    expect([late, partTimer, leaver, added].map(workingDaysOf)).toEqual([8, 5, 9, 26]);
    await byHr('closeMonth', { month });
    expect(await summary()).toEqual(reopened);
});

test('attendance has a row for each shift, and balances one for each type', async () => {
    const shifts = await exported({ kind: 'attendance', month });
    expect(shifts.map((row) => [row['Clock in'], row['Clock out'], row.Hours, row.Site])).toEqual([
        ['2027-03-01 09:00', '2027-03-01 12:00', 3, 'Office'],
        ['2027-03-01 13:00', '2027-03-01 17:20', 4.33, 'Office'],
        ['2027-03-27 22:00', '2027-03-28 06:00', 7, 'Office'],
        ['2027-03-31 22:00', '2027-04-01 06:00', 8, 'Office'],
    ]);
    expect(rowsOf(await exported({ kind: 'balances', year: 2027 }), worker)).toMatchObject([
        { 'Leave type': 'Annual leave', Entitled: 20, Used: 3.5, Pending: 1, Left: 15.5 },
        { 'Leave type': 'Sick leave', Entitled: null, Used: 2, Pending: 0, Left: null },
    ]);
});

describe('the employee export', () => {
    const fileFrom = (rows, options) => ({ kind: 'employees', file: fileOf(csvOf(rows, options)) });
    let awkward;

    beforeAll(async () => {
        await team.byHr('saveDepartment', { id: 'lab', name: 'R&D; "Lab", Zürich' });
        awkward = await team.addPerson({
            fullName: '=HYPERLINK("x") Ødegård',
            title: '-acting- 主任',
            employeeNumber: '007',
            phone: '+44 117 496 0000',
            departmentId: 'lab',
            startDate: '2027-03-04',
            role: 'manager',
        });
        const adjustment = { id: 'bonus', leaveTypeId: 'annual', year: 2027, days: 1.25, reason: 'Bonus' };
        await team.byHr('adjustLeaveBalance', { ...adjustment, employeeId: awkward.id });
        const overdrawn = await team.addPerson({ startDate: '2020-01-06' });
        await team.byHr('adjustLeaveBalance', { ...adjustment, employeeId: overdrawn.id, days: -15 });
        await team.byHr('markLeaver', { id: overdrawn.id, leftOn: '2027-03-31' });
        await addCrowd(team.org, 260, () => ({ fullName: 'Sam Lee', managerId: awkward.id }));
    });

    test.each([false, true])('imports again unchanged (decimal comma: %s)', async (hasDecimalComma) => {
        const rows = await exportItems(team.hr, { kind: 'employees' }, team.april);
        const { everAdded } = (await team.org.catalog('headcount').get()).data();
        const preview = await team.byHr('previewImport', fileFrom(rows, { hasDecimalComma }));
        expect(preview).toMatchObject({
            problems: { count: 0 },
            rowCount: everAdded,
            unchanged: { count: everAdded },
        });
        const unread = preview.columns.filter(({ role }) => !role);
        expect(unread.map(({ header }) => header)).toEqual(['Last day']);
    });

    test('makes the same person in another organization', async () => {
        const onlyAwkward = async (hr) =>
            (await exportItems(hr, { kind: 'employees' }, team.april)).filter(
                ([number], index) => index === 0 || number === '\t007',
            );
        const rows = await onlyAwkward(team.hr);
        const other = await createCompany();
        await importFile(other.hr, fileFrom(rows), team.april);
        expect(await onlyAwkward(other.hr)).toEqual([
            rows[0],
            rows[1].with(rows[0].indexOf('Status'), 'Invited'),
        ]);
        expect(rows[1]).toContain(awkward.fullName);
    });
});

test('no part of an export can be read without its audit entry', async () => {
    const { byHr, hr, at } = team;
    const part = { id: 'mine', kind: 'payroll' };
    const lapsed = { code: 'monthEnd.exportLapsed' };
    await expect(byHr('readExportPart', part)).rejects.toMatchObject(lapsed);

    await byHr('startExport', { ...part, month: '2026-12' });
    await byHr('startExport', { ...part, month: '2026-12' });
    const { items } = await byHr('searchAuditLog', { kind: 'monthEnd.payrollExported' });
    expect(items.filter(({ label }) => label === '2026-12')).toMatchObject([{ actorId: hr.id }]);
    await expect(hr.act('readExportPart', part, at('2027-04-06 12:00'))).rejects.toMatchObject(lapsed);
});

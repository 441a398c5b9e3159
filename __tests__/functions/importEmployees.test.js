import { duringMailOutage } from './support/mailOutage';
import { randomUUID } from 'node:crypto';
import { csvFile, fileOf } from '../../dev/company/files.mjs';
import { mailsTo } from '../../dev/company/http.mjs';
import { actUntilDone, continueWithoutMailing, importFile } from '../../dev/company/imports.mjs';
import { createTeam, newEmail } from '../../dev/company/index.mjs';
import { itemsOf } from '../../functions/domain/catalog';
import { balancesOf } from '../../functions/domain/leave/balance';
import { db } from '../../functions/lib/admin';
import { ledgerRef } from '../../functions/lib/leaveLedger';
import { readList, readOne } from '../../functions/lib/store';

const kind = 'employees';
const year = 2026;
const now = Date.parse(`${year}-03-02T09:00Z`);

let team;

beforeEach(async () => {
    const { hr, ...others } = await createTeam();
    team = { ...others, hr: { ...hr, act: (name, input) => hr.act(name, input, { now }) } };
});

const preview = (rows, more) => team.hr.act('previewImport', { kind, file: csvFile(rows), ...more });
const run = (rows, answers) => importFile(team.hr, { kind, file: csvFile(rows), answers });
const stored = (path) => readList(db, { collection: `orgs/${team.org.id}/${path}` });
const named = async (fullName) => (await stored('employees')).find((each) => each.fullName === fullName);

const entitlementsOf = async (fullName) => {
    const employee = await named(fullName);
    const leaveTypes = await readOne(db, team.org.catalog('leaveTypes'));
    const ledger = await readOne(db, ledgerRef(team.org, employee.id));
    return balancesOf({ leaveTypes, ledger, employee, year }).map(({ name, entitled }) => [name, entitled]);
};

test('a file adds people, departments, managers in any order and balances, and a repeat changes nothing', async () => {
    const [ada, ben] = [newEmail(), newEmail()];
    const rows = [
        [
            'Employee number',
            'Full name',
            'Work email',
            'Department',
            'Manager email',
            'Start date',
            'Annual leave',
        ],
        ['0071', 'Ada Obi', ada, 'Café', ben.toUpperCase(), `${year}-07-20`, '12.5'],
        ['0072', 'Ben Roth', ben, 'CAFE', team.manager.email, '2020-01-13', '28'],
    ];
    expect(await preview(rows)).toMatchObject({
        isSound: false,
        questions: { allowances: { leaveTypes: ['Annual leave'] } },
        new: { count: 2 },
        extras: { invitationCount: 2, departments: ['Café'] },
    });
    expect([await named('Ada Obi'), await stored('imports'), await mailsTo(ada)]).toEqual([
        undefined,
        [],
        [],
    ]);

    await run(rows, { allowances: [{ name: 'Annual leave', days: '25' }] });
    expect(itemsOf(await readOne(db, team.org.catalog('leaveTypes')))).toMatchObject([{ annualDays: 25 }]);
    const [department] = itemsOf(await readOne(db, team.org.catalog('departments')));
    const boss = await named('Ben Roth');
    expect(boss).toMatchObject({ role: 'manager', managerId: team.manager.id, departmentId: department.id });
    expect(await named('Ada Obi')).toMatchObject({
        employeeNumber: '0071',
        status: 'invited',
        role: 'employee',
        managerId: boss.id,
        departmentId: department.id,
    });
    expect(await entitlementsOf('Ada Obi')).toEqual([['Annual leave', 12.5]]);

    const everything = () => Promise.all(['employees', 'catalog', 'audit'].map(stored));
    const before = await everything();
    expect((await run(rows)).counts).toEqual({ new: 0, changed: 0, unchanged: 2 });
    expect(await everything()).toEqual(before);
    expect(await mailsTo(ada)).toHaveLength(1);
});

test('a change sets only the filled cells, and an entitlement includes its adjustments', async () => {
    const { id: employeeId, email } = team.employee;
    await team.hr.act('saveLeaveType', { id: 'annual', name: 'Annual', annualDays: 20 });
    await team.hr.act('adjustLeaveBalance', {
        id: 'extra',
        employeeId,
        leaveTypeId: 'annual',
        year,
        days: 2,
        reason: 'Long service',
    });
    const rowsWith = (...cells) => [
        ['Name', 'Email', 'Title', 'Phone', 'Annual leave (days)'],
        ['Emil Novak', email, '', ...cells],
    ];
    expect((await preview(rowsWith('', 22))).unchanged.count).toBe(1);

    const rows = rowsWith("'+44 117 496 0000", 30);
    expect((await preview(rows)).changed.first).toMatchObject([
        {
            row: 2,
            changes: [
                { role: 'phone', value: '+44 117 496 0000' },
                { name: 'Annual', value: 30 },
            ],
        },
    ]);
    await run(rows);
    expect(await named('Emil Novak')).toMatchObject({
        title: 'Technician',
        phone: '+44 117 496 0000',
        status: 'active',
    });
    expect(await entitlementsOf('Emil Novak')).toEqual([['Annual', 30]]);
    expect(await mailsTo(email)).toEqual([]);
});

test('an admin imports their own balance only while there is no other admin', async () => {
    await team.hr.act('saveLeaveType', { id: 'annual', name: 'Annual', annualDays: 20 });
    const rows = [
        ['Name', 'Email', 'Annual'],
        ['Hana Reyes', team.hr.email, 40],
    ];
    expect((await preview(rows)).isSound).toBe(true);
    await team.addPerson({ role: 'hr_admin' });
    expect((await preview(rows)).problems.first).toMatchObject([{ row: 2, code: 'leave.ownBalance' }]);
});

test('a mistyped address is put right by its number until it is accepted', async () => {
    const rowsWith = (email) => [
        ['Name', 'Email', 'Staff number'],
        ['Ada Obi', email, '9'],
    ];
    const right = newEmail();
    await run(rowsWith(newEmail()));
    expect((await run(rowsWith(right))).counts).toMatchObject({ new: 0, changed: 1 });
    expect(await mailsTo(right)).toHaveLength(1);
});

test('a row that is matched by its number, in any case, is compared with that person’s balance', async () => {
    await team.hr.act('saveLeaveType', { id: 'annual', name: 'Annual', annualDays: 20 });
    const headers = ['Name', 'Email', 'Staff number', 'Annual'];
    await run([headers, ['Ada Obi', newEmail(), 'E9', 25]]);
    await run([headers, ['Ada Obi', newEmail(), 'e9', 20]]);
    expect(await entitlementsOf('Ada Obi')).toEqual([['Annual', 20]]);
});

test('the preview of a CSV file puts accented names before HR', async () => {
    const rows = [
        ['Name', 'Email'],
        ['Ada Obi', newEmail()],
        ['Søren Kjær', newEmail()],
    ];
    expect((await preview(rows)).extras.accentedNames).toEqual(['Søren Kjær']);
});

test('HR can match columns whose names mean nothing to the server', async () => {
    const rows = [
        ['Nom', 'Courriel'],
        ['Ada Obi', newEmail()],
    ];
    expect((await preview(rows)).isSound).toBe(false);
    expect(await preview(rows, { roles: ['fullName', 'email'] })).toMatchObject({
        isSound: true,
        new: { count: 1 },
    });
});

test('nothing is written from a file with problems', async () => {
    await team.changePerson(team.colleague, { employeeNumber: '5' });
    const [twice, self] = [newEmail(), newEmail()];
    const rows = [
        ['Name', 'Email', 'Manager', 'Role', 'Staff number', 'Status'],
        ['Ada', twice, 'Mara Lindgren'],
        ['Ada again', twice],
        ['Ben', newEmail(), 'nobody@example.com'],
        ['Cy', self, self],
        ['Mara Lindgren', team.manager.email, team.employee.email],
        ['Hana Reyes', team.hr.email, '', 'employee'],
        ['Cleo Abara', newEmail(), '', '', '5'],
        ['Dan', newEmail(), '', '', '', 'Terminated'],
    ];
    expect((await preview(rows)).problems.first.map(({ row, column, code }) => [row, column, code])).toEqual([
        [3, 'Email', 'imports.repeated'],
        [4, 'Manager', 'imports.unknownManager'],
        [5, 'Manager', 'imports.managerLoop'],
        [6, 'Manager', 'imports.managerLoop'],
        [7, 'Role', 'imports.ownRole'],
        [8, 'Staff number', 'imports.numberTaken'],
        [9, 'Status', 'imports.former'],
    ]);
    await expect(run(rows)).rejects.toMatchObject({ code: 'imports.hasProblems' });
    expect([(await stored('employees')).length, await stored('imports')]).toEqual([4, []]);
});

test('a file over 5 MB is refused unread', async () => {
    const file = fileOf('x'.repeat(5 * 2 ** 20 + 2));
    await expect(team.hr.act('previewImport', { kind, file })).rejects.toMatchObject({
        code: 'imports.tooLarge',
    });
});

test('invitations that the mail service refuses are counted, and sent by the next import', async () => {
    const rows = [
        ['Name', 'Email'],
        ['Ada Obi', newEmail()],
    ];
    const { result: job } = await duringMailOutage(() => run(rows));
    expect(job).toMatchObject({ unsentCount: 1, unconfirmed: [] });
    expect(await run(rows)).toMatchObject({ unsentCount: 0, extras: { invitationCount: 1 } });
    expect(await mailsTo(rows[1][1])).toHaveLength(1);
});

describe('an import that stops halfway', () => {
    let emails, request;
    const finish = () => actUntilDone(team.hr, 'continueImport', request);

    beforeEach(async () => {
        emails = Array.from({ length: 104 }, newEmail);
        const rows = emails.map((email, at) => [`Person ${at}`, email, at < 103 ? emails[103] : '']);
        request = { id: randomUUID(), kind, file: csvFile([['Name', 'Email', 'Manager'], ...rows]) };
        await team.hr.act('startImport', request);
        await team.hr.act('continueImport', request);
    });

    test('has stored managers first, and is finished by a retry with nothing doubled', async () => {
        expect(await stored('employees')).toHaveLength(4 + 100);
        expect(await named('Person 103')).toBeDefined();
        await team.changePerson(team.colleague, { title: 'Senior Analyst' });

        await team.hr.act('startImport', request);
        await finish();
        await finish();
        expect(await stored('employees')).toHaveLength(4 + 104);
        expect(await stored(`imports/${kind}/batches`)).toEqual([]);
        for (const email of [emails[0], emails[50], emails[103]]) {
            expect(await mailsTo(email)).toHaveLength(1);
        }
    });

    test('between marking and mailing names those left in doubt, also when the file is imported afresh', async () => {
        await team.hr.act('continueImport', request);
        await continueWithoutMailing(team.hr, request);

        const { unconfirmed, sentCount } = await importFile(team.hr, { kind, file: request.file });
        expect([unconfirmed.length, sentCount]).toEqual([50, 54]);
        expect(await mailsTo((await named(unconfirmed[0].fullName)).email)).toEqual([]);
    });

    test('does not double someone who was added by hand meanwhile', async () => {
        const added = (await stored('employees')).map(({ email }) => email);
        const email = emails.find((each) => !added.includes(each));
        await team.hr.act('addEmployee', { id: 'byHand', fullName: 'By Hand', email, role: 'employee' });
        await expect(finish()).rejects.toMatchObject({ code: 'imports.outdated' });

        const { counts } = await team.hr.act('startImport', { ...request, id: 'again' });
        expect(counts).toEqual({ new: 3, changed: 1, unchanged: 100 });
    });
});

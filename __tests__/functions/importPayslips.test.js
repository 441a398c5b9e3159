import { addCrowd } from '../../dev/company/crowd.mjs';
import { csvFile } from '../../dev/company/files.mjs';
import { actUntilDone, importFile, publishPayroll, readPayroll } from '../../dev/company/imports.mjs';
import { createTeam, newEmail } from '../../dev/company/index.mjs';
import { invite } from '../../dev/company/invitations.mjs';
import { db } from '../../functions/lib/admin';
import { payrollRefs } from '../../functions/lib/payroll';
import { readList, readOne } from '../../functions/lib/store';

const kind = 'payslips';
const period = '2026-11';

let team;

beforeEach(async () => {
    team = await createTeam();
    await team.changePerson(team.colleague, { employeeNumber: '007' });
});

const requestFor = (people, answers) => ({
    kind,
    answers,
    file: csvFile([
        ['Email', 'Employee number', 'Period', 'Currency', 'Salary', 'Gross', 'Tax', 'Net'],
        ...people.map(({ email, number, gross = 3000 }) => [
            email,
            number,
            period,
            'GBP',
            gross,
            gross,
            500,
            gross - 500,
        ]),
    ]),
});

const stored = (employeeId, records) =>
    readList(db, { collection: `orgs/${team.org.id}/employees/${employeeId}/${records}` });

test('rows are matched by e-mail or number, and the same file changes nothing before or after publishing', async () => {
    const request = requestFor([team.employee, { number: '007', gross: 2000 }]);
    expect((await importFile(team.hr, request)).counts.new).toBe(2);
    const drafted = await readPayroll(team.hr, period);
    expect(drafted.totals).toEqual({ GBP: { count: 2, gross: 5000, deductions: 1000, net: 4000 } });

    expect((await importFile(team.hr, request)).counts.unchanged).toBe(2);
    expect(await readPayroll(team.hr, period)).toEqual(drafted);
    await publishPayroll(team.hr, period);
    expect((await importFile(team.hr, request)).counts.unchanged).toBe(2);
    expect(await readPayroll(team.hr, period)).toMatchObject({ draftCount: 0, publishedCount: 2 });
    expect(await stored(team.colleague.id, 'payslips')).toMatchObject([{ net: 1500, correction: 0 }]);
    expect(await stored(team.colleague.id, 'notifications')).toHaveLength(1);
});

test('a published payslip is corrected only with a reason, and only if its figures differ', async () => {
    await importFile(team.hr, requestFor([team.employee, team.manager]));
    await publishPayroll(team.hr, period);
    const managers = await stored(team.manager.id, 'payslips');
    const people = [{ ...team.employee, gross: 3100 }, team.manager, team.colleague];
    expect(await team.hr.act('previewImport', requestFor(people))).toMatchObject({
        isSound: true,
        questions: { reason: { count: 2 } },
        new: { count: 1 },
        extras: { correctionCount: 0, skippedCount: 2 },
    });

    for (let round = 0; round < 2; round += 1) {
        await importFile(team.hr, requestFor(people, { reason: 'Pay rise' }));
        await publishPayroll(team.hr, period);
    }
    expect(await stored(team.employee.id, 'payslips')).toMatchObject([
        { net: 2600, correction: 1, reason: 'Pay rise' },
    ]);
    expect(await stored(team.manager.id, 'payslips')).toEqual(managers);
    const notified = await Promise.all(people.map(({ id }) => stored(id, 'notifications')));
    expect(notified.map(({ length }) => length)).toEqual([2, 1, 1]);
});

test('a row must name one person, once', async () => {
    const people = [
        { email: 'nobody@example.com' },
        { number: '7' },
        { ...team.employee, number: '007' },
        team.colleague,
        { number: '007' },
        {},
    ];
    const { problems } = await team.hr.act('previewImport', requestFor(people));
    expect(problems.first.map(({ row, code }) => [row, code])).toEqual([
        [2, 'imports.unknownPerson'],
        [3, 'imports.unknownPerson'],
        [4, 'imports.numberTaken'],
        [6, 'imports.repeated'],
        [7, 'imports.nobodyNamed'],
    ]);
});

test('nothing that HR sees tells a right guess at published figures from a wrong one', async () => {
    const { hr, org, employee, manager } = team;
    await importFile(hr, requestFor([employee, { ...manager, gross: 4000 }]));
    await publishPayroll(hr, period);
    const now = Date.now() + 1;
    const seenOnGuessing = async (person) => {
        const correction = requestFor([person], { reason: 'A guess' });
        const seen = [
            await hr.act('previewImport', requestFor([person])),
            await hr.act('previewImport', correction),
            await importFile(hr, correction, { now }),
            await publishPayroll(hr, period, { now }),
            await readOne(db, payrollRefs(org, period).issued(person.id)),
            await hr.act('searchAuditLog', { personId: person.id }),
        ];
        const identity = new RegExp(`${person.email}|${person.fullName}|[\\da-f-]{36}`, 'gi');
        return JSON.parse(JSON.stringify(seen).replace(identity, ''));
    };
    expect(await seenOnGuessing(employee)).toEqual(await seenOnGuessing(manager));
});

test('an invitation gets no new address, by form or file, until its payslips are withdrawn', async () => {
    const invitee = await invite(team.hr, { employeeNumber: '008' });
    await importFile(team.hr, requestFor([invitee]));
    await publishPayroll(team.hr, period);

    const email = newEmail();
    const redirect = () => team.hr.act('updateEmployee', { id: invitee.id, email });
    const file = csvFile([
        ['Name', 'Email', 'Employee number'],
        [invitee.fullName, email, '008'],
    ]);
    const refusal = { code: 'people.hasPayslips', field: 'email' };
    await expect(redirect()).rejects.toMatchObject(refusal);
    const { problems } = await team.hr.act('previewImport', { kind: 'employees', file });
    expect(problems.first).toMatchObject([{ row: 2, code: refusal.code }]);

    await team.hr.act('withdrawPayslip', {
        period,
        employeeId: invitee.id,
        correction: 0,
        reason: 'Wrong address',
    });
    await redirect();
    expect(await readOne(db, team.org.employee(invitee.id))).toMatchObject({ email });
});

test('a publish that stops halfway is finished by a retry, with nobody notified twice', async () => {
    const people = await addCrowd(team.org, 105);
    await importFile(team.hr, requestFor(people));

    const { version } = await readPayroll(team.hr, period);
    expect(await team.hr.act('publishPayroll', { period, version })).toEqual({ remaining: 5 });
    expect((await readPayroll(team.hr, period)).totals.GBP).toMatchObject({ count: 5, net: 12_500 });
    await actUntilDone(team.hr, 'publishPayroll', { period, version });

    expect(await readPayroll(team.hr, period)).toMatchObject({ draftCount: 0, publishedCount: 105 });
    const notified = await Promise.all(people.map(({ id }) => stored(id, 'notifications')));
    expect(notified.map(({ length }) => length)).toEqual(people.map(() => 1));
});

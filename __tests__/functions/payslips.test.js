import { randomUUID } from 'node:crypto';
import { publishPayroll, readPayroll } from '../../dev/company/imports.mjs';
import { createTeam, withNewSession } from '../../dev/company/index.mjs';
import { DAY } from '../../functions/domain/days';
import { db } from '../../functions/lib/admin';
import { readList } from '../../functions/lib/store';

const period = '2026-11';
const FIGURES = {
    currency: 'GBP',
    gross: 3000.25,
    net: 2500.25,
    lines: [{ label: 'Tax', kind: 'deduction', amount: 500 }],
};

let team;

beforeEach(async () => {
    team = await createTeam();
});

const draft = (change) =>
    team.hr.act('savePayslipDraft', {
        id: randomUUID(),
        employeeId: team.employee.id,
        period,
        ...FIGURES,
        ...change,
    });
const publish = async (change) => {
    await draft(change);
    await publishPayroll(team.hr, change?.period ?? period);
};
const withdraw = (correction) =>
    team.hr.act('withdrawPayslip', {
        period,
        employeeId: team.employee.id,
        correction,
        reason: 'Wrong person',
    });

const stored = (path) => readList(db, { collection: `orgs/${team.org.id}/${path}` });
const own = (records) => stored(`employees/${team.employee.id}/${records}`);
const open = async () => team.employee.act('getPayslip', { id: (await own('payslips')).at(-1).id });

test('Acceptance 9: anyone but the owner gets a 403, as for an id that does not exist', async () => {
    await publish();
    const [{ id }] = await own('payslips');
    const forbidden = { httpStatus: 403, code: 'notPermitted' };
    await expect(team.employee.call('getPayslip', { id })).resolves.toMatchObject(FIGURES);
    await expect(team.employee.call('getPayslip', { id: 'missing' })).rejects.toMatchObject(forbidden);
    for (const other of [team.colleague, team.manager, team.hr]) {
        await expect(other.call('getPayslip', { id })).rejects.toMatchObject(forbidden);
    }

    const documents = `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/projects/${db.projectId}/databases/(default)/documents`;
    const list = `${documents}/orgs/${team.org.id}/employees/${team.employee.id}/payslips`;
    const statusesFor = async (person) => {
        const headers = { authorization: `Bearer ${await person.idToken()}` };
        return Promise.all(
            [list, `${list}/${id}`].map(async (url) => (await fetch(url, { headers })).status),
        );
    };
    const statuses = await Promise.all(
        [team.employee, team.colleague, team.manager, team.hr].map(statusesFor),
    );
    expect(statuses.flat()).toEqual([200, 200, 403, 403, 403, 403, 403, 403]);
});

test('a net that is off by more than 0.01 is refused beside its field', async () => {
    await expect(draft({ gross: 3000, net: 2500.02 })).rejects.toMatchObject({
        code: 'payslips.net',
        field: 'net',
    });
    expect(await readPayroll(team.hr, period)).toBeNull();
});

test('totals follow the drafts, by currency, and the employee sees nothing yet', async () => {
    await draft({ id: 'first', currency: 'EUR' });
    await draft({ id: 'first' });
    await draft({ employeeId: team.manager.id });
    await draft({ employeeId: team.colleague.id, currency: 'USD' });
    await draft({ employeeId: team.hr.id, currency: 'CHF' });
    await team.hr.act('discardPayslipDraft', { period, employeeId: team.hr.id });
    await expect(draft()).rejects.toMatchObject({ code: 'payslips.draftExists' });

    const { totals, version } = await readPayroll(team.hr, period);
    expect(totals).toEqual({
        GBP: { count: 2, gross: 6000.5, deductions: 1000, net: 5000.5 },
        USD: { count: 1, gross: 3000.25, deductions: 500, net: 2500.25 },
    });
    await team.hr.act('discardPayroll', { period, version });
    expect([
        await stored(`payroll/${period}/drafts`),
        await own('payslips'),
        await own('notifications'),
        (await team.employee.act('listOwnChanges')).items,
    ]).toEqual([[], [], [], []]);
    const { items } = await team.hr.act('searchAuditLog', { personId: team.employee.id });
    expect(items.map(({ kind }) => kind)).toEqual([
        'payslips.discarded',
        'payslips.drafted',
        'payslips.drafted',
    ]);
});

test('only the totals that were reviewed are published', async () => {
    await draft();
    const { version } = await readPayroll(team.hr, period);
    await draft({ employeeId: team.manager.id });
    await expect(team.hr.act('publishPayroll', { period, version })).rejects.toMatchObject({
        code: 'payslips.draftsChanged',
    });
});

test('publishing happens once, and leaves no figure where anyone but the owner can read', async () => {
    await publish();
    await publishPayroll(team.hr, period);

    const [payslip] = await own('payslips');
    const notifications = await own('notifications');
    expect(payslip).toMatchObject({ ...FIGURES, correction: 0 });
    expect(notifications).toMatchObject([
        { title: 'Your payslip for November 2026 is ready', targetRoute: 'Payslip', targetId: payslip.id },
    ]);
    const paths = ['audit', 'payroll', `payroll/${period}/drafts`, `payroll/${period}/issued`];
    const readableByHr = await Promise.all(paths.map(stored));
    expect(readableByHr.at(-1)).toMatchObject([{ fullName: 'Emil Novak', period, status: 'published' }]);
    expect(JSON.stringify([readableByHr, notifications])).not.toMatch(/00\.25/);
});

test('saving a draft again after it was published is refused, whether or not the figures match', async () => {
    await publish({ id: 'retried' });
    for (const change of [{}, { gross: 600, net: 100 }, { reason: 'Sent twice' }]) {
        await expect(draft({ id: 'retried', ...change })).rejects.toMatchObject({
            code: 'payslips.publishedSince',
        });
    }
});

test('a correction needs a reason, is numbered, and replaces the payslip in the year to date', async () => {
    await publish({ period: '2026-10' });
    await publish();
    await expect(draft()).rejects.toMatchObject({ code: 'payslips.reasonNeeded', field: 'reason' });
    await publish({ gross: 3100.25, net: 2600.25, reason: 'Overtime was missing' });

    expect(await own('payslips')).toHaveLength(2);
    expect(await open()).toMatchObject({
        correction: 1,
        reason: 'Overtime was missing',
        yearToDate: { count: 2, gross: 6100.5, net: 5100.5 },
        changes: { period: '2026-10', net: 100 },
    });
    await expect(withdraw(0)).rejects.toMatchObject({ code: 'payslips.correctedSince' });
});

test('withdrawing erases the figures once, and what follows is a correction', async () => {
    await publish();
    await withdraw(0);
    await withdraw(0);
    expect(await open()).toMatchObject({ status: 'withdrawn', reason: 'Wrong person' });
    expect(JSON.stringify(await own('payslips'))).not.toMatch(/gross|net|lines/);
    expect(await own('notifications')).toHaveLength(2);

    await publish();
    expect(await open()).toMatchObject({ status: 'published', correction: 1, reason: 'Wrong person' });
    expect(await readPayroll(team.hr, period)).toMatchObject({ publishedCount: 1, draftCount: 0 });
});

test('a leaver gets their final payslip', async () => {
    await team.changePerson(team.employee, { status: 'disabled', payslipAccessUntil: Date.now() + DAY });
    team.employee = await withNewSession(team.employee);
    await publish();
    expect(await open()).toMatchObject(FIGURES);
});

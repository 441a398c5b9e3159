import { createCompany, createTeam, newEmail, withNewSession } from '../../dev/company/index.mjs';
import { invite } from '../../dev/company/invitations.mjs';
import { DAY } from '../../functions/domain/days';
import { activeAdmins } from '../../functions/domain/sources/people';
import { db } from '../../functions/lib/admin';
import { readMembership } from '../../functions/lib/sessions';
import { readList, readOne } from '../../functions/lib/store';

const LAST_ADMIN = { code: 'people.lastAdmin' };
const LAST_DAY = '2024-05-31';

let team, hr, org;

beforeAll(async () => {
    team = await createTeam();
    ({ hr, org } = team);
});

const stored = ({ id }) => readOne(db, org.employee(id));
const sessionOf = ({ token }) => readOne(db, org.doc('sessions', token.sid));
const update = ({ id }, fields) => hr.act('updateEmployee', { id, ...fields });
const leave = ({ id }, fields, options) => hr.act('markLeaver', { id, leftOn: LAST_DAY, ...fields }, options);
const auditWhere = (field, value) =>
    readList(db, { collection: `orgs/${org.id}/audit`, where: [[field, '==', value]] });

describe('editing', () => {
    test('changes only the fields given, and is audited once', async () => {
        await update(team.employee, { title: 'Senior Technician' });
        await update(team.employee, { title: 'Senior Technician' });
        expect(await stored(team.employee)).toMatchObject({ managerId: team.manager.id });
        const entries = await auditWhere('subjectId', team.employee.id);
        expect(entries.map(({ actorId, before, after }) => [actorId, before, after])).toEqual([
            [hr.id, { title: 'Technician' }, { title: 'Senior Technician' }],
        ]);
    });

    test('an e-mail or employee number in use is refused, naming who has it', async () => {
        await update(team.colleague, { employeeNumber: '007' });
        const taken = { code: 'people.taken', params: { name: 'Cleo Abara' } };
        await expect(invite(hr, { email: team.colleague.email.toUpperCase() })).rejects.toMatchObject({
            ...taken,
            field: 'email',
        });
        await expect(update(team.manager, { employeeNumber: '007' })).rejects.toMatchObject({
            ...taken,
            field: 'employeeNumber',
        });
    });

    test('an accepted address cannot change', () =>
        expect(update(team.employee, { email: newEmail() })).rejects.toMatchObject({
            code: 'people.addressFixed',
            field: 'email',
        }));

    test.each(['managerId', 'departmentId', 'holidayCalendarId'])('an unknown %s is refused', (field) =>
        expect(update(team.employee, { [field]: 'gone' })).rejects.toMatchObject({ code: 'notFound', field }),
    );

    test('a loop of managers is refused at any length', async () => {
        const apprentice = await invite(hr, { managerId: team.employee.id });
        for (const { id: managerId } of [team.manager, team.employee, apprentice]) {
            await expect(update(team.manager, { managerId })).rejects.toMatchObject({
                code: 'people.managerLoop',
                field: 'managerId',
            });
        }
    });

    test('a new role reaches live sessions at once', async () => {
        const person = await team.addPerson({ role: 'hr_admin' });
        await update(person, { role: 'employee' });
        expect(await sessionOf(person)).toMatchObject({ status: 'live', role: 'employee' });
        await expect(invite(person)).rejects.toMatchObject({ code: 'notPermitted' });
    });
});

describe('the last active HR admin', () => {
    test('cannot be demoted, disabled or leave, even with another one invited', async () => {
        const only = (await createCompany()).hr;
        await invite(only, { role: 'hr_admin' });
        for (const action of ['updateEmployee', 'disableEmployee', 'markLeaver']) {
            const input = { id: only.id, role: 'manager', leftOn: LAST_DAY };
            await expect(only.act(action, input)).rejects.toMatchObject(LAST_ADMIN);
        }
    });

    test('stays when two step down at the same moment', async () => {
        const company = await createCompany();
        const admins = [company.hr, await company.addPerson({ role: 'hr_admin' })];
        const results = await Promise.allSettled(
            admins.map(({ id, act }) => act('updateEmployee', { id, role: 'employee' })),
        );
        expect(results.filter(({ reason }) => reason)).toMatchObject([{ reason: LAST_ADMIN }]);
        expect(await readList(db, activeAdmins({ orgId: company.org.id }))).toHaveLength(1);
    });
});

test('disabling ends access at once; enabling restores it, but not the old sessions', async () => {
    const person = await team.addPerson({ role: 'hr_admin' });
    const isListed = async () => person.id in (await readOne(db, org.doc('directory', '0'))).people;
    await hr.act('disableEmployee', { id: person.id });
    await expect(invite(person)).rejects.toMatchObject({ code: 'signedOut' });
    await expect(withNewSession(person)).rejects.toMatchObject({ code: 'security.noAccess' });
    await expect(update(team.colleague, { managerId: person.id })).rejects.toMatchObject({
        code: 'people.isDisabled',
    });
    expect(await isListed()).toBe(false);

    await hr.act('enableEmployee', { id: person.id });
    expect((await withNewSession(person)).grant.account.role).toBe('hr_admin');
    expect(await sessionOf(person)).toMatchObject({ status: 'ended' });
    expect(await isListed()).toBe(true);
});

describe('a leaver', () => {
    test('is signed out, and may sign in as a leaver for 90 days', async () => {
        const person = await team.addPerson({ role: 'hr_admin' });
        const now = Date.now();
        await leave(person, { keepsPayslips: true }, { now });
        await leave(person, { keepsPayslips: true }, { now: now + DAY });
        expect(await sessionOf(person)).toMatchObject({ status: 'ended' });
        expect(await readMembership(db, person.authUserId, now + 90 * DAY - 1)).toMatchObject({
            role: 'leaver',
        });
        expect(await readMembership(db, person.authUserId, now + 90 * DAY)).toBeNull();

        const returned = await withNewSession(person);
        await expect(invite(returned)).rejects.toMatchObject({ code: 'notPermitted' });
        await hr.act('disableEmployee', { id: person.id });
        expect(await sessionOf(returned)).toMatchObject({ status: 'ended' });
        expect(await readMembership(db, person.authUserId, now)).toBeNull();
    });

    test('can be disabled outright', async () => {
        const person = await team.addPerson();
        await leave(person, { keepsPayslips: false });
        await expect(withNewSession(person)).rejects.toMatchObject({ code: 'security.noAccess' });
    });

    test('with reports needs an active successor, and a last day that has come', async () => {
        const invited = await invite(hr);
        for (const successorId of [null, team.manager.id, invited.id, 'gone']) {
            await expect(leave(team.manager, { successorId })).rejects.toMatchObject({
                field: 'successorId',
            });
        }
        await expect(leave(team.colleague, { leftOn: '2099-01-01' })).rejects.toMatchObject({
            field: 'leftOn',
        });
    });

    test('hands over a report who is disabled for now, but not one who has left', async () => {
        const head = await team.addPerson();
        const [away, former] = await Promise.all([1, 2].map(() => team.addPerson({ managerId: head.id })));
        await hr.act('disableEmployee', { id: away.id });
        await leave(former);

        await leave(head, { successorId: team.manager.id });
        await hr.act('enableEmployee', { id: away.id });
        expect(await stored(away)).toMatchObject({ status: 'active', managerId: team.manager.id });
        expect(await stored(former)).toMatchObject({ managerId: head.id });
    });

    test('hands reports and departments to a successor from two levels down, without a loop', async () => {
        const head = await team.addPerson({ managerId: hr.id });
        const lead = await invite(hr, { managerId: head.id });
        const successor = await team.addPerson({ managerId: lead.id });
        await hr.act('saveDepartment', { id: 'lab', name: 'Lab', headEmployeeId: head.id });

        await leave(head, { successorId: successor.id });
        expect(await stored(lead)).toMatchObject({ managerId: successor.id });
        expect(await stored(successor)).toMatchObject({ managerId: hr.id });
        expect((await readOne(db, org.catalog('departments'))).items.lab.headEmployeeId).toBe(successor.id);
    });
});

test('a department nests without loops, and is deleted only once empty', async () => {
    const works = { id: 'works', name: 'Works' };
    const remove = (id) => hr.act('deleteDepartment', { id });
    await hr.act('saveDepartment', works);
    await hr.act('saveDepartment', works);
    await hr.act('saveDepartment', { id: 'paint', name: 'Paint', parentId: 'works' });
    await update(team.colleague, { departmentId: 'paint' });
    await expect(hr.act('saveDepartment', { ...works, parentId: 'paint' })).rejects.toMatchObject({
        code: 'people.departmentLoop',
        field: 'parentId',
    });
    await expect(remove('works')).rejects.toMatchObject({ code: 'people.departmentHasBranches' });
    await expect(remove('paint')).rejects.toMatchObject({ code: 'people.departmentHasPeople' });

    await update(team.colleague, { departmentId: null });
    for (const id of ['paint', 'works', 'works']) {
        await remove(id);
    }
    const kinds = (await auditWhere('label', 'Works')).map(({ kind }) => kind);
    expect(kinds.sort()).toEqual(['people.departmentAdded', 'people.departmentDeleted']);
});

test("the organization's settings are checked, saved and audited", async () => {
    const settings = { name: 'Alder Works', timezone: 'Europe/London', workWeek: [4, 0, 1, 1] };
    const save = (change) => hr.act('updateOrganization', { ...settings, ...change });
    await expect(save({ timezone: 'Nowhere' })).rejects.toMatchObject({ field: 'timezone' });
    await expect(save({ workWeek: [] })).rejects.toMatchObject({ field: 'workWeek' });
    await save({ closedMonths: ['2024-01'] });
    expect(await readOne(db, org.ref)).toMatchObject({ workWeek: [0, 1, 4], closedMonths: [] });
    expect(await auditWhere('kind', 'people.organizationChanged')).toMatchObject([
        { before: { workWeek: [1, 2, 3, 4, 5] } },
    ]);
});

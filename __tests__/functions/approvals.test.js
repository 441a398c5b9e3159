import { createTeam } from '../../dev/company/index.mjs';
import { weekOf } from '../../dev/company/timesheets.mjs';
import { countWaiting } from '../../functions/domain/approvals/approvers.js';
import { addDays, dayAt, midnightOf } from '../../functions/domain/days.js';
import { watchedQueues } from '../../functions/domain/sources/approvals.js';
import { addWeeks } from '../../functions/domain/timesheets/week.js';
import { db } from '../../functions/lib/admin.js';
import { readList, readOne } from '../../functions/lib/store.js';

const FORBIDDEN = { code: 'notPermitted' };
const today = dayAt(Date.now());

let org, hr, manager, employee, colleague, addPerson;

beforeEach(async () => {
    ({ org, hr, manager, employee, colleague, addPerson } = await createTeam({ timezone: 'UTC' }));
});

const ask = async (person, week = 0) =>
    (await person.act('submitTimesheet', weekOf(addWeeks('2025-03-03', week)))).approvalId;

const approve = (person, id, options) => person.act('decideApproval', { id, status: 'approved' }, options);

const idsIn = async (person, input) => (await person.act('listApprovals', input)).items.map(({ id }) => id);

/** The badge is counted apart from the list, so each look at an inbox checks that they agree. */
const inboxOf = async (person) => {
    const me = await readOne(db, org.employee(person.id));
    const queues = await readList(db, watchedQueues({ orgId: org.id, employeeId: me.id, role: me.role }));
    const ids = await idsIn(person, { view: 'pending' });
    expect(countWaiting(me, queues, today).timesheet ?? 0).toBe(ids.length);
    return ids;
};

const titlesFor = async ({ id }) =>
    (await readList(db, { collection: `${org.employee(id).path}/notifications` })).map(({ title }) => title);

test('only the manager decides, and a decision happens once', async () => {
    const id = await ask(employee);
    expect(await inboxOf(manager)).toEqual([id]);
    expect(await idsIn(manager, { view: 'pending', kind: 'leave' })).toEqual([]);
    expect(await titlesFor(manager)).toEqual(['Emil Novak submitted a timesheet']);
    for (const other of [employee, colleague, hr]) {
        expect(await inboxOf(other)).toEqual([]);
        await expect(approve(other, id)).rejects.toMatchObject(FORBIDDEN);
    }
    await expect(colleague.act('showApproval', { id })).rejects.toMatchObject(FORBIDDEN);
    await expect(colleague.act('findApprovers', { id })).rejects.toMatchObject(FORBIDDEN);

    await approve(manager, id);
    await approve(manager, id);
    await expect(
        manager.act('decideApproval', { id, status: 'rejected', comment: 'No' }),
    ).rejects.toMatchObject({
        code: 'approvals.decided',
        params: { name: 'Mara Lindgren' },
    });
    expect(await titlesFor(employee)).toHaveLength(1);
    expect(await inboxOf(manager)).toEqual([]);
    expect(await idsIn(manager, { view: 'history' })).toEqual([id]);
});

test('pending under one manager, then moved to another: only the second may decide', async () => {
    const id = await ask(employee);
    await hr.act('updateEmployee', { id: employee.id, managerId: colleague.id });
    expect(await inboxOf(manager)).toEqual([]);
    expect(await inboxOf(colleague)).toEqual([id]);
    expect(await titlesFor(colleague)).toContain('Waiting requests were passed to you');
    await expect(approve(manager, id)).rejects.toMatchObject(FORBIDDEN);
    await expect(manager.act('showApproval', { id })).rejects.toMatchObject(FORBIDDEN);
    await approve(colleague, id);
});

test('HR decides for someone with no manager, or whose manager is disabled', async () => {
    const ids = [await ask(colleague), await ask(employee)];
    await hr.act('disableEmployee', { id: manager.id });
    expect(await inboxOf(hr)).toEqual(ids);
    await approve(hr, ids[0]);
    await ask(employee, 1);
    expect(await titlesFor(hr)).toContain('Emil Novak submitted a timesheet');
    await hr.act('enableEmployee', { id: manager.id });
    expect(await inboxOf(hr)).toEqual([]);
});

test('the only HR admin’s request waits until there is a second', async () => {
    const id = await ask(hr);
    expect(await hr.act('findApprovers', { id })).toEqual({ isHr: true, names: [] });
    expect(await inboxOf(hr)).toEqual([]);
    await expect(approve(hr, id)).rejects.toMatchObject(FORBIDDEN);
    await expect(hr.act('reassignApproval', { id, assigneeId: employee.id })).rejects.toMatchObject({
        code: 'approvals.ownReassignment',
    });

    await hr.act('updateEmployee', { id: colleague.id, role: 'hr_admin' });
    expect(await hr.act('findApprovers', {})).toEqual({ isHr: true, names: ['Cleo Abara'] });
    expect(await inboxOf(colleague)).toEqual([id]);
    await approve(colleague, id);
});

test('a stand-in sees and decides the team’s requests during the dates, but never their own', async () => {
    const teammate = await addPerson({ fullName: 'Tomas Berg', managerId: manager.id });
    const [first, second, own] = [await ask(teammate), await ask(teammate, 1), await ask(employee)];
    await manager.act('nameStandIn', { standInId: employee.id, from: today, to: addDays(today, 2) });

    expect(await inboxOf(employee)).toEqual([first, second]);
    expect((await teammate.act('findApprovers', {})).names).toEqual(['Mara Lindgren', 'Emil Novak']);
    expect(await employee.act('showApproval', { id: first })).toMatchObject({ canDecide: true });
    await expect(approve(employee, own)).rejects.toMatchObject(FORBIDDEN);
    for (const now of [midnightOf(today) - 1, midnightOf(addDays(today, 3))]) {
        await expect(approve(employee, first, { now })).rejects.toMatchObject(FORBIDDEN);
    }
    await approve(employee, first, { now: midnightOf(addDays(today, 3)) - 1 });
    expect(await idsIn(manager, { view: 'history' })).toEqual([first]);

    await manager.act('removeStandIn');
    await expect(approve(employee, second)).rejects.toMatchObject(FORBIDDEN);
    expect(await inboxOf(manager)).toEqual([second, own]);
});

test('a stand-in must be someone else who is active, for days that are not over', async () => {
    const name = (fields) =>
        manager.act('nameStandIn', {
            standInId: colleague.id,
            from: today,
            to: addDays(today, 2),
            ...fields,
        });
    await expect(name({ standInId: manager.id })).rejects.toMatchObject({ field: 'standInId' });
    await expect(name({ from: addDays(today, 3) })).rejects.toMatchObject({ field: 'to' });
    await expect(name({ from: '2025-01-01', to: '2025-01-02' })).rejects.toMatchObject({ field: 'to' });

    await name();
    await hr.act('disableEmployee', { id: colleague.id });
    expect((await employee.act('findApprovers', {})).names).toEqual(['Mara Lindgren']);
    await expect(name()).rejects.toMatchObject({ code: 'approvals.notActive' });
});

test('HR sees all that waits, and reassigns a request to someone who alone may then decide it', async () => {
    const id = await ask(employee);
    const reassign = (assigneeId) => hr.act('reassignApproval', { id, assigneeId });
    expect(await idsIn(hr, { view: 'everyone' })).toEqual([id]);
    await expect(idsIn(manager, { view: 'everyone' })).rejects.toMatchObject(FORBIDDEN);
    await expect(reassign(employee.id)).rejects.toMatchObject({ code: 'approvals.ownRequest' });
    await expect(reassign('nobody')).rejects.toMatchObject({ code: 'approvals.notActive' });

    await reassign(colleague.id);
    expect([await inboxOf(manager), await inboxOf(colleague)]).toEqual([[], [id]]);
    await expect(approve(manager, id)).rejects.toMatchObject(FORBIDDEN);

    await reassign(null);
    expect([await inboxOf(manager), await inboxOf(colleague)]).toEqual([[id], []]);

    await reassign(colleague.id);
    await hr.act('markLeaver', { id: colleague.id, leftOn: today, successorId: hr.id });
    expect([await inboxOf(manager), await inboxOf(hr)]).toEqual([[], [id]]);
    await approve(hr, id);
    await expect(reassign(manager.id)).rejects.toMatchObject({ code: 'approvals.decided' });
});

test('a long inbox comes in pages, and approving several passes over those that are refused', async () => {
    const ids = [];
    for (let week = 0; week < 31; week += 1) {
        ids.push(await ask(employee, week));
    }
    const { items, next } = await manager.act('listApprovals', { view: 'pending' });
    expect([
        ...items.map(({ id }) => id),
        ...(await idsIn(manager, { view: 'pending', after: next })),
    ]).toEqual(ids);

    const teammate = await addPerson({ managerId: manager.id });
    ids.push(await ask(teammate));
    await manager.act('nameStandIn', { standInId: employee.id, from: today, to: addDays(today, 1) });
    expect(await inboxOf(employee)).toEqual(ids.slice(-1));

    const notTheirs = await ask(colleague);
    const { refused } = await manager.act('approveSeveral', { ids: [ids[0], notTheirs, 'gone', ids[1]] });
    expect(refused).toMatchObject([
        { id: notTheirs, code: 'notPermitted' },
        { id: 'gone', code: 'notFound' },
    ]);
    expect(await inboxOf(manager)).toEqual(ids.slice(2));
});

test('of a manager and a stand-in who decide at once, one wins', async () => {
    const id = await ask(employee);
    await manager.act('nameStandIn', { standInId: colleague.id, from: today, to: addDays(today, 1) });
    const [approval, rejection] = await Promise.allSettled([
        approve(manager, id),
        colleague.act('decideApproval', { id, status: 'rejected', comment: 'Too few hours' }),
    ]);
    expect([approval.reason?.code, rejection.reason?.code].filter(Boolean)).toEqual(['approvals.decided']);
    const week = await readOne(db, org.employee(employee.id, 'timesheets', '2025-03-03'));
    expect(week.status).toBe(approval.reason ? 'draft' : 'approved');
    expect(await inboxOf(manager)).toEqual([]);
});

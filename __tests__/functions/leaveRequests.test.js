import { randomUUID } from 'node:crypto';
import { invite } from '../../dev/company/invitations.mjs';
import { act, createLeaveCompany, leaveOn, submit } from './support/leaveCompany';

const refusal = (code, field) => ({ code: `leave.${code}`, ...(field && { field }) });

let company;
let emil;

beforeAll(async () => {
    company = await createLeaveCompany({ timezone: 'Pacific/Auckland' });
});

beforeEach(async () => {
    emil = await company.addReport();
});

describe('submitting', () => {
    test('reserves the days, once however often it is retried', async () => {
        const request = await submit(emil, '2027-03-05', '2027-03-09', { endHalf: true });
        await expect(act(emil, 'applyForLeave', request)).resolves.toEqual({
            days: 2.5,
            approvalId: request.approvalId,
        });
        expect(await company.balance(emil)).toMatchObject({ entitled: 10, used: 0, pending: 2.5 });
    });

    test('does not report success for dates that were changed after a lost reply', async () => {
        const request = await submit(emil, '2027-03-01', '2027-03-02');
        await expect(act(emil, 'applyForLeave', { ...request, endDate: '2027-03-04' })).rejects.toMatchObject(
            refusal('alreadySent'),
        );
    });

    test('is refused over the balance or over another request, and writes nothing', async () => {
        await submit(emil, '2027-03-01', '2027-03-11');
        await expect(submit(emil, '2027-04-05', '2027-04-06')).rejects.toMatchObject({
            ...refusal('overBalance'),
            params: { count: 2, left: 1, year: 2027 },
        });
        await expect(submit(emil, '2027-03-11')).rejects.toMatchObject(refusal('overlap', 'startDate'));
        expect(await company.recordsOf(emil, 'leaveRequests')).toHaveLength(1);
    });

    test('splits a request between its years, and checks each', async () => {
        const full = await submit(emil, '2028-03-06', '2028-03-16');
        await expect(submit(emil, '2027-12-30', '2028-01-04')).rejects.toMatchObject({
            params: { year: 2028, left: 1 },
        });
        await act(emil, 'cancelOwnLeave', full);
        await submit(emil, '2027-12-30', '2028-01-04');
        expect((await company.balance(emil, 2027)).pending).toBe(2);
        expect((await company.balance(emil, 2028)).pending).toBe(2);
    });

    test('needs a reason where the type says so', async () => {
        await act(company.hr, 'saveLeaveType', {
            id: 'unpaid',
            name: 'Unpaid',
            uncapped: true,
            requiresReason: true,
        });
        const unpaid = (reason) =>
            submit(emil, '2027-03-01', '2027-03-31', { leaveTypeId: 'unpaid', reason });
        await expect(unpaid(' ')).rejects.toMatchObject(refusal('reasonRequired', 'reason'));
        await expect(unpaid('Sabbatical')).resolves.toMatchObject({ days: 23 });
    });
});

describe('deciding', () => {
    test('a request is not counted against itself, and is decided once', async () => {
        await company.changePerson(emil, { startDate: '2027-10-20' });
        const request = await submit(emil, '2027-11-01', '2027-11-02');
        await company.decide(request, 'approved');
        await company.decide(request, 'approved');
        await expect(company.decide(request, 'rejected', 'No')).rejects.toMatchObject({
            code: 'approvals.decided',
        });
        expect(await company.balance(emil)).toMatchObject({ entitled: 2, used: 2, pending: 0 });
        expect(await company.recordsOf(emil, 'notifications')).toMatchObject([
            { title: 'Mara Lindgren approved your leave', targetRoute: 'LeaveRequest', targetId: request.id },
        ]);
    });

    test('a leaver is charged, and entitled, only up to their last day', async () => {
        const across = await submit(emil, '2027-01-29', '2027-02-02');
        const [approved, waiting] = [
            await submit(emil, '2027-12-31', '2028-01-03'),
            await submit(emil, '2027-03-01'),
        ];
        await company.decide(approved, 'approved');
        await act(company.hr, 'markLeaver', { id: emil.id, leftOn: '2027-01-29' });
        await act(company.hr, 'markLeaver', { id: emil.id, leftOn: '2027-01-29' });

        await company.decide(across, 'approved');
        expect(await company.stored(emil, across)).toMatchObject({
            days: 1,
            history: [{ event: 'submitted' }, { event: 'released', days: 2 }, { event: 'approved' }],
        });
        for (const request of [approved, waiting]) {
            expect(await company.stored(emil, request)).toMatchObject({ status: 'cancelled' });
        }
        expect(await company.balance(emil)).toMatchObject({ entitled: 1, used: 1, pending: 0 });
        expect(await company.balance(emil, 2028)).toMatchObject({ entitled: 0, used: 0 });
    });

    test('a leaver who comes back can book the dates that were given back', async () => {
        await company.decide(await submit(emil, '2027-01-29', '2027-02-02'), 'approved');
        await act(company.hr, 'markLeaver', { id: emil.id, leftOn: '2027-01-29' });
        await act(company.hr, 'enableEmployee', { id: emil.id });
        await act(company.hr, 'recordLeave', leaveOn('2027-02-01', '2027-02-02', { employeeId: emil.id }));
        expect((await company.balance(emil)).used).toBe(3);
    });

    test('rejecting frees the days and the dates, and keeps the comment', async () => {
        const request = await submit(emil, '2027-03-01', '2027-03-12');
        await company.decide(request, 'rejected', 'Stocktaking');
        expect(await company.stored(emil, request)).toMatchObject({
            status: 'rejected',
            approverId: company.manager.id,
            comment: 'Stocktaking',
            history: [{ event: 'submitted' }, { event: 'rejected', byName: 'Mara Lindgren' }],
        });
        await expect(act(emil, 'cancelOwnLeave', request)).rejects.toMatchObject(refusal('alreadyRejected'));
        await expect(submit(emil, '2027-03-01', '2027-03-12')).resolves.toMatchObject({ days: 10 });
    });
});

describe('cancelling', () => {
    test('gives back what was stored, not a recount', async () => {
        const request = await submit(emil, '2027-03-01', '2027-03-05');
        await company.decide(request, 'approved');
        await company.changePerson(emil, { workWeek: [1, 2, 3, 4] });
        await act(emil, 'cancelOwnLeave', request);
        await act(emil, 'cancelOwnLeave', request);
        expect(await company.balance(emil)).toMatchObject({ used: 0, pending: 0 });
    });

    test('approved leave tells its approver and the current manager, once', async () => {
        const [former, current] = await Promise.all([company.addReport(), company.addReport()]);
        await company.changePerson(emil, { managerId: former.id });
        const [approved, pending] = [await submit(emil, '2027-03-01'), await submit(emil, '2027-03-02')];
        await act(former, 'decideApproval', { id: approved.approvalId, status: 'approved' });
        await company.changePerson(emil, { managerId: current.id });
        for (const request of [approved, approved, pending]) {
            await act(emil, 'cancelOwnLeave', request);
        }
        for (const person of [former, current]) {
            const notifications = await company.recordsOf(person, 'notifications');
            expect(notifications.filter(({ kind }) => kind === 'leave.cancelled')).toMatchObject([
                { title: 'Emil Novak’s approved leave was cancelled', targetId: approved.approvalId },
            ]);
            await expect(act(person, 'showApproval', { id: approved.approvalId })).resolves.toMatchObject({
                approval: { status: 'cancelled' },
            });
        }
    });

    test('approved leave is possible until the organization’s midnight, and then only for HR', async () => {
        const midnight = Date.parse('2027-03-01T00:00:00+13:00');
        const morning = await submit(emil, '2027-03-01', '2027-03-01', { endHalf: true });
        const afternoon = await submit(emil, '2027-03-01', '2027-03-01', { startHalf: true });
        await company.decide(morning, 'approved');
        await company.decide(afternoon, 'approved');
        await act(emil, 'cancelOwnLeave', morning, midnight - 1);
        await expect(act(emil, 'cancelOwnLeave', afternoon, midnight)).rejects.toMatchObject(
            refusal('alreadyBegun'),
        );
        await act(
            company.hr,
            'revokeLeave',
            { id: afternoon.id, employeeId: emil.id, comment: 'Came in' },
            midnight,
        );
        expect((await company.balance(emil)).used).toBe(0);
    });

    test('a pending request is possible after its start, for its owner alone', async () => {
        const request = await submit(emil, '2027-01-25');
        await expect(act(company.manager, 'cancelOwnLeave', request)).rejects.toMatchObject({
            code: 'notFound',
        });
        await act(emil, 'cancelOwnLeave', request);
        await expect(company.decide(request, 'approved')).rejects.toMatchObject({
            code: 'approvals.cancelled',
        });
    });
});

test('a closed month’s approved leave cannot change, but what still waits in it can be cleared', async () => {
    const [approved, rejected, withdrawn] = [
        await submit(emil, '2026-11-02'),
        await submit(emil, '2026-11-03'),
        await submit(emil, '2026-11-04'),
    ];
    await company.decide(approved, 'approved');
    await company.org.ref.update({ closedMonths: ['2026-11'] });
    const closed = { code: 'monthClosed' };
    await expect(submit(emil, '2026-11-30', '2026-12-01')).rejects.toMatchObject(closed);
    await expect(company.decide(rejected, 'approved')).rejects.toMatchObject(closed);
    await expect(
        act(company.hr, 'revokeLeave', { id: approved.id, employeeId: emil.id, comment: 'Came in' }),
    ).rejects.toMatchObject(closed);

    await company.decide(rejected, 'rejected', 'Too late');
    await act(emil, 'cancelOwnLeave', withdrawn);
    expect(await company.balance(emil, 2026)).toMatchObject({ used: 1, pending: 0 });
});

describe('HR', () => {
    const adjustment = (days) => ({
        id: randomUUID(),
        employeeId: emil.id,
        leaveTypeId: 'annual',
        year: 2027,
        days,
        reason: 'Agreed',
    });

    test('records approved leave for others, but not for themselves', async () => {
        const { hr } = company;
        const request = leaveOn('2027-01-25', '2027-01-26', { employeeId: emil.id });
        await act(hr, 'recordLeave', request);
        await act(hr, 'recordLeave', request);
        expect(await company.balance(emil)).toMatchObject({ used: 2, pending: 0 });
        await expect(act(hr, 'recordLeave', { ...request, employeeId: hr.id })).rejects.toMatchObject(
            refusal('ownRecord'),
        );
    });

    test('adjusts a balance once, and never below what is booked', async () => {
        await submit(emil, '2027-03-01', '2027-03-05');
        const deduction = adjustment(-5);
        await act(company.hr, 'adjustLeaveBalance', deduction);
        await act(company.hr, 'adjustLeaveBalance', deduction);
        await expect(act(company.hr, 'adjustLeaveBalance', { ...deduction, days: -4 })).rejects.toMatchObject(
            refusal('alreadyAdjusted'),
        );
        await expect(act(company.hr, 'adjustLeaveBalance', adjustment(-0.5))).rejects.toMatchObject(
            refusal('belowBooked', 'days'),
        );
        expect(await company.balance(emil)).toMatchObject({
            left: 0,
            lines: [{ days: 10 }, { days: -5, reason: 'Agreed', byName: 'Hana Reyes' }],
        });
    });

    test('adjusts their own balance only while there is no other admin to do it', async () => {
        const adjustOwn = () =>
            act(company.hr, 'adjustLeaveBalance', { ...adjustment(1), employeeId: company.hr.id });
        await company.changePerson(emil, { role: 'hr_admin' });
        await expect(adjustOwn()).rejects.toMatchObject(refusal('ownBalance'));
        await company.changePerson(emil, { status: 'disabled' });
        await adjustOwn();
        expect((await company.balance(company.hr)).entitled).toBe(11);
    });

    test('cannot give two types one name', async () => {
        const twin = { id: 'twin', name: 'annual LEAVE', annualDays: 1 };
        await expect(act(company.hr, 'saveLeaveType', twin)).rejects.toMatchObject(
            refusal('nameTaken', 'name'),
        );
    });
});

test('who is out shows colleagues only the approved dates, and the manager the pending ones too', async () => {
    await company.decide(
        await submit(emil, '2027-06-04', '2027-06-07', { endHalf: true, reason: 'Clinic' }),
        'approved',
    );
    await submit(emil, '2027-06-21');
    const awayFor = async (viewer) => (await act(viewer, 'listWhoIsOut', { month: '2027-06' })).away;
    const approved = [
        { dates: ['2027-06-04'], half: null, isPending: false },
        { dates: ['2027-06-07'], half: 'morning', isPending: false },
    ];
    expect(await awayFor(company.employee)).toEqual([
        { id: emil.id, fullName: emil.fullName, photoUrl: null, absences: approved },
    ]);
    expect((await awayFor(company.manager))[0].absences).toEqual([
        ...approved,
        { dates: ['2027-06-21'], half: null, isPending: true },
    ]);
    expect(await awayFor(company.colleague)).toEqual([]);
});

test.each([
    ['America/Los_Angeles', '2028-01-01T01:00Z', 15],
    ['Pacific/Auckland', '2027-12-31T20:00Z', 10],
])(
    'leave is carried over by the date in %s on which someone was added',
    async (timezone, addedAt, entitled) => {
        const { hr, balance } = await createLeaveCompany({ timezone, annual: { carryOverCap: 5 } });
        const person = await invite(hr, {}, { now: Date.parse(addedAt) });
        expect(await balance(person, 2028)).toMatchObject({ entitled });
    },
);

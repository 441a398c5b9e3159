import { enrolAuthenticator } from '../../dev/company/factors.mjs';
import { createCompany, newEmail } from '../../dev/company/index.mjs';
import { HOUR } from '../../functions/domain/days';
import { db } from '../../functions/lib/admin';
import { SITE } from './support/attendanceTeam';
import { createMonthEndTeam, month } from './support/monthEndTeam';

const refused = (attempt, code) => expect(attempt).rejects.toMatchObject({ code });

afterEach(() => jest.restoreAllMocks());

test("the review holds the month's own loose ends and no others", async () => {
    const { addWorker, applyFor, approve, byHr, handIn } = await createMonthEndTeam();
    const [forgetful, later, worker] = [await addWorker(), await addWorker(), await addWorker()];
    await forgetful.clock('in', '2027-03-30 09:00');
    await later.clock('in', '2027-04-01 09:00');
    await worker.work('2027-03-29 09:00', '2027-03-29 16:30');
    await worker.work('2027-03-30 09:00', '2027-03-30 16:29');
    const week = await handIn(worker, '2027-03-29', ['8', '8', '', '8']);
    await approve(week);
    const straddling = await applyFor(worker, '2027-02-26', '2027-03-01');
    await applyFor(worker, '2027-02-22');
    await applyFor(worker, '2027-04-02');

    expect(await byHr('reviewMonth', { month })).toMatchObject({
        missingClockOuts: [{ employeeId: forgetful.id, day: '2027-03-30', isOpen: true }],
        approvals: [{ id: straddling.approvalId, kind: 'leave' }],
    });
    const days = [{ day: '2027-03-30', entered: 8 * HOUR, clocked: 449 * 60_000 }];
    expect(await byHr('compareTimesheets', { month })).toMatchObject({
        items: [{ approvalId: week.approvalId, fullName: worker.fullName, days }],
        next: null,
    });
});

test("a month closes once it has ended on the organization's clocks and its last shift is over", async () => {
    const { hr, at, addWorker } = await createMonthEndTeam('America/Los_Angeles');
    const worker = await addWorker();
    const close = (moment) => hr.act('closeMonth', { month }, at(moment));
    await worker.clock('in', '2027-03-31 22:00');
    await refused(close('2027-03-31 23:59'), 'monthEnd.notEnded');
    await refused(close('2027-04-01 00:00'), 'monthEnd.shiftsOpen');

    await worker.clock('out', '2027-04-01 06:00');
    await worker.clock('in', '2027-04-01 07:00');
    await expect(close('2027-04-02 08:00')).resolves.toBeUndefined();
});

test("HR can end a leaver's open shift, which would otherwise keep the month open for good", async () => {
    const { addWorker, byHr } = await createMonthEndTeam();
    const worker = await addWorker();
    const { clock } = await worker.clock('in', '2027-03-12 09:00');
    await byHr('markLeaver', { id: worker.id, leftOn: '2027-03-12' });
    await refused(byHr('closeMonth', { month }), 'monthEnd.shiftsOpen');

    const shift = { day: clock.day, shiftId: clock.shifts[0].id, inTime: '09:00', outTime: '17:00' };
    await byHr('correctAttendance', { id: 'fix', employeeId: worker.id, reason: 'Last day', ...shift });
    await expect(byHr('closeMonth', { month })).resolves.toBeUndefined();
});

test('closing locks attendance, leave and timesheets until the month is reopened with a reason', async () => {
    const { employee, april, applyFor, approve, byHr, handIn } = await createMonthEndTeam();
    const waitingLeave = await applyFor(employee, '2027-03-02');
    const waitingWeek = await handIn(employee, '2027-03-15', ['8']);
    const shiftOn = (day) => ({ id: day, day, inTime: '09:00', outTime: '17:00', reason: 'Flat battery' });
    const changes = [
        () => employee.act('requestCorrection', shiftOn('2027-03-10'), april),
        () => byHr('correctAttendance', { ...shiftOn('2027-03-11'), employeeId: employee.id }),
        () => applyFor(employee, '2027-03-31', '2027-04-01'),
        () => handIn(employee, '2027-03-08', ['8']),
        () => approve(waitingLeave),
        () => approve(waitingWeek),
    ];

    await byHr('closeMonth', { month });
    await byHr('closeMonth', { month });
    for (const change of changes) {
        await refused(change(), 'monthClosed');
    }
    await applyFor(employee, '2027-04-06');

    await refused(byHr('reopenMonth', { month, reason: ' ' }), 'required');
    await byHr('reopenMonth', { month, reason: 'A late sick note' });
    for (const change of changes) {
        await change();
    }
    const { items } = await byHr('searchAuditLog', { kind: 'monthEnd' });
    expect(items.map(({ kind, label, reason }) => [kind, label, reason]).sort()).toEqual([
        ['monthEnd.closed', month, null],
        ['monthEnd.reopened', month, 'A late sick note'],
    ]);
});

test('work that is under way when a month closes does not change it', async () => {
    const { org, employee, manager, april, applyFor, byHr } = await createMonthEndTeam();
    const { approvalId } = await applyFor(employee, '2027-03-02');
    await byHr('saveHolidayCalendar', { id: 'uk', name: 'England' });
    const transact = db.runTransaction.bind(db);
    const closeFirst = (...work) => byHr('closeMonth', { month }).then(() => transact(...work));
    const closeAfterNextTransaction = () =>
        jest.spyOn(db, 'runTransaction').mockImplementationOnce(transact).mockImplementationOnce(closeFirst);

    closeAfterNextTransaction();
    expect(await manager.act('approveSeveral', { ids: [approvalId] }, april)).toMatchObject({
        refused: [{ code: 'monthClosed' }],
    });

    await byHr('reopenMonth', { month, reason: 'A forgotten holiday' });
    closeAfterNextTransaction();
    const holidays = [{ date: '2027-03-02', name: 'Feast' }];
    await byHr('saveHolidays', { calendarId: 'uk', holidays, confirmed: true });
    const ledger = await org.employee(employee.id, 'leaveBalances', 'ledger').get();
    expect(ledger.get('years.2027.annual')).toMatchObject({ used: 0, pending: 1 });
});

test('each line of the overview goes once it is fixed', async () => {
    const { hr, addPerson } = await createCompany({ now: Date.parse('2027-03-10') });
    const byHr = (action, input) => hr.act(action, input, { now: Date.parse('2027-04-05') });
    const kinds = async () => (await byHr('listConcerns')).map(({ kind, year }) => year ?? kind);
    const addHoliday = (date) =>
        byHr('saveHolidays', { calendarId: 'uk', holidays: [{ date, name: 'Feast' }] });
    const alone = ['noApprover', 'noOwnFactor', 'singleAdmin'];
    expect(await kinds()).toEqual([
        'noEmployees',
        'noSites',
        'noLeaveTypes',
        'noHolidays',
        'monthOpen',
        ...alone,
    ]);

    await byHr('addEmployee', { id: 'new', fullName: 'Nia Cole', email: newEmail(), role: 'employee' });
    await byHr('saveSite', SITE);
    await byHr('saveLeaveType', { id: 'annual', name: 'Annual leave', annualDays: 20 });
    await byHr('saveHolidayCalendar', { id: 'uk', name: 'England' });
    await byHr('closeMonth', { month });
    expect(await kinds()).toEqual(['invited', ...alone, 2027]);

    await byHr('disableEmployee', { id: 'new' });
    const second = await addPerson({ role: 'hr_admin' });
    await enrolAuthenticator(hr);
    await addHoliday('2027-12-25');
    expect(await kinds()).toEqual(['noFactor', 2028]);

    await enrolAuthenticator(second);
    await addHoliday('2028-12-25');
    expect(await kinds()).toEqual([]);
});

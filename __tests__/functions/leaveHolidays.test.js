import { act, createLeaveCompany, submit } from './support/leaveCompany';

let company;

const asHr = (name, input) => act(company.hr, name, input);
const addHoliday = (date, fields) =>
    asHr('saveHolidays', { calendarId: 'main', holidays: [{ date, name: 'Jubilee' }], ...fields });
const removeHoliday = (date, fields) => asHr('removeHoliday', { calendarId: 'main', date, ...fields });

const confirmed = true;

beforeAll(async () => {
    company = await createLeaveCompany();
    await asHr('saveHolidayCalendar', { id: 'main', name: 'England' });
    await asHr('saveHolidayCalendar', { id: 'north', name: 'Scotland' });
});

// Called over HTTP, because Jest would load the library's CommonJS build, whose lunar calendars fail.
describe('the library', () => {
    const datesOf = async (region) =>
        (await company.hr.call('listPublicHolidays', { region, year: 2027 })).map(({ date }) => date);

    test('offers countries and their regions', async () => {
        expect(await company.hr.call('listHolidayRegions')).toContainEqual({
            code: 'GB.SCT',
            name: 'United Kingdom, Scotland',
        });
        expect(await datesOf('GB.ENG')).toEqual(
            expect.arrayContaining(['2027-03-26', '2027-08-30', '2027-12-27']),
        );
        expect(await datesOf('GB.SCT')).not.toContain('2027-08-30');
        await expect(datesOf('GB.NOWHERE')).rejects.toMatchObject({ code: 'notFound', field: 'region' });
    });

    test('gives every day of a long holiday, and leaves out an afternoon off', async () => {
        expect(await datesOf('KR')).toEqual(
            expect.arrayContaining(['2027-09-14', '2027-09-15', '2027-09-16']),
        );
        expect(await datesOf('IS')).not.toContain('2027-12-24');
    });
});

test('a holiday is free only for those who follow its calendar', async () => {
    const [southerner, northerner] = await Promise.all([
        company.addReport(),
        company.addReport({ holidayCalendarId: 'north' }),
    ]);
    await addHoliday('2027-04-07');
    expect((await submit(southerner, '2027-04-05', '2027-04-09')).days).toBe(4);
    expect((await submit(northerner, '2027-04-05', '2027-04-09')).days).toBe(5);
});

test('a holiday over booked leave names who is affected, and gives the days back once confirmed', async () => {
    const [ada, bo, northerner] = await Promise.all(
        [{ fullName: 'Ada' }, { fullName: 'Bo' }, { holidayCalendarId: 'north' }].map(company.addReport),
    );
    const week = await submit(ada, '2027-05-10', '2027-05-14');
    await company.decide(week, 'approved');
    const morning = await submit(bo, '2027-05-12', '2027-05-12', { endHalf: true });
    await submit(northerner, '2027-05-12');

    expect((await addHoliday('2027-05-12')).affected).toMatchObject({
        total: 2,
        people: [
            { fullName: 'Ada', days: 1 },
            { fullName: 'Bo', days: 0.5 },
        ],
    });
    expect((await company.org.catalog('holidays').get()).get('items.main.days')).not.toHaveProperty(
        '2027-05-12',
    );
    expect((await company.balance(ada)).used).toBe(5);

    await addHoliday('2027-05-12', { confirmed });
    await addHoliday('2027-05-12', { confirmed });
    expect((await company.balance(ada)).used).toBe(4);
    expect((await company.balance(northerner)).pending).toBe(1);
    expect(await company.stored(bo, morning)).toMatchObject({ status: 'cancelled', days: 0 });
    expect(await company.recordsOf(bo, 'notifications')).toMatchObject([
        { title: 'A new public holiday gives you back 0.5 days of leave' },
    ]);
    await expect(company.decide(morning, 'approved')).rejects.toMatchObject({ code: 'approvals.cancelled' });

    await act(ada, 'cancelOwnLeave', week);
    expect((await company.balance(ada)).used).toBe(0);
});

describe('removing a holiday', () => {
    test('names who is affected, and charges what was waived once confirmed', async () => {
        const [ada, bo] = await Promise.all([{ fullName: 'Ada' }, { fullName: 'Bo' }].map(company.addReport));
        const fortnight = await submit(ada, '2027-06-07', '2027-06-18');
        await company.decide(fortnight, 'approved');
        await addHoliday('2027-06-09', { confirmed });
        await submit(ada, '2027-06-21');
        await submit(bo, '2027-06-08', '2027-06-09');
        await company.changePerson(ada, { workWeek: [1, 2] });

        expect((await removeHoliday('2027-06-09')).affected).toMatchObject({
            hasCharges: true,
            people: [
                { fullName: 'Ada', days: -1 },
                { fullName: 'Bo', days: -1 },
            ],
        });
        expect((await company.balance(ada)).used).toBe(9);

        await removeHoliday('2027-06-09', { confirmed });
        await removeHoliday('2027-06-09', { confirmed });
        expect(await company.balance(ada)).toMatchObject({ used: 10, left: -1 });
        expect((await company.balance(bo)).pending).toBe(2);
        expect(await company.recordsOf(bo, 'notifications')).toMatchObject([{ kind: 'leave.charged' }]);
        await act(ada, 'cancelOwnLeave', fortnight);
        expect((await company.balance(ada)).used).toBe(0);
    });

    test('brings back the requests that it had cancelled, as they stood', async () => {
        const date = '2027-09-08';
        const emil = await company.addReport();
        const morning = await submit(emil, date, date, { endHalf: true });
        const afternoon = await submit(emil, date, date, { startHalf: true });
        await company.decide(morning, 'approved');
        const waiting = async () =>
            (await company.org.doc('approvalQueues', company.manager.id).get()).get('waiting.leave');
        const waitingBefore = await waiting();
        await addHoliday(date, { confirmed });
        await removeHoliday(date, { confirmed });

        expect(await company.balance(emil)).toMatchObject({ used: 0.5, pending: 0.5 });
        expect(await waiting()).toBe(waitingBefore);
        expect(await act(emil, 'showApproval', { id: morning.approvalId })).toMatchObject({
            approval: { status: 'approved', summary: { days: 0.5 } },
        });
        await company.decide(afternoon, 'approved');
        expect(await company.balance(emil)).toMatchObject({ used: 1, pending: 0 });
    });

    test('charges nobody twice, for leave that they cancelled, or after their last day', async () => {
        const date = '2027-02-03';
        const [rebooker, canceller, leaver] = await Promise.all([{}, {}, {}].map(company.addReport));
        await submit(rebooker, date);
        await submit(leaver, date);
        await addHoliday(date, { confirmed });
        await submit(rebooker, '2027-02-02', date);
        await act(canceller, 'cancelOwnLeave', await submit(canceller, '2027-02-02', date));
        await asHr('markLeaver', { id: leaver.id, leftOn: '2027-02-01' });

        expect((await removeHoliday(date)).affected.people).toMatchObject([{ id: rebooker.id, days: -1 }]);
        await removeHoliday(date, { confirmed });
        const balances = await Promise.all(
            [rebooker, canceller, leaver].map((each) => company.balance(each)),
        );
        expect(balances.map(({ pending }) => pending)).toEqual([2, 0, 0]);
    });
});

test('a closed month’s leave stays as it is, whatever happens to its holidays', async () => {
    const emil = await company.addReport();
    await addHoliday('2027-01-13');
    await company.decide(await submit(emil, '2027-01-12', '2027-01-13'), 'approved');
    await company.org.ref.update({ closedMonths: ['2027-01'] });
    expect(await addHoliday('2027-01-12')).toEqual({ affected: null });
    expect(await removeHoliday('2027-01-13')).toEqual({ affected: null });
    expect((await company.balance(emil)).used).toBe(1);
});

test('a moved holiday leaves its old date, for leave booked before the move and after it', async () => {
    const [early, late] = await Promise.all([{}, {}].map(company.addReport));
    await addHoliday('2027-07-05', { confirmed });
    await submit(early, '2027-07-05', '2027-07-06');
    await addHoliday('2027-07-06', { replaces: '2027-07-05', confirmed });
    await submit(late, '2027-07-05', '2027-07-06');
    for (const person of [early, late]) {
        const [{ status, portions }] = await company.recordsOf(person, 'leaveRequests');
        expect([status, portions]).toEqual(['pending', { '2027-07-05': 1 }]);
    }
});

test('a change to a calendar leaves alone those who have moved to another', async () => {
    const date = '2027-10-06';
    const mover = await company.addReport();
    await addHoliday(date);
    await submit(mover, '2027-10-04', '2027-10-08');
    await company.changePerson(mover, { holidayCalendarId: 'north' });

    const renaming = { holidays: [{ date, name: 'Harvest' }], replaces: date };
    expect(await addHoliday(date, renaming)).toEqual({ affected: null });
    expect((await company.balance(mover)).pending).toBe(4);
});

test('the people of a deleted calendar follow the default, which cannot go first', async () => {
    await asHr('saveHolidayCalendar', { id: 'west', name: 'Wales' });
    const emil = await company.addReport({ holidayCalendarId: 'west' });
    await addHoliday('2027-08-02');
    await expect(asHr('deleteHolidayCalendar', { id: 'main' })).rejects.toMatchObject({
        code: 'leave.defaultCalendar',
    });
    await asHr('deleteHolidayCalendar', { id: 'west' });
    expect((await submit(emil, '2027-08-02', '2027-08-03')).days).toBe(1);
});

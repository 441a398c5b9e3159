import { act, createLeaveCompany, submit } from './support/leaveCompany';

let company;

const asHr = (name, input) => act(company.hr, name, input);
const addHoliday = (date, fields) =>
    asHr('saveHolidays', { calendarId: 'main', holidays: [{ date, name: 'Jubilee' }], ...fields });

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

    await addHoliday('2027-05-12', { confirmed: true });
    await addHoliday('2027-05-12', { confirmed: true });
    expect((await company.balance(ada)).used).toBe(4);
    expect((await company.balance(northerner)).pending).toBe(1);
    expect(await company.stored(bo, morning)).toMatchObject({ status: 'cancelled', days: 0 });
    expect(await company.recordsOf(bo, 'notifications')).toMatchObject([
        { title: 'A new public holiday gives you back 0.5 days of leave' },
    ]);
    await expect(company.decide(morning, 'approved')).rejects.toMatchObject({ code: 'approvals.cancelled' });

    await asHr('removeHoliday', { calendarId: 'main', date: '2027-05-12' });
    await act(ada, 'cancelOwnLeave', week);
    expect((await company.balance(ada)).used).toBe(0);
});

test('a holiday in a closed month gives nothing back', async () => {
    const emil = await company.addReport();
    await company.decide(await submit(emil, '2027-01-12'), 'approved');
    await company.org.ref.update({ closedMonths: ['2027-01'] });
    expect(await addHoliday('2027-01-12')).toEqual({ affected: null });
    expect((await company.balance(emil)).used).toBe(1);
});

test('a moved holiday leaves its old date', async () => {
    await addHoliday('2027-07-05');
    await addHoliday('2027-07-06', { replaces: '2027-07-05' });
    const emil = await company.addReport();
    const request = await submit(emil, '2027-07-05', '2027-07-06');
    expect((await company.stored(emil, request)).portions).toEqual({ '2027-07-05': 1 });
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

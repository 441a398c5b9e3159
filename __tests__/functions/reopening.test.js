import { exportItems } from '../../dev/company/exports.mjs';
import { createMonthEndTeam, month } from './support/monthEndTeam';

let team, byHr, worker;

const reopen = () => byHr('reopenMonth', { month, reason: 'Late news' });
const addHoliday = (date, calendarId = 'uk') =>
    byHr('saveHolidays', { calendarId, holidays: [{ date, name: 'Jubilee' }], confirmed: true });
const takeLeave = async (...range) => team.approve(await team.applyFor(worker, ...range));
const used = async () => (await worker.read('leaveBalances', 'ledger')).years[2027].annual.used;

const summary = async () => {
    const [headers, ...rows] = await exportItems(team.hr, { kind: 'payroll', month }, team.april);
    const row = rows.find((cells) => cells.includes(worker.email));
    return ['Working days', 'Days absent', 'Annual leave (days)'].map((name) => row[headers.indexOf(name)]);
};

beforeEach(async () => {
    team = await createMonthEndTeam();
    ({ byHr } = team);
    await byHr('saveHolidayCalendar', { id: 'uk', name: 'England' });
    worker = await team.addWorker();
    await team.changePerson(worker, { startDate: '2020-01-06' });
});

test('reopening brings leave in step with the holidays that changed while the month was closed', async () => {
    await addHoliday('2027-03-08');
    await takeLeave('2027-03-08', '2027-03-12');
    await byHr('closeMonth', { month });
    await byHr('removeHoliday', { calendarId: 'uk', date: '2027-03-08' });
    await addHoliday('2027-03-11');
    await addHoliday('2027-03-12');
    expect(await summary()).toEqual([22, 18, 4]);

    await reopen();
    await reopen();
    expect(await summary()).toEqual([21, 18, 3]);
    expect(await used()).toBe(3);
});

test('reopening gives back the leave after a last day that was recorded meanwhile', async () => {
    await takeLeave('2027-03-29', '2027-04-02');
    await byHr('closeMonth', { month });
    await byHr('markLeaver', { id: worker.id, leftOn: '2027-03-29' });
    expect(await used()).toBe(3);

    await reopen();
    expect(await used()).toBe(1);
});

test('a reopening that stopped after its commit is finished by its retry', async () => {
    await takeLeave('2027-03-08', '2027-03-12');
    await byHr('closeMonth', { month });
    await addHoliday('2027-03-12');
    await team.org.ref.update({ closedMonths: [] });

    await reopen();
    expect(await summary()).toEqual([22, 18, 4]);
});

test('reopening recounts nothing for someone who only moved to another calendar', async () => {
    await byHr('saveHolidayCalendar', { id: 'north', name: 'Scotland' });
    await addHoliday('2027-03-12', 'north');
    await takeLeave('2027-03-08', '2027-03-12');
    await byHr('closeMonth', { month });
    await byHr('updateEmployee', { id: worker.id, holidayCalendarId: 'north' });

    await reopen();
    expect(await used()).toBe(5);
});

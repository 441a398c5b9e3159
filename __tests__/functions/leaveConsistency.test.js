import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { addDays, eachDay } from '../../functions/domain/days';
import { holdsDays } from '../../functions/domain/leave/books';
import { Refusal } from '../../functions/domain/refusal';
import { isWorkingDay } from '../../functions/domain/workdays';
import { act, createLeaveCompany, submit } from './support/leaveCompany';

let company;

beforeAll(async () => {
    company = await createLeaveCompany({ annual: { carryOverCap: 3 } });
    await act(company.hr, 'saveHolidayCalendar', { id: 'main', name: 'Main' });
});

const total = (amounts) => amounts.reduce((sum, amount) => sum + amount, 0);

/** Whether the action went through. Anything but a refusal fails the test. */
const attempt = (action) =>
    action.then(
        () => true,
        (error) => (error instanceof Refusal ? false : Promise.reject(error)),
    );

const expectBooksToMatchRequests = async (person) => {
    const [requests, leaveYears, ...balances] = await Promise.all([
        company.recordsOf(person, 'leaveRequests'),
        company.recordsOf(person, 'leaveYears'),
        company.balance(person, 2027),
        company.balance(person, 2028),
    ]);
    const charges = requests
        .filter(({ status }) => ['pending', 'approved'].includes(status))
        .flatMap(({ id, status, portions }) =>
            Object.entries(portions).map(([date, portion]) => ({ id, status, date, portion })),
        );
    const charged = (prefix, statuses) =>
        total(
            charges
                .filter(({ date, status }) => date.startsWith(prefix) && statuses.includes(status))
                .map(({ portion }) => portion),
        );

    // Only a removed holiday may overdraw a balance.
    const imposed = requests.flatMap(({ history }) => history).filter(({ event }) => event === 'charged');
    for (const { year, used, pending, left } of balances) {
        expect({ used, pending }).toEqual({
            used: charged(year, ['approved']),
            pending: charged(year, ['pending']),
        });
        expect(left + total(imposed.map(({ days }) => days))).toBeGreaterThanOrEqual(0);
    }
    expect(requests.filter(({ days, portions }) => days !== total(Object.values(portions)))).toEqual([]);
    expect(charges.filter(({ date }) => charged(date, ['pending', 'approved']) > 1)).toEqual([]);

    const booked = leaveYears
        .flatMap(({ days }) => Object.entries(days))
        .flatMap(([date, bookings]) =>
            bookings.map(({ requestId, status, portion }) => ({ id: requestId, status, date, portion })),
        );
    expect(new Set(booked.filter(({ portion }) => portion > 0))).toEqual(new Set(charges));
    return requests;
};

test('used and pending equal the sum of the requests, whatever happens in whatever order', async () => {
    const dateOf = (offset) => addDays('2027-12-20', offset);
    const STEPS = {
        submit: async ({ person, requests }, { offset, size, startHalf, endHalf }) =>
            requests.push(
                await submit(person, dateOf(offset), dateOf(offset + size), { startHalf, endHalf }),
            ),
        approve: ({ request }) => company.decide(request, 'approved'),
        reject: ({ request }) => company.decide(request, 'rejected', 'Not then'),
        cancel: ({ person, request }) => act(person, 'cancelOwnLeave', request),
        adjust: ({ person }, { offset, size }) =>
            act(company.hr, 'adjustLeaveBalance', {
                id: randomUUID(),
                employeeId: person.id,
                leaveTypeId: 'annual',
                year: 2027 + (size % 2),
                days: offset / 2 - 9,
                reason: 'Agreed',
            }),
        addHoliday: ({ calendarId }, { offset, size }) =>
            act(company.hr, 'saveHolidays', {
                calendarId,
                holidays: [offset, offset + size].map((each) => ({ date: dateOf(each), name: 'Feast' })),
                confirmed: true,
            }),
        removeHoliday: ({ calendarId, holidays, request }) =>
            act(company.hr, 'removeHoliday', {
                calendarId,
                date: holidays.find((date) => date >= request.startDate),
                confirmed: true,
            }),
    };
    const likelier = ['submit', 'submit', 'submit', 'approve', 'addHoliday', 'addHoliday', 'removeHoliday'];
    const anyStep = fc.record({
        name: fc.constantFrom(...Object.keys(STEPS), ...likelier),
        offset: fc.nat(24),
        size: fc.nat(8),
        startHalf: fc.boolean(),
        endHalf: fc.boolean(),
    });

    const events = new Set();
    const property = fc.asyncProperty(fc.array(anyStep, { minLength: 20, maxLength: 20 }), async (steps) => {
        const calendarId = randomUUID();
        await act(company.hr, 'saveHolidayCalendar', { id: calendarId, name: calendarId });
        const person = await company.addReport({ holidayCalendarId: calendarId });
        const requests = [];
        const schedule = { workWeek: [1, 2, 3, 4, 5], holidays: {} };
        for (const step of steps) {
            const request = requests[step.offset % requests.length] ?? {};
            const holidays = Object.keys(schedule.holidays).sort();
            await attempt(STEPS[step.name]({ person, calendarId, holidays, requests, request }, step));
            const stored = await expectBooksToMatchRequests(person);
            schedule.holidays = (await company.org.catalog('holidays').get()).data().items[calendarId].days;
            for (const { startDate, endDate, portions } of stored.filter(holdsDays)) {
                expect(Object.keys(portions).sort()).toEqual(
                    eachDay(startDate, endDate).filter((date) => isWorkingDay(schedule, date)),
                );
            }
            stored.flatMap(({ history }) => history).forEach(({ event }) => events.add(event));
        }
    });
    await fc.assert(property, { seed: 2027, numRuns: 6, unbiased: true, endOnFailure: true });
    expect([...events].sort()).toEqual([
        'approved',
        'cancelled',
        'charged',
        'refunded',
        'rejected',
        'submitted',
    ]);
});

// The emulator settles a conflict only after a wait, so the races run side by side.
test('simultaneous calls never overspend, overlap or leave a request half decided', async () => {
    const race = async (begin) => {
        const person = await company.addReport();
        const outcomes = await Promise.all((await begin(person)).map(attempt));
        const requests = await expectBooksToMatchRequests(person);
        return { succeeded: outcomes.filter(Boolean).length, statuses: requests.map(({ status }) => status) };
    };
    const approveAndCancel = (date) => async (person) => {
        const request = await submit(person, date);
        return [company.decide(request, 'approved'), act(person, 'cancelOwnLeave', request)];
    };
    const [overspending, overlapping, coming, begun] = await Promise.all([
        race((person) => [
            submit(person, '2027-03-01', '2027-03-08'),
            submit(person, '2027-04-05', '2027-04-12'),
        ]),
        race((person) => [
            submit(person, '2027-03-01', '2027-03-02'),
            submit(person, '2027-03-02', '2027-03-03'),
        ]),
        race(approveAndCancel('2027-03-01')),
        race(approveAndCancel('2027-01-25')),
    ]);
    expect(overspending).toEqual({ succeeded: 1, statuses: ['pending'] });
    expect(overlapping).toEqual({ succeeded: 1, statuses: ['pending'] });
    expect(coming.statuses).toEqual(['cancelled']);
    expect(begun).toEqual({ succeeded: 1, statuses: [expect.stringMatching(/approved|cancelled/)] });
});

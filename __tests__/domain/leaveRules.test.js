import { checkInput } from '../../functions/domain/input';
import { absencesIn } from '../../functions/domain/leave/absences';
import { dayAmount } from '../../functions/domain/leave/amounts';
import { balanceOf, balancesOf } from '../../functions/domain/leave/balance';
import { rebook } from '../../functions/domain/leave/books';
import { countLeave } from '../../functions/domain/leave/count';
import { withAdjustment, withBookedDays, withOpeningBalance } from '../../functions/domain/leave/ledger';
import { previewLeave } from '../../functions/domain/leave/preview';
import { revisedType } from '../../functions/domain/leave/types';

const WEEK = { workWeek: [1, 2, 3, 4, 5], holidays: {} };
const FRIDAY = '2027-03-05';

const typeWith = (fields) =>
    revisedType(
        null,
        { id: 'annual', name: 'Annual', annualDays: 10, carryOverCap: 0, uncapped: false, ...fields },
        2025,
    );
const employeeWith = (fields) => ({
    id: 'emil',
    createdAt: Date.parse('2025-01-02'),
    startDate: null,
    ...fields,
});
const using = (usedByYear) =>
    Object.entries(usedByYear).reduce(
        (ledger, [year, days]) =>
            withBookedDays(ledger, { leaveTypeId: 'annual', year, column: 'used', days }),
        null,
    );
const balance = ({ type, employee, ledger = null, year = 2027 }) =>
    balanceOf({ ledger, year, type: typeWith(type), employee: employeeWith(employee) });

const draft = (startDate, endDate, fields) => ({
    id: 'draft',
    leaveTypeId: 'annual',
    startDate,
    endDate,
    ...fields,
});

const booksWith = (requests) =>
    requests.reduce(
        (books, each) =>
            rebook(books, null, { ...each, ...countLeave(WEEK, each), id: 'stored', status: 'pending' }),
        { ledger: null, leaveYears: {} },
    );

const preview = (request, { booked = [], type, employee, holidays = {} } = {}) =>
    previewLeave(
        {
            organization: { workWeek: WEEK.workWeek, closedMonths: [] },
            holidays: { defaultId: 'main', items: { main: { days: holidays } } },
            employee: employeeWith(employee),
            type: typeWith(type),
            today: '2027-02-01',
            books: booksWith(booked),
        },
        request,
    );

describe('counting', () => {
    test.each([
        ['Friday to Tuesday with a half at the end', draft(FRIDAY, '2027-03-09', { endHalf: true }), 2.5],
        ['Friday to Saturday', draft(FRIDAY, '2027-03-06'), 1],
        ['a Friday afternoon', draft(FRIDAY, FRIDAY, { startHalf: true }), 0.5],
        ['a Friday morning', draft(FRIDAY, FRIDAY, { endHalf: true }), 0.5],
        ['midday to midday', draft('2027-03-04', FRIDAY, { startHalf: true, endHalf: true }), 1],
        ['across a change of clocks', draft('2027-03-26', '2027-03-29'), 2],
        ['across a leap day', draft('2028-02-28', '2028-03-01'), 3],
    ])('%s', (_, request, days) => {
        expect(preview(request)).toMatchObject({ days, balances: [{ pending: days, left: 10 - days }] });
    });

    test.each([
        ['halfOnDayOff', 'endHalf', draft(FRIDAY, '2027-03-06', { endHalf: true })],
        [
            'halfOnDayOff',
            'startHalf',
            draft(FRIDAY, '2027-03-08', { startHalf: true }),
            { holidays: { [FRIDAY]: 'Fair' } },
        ],
        ['bothHalves', 'endHalf', draft(FRIDAY, FRIDAY, { startHalf: true, endHalf: true })],
        ['endBeforeStart', 'endDate', draft(FRIDAY, '2027-03-04')],
        ['noWorkingDays', 'endDate', draft('2027-03-06', '2027-03-07')],
        ['tooLong', 'endDate', draft(FRIDAY, '2028-03-06')],
        ['tooEarly', 'startDate', draft('2025-12-31', '2026-01-02')],
        ['tooFarAhead', 'endDate', draft('2028-12-29', '2029-01-02')],
        ['beforeStart', 'startDate', draft(FRIDAY, FRIDAY), { employee: { startDate: '2027-03-08' } }],
        ['afterLeaving', 'endDate', draft(FRIDAY, '2027-03-08'), { employee: { leftOn: FRIDAY } }],
        ['retiredType', 'leaveTypeId', draft(FRIDAY, FRIDAY), { type: { retired: true } }],
    ])('%s is refused beside %s', (code, field, request, situation = {}) => {
        expect(preview(request, situation).problem).toMatchObject({ code: `leave.${code}`, field });
    });

    test('half a day over the balance is counted, and refused', () => {
        expect(preview(draft('2027-03-01', '2027-03-15', { endHalf: true }))).toMatchObject({
            days: 10.5,
            problem: { code: 'leave.overBalance', params: { count: 10.5, left: 10 } },
        });
    });

    test('rest days and holidays are skipped, and named', () => {
        const holidays = { '2027-03-06': 'Market day', '2027-03-08': 'Founders’ Day' };
        expect(preview(draft(FRIDAY, '2027-03-09'), { holidays })).toMatchObject({
            days: 2,
            skipped: {
                restDays: ['2027-03-06', '2027-03-07'],
                holidays: [{ date: '2027-03-08', name: 'Founders’ Day' }],
            },
        });
    });

    test('a person’s own work week replaces the organization’s', () => {
        expect(preview(draft(FRIDAY, '2027-03-09'), { employee: { workWeek: [0, 6] } }).days).toBe(2);
    });

    test('an uncapped type never runs out', () => {
        const { balances } = preview(draft('2027-03-01', '2027-08-31'), { type: { uncapped: true } });
        expect(balances).toMatchObject([{ pending: 132, left: null }]);
    });
});

describe('overlap', () => {
    const booked = [draft('2027-03-03', FRIDAY, { endHalf: true })];

    test.each([
        ['the same last day', draft(FRIDAY, '2027-03-08'), FRIDAY],
        ['the same morning', draft(FRIDAY, FRIDAY, { endHalf: true }), FRIDAY],
        ['a stretch around it', draft('2027-03-02', '2027-03-08'), '2027-03-03'],
    ])('%s is refused', (_, request, date) => {
        expect(preview(request, { booked }).problem).toMatchObject({
            code: 'leave.overlap',
            params: { date },
        });
    });

    test('the afternoon after a booked morning is free', () => {
        expect(preview(draft(FRIDAY, FRIDAY, { startHalf: true }), { booked }).balances[0].pending).toBe(3);
    });

    test('a draft whose reply was lost does not clash with its stored self', () => {
        expect(preview({ ...booked[0], id: 'stored' }, { booked }).balances[0].pending).toBe(2.5);
    });
});

describe('entitlement', () => {
    test.each([
        ['2027-07-01', 12],
        ['2027-01-01', 24],
        ['2027-03-15', 19],
        ['2027-10-10', 5.5],
        ['2027-12-31', 0],
        ['2026-07-01', 24],
        ['2028-02-01', 0],
    ])('24 days a year from %s give %d in 2027', (startDate, entitled) => {
        expect(balance({ type: { annualDays: 24 }, employee: { startDate } }).entitled).toBe(entitled);
    });

    test.each([
        [null, '2027-06-30', [24, -12]],
        ['2027-07-01', '2027-09-30', [24, -12, -6]],
        [null, '2027-12-31', [24]],
        [null, '2026-06-30', [24, -24]],
    ])('24 days a year from %s until %s are made up of %j in 2027', (startDate, leftOn, parts) => {
        const { lines } = balance({ type: { annualDays: 24 }, employee: { startDate, leftOn } });
        expect(lines.map(({ days }) => days)).toEqual(parts);
    });

    test('unused days carry over up to the cap, year after year', () => {
        const account = { type: { carryOverCap: 5 }, ledger: using({ 2025: 8, 2026: 9 }) };
        const entitled = [2025, 2026, 2027, 2028].map((year) => balance({ ...account, year }).entitled);
        expect(entitled).toEqual([10, 12, 13, 15]);
    });

    test('nothing carries over from before the person was on record', () => {
        const employee = { startDate: '2019-04-01', createdAt: Date.parse('2027-01-20') };
        expect(balance({ type: { carryOverCap: 5 }, employee }).entitled).toBe(10);
    });

    test('a day cannot be spent both this year and, carried over, next year', () => {
        const situation = {
            type: { carryOverCap: 5 },
            employee: { startDate: '2027-01-01' },
            booked: [draft('2028-03-06', '2028-03-24')],
        };
        expect(preview(draft('2027-03-01', FRIDAY), situation).problem).toBeUndefined();
        expect(preview(draft('2027-03-01', '2027-03-08'), situation).problem).toMatchObject({
            code: 'leave.carryOverSpent',
            params: { year: 2028 },
        });
    });

    test('new terms leave earlier years as they were, however often they change', () => {
        const revise = (type, annualDays) =>
            revisedType({ items: { annual: type } }, { ...type, annualDays }, 2027);
        const type = revise(revise(typeWith(), 20), 22);
        const entitledIn = (year) =>
            balanceOf({ ledger: null, employee: employeeWith(), type, year }).entitled;
        expect([2026, 2027, 2028].map(entitledIn)).toEqual([10, 22, 22]);
    });

    test('the lines explain the balance exactly', () => {
        const ledger = withAdjustment(using({ 2026: 20, 2027: 1.5 }), {
            leaveTypeId: 'annual',
            year: 2027,
            days: -0.7,
        });
        expect(balance({ ledger, type: { annualDays: 22.4, carryOverCap: 0.3 } })).toMatchObject({
            lines: [
                { kind: 'allowance', days: 22.4 },
                { kind: 'carriedOver', days: 0.3, unused: 2.7 },
                { kind: 'adjustment', days: -0.7 },
            ],
            entitled: 22,
            left: 20.5,
        });
    });

    test('an opening balance stands in for the allowance and the carry-over', () => {
        const ledger = withOpeningBalance(using({ 2027: 2 }), { leaveTypeId: 'annual', year: 2027, days: 7 });
        expect(balance({ ledger, type: { carryOverCap: 5 } })).toMatchObject({
            entitled: 7,
            used: 2,
            left: 5,
        });
    });

    test('a retired type is listed only for the years in which it was taken', () => {
        const leaveTypes = { items: { annual: typeWith({ retired: true }) } };
        const listedIn = (year) =>
            balancesOf({ leaveTypes, ledger: using({ 2026: 1 }), employee: employeeWith(), year }).length;
        expect([2026, 2027].map(listedIn)).toEqual([1, 0]);
    });
});

test('days are read as people type them', () => {
    const read = (typed) => checkInput(dayAmount, typed);
    expect(['2,5', ' 2.5 ', 2.5].map((typed) => read(typed).value)).toEqual([2.5, 2.5, 2.5]);
    expect(
        ['two', '1e2', '-1', '367', NaN, 0.001].filter((typed) => read(typed).problems.length === 0),
    ).toEqual([]);
});

test('an absence runs over a weekend, and ends at a half day or a day at work', () => {
    const { leaveYears } = booksWith([
        draft('2027-03-03', '2027-03-03'),
        draft(FRIDAY, '2027-03-09', { endHalf: true }),
    ]);
    expect(absencesIn(leaveYears, draft('2027-03-01', '2027-03-31'), true)).toMatchObject([
        { dates: ['2027-03-03'] },
        { dates: [FRIDAY, '2027-03-08'] },
        { dates: ['2027-03-09'], half: 'morning' },
    ]);
});

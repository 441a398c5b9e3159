import fc from 'fast-check';
import { checkInput } from '../../functions/domain/input';
import { amount, decimalsOf, sumOf } from '../../functions/domain/payslips/money';
import { figureProblems } from '../../functions/domain/payslips/payslip';
import { changesSinceMonthBefore, yearToDate } from '../../functions/domain/payslips/history';

const earning = (label, value) => ({ label, kind: 'earning', amount: value });
const deduction = (label, value) => ({ label, kind: 'deduction', amount: value });

const FIGURES = { currency: 'GBP', gross: 3000, net: 2500, lines: [deduction('Tax', 500)] };

const refusedFields = (change) => figureProblems({ ...FIGURES, ...change }).map(({ field }) => field);

test.each([
    ['GBP', 2499.99, []],
    ['GBP', 2500.01, []],
    ['GBP', 2500.02, ['net']],
    ['GBP', 2499.98, ['net']],
    ['GBP', 2500.001, ['net']],
    ['KWD', 2500.01, []],
    ['KWD', 2500.011, ['net']],
    ['JPY', 2500, []],
    ['JPY', 2501, ['net']],
])('gross 3000 less 500 in %s, with net %d, is refused at %j', (currency, net, fields) => {
    expect(refusedFields({ currency, net })).toEqual(fields);
});

test('the 0.01 check is exact at any size', () => {
    const cents = fc.integer({ min: 0, max: 10 ** 12 });
    const isExact = (gross, taken, off) => {
        const net = taken.reduce((left, each) => left - each, gross) + off;
        const lines = taken.map((each) => deduction('Tax', each / 100));
        expect(refusedFields({ gross: gross / 100, net: net / 100, lines })).toEqual(
            Math.abs(off) > 1 ? ['net'] : [],
        );
    };
    fc.assert(fc.property(cents, fc.array(cents), fc.integer({ min: -2, max: 2 }), isExact), { seed: 1 });
});

test('earnings, where given, add up to gross within 0.01', () => {
    const withOvertime = (value) => ({
        lines: [earning('Basic', 2900), earning('Overtime', value), ...FIGURES.lines],
    });
    expect(refusedFields(withOvertime(100.01))).toEqual([]);
    expect(refusedFields(withOvertime(100.02))).toEqual(['gross']);
});

test('a refund is a negative deduction', () => {
    expect(refusedFields({ net: 3120, lines: [deduction('Tax refund', -120)] })).toEqual([]);
});

test('currencies have their own decimals, and sums do not drift', () => {
    expect(['JPY', 'EUR', 'KWD'].map(decimalsOf)).toEqual([0, 2, 3]);
    expect(sumOf([0.1, 0.2])).toBe(0.3);
});

test('an amount is typed with a point or a comma', () => {
    expect(['1250.5', ' 1250,50 ', '-3'].map((typed) => checkInput(amount, typed).value)).toEqual([
        1250.5, 1250.5, -3,
    ]);
    const codes = ['', '1,250.50', '1e3', NaN, Infinity].map(
        (typed) => checkInput(amount, typed).problems[0].code,
    );
    expect(codes).toEqual(['required', 'payslips.amount', 'payslips.amount', 'invalid', 'tooLarge']);
});

describe('beside earlier payslips', () => {
    const payslip = (period, change) => ({ ...FIGURES, status: 'published', period, ...change });
    const april = payslip('2027-04', {
        gross: 3100.1,
        net: 2570.1,
        lines: [deduction('TAX', 520), deduction('Union', 10)],
    });

    test('the year to date counts the live payslips of that year and currency so far', () => {
        const others = [
            payslip('2026-12'),
            payslip('2027-01'),
            payslip('2027-02', { currency: 'EUR' }),
            { period: '2027-03', status: 'withdrawn' },
            payslip('2027-05'),
        ];
        expect(yearToDate(april, [april, ...others])).toEqual({
            count: 2,
            gross: 6100.1,
            deductions: 1030,
            net: 5070.1,
        });
    });

    test('changes name the lines that moved, came or went', () => {
        const march = payslip('2027-03', { lines: [deduction('Tax', 450), deduction('Loan', 50)] });
        expect(changesSinceMonthBefore(april, [march])).toEqual({
            period: '2027-03',
            gross: 100.1,
            net: 70.1,
            lines: [deduction('TAX', 70), deduction('Union', 10), deduction('Loan', -50)],
        });
        expect(changesSinceMonthBefore(april, [payslip('2027-02')])).toBeNull();
    });
});

import fc from 'fast-check';
import { dayReadings, monthReadings, numberReadings } from '../../functions/domain/imports/cells';

const valuesOf = (readings) => [...new Set(Object.values(readings))].filter((value) => value !== null);

test.each([
    ['1,234.50', [1234.5]],
    ['1.234,5', [1234.5]],
    ['1\u00a0234,5 €', [1234.5]],
    ["CHF 1'234.50", [1234.5]],
    ['12,34,567', [1234567]],
    ['(£45.10)', [-45.1]],
    ['−45', [-45]],
    ['45.10-', [-45.1]],
    ["Fr. 6'500.–", [6500]],
    ['Rs. 1,25,000', [125000]],
    ['R$ 1.234,50', [1234.5]],
    ['-', [0]],
    ['2.8E+01', [28]],
    ['２８', [28]],
    ['0.125', [0.125]],
    ['1.234', [1.234, 1234]],
    ['1,23,4', []],
    ['about 5', []],
    ['€', []],
])('the number %s can mean %j', (cell, values) => {
    expect(valuesOf(numberReadings(cell))).toEqual(values);
});

test('an amount with cents has one meaning in any locale', () => {
    const locales = fc.constantFrom('en-GB', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'sv-SE');
    const hasOneMeaning = (cents, locale) => {
        const written = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
        expect(valuesOf(numberReadings(written))).toEqual([cents / 100]);
    };
    fc.assert(fc.property(fc.integer(), locales, hasOneMeaning), { seed: 1 });
});

test.each([
    '2027/4/13',
    '20270413',
    '13.04.2027',
    '4/13/27',
    '13-Apr-27',
    'April 13th, 2027',
    '2027-04-13T00:00:00',
    46490,
    46490.75,
])('%s is 13 April 2027', (cell) => expect(valuesOf(dayReadings(cell))).toEqual(['2027-04-13']));

test.each(['2027-02-30', '13/13/2027', '2027', 'April 2027', 'soon'])('%s is no date', (cell) => {
    expect(valuesOf(dayReadings(cell))).toEqual([]);
});

test.each(['2027-04', '4/2027', '202704', 'April 2027', 'Apr-27', '30/04/2027'])(
    '%s is April 2027',
    (cell) => {
        expect(valuesOf(monthReadings(cell))).toEqual(['2027-04']);
    },
);

test.each(['04/27', '30-Apr', 2027.1])('%s is no certain month', (cell) => {
    expect(valuesOf(monthReadings(cell))).toEqual([]);
});

import fc from 'fast-check';
import {
    addDays,
    addMonths,
    dayAt,
    daysApart,
    daysOfMonth,
    eachDay,
    isDay,
    weekdayOf,
} from '../../functions/domain/days';

test.each([
    ['2028-02-29', true],
    ['2027-02-29', false],
    ['2027-13-01', false],
    ['2027-3-1', false],
    ['9999-01-01', false],
])('%s is a day: %s', (text, expected) => {
    expect(isDay(text)).toBe(expected);
});

test('an instant falls on the day that the local clocks show', () => {
    const instant = Date.parse('2027-03-01T02:00:00Z');
    expect([dayAt(instant, -480), dayAt(instant, 780)]).toEqual(['2027-02-28', '2027-03-01']);
});

test('months roll over years and know their length', () => {
    expect([addMonths('2027-01', -1), addMonths('2027-12', 1)]).toEqual(['2026-12', '2028-01']);
    expect(daysOfMonth('2028-02')).toHaveLength(29);
});

test('a range that ends before it starts has no days', () => {
    expect(eachDay('2027-03-05', '2027-03-01')).toEqual([]);
});

test('adding days agrees with counting them and with the weekdays', () => {
    fc.assert(
        fc.property(fc.nat(4000), (count) => {
            const later = addDays('2027-01-03', count);
            expect([daysApart('2027-01-03', later), weekdayOf(later)]).toEqual([count, count % 7]);
        }),
        { seed: 1 },
    );
});

import fc from 'fast-check';
import { DAY, HOUR, MINUTE } from '../../functions/domain/days.js';
import { checkInput } from '../../functions/domain/input.js';
import {
    NO_HOURS,
    contentOf,
    missingFrom,
    problemIn,
    rowsOf,
    timesheetInput,
} from '../../functions/domain/timesheets/grid.js';
import { parseHours, writeHours } from '../../functions/domain/timesheets/hours.js';
import { weekStartOf } from '../../functions/domain/timesheets/week.js';

const weekStart = '2027-03-01';

const gridOf = (...mondays) => ({
    weekStart,
    rows: mondays.map((text, index) => ({
        id: `row${index}`,
        project: `Project ${index}`,
        task: null,
        hours: NO_HOURS.with(0, text),
    })),
});

test.each([
    ['7,5', 7.5],
    ['7.5', 7.5],
    ['7:30', 7.5],
    [' 8 ', 8],
    ['.25', 0.25],
    ['7.', 7],
    ['24:00', 24],
    ['0', 0],
    ['', 0],
])('"%s" is %d hours', (text, hours) => {
    expect(parseHours(text)).toBe(hours * HOUR);
});

test.each(['25', '-1', '24.01', '24:01', '7:60', '7:3', '1e1', '0x8', '7.5.5', '.', ':', 'eight'])(
    '"%s" is refused, not clamped',
    (text) => {
        expect(problemIn(gridOf('1', text))).toEqual({
            code: 'timesheets.hours',
            field: 'rows.1.hours.0',
        });
    },
);

test('sums are exact', () => {
    for (const grid of [gridOf('6.4', '9.8', '7.8'), gridOf('7:20', '8:20', '8:20')]) {
        expect(problemIn(grid)).toBeNull();
        expect(contentOf(grid).dayTotals[weekStart]).toBe(DAY);
    }
    expect(problemIn(gridOf('6.4', '9.8', '7.81'))).toMatchObject({ code: 'timesheets.dayTooLong' });
});

test('whatever can be typed is shown again as the same duration, in a text that the server accepts', () => {
    const minutes = fc.integer({ min: 0, max: 1440 }).map((count) => count * MINUTE);
    const decimals = fc
        .integer({ min: 0, max: 240_000 })
        .map((count) => parseHours((count / 10_000).toFixed(4)));
    const roundTrips = (duration) => {
        expect(parseHours(writeHours(duration))).toBe(duration);
        expect(checkInput(timesheetInput, gridOf(writeHours(duration))).problems).toEqual([]);
    };
    fc.assert(fc.property(fc.oneof(minutes, decimals), roundTrips), { seed: 4, numRuns: 500 });
});

test('a stored week gives its grid back, with the rows that have no hours yet', () => {
    const week = { weekStart, ...contentOf(gridOf('7,5', '0:20', '')) };
    expect(week.entries[0]).toMatchObject({
        weekId: weekStart,
        project: 'Project 0',
        date: weekStart,
        hours: 7.5,
    });
    expect(rowsOf(week)).toEqual(gridOf('7.5', '0:20', '').rows);
});

test('a week is keyed by its first date, across the turn of a year', () => {
    expect(['2026-12-28', '2027-01-01', '2027-01-03', '2027-01-04'].map(weekStartOf)).toEqual([
        '2026-12-28',
        '2026-12-28',
        '2026-12-28',
        '2027-01-04',
    ]);
    const { problems } = checkInput(timesheetInput, { weekStart: '2027-01-01', rows: [] });
    expect(problems).toMatchObject([{ field: 'weekStart' }]);
});

test('a project and task has one row, whatever its case', () => {
    const { rows } = gridOf('1', '2');
    const again = { ...rows[0], id: 'again', project: 'PROJECT 0' };
    const withTask = { ...again, task: 'Review' };
    expect(problemIn({ weekStart, rows: [...rows, again] })).toMatchObject({
        code: 'timesheets.repeatedRow',
    });
    expect(missingFrom(rows, [again, withTask, withTask])).toEqual([withTask]);
});

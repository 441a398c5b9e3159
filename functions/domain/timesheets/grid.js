// A week's grid: rows of `{ id, project, task, hours }`, where `hours` is what was typed for each day.
import * as v from 'valibot';
import { DAY, HOUR } from '../days.js';
import { day, id, list, optional, safeInteger, text } from '../input.js';
import { parseHours, sumOf, totalOf, writeHours } from './hours.js';
import { daysOfWeek, weekStartOf } from './week.js';

export const MOST_ROWS = 30;
export const LONGEST_HOURS_TEXT = 7;
export const NO_HOURS = Array(7).fill('');

export const rowName = v.object({ project: text(80), task: optional(text(80)) });

const typedHours = v.pipe(v.string(), v.maxLength(LONGEST_HOURS_TEXT));

/** One phone's run of edits, and the revision of the week that it started from. */
const draft = v.object({ id, basedOn: v.pipe(safeInteger, v.minValue(0)) });

/** Without a `draft`, the grid replaces whatever is stored. */
export const timesheetInput = v.object({
    draft: optional(draft),
    weekStart: v.pipe(
        day,
        v.check((value) => weekStartOf(value) === value),
    ),
    rows: list(
        v.object({ id, ...rowName.entries, hours: v.pipe(list(typedHours, 7), v.length(7)) }),
        MOST_ROWS,
    ),
});

/** Two rows with the same key are the same work. */
export const workKeyOf = ({ project, task }) => JSON.stringify([project, task]).toLowerCase();

/** The first row of each piece of work in `candidates` that `rows` does not have. */
export const missingFrom = (rows, candidates) => {
    const seen = new Set(rows.map(workKeyOf));
    return candidates.filter((row) => !seen.has(workKeyOf(row)) && seen.add(workKeyOf(row)));
};

export const dayTotalsOf = (rows) =>
    NO_HOURS.map((_, column) => totalOf(rows.map(({ hours }) => hours[column])));

/** The first reason why the grid cannot be saved, as `{ code, field, params }`, or null. */
export const problemIn = ({ weekStart, rows }) => {
    for (const [index, row] of rows.entries()) {
        const column = row.hours.map(parseHours).indexOf(null);
        if (column >= 0) {
            return { code: 'timesheets.hours', field: `rows.${index}.hours.${column}` };
        }
    }
    const overfull = dayTotalsOf(rows).findIndex((total) => total > DAY);
    if (overfull >= 0) {
        return {
            code: 'timesheets.dayTooLong',
            field: 'rows',
            params: { day: daysOfWeek(weekStart)[overfull] },
        };
    }
    const isRepeated = [workKeyOf, (row) => row.id].some(
        (keyOf) => new Set(rows.map(keyOf)).size < rows.length,
    );
    return isRepeated ? { code: 'timesheets.repeatedRow', field: 'rows' } : null;
};

const entryIdOf = (row, date) => `${row.id}_${date}`;

/** What a stored week keeps of a grid that has no problem. Durations and totals are milliseconds. */
export const contentOf = ({ weekStart, rows }) => {
    const days = daysOfWeek(weekStart);
    const totals = dayTotalsOf(rows);
    const entries = rows.flatMap((row) =>
        row.hours.map(parseHours).map((duration, column) => ({
            id: entryIdOf(row, days[column]),
            weekId: weekStart,
            project: row.project,
            task: row.task,
            date: days[column],
            hours: duration / HOUR,
            duration,
        })),
    );
    return {
        rows: rows.map(({ hours, ...row }) => row),
        entries: entries.filter(({ duration }) => duration > 0),
        dayTotals: Object.fromEntries(days.map((date, column) => [date, totals[column]])),
        total: sumOf(totals),
    };
};

/** The grid of a stored week, which is null until something is saved. */
export const rowsOf = (week) => {
    const texts = new Map(week?.entries.map((entry) => [entry.id, writeHours(entry.duration)]));
    return (week?.rows ?? []).map((row) => ({
        ...row,
        hours: daysOfWeek(week.weekStart).map((date) => texts.get(entryIdOf(row, date)) ?? ''),
    }));
};

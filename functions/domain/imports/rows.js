// Reading a table's rows, once each column has a role. A `format` describes one kind of file:
//   fieldNamed  the vocabulary of its headers
//   options     the roles that a column may have
//   proposals   gives ways to match a table's columns, likeliest first
//   typeOf      gives `number`, `day` or `month` for a role that is not text
//   slotOf      names what a `{ role, header, index }` column fills; no two columns may fill the same
//   needs       lists of roles; from each list, at least one must have a column
//   asks        the fields that HR is asked for when no column holds them
//   build       turns a row's `{ role, header, written, value }` cells into `{ value, problems, listed }`,
//               where `listed` holds the cells behind the value's one list, so that a problem finds its column
import {
    dayReadings,
    isDamaged,
    isPlaceholder,
    isShortened,
    monthReadings,
    numberReadings,
} from './cells.js';
import { filledCellsOf } from './table.js';

const TYPES = {
    number: { readingsOf: numberReadings, question: 'decimalMark', unreadable: 'imports.notNumber' },
    day: { readingsOf: dayReadings, question: 'dateOrder', unreadable: 'imports.notDay' },
    month: { readingsOf: monthReadings, question: 'dateOrder', unreadable: 'imports.notMonth' },
};

const TRIAL_ROWS = 50;

// These let a proposal's sums be tried before HR has answered. KWD has decimals enough for any amount.
const TRIAL_ANSWERS = { dateOrder: 'dayFirst', decimalMark: 'point', period: '2000-01', currency: 'KWD' };

const waysOf = (readings) => Object.keys(readings).filter((way) => readings[way] !== null);

/** A cell that can be read only one way, such as 27/09/2021, shows how the whole file is written. */
const conventionsShownBy = (table, columns) => {
    const shown = { dateOrder: new Set(), decimalMark: new Set() };
    for (const { index, type } of columns.filter((column) => column.type)) {
        for (const cell of new Set(filledCellsOf(table, index))) {
            const possible = waysOf(type.readingsOf(cell));
            if (possible.length === 1) {
                shown[type.question].add(possible[0]);
            }
        }
    }
    return (question) => (shown[question].size === 1 ? [...shown[question]][0] : null);
};

/** Gives `{ value }` or a problem's `{ code }`, and any `question` on which it hangs, with the `ways` to answer. */
const readCell = (cell, type, shown, answers) => {
    if (isDamaged(cell)) {
        return { code: 'imports.damaged' };
    }
    if (!type) {
        return isShortened(cell) ? { code: 'imports.shortened' } : { value: String(cell) };
    }
    const readings = type.readingsOf(cell);
    const values = [...new Set(Object.values(readings))].filter((value) => value !== null);
    if (values.length < 2) {
        return values.length === 1 ? { value: values[0] } : { code: type.unreadable };
    }
    const { question } = type;
    const value = readings[shown(question) ?? answers[question]];
    if (value === null) {
        return { code: type.unreadable };
    }
    return shown(question) ? { value } : { value, question, ways: waysOf(readings) };
};

// Among numbers a dash is zero, and "n/a" is reported.
const holdsValue = (cell, type) => cell !== '' && (type === TYPES.number || !isPlaceholder(cell));

const matchingProblems = (columns, { needs, slotOf }) => {
    const roles = columns.map(({ role }) => role);
    const slots = columns.map(slotOf);
    return [
        ...needs
            .filter((anyOf) => !anyOf.some((role) => roles.includes(role)))
            .map(([role]) => ({ code: 'imports.columnNeeded', params: { role } })),
        ...columns
            .filter((_, at) => slots.indexOf(slots[at]) < at)
            .map(({ header }) => ({ column: header, code: 'imports.columnRepeated' })),
    ];
};

const readMatched = (table, format, roles, answers) => {
    const columns = table.headers
        .map((header, index) => ({ index, header, role: roles[index] }))
        .filter(({ role }) => role)
        .map((column) => ({ ...column, type: TYPES[format.typeOf(column.role)] }));
    const problems = matchingProblems(columns, format);
    const unsaid = format.asks.filter((field) => !roles.includes(field));
    const questions = Object.fromEntries(unsaid.map((field) => [field, {}]));
    const given = unsaid.map((role) => ({ role, value: answers[role] ?? undefined }));
    const shown = conventionsShownBy(table, columns);

    const readRow = ({ number: row, cells }) => {
        if (cells.slice(table.headers.length).some((cell) => cell !== '')) {
            problems.push({ row, code: 'imports.extraCells' });
            return [];
        }
        const filled = columns.filter(({ index, type }) => holdsValue(cells[index] ?? '', type));
        const read = filled.map(({ index, header, role, type }) => {
            const { value, code, question, ways } = readCell(cells[index], type, shown, answers);
            if (code) {
                problems.push({ row, column: header, code, params: { value: cells[index] } });
            } else if (question) {
                questions[question] ??= { row, column: header, value: cells[index], ways };
            }
            return { role, header, written: cells[index], value };
        });
        read.push(...given);
        if (read.some(({ value }) => value === undefined)) {
            return [];
        }
        const built = format.build(read);
        for (const { field, ...problem } of built.problems) {
            const [role, position] = field?.split('.') ?? [];
            const cell = built.listed[position] ?? columns.find((column) => column.role === role);
            problems.push({ row, column: cell?.header, ...problem });
        }
        return built.problems.length > 0 ? [] : { row, ...built.value };
    };

    return { rows: problems.length > 0 ? [] : table.rows.flatMap(readRow), problems, questions };
};

// The trial's currency is made up, so a clash with it says nothing about a proposal.
const countsInTrial = ({ code }) => code !== 'imports.otherCurrency';

/** The proposal that reads the first rows with the fewest problems, and then leaves out the fewest columns. */
const proposeRoles = (table, format) => {
    const trial = { ...table, rows: table.rows.slice(0, TRIAL_ROWS) };
    const rated = format.proposals(table).map((roles) => ({
        roles,
        problems: readMatched(trial, format, roles, TRIAL_ANSWERS).problems.filter(countsInTrial).length,
        leftOut: roles.filter((role) => !role).length,
    }));
    return rated.sort((a, b) => a.problems - b.problems || a.leftOut - b.leftOut)[0].roles;
};

/**
 * Gives the `columns` with their roles, the sound `rows`, the `problems` as `{ row, column, code, params }`,
 * and the `questions` that the file raises, by name. A row that hangs on an unanswered one is left out.
 */
export const readRows = (table, format, { roles: chosen, answers }) => {
    const allowed = format.options.map(({ role }) => role);
    const roles = chosen
        ? table.headers.map((_, index) => (allowed.includes(chosen[index]) ? chosen[index] : null))
        : proposeRoles(table, format);
    const columns = table.headers.map((header, index) => ({
        header,
        role: roles[index],
        sample: String(filledCellsOf(table, index)[0] ?? ''),
    }));
    return { columns, ...readMatched(table, format, roles, answers) };
};

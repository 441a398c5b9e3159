// Finding the table in a sheet: its header under any titles, and its rows without any totals.
import { refuse } from '../refusal.js';
import { numberReadings, tidy } from './cells.js';
import { MOST_COLUMNS, MOST_ROWS } from './request.js';

export const ROWS_ABOVE_TABLE = 30;

const LONGEST_CELL = 1000;

// No field is anywhere near this long, so a cut cell is still refused.
const tidyCell = (cell) => (typeof cell === 'string' ? tidy(cell.slice(0, LONGEST_CELL)) : cell);

const saysSomething = (cell) => /[\p{L}\p{N}]/u.test(cell);

/** The likeliest header is the row with the most known names, else the first of the widest. */
export const findHeader = (sheet, fieldNamed) =>
    sheet.slice(0, ROWS_ABOVE_TABLE).reduce(
        (best, row, index) => {
            const names = row.slice(0, MOST_COLUMNS).map(tidyCell).filter(saysSomething);
            const known = new Set(names.map((name) => fieldNamed(name)?.meaning).filter(Boolean)).size;
            const isKnown = known > 1;
            const score = (isKnown ? known * MOST_COLUMNS : 0) + names.length;
            return score > best.score ? { index, score, isKnown } : best;
        },
        { index: 0, score: 0 },
    );

// "Subtotal", "Warehouse total" and "Total employees: 12", but not a department called "Total Rewards".
const TOTALS = /\b(sub)?totals?( for .+| employees)?[\s\d:()]*$/i;

const isTotals = (cells) =>
    TOTALS.test(cells.find((cell) => /\p{L}/u.test(cell))) &&
    !cells.some((cell) => String(cell).includes('@'));

/** Gives the `headers`, and the `rows` as `{ number, cells }`, numbered as a spreadsheet shows them. */
export const findTable = (sheet, fieldNamed) => {
    const { index } = findHeader(sheet, fieldNamed);
    const headers = (sheet[index] ?? []).map((cell) => String(tidyCell(cell)));
    // A printed report repeats its header on each page.
    const isHeader = (cells) => headers.every((header, column) => cells[column] === header);
    const rows = sheet
        .flatMap((cells, at) =>
            at > index && cells.some(saysSomething) ? { number: at + 1, cells: cells.map(tidyCell) } : [],
        )
        .filter(({ cells }) => !isTotals(cells) && !isHeader(cells));
    if (rows.length === 0) {
        refuse('imports.empty');
    }
    if (rows.length > MOST_ROWS || headers.length > MOST_COLUMNS) {
        refuse('imports.tooManyCells');
    }
    return { headers, rows };
};

export const filledCellsOf = ({ rows }, column) =>
    rows.map(({ cells }) => cells[column] ?? '').filter((cell) => cell !== '');

/** Most of its cells decide, so that one mistyped figure is reported instead of hiding its column. */
export const holdsNumbers = (table, column) => {
    const cells = filledCellsOf(table, column).slice(0, 100);
    const numbers = cells.map(numberReadings).filter(({ point, comma }) => (point ?? comma) !== null);
    return numbers.length * 2 >= cells.length;
};

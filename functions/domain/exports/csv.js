// Writing rows as a CSV file that Excel opens rightly with a double click.
import Papa from 'papaparse';

// Without it, Excel reads the file in the computer's old code page.
const BYTE_ORDER_MARK = '\ufeff';

// Such text gets an apostrophe in front, which an import takes off again. A negative amount is no formula.
const FORMULA = /^(?!-\d+,\d+$)[=+\-@]/;

const withDecimalComma = (cell) =>
    typeof cell === 'number' && !Number.isInteger(cell) ? String(cell).replace('.', ',') : cell;

/** Where decimals are written with a comma, Excel expects semicolons between the cells. */
export const csvOf = (rows, { hasDecimalComma } = {}) =>
    BYTE_ORDER_MARK +
    Papa.unparse(hasDecimalComma ? rows.map((row) => row.map(withDecimalComma)) : rows, {
        delimiter: hasDecimalComma ? ';' : ',',
        escapeFormulae: FORMULA,
        // Another program may split on any of these, and find a formula behind one.
        quotes: (cell) => /[\t;,]/.test(cell),
    });

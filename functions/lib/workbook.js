// Reading an .xlsx workbook. The parser sets no bounds, gives an error as an empty cell and ignores
// number formats, so those three are looked up in the workbook's own XML.
import { strFromU8, unzipSync } from 'fflate';
import readSheets from 'read-excel-file/universal';
import { dayAt } from '../domain/days.js';
import { findHeader } from '../domain/imports/table.js';
import { refuse } from '../domain/refusal.js';

const MOST_UNPACKED_BYTES = 40 * 1024 * 1024;

const STYLES = 'xl/styles.xml';

// A value past column CZ or row 99,999. The parser would fill in every cell up to it.
const FAR_CELL = /\br="(?:(?:[A-Z]{3,}|[D-Z][A-Z])\d+|[A-Z]+\d{6,})"[^<>/]{0,80}>|\br="\d{8}/;
const ERROR_CELL = /\br="([A-Z]+\d+)"[^<>]{0,80}\bt="e"/;
const WHOLE_NUMBER_CELL = /<c r="([A-Z]+)(\d+)" s="(\d+)"(?: t="n")?><v>(\d+)</g;

const unpack = (bytes) => {
    let unpacked = 0;
    const filter = ({ name, originalSize }) => {
        unpacked += originalSize;
        return unpacked > MOST_UNPACKED_BYTES
            ? refuse('imports.unpacksTooLarge')
            : name === STYLES || name.startsWith('xl/worksheets/');
    };
    const parts = Object.entries(unzipSync(bytes, { filter }));
    return new Map(parts.map(([name, part]) => [name, strFromU8(part)]));
};

/** The numbers that a format such as 0000 shows with leading zeros, as `{ row, column, shown }`. */
const paddedCellsIn = (sheet, styles) => {
    const formats = [...styles.matchAll(/numFmtId="(\d+)" formatCode="(0{2,40})"/g)];
    const widths = new Map(formats.map(([, formatId, zeros]) => [formatId, zeros.length]));
    const cellStyles = [
        ...styles.slice(styles.indexOf('<cellXfs')).matchAll(/<xf\b(?:[^<>]*?numFmtId="(\d+)")?/g),
    ];
    const cells = [];
    for (const [, letters, row, style, digits] of sheet.matchAll(WHOLE_NUMBER_CELL)) {
        const width = widths.get(cellStyles[style]?.[1]);
        if (width) {
            const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
            cells.push({ row: row - 1, column: column - 1, shown: digits.padStart(width, '0') });
        }
    }
    return cells;
};

const plainCell = (cell) => {
    if (cell instanceof Date) {
        return dayAt(cell.getTime());
    }
    // A formula's result carries binary noise past the 15 digits that a spreadsheet shows.
    return typeof cell === 'number' ? Number(cell.toPrecision(15)) : String(cell ?? '');
};

/** Gives the first sheet with a known header, so a cover sheet is passed over; else the first. */
export const readCells = async (bytes, fieldNamed) => {
    const parts = unpack(bytes);
    if ([...parts.values()].some((xml) => FAR_CELL.test(xml))) {
        refuse('imports.tooManyCells');
    }
    const sheets = (await readSheets(bytes)).map(({ data }) => data.map((row) => row.map(plainCell)));
    const rows = sheets.find((sheet) => findHeader(sheet, fieldNamed).isKnown) ?? sheets[0] ?? [];
    const xml = parts.get(`xl/worksheets/sheet${sheets.indexOf(rows) + 1}.xml`) ?? '';
    const [, cell] = ERROR_CELL.exec(xml) ?? [];
    if (cell) {
        refuse('imports.errorCell', null, { cell });
    }
    for (const { row, column, shown } of paddedCellsIn(xml, parts.get(STYLES) ?? '')) {
        if (rows[row]?.[column] === Number(shown)) {
            rows[row][column] = shown;
        }
    }
    return rows;
};

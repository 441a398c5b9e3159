// Turning a CSV file or an .xlsx workbook into a table. The parsers load only when a file arrives.
import { dayAt } from '../domain/days.js';
import { ROWS_ABOVE_TABLE, findHeader, findTable } from '../domain/imports/table.js';
import { Refusal, refuse } from '../domain/refusal.js';

const MOST_UNPACKED_BYTES = 40 * 1024 * 1024;

// Empty rows count here too, so this lies well past the limit on rows.
const MOST_LINES = 100_000;

// The parser fills in every cell up to the farthest one, so one past column CZ or row 99,999 is refused first.
const FAR_CELL = /\br="(?:(?:[A-Z]{3}|[D-Z][A-Z])\d+|[A-Z]+\d{6,})"[^<>/]{0,80}>|\br="\d{8}/;

// The parser would give a cell such as #REF! as an empty one.
const ERROR_CELL = /\br="([A-Z]+\d+)"[^<>]{0,80}\bt="e"/;

const DELIMITERS = [';', '\t', ',', '|'];

const demandSoundWorkbook = async (bytes) => {
    const { unzipSync, strFromU8 } = await import('fflate');
    let unpacked = 0;
    const sheets = unzipSync(bytes, {
        filter: ({ name, originalSize }) => {
            unpacked += originalSize;
            return unpacked > MOST_UNPACKED_BYTES
                ? refuse('imports.unpacksTooLarge')
                : /sheets\/.+xml$/.test(name);
        },
    });
    if (Object.values(sheets).some((sheet) => FAR_CELL.test(strFromU8(sheet)))) {
        refuse('imports.tooManyCells');
    }
    const [, cell] = ERROR_CELL.exec(strFromU8(sheets['xl/worksheets/sheet1.xml'] ?? new Uint8Array())) ?? [];
    if (cell) {
        refuse('imports.errorCell', null, { cell });
    }
};

const fromWorkbookCell = (cell) => {
    if (cell instanceof Date) {
        return dayAt(cell.getTime());
    }
    // A formula's result carries binary noise past the 15 digits that a spreadsheet shows.
    return typeof cell === 'number' ? Number(cell.toPrecision(15)) : String(cell ?? '');
};

const readWorkbook = async (bytes) => {
    await demandSoundWorkbook(bytes);
    const { readSheet } = await import('read-excel-file/universal');
    return (await readSheet(bytes)).map((row) => row.map(fromWorkbookCell));
};

const readDelimited = async (bytes, fieldNamed) => {
    const [{ default: Papa }, { default: iconv }, { detect }] = await Promise.all([
        import('papaparse'),
        import('iconv-lite'),
        import('chardet'),
    ]);
    const text = iconv.decode(bytes, detect(bytes)).replace(/\r\n?/g, '\n');

    // Titles and decimal commas mislead the parser's own guess, so the delimiter is the one that shows a header.
    const scores = DELIMITERS.map(
        (delimiter) =>
            findHeader(Papa.parse(text, { delimiter, preview: ROWS_ABOVE_TABLE }).data, fieldNamed).score,
    );
    const delimiter = DELIMITERS[scores.indexOf(Math.max(...scores))];

    // The parser sees a quote only straight after a delimiter.
    const spacedQuote = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm');
    const { data, errors } = Papa.parse(text.replace(spacedQuote, '$1$2'), {
        delimiter,
        preview: MOST_LINES,
    });
    if (errors.length > 0) {
        refuse('imports.openQuote', null, { row: errors[0].row + 1 });
    }
    return data.length < MOST_LINES ? data : refuse('imports.tooManyCells');
};

/** Gives the table of a CSV file or of a workbook's first sheet. `fieldNamed` recognises its headers. */
export const readTable = async ({ name, data }, fieldNamed) => {
    if (/\.(xls|xlsb|ods|numbers|pdf)$/i.test(name)) {
        refuse('imports.unreadable');
    }
    const bytes = Buffer.from(data, 'base64');
    const read = bytes.toString('latin1', 0, 4) === 'PK\x03\x04' ? readWorkbook : readDelimited;
    const sheet = await read(bytes, fieldNamed).catch((error) => {
        throw error instanceof Refusal ? error : new Refusal('imports.unreadable');
    });
    return findTable(sheet, fieldNamed);
};

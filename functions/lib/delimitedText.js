// Reading a CSV file, whatever its encoding and delimiter.
import { detect } from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { ROWS_ABOVE_TABLE, findHeader } from '../domain/imports/table.js';
import { refuse } from '../domain/refusal.js';

const DELIMITERS = [';', '\t', ',', '|'];

// Empty rows count here too, so this lies well past the limit on rows.
const MOST_LINES = 100_000;

// Titles and decimal commas mislead the parser's own guess, so the delimiter is the one that shows a header.
const delimiterOf = (text, fieldNamed) => {
    const scores = DELIMITERS.map(
        (delimiter) =>
            findHeader(Papa.parse(text, { delimiter, preview: ROWS_ABOVE_TABLE }).data, fieldNamed).score,
    );
    return DELIMITERS[scores.indexOf(Math.max(...scores))];
};

export const readCells = async (bytes, fieldNamed) => {
    const text = iconv.decode(bytes, detect(bytes)).replace(/\r\n?/g, '\n');
    const delimiter = delimiterOf(text, fieldNamed);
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

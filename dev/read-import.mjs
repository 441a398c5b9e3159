// Prints as JSON the rows that an import would read from a file, or its problems. It needs no emulator.
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import i18next from 'i18next';
import { FORMATS } from '../functions/domain/imports/formats.js';
import { previewInput, unanswered } from '../functions/domain/imports/request.js';
import { readRows } from '../functions/domain/imports/rows.js';
import { parseInput } from '../functions/domain/input.js';
import { Refusal } from '../functions/domain/refusal.js';
import { readTable } from '../functions/lib/spreadsheet.js';

const ANSWERS = {
    dateOrder: 'dayFirst|monthFirst|yearFirst',
    decimalMark: 'point|comma',
    period: 'YYYY-MM',
    currency: 'CODE',
};

const optionFor = (name) => `--${name} ${ANSWERS[name]}`;

const USAGE = `Usage: node dev/read-import.mjs employees|payslips FILE
For what a file leaves open: ${Object.keys(ANSWERS).map(optionFor).join(', ')}`;

await i18next.init({ lng: 'en', interpolation: { escapeValue: false } });

const inWords = ({ row, column, field, code, params }) => {
    const [name, topic = 'common'] = code.split('.').reverse();
    const strings = JSON.parse(readFileSync(new URL(`../src/i18n/en/${topic}.json`, import.meta.url)));
    i18next.addResourceBundle('en', 'translation', { [topic]: strings });
    return {
        row,
        column,
        field: field ?? undefined,
        code,
        message: i18next.t(`${topic}.refusals.${name}`, params),
    };
};

const asProblem = (name, { row, column, value }) => ({
    row,
    column,
    code: `imports.${name}`,
    message: `${value ? `“${value}” can be read in more than one way` : `No column holds the ${name}`}. Add ${optionFor(name)}.`,
});

const read = async () => {
    const options = Object.fromEntries(Object.keys(ANSWERS).map((name) => [name, { type: 'string' }]));
    const { values, positionals } = parseArgs({ options, allowPositionals: true });
    const [kind, path] = positionals;
    if (!Object.hasOwn(FORMATS, kind) || !path) {
        throw new Error('Name a kind and a file.');
    }
    const sent = { name: basename(path), data: readFileSync(path, 'base64') };
    const { file, answers } = parseInput(previewInput, { kind, file: sent, answers: values });
    const format = FORMATS[kind]({ leaveTypes: null });
    const { rows, problems, questions } = readRows(await readTable(file, format.fieldNamed), format, {
        answers,
    });
    const open = unanswered(questions, answers).map((name) => asProblem(name, questions[name]));
    return { rows, problems: [...open, ...problems.map(inWords)] };
};

const { rows, problems } = await read().catch((error) => {
    if (error instanceof Refusal) {
        return { problems: [inWords(error)] };
    }
    console.error(`${error.message}\n${USAGE}`);
    process.exit(2);
});

console.log(
    JSON.stringify(problems.length > 0 ? { problems } : rows.map(({ row, ...values }) => values), null, 2),
);
process.exitCode = problems.length > 0 ? 1 : 0;

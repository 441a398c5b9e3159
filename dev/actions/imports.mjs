// Valid calls of the imports' actions.
import { randomUUID } from 'node:crypto';
import { csvFile } from '../company/files.mjs';
import { newEmail } from '../company/index.mjs';
import { byHr, create, unique } from './setUp.mjs';

const kind = 'employees';

const request = () => ({
    kind,
    file: csvFile([['Name', 'Email'], ...Array.from({ length: 10 }, () => [unique('Ivy'), newEmail()])]),
    answers: { dateOrder: 'dayFirst' },
});

export const previewImport = byHr(request);

export const startImport = byHr(() => ({ id: randomUUID(), ...request() }));

export const continueImport = byHr(async ({ hr }) => ({
    id: await create(hr, 'startImport', request()),
    kind,
}));

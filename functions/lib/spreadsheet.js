// Turning a file that HR sent into a table. A parser loads only when a file of its kind arrives.
import { findTable } from '../domain/imports/table.js';
import { Refusal, refuse } from '../domain/refusal.js';

const ZIP_SIGNATURE = 'PK\x03\x04';

/** `fieldNamed` recognises the table's headers. */
export const readTable = async ({ name, data }, fieldNamed) => {
    if (/\.(xls|xlsb|ods|numbers|pdf|png|jpe?g|heic)$/i.test(name)) {
        refuse('imports.unreadable');
    }
    const bytes = Buffer.from(data, 'base64');
    const isWorkbook = bytes.toString('latin1', 0, 4) === ZIP_SIGNATURE;
    const { readCells } = await (isWorkbook ? import('./workbook.js') : import('./delimitedText.js'));
    const sheet = await readCells(bytes, fieldNamed).catch((error) => {
        throw error instanceof Refusal ? error : new Refusal('imports.unreadable');
    });
    return findTable(sheet, fieldNamed);
};

// Reads a file's content as an import would in an organization with no leave types.
import { fileOf } from '../../dev/company/files.mjs';
import { FORMATS } from '../../functions/domain/imports/formats';
import { readRows } from '../../functions/domain/imports/rows';
import { readTable } from '../../functions/lib/spreadsheet';

export const read = async (kind, content, answers = {}) => {
    const format = FORMATS[kind]({ leaveTypes: null });
    const table = await readTable(fileOf(content), format.fieldNamed);
    const { rows, ...rest } = readRows(table, format, { answers });
    return { rows: rows.map(({ row, ...values }) => values), ...rest };
};

export const placesOf = ({ problems }) => problems.map(({ row, column, code }) => [row, column, code]);

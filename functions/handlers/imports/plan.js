// Working out what a file would change, without changing anything.
import { HOUR } from '../../domain/days.js';
import { FORMATS } from '../../domain/imports/formats.js';
import { previewInput, unanswered } from '../../domain/imports/request.js';
import { readRows } from '../../domain/imports/rows.js';
import { HR } from '../../domain/roles.js';
import { readTable } from '../../lib/spreadsheet.js';
import { planPayslipImport } from './payslips.js';
import { planEmployeeImport } from './planEmployees.js';

// Each gives `{ entries, problems, questions, extras, batches }`.
const PLANNERS = { employees: planEmployeeImport, payslips: planPayslipImport };

const MOST_SHOWN = 200;

/** What the actions that take a file share. */
export const takingAFile = {
    access: HR,
    transaction: false,
    reads: ({ org }) => ({
        departments: org.catalog('departments'),
        leaveTypes: org.catalog('leaveTypes'),
        headcount: org.catalog('headcount'),
    }),
};

const firstByRow = (items) => ({
    count: items.length,
    first: items.sort((a, b) => (a.row ?? 0) - (b.row ?? 0)).slice(0, MOST_SHOWN),
});

/** Gives the `preview` for HR, and the `batches` that would carry it out. */
export const planImport = async (context) => {
    const { kind, file, roles, answers } = context.input;
    const format = FORMATS[kind](context.docs);
    const table = await readTable(file, format.fieldNamed);
    const { columns, rows, ...read } = readRows(table, format, { roles, answers });
    const plan = await PLANNERS[kind](context, rows, { isWholeFile: rows.length === table.rows.length });

    const headerOf = (field) => columns.find(({ role }) => role === field)?.header;
    const problems = [
        ...read.problems,
        ...plan.problems.map(({ field, ...problem }) => ({ column: headerOf(field), ...problem })),
    ];
    const questions = { ...read.questions, ...plan.questions };
    const withOutcome = (outcome) => firstByRow(plan.entries.filter((entry) => entry.outcome === outcome));
    const preview = {
        columns,
        options: format.options,
        questions,
        rowCount: table.rows.length,
        problems: firstByRow(problems),
        new: withOutcome('new'),
        changed: withOutcome('changed'),
        unchanged: withOutcome('unchanged'),
        extras: plan.extras,
        isSound: problems.length === 0 && unanswered(questions, answers).length === 0,
    };
    return { preview, batches: plan.batches };
};

export const previewImport = {
    ...takingAFile,
    input: previewInput,
    limit: { count: 120, per: HOUR },
    run: async (context) => (await planImport(context)).preview,
};

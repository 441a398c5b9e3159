// A file of payslips: one row for each person, and a column for each earning and deduction.
import * as v from 'valibot';
import { checkInput, email, optional, text } from '../input.js';
import { figureProblems, payslipFields } from '../payslip.js';
import { foldText } from '../search.js';
import { IDENTITY_HEADERS } from './identity.js';
import { fieldsOf, holdsNumbers, keyOf, vocabulary } from './table.js';

const HEADERS = {
    ...IDENTITY_HEADERS,
    period: 'period, pay period, month, pay month, payroll month',
    currency: 'currency, currency code, ccy',
    gross: 'gross, gross pay, gross salary, total gross, total earnings',
    net: 'net, net pay, net salary, take home, take home pay',
};

const LINE_ROLES = ['earning', 'deduction'];

const TYPES = { period: 'month', gross: 'number', net: 'number', earning: 'number', deduction: 'number' };

const NOT_A_LINE =
    /^$|^total\b|\b(hours|days|rate|code|number|no|id|year|ytd|date|name|department|employer)\b/;
const DEDUCTION = /\b(tax|paye|ni|pension|insurance|social|medicare|loan|union|dues|deductions?)\b/;

const fieldNamed = vocabulary(HEADERS);

const rowSchema = v.object({ email: optional(email), employeeNumber: optional(text(40)), ...payslipFields });

/** Deductions lie between Gross and Net, and earnings on the other side of Gross. Failing that, names tell. */
const proposals = (table) => {
    const fields = fieldsOf(table.headers, fieldNamed);
    const [gross, net] = [fields.indexOf('gross'), fields.indexOf('net')];
    const names = table.headers.map(foldText);
    const isLine = names.map((name, column) => !NOT_A_LINE.test(name) && holdsNumbers(table, column));
    const byPlace = (column) => {
        const towardsNet = (column - gross) / (net - gross);
        return (towardsNet < 0 && 'earning') || (towardsNet < 1 && 'deduction') || null;
    };
    const byName = (column) => (DEDUCTION.test(names[column]) ? 'deduction' : 'earning');
    return (gross < 0 || net < 0 ? [byName] : [byPlace, byName]).map((roleOf) =>
        fields.map((field, column) => field ?? (isLine[column] ? roleOf(column) : null)),
    );
};

// Lines are listed from the first earning towards Net, whichever way the columns run.
const lineCellsOf = (cells) => {
    const roles = cells.map(({ role }) => role);
    const ordered = roles.indexOf('net') < roles.indexOf('gross') ? [...cells].reverse() : cells;
    return LINE_ROLES.flatMap((kind) => ordered.filter(({ role }) => role === kind));
};

const build = (cells) => {
    const fields = Object.fromEntries(cells.map(({ role, value }) => [role, value]));
    const listed = lineCellsOf(cells);
    const lines = listed.map(({ header, role, value }) => ({
        label: header,
        kind: role,
        amount: value,
    }));
    const checked = checkInput(rowSchema, { ...fields, currency: keyOf(fields.currency ?? ''), lines });
    const problems = checked.problems.length > 0 ? checked.problems : figureProblems(checked.value);
    if (!fields.email && !fields.employeeNumber) {
        problems.unshift({ code: 'imports.nobodyNamed' });
    }
    const paidLines = checked.value.lines.filter(({ amount }) => amount !== 0);
    return { value: { ...checked.value, lines: paidLines }, problems, listed };
};

export const payslipFormat = () => ({
    fieldNamed,
    options: [...Object.keys(HEADERS), ...LINE_ROLES].map((role) => ({ role })),
    proposals,
    typeOf: (role) => TYPES[role],
    repeatable: LINE_ROLES,
    needs: [['email', 'employeeNumber'], ['gross'], ['net']],
    asks: ['period', 'currency'],
    build,
});

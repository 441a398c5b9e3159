// A file of payslips: one row for each person, and a column for each earning and deduction.
import * as v from 'valibot';
import { checkInput, email, optional, text } from '../input.js';
import { LINE_KINDS, figureProblems, linesOfKind, payslipFields } from '../payslips/payslip.js';
import { showsOtherCurrency } from './cells.js';
import { keyOf } from './headers.js';
import { HEADERS, LINES, fieldNamed, proposals } from './payslipColumns.js';

const TYPES = { period: 'month', gross: 'number', net: 'number' };

const typeOf = (role) => (LINES[role] ? 'number' : TYPES[role]);

const CURRENCY_BY_SIGN = { '€': 'EUR', '£': 'GBP', '₹': 'INR' };

const rowSchema = v.object({ email: optional(email), employeeNumber: optional(text(40)), ...payslipFields });

// Lines are listed from the first earning towards Net, whichever way the columns run.
const lineCellsOf = (cells) => {
    const roles = cells.map(({ role }) => role);
    const ordered = roles.indexOf('net') < roles.indexOf('gross') ? [...cells].reverse() : cells;
    return LINE_KINDS.flatMap((kind) => ordered.filter(({ role }) => LINES[role]?.kind === kind));
};

const SUMS = {
    'payslips.gross': { kind: 'earning', code: 'imports.grossOfColumns' },
    'payslips.net': { kind: 'deduction', code: 'imports.netOfColumns' },
};

// A sum most often fails because of a column that does not belong in it, so its columns are named.
const namingColumns = (problem, lines) => {
    const { kind, code } = SUMS[problem.code] ?? {};
    const columns = linesOfKind(lines, kind)
        .map(({ label }) => label)
        .join(', ');
    return columns ? { ...problem, code, params: { ...problem.params, columns } } : problem;
};

const currencyProblems = (cells, currency) =>
    cells
        .filter(({ role, written }) => typeOf(role) === 'number' && showsOtherCurrency(written, currency))
        .slice(0, 1)
        .map(({ header, written }) => ({
            column: header,
            code: 'imports.otherCurrency',
            params: { value: written, currency },
        }));

const amountProblems = (payslip, cells) => [
    ...figureProblems(payslip).map((problem) => namingColumns(problem, payslip.lines)),
    ...currencyProblems(cells, payslip.currency),
];

const currencyIn = (cell = '') => keyOf(cell) || (CURRENCY_BY_SIGN[cell] ?? cell);

const build = (cells) => {
    const fields = Object.fromEntries(cells.map(({ role, value }) => [role, value]));
    const listed = lineCellsOf(cells);
    const lines = listed.map(({ header, role, value }) => ({
        label: header,
        kind: LINES[role].kind,
        amount: LINES[role].sign * value,
    }));
    const checked = checkInput(rowSchema, { ...fields, currency: currencyIn(fields.currency), lines });
    const problems = checked.problems.length > 0 ? checked.problems : amountProblems(checked.value, cells);
    if (!fields.email && !fields.employeeNumber) {
        problems.unshift({ code: 'imports.nobodyNamed' });
    }
    const paidLines = checked.value.lines.filter(({ amount }) => amount !== 0);
    return { value: { ...checked.value, lines: paidLines }, problems, listed };
};

export const payslipFormat = () => ({
    fieldNamed,
    options: Object.keys({ ...HEADERS, ...LINES }).map((role) => ({ role })),
    proposals,
    typeOf,
    slotOf: ({ role, index }) => (LINES[role] ? index : role),
    needs: [['email', 'employeeNumber'], ['gross'], ['net']],
    asks: ['period', 'currency'],
    build,
});

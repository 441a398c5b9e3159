// A file of payslips: one row for each person, and a column for each earning and deduction.
import * as v from 'valibot';
import { checkInput, email, optional, text } from '../input.js';
import { LINE_KINDS, figureProblems, linesOfKind, payslipFields } from '../payslip.js';
import { foldText } from '../search.js';
import { showsOtherCurrency } from './cells.js';
import { fieldsOf, keyOf, vocabulary } from './headers.js';
import { IDENTITY_HEADERS } from './identity.js';
import { holdsNumbers } from './table.js';

const HEADERS = {
    ...IDENTITY_HEADERS,
    period: 'period, pay period, month, pay month, payroll month',
    currency: 'currency, currency code, ccy',
    gross: 'gross, gross pay, total gross, total gross pay, gross earnings, total earnings, gross salary',
    net: 'net, net pay, total net pay, net payable, net amount, net salary, take home, take home pay',
};

const LINES = {
    earning: { kind: 'earning', sign: 1 },
    deduction: { kind: 'deduction', sign: 1 },
    negativeDeduction: { kind: 'deduction', sign: -1 },
};

const TYPES = { period: 'month', gross: 'number', net: 'number' };

const typeOf = (role) => (LINES[role] ? 'number' : TYPES[role]);

const CURRENCY_BY_SIGN = { '€': 'EUR', '£': 'GBP', '₹': 'INR' };

const anyOf = (words) => new RegExp(`\\b(${words.split(/,\s+/).join('|')})\\b`);

const NOT_PAY = anyOf(`hours, days, rate, code, number, no, id, year, ytd, date, name, department, age, grade,
    fte, cost cent(re|er), bank account, employer'?s?, ers?, annual salary, ctc,
    (taxable|pensionable|niable) (pay|gross|income|earnings|wages)`);
const SURELY_PAY = anyOf('bonus, allowance, out of hours');
const DEDUCTION = anyOf(
    'tax, paye, ni, pf, tds, pension, insurance, social, medicare, loan, union, dues, deductions?',
);
const TOTAL = /^total\b|\btotal$/;

const fieldNamed = vocabulary(HEADERS);

const rowSchema = v.object({ email: optional(email), employeeNumber: optional(text(40)), ...payslipFields });

/** Deductions lie between Gross and Net, and earnings on the other side of Gross. Failing that, names tell. */
const proposals = (table) => {
    const fields = fieldsOf(table, fieldNamed);
    const [gross, net] = [fields.indexOf('gross'), fields.indexOf('net')];
    const names = table.headers.map(foldText);
    const isAmount = names.map(
        (name, column) =>
            name && (SURELY_PAY.test(name) || !NOT_PAY.test(name)) && holdsNumbers(table, column),
    );
    const byPlace = (column) => {
        const towardsNet = (column - gross) / (net - gross);
        return (towardsNet < 0 && 'earning') || (towardsNet < 1 && 'deduction') || null;
    };
    const byName = (column) => (DEDUCTION.test(names[column]) ? 'deduction' : 'earning');
    // "Total deductions" is a line only in a file that does not list them.
    const unlessTotal = (role, column, roles) =>
        LINES[role] && TOTAL.test(names[column]) && roles.indexOf(role) !== roles.lastIndexOf(role)
            ? null
            : role;
    return (gross < 0 || net < 0 ? [byName] : [byPlace, byName])
        .map((roleOf) =>
            fields
                .map((field, column) => field ?? (isAmount[column] ? roleOf(column) : null))
                .map(unlessTotal),
        )
        .flatMap((roles) => [
            roles,
            roles.map((role) => (role === 'deduction' ? 'negativeDeduction' : role)),
        ]);
};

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

const amountProblems = (payslip, cells) => {
    const { currency, lines } = payslip;
    const foreign = cells.find(
        ({ role, written }) => typeOf(role) === 'number' && showsOtherCurrency(written, currency),
    );
    return [
        ...figureProblems(payslip).map((problem) => namingColumns(problem, lines)),
        ...(foreign
            ? [
                  {
                      column: foreign.header,
                      code: 'imports.otherCurrency',
                      params: { value: foreign.written, currency },
                  },
              ]
            : []),
    ];
};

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

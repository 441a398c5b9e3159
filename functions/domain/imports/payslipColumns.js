// Proposing what each column of a payslip file holds.
import { foldText } from '../search.js';
import { fieldsOf, vocabulary } from './headers.js';
import { IDENTITY_HEADERS } from './identity.js';
import { holdsNumbers } from './table.js';

export const HEADERS = {
    ...IDENTITY_HEADERS,
    period: 'period, pay period, month, pay month, payroll month',
    currency: 'currency, currency code, ccy',
    gross: 'gross, gross pay, total gross, total gross pay, gross earnings, total earnings, gross salary',
    net: 'net, net pay, total net pay, net payable, net amount, net salary, take home, take home pay',
};

/** The roles that make a payslip's lines. Some payroll systems write deductions with a minus. */
export const LINES = {
    earning: { kind: 'earning', sign: 1 },
    deduction: { kind: 'deduction', sign: 1 },
    negativeDeduction: { kind: 'deduction', sign: -1 },
};

const anyOf = (words) => new RegExp(`\\b(${words.split(/,\s+/).join('|')})\\b`);

const NOT_PAY = anyOf(`hours, days, rate, code, number, no, id, year, ytd, date, name, department, age, grade,
    fte, cost cent(re|er), bank account, employer'?s?, ers?, annual salary, ctc,
    (taxable|pensionable|niable) (pay|gross|income|earnings|wages)`);
const SURELY_PAY = anyOf('bonus, allowance, out of hours');
const DEDUCTION = anyOf(
    'tax, paye, ni, pf, tds, pension, insurance, social, medicare, loan, union, dues, deductions?',
);
const TOTAL = /^total\b|\btotal$/;

export const fieldNamed = vocabulary(HEADERS);

/** Deductions lie between Gross and Net, and earnings on the other side of Gross. Failing that, names tell. */
export const proposals = (table) => {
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

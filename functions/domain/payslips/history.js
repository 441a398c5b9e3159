// A payslip beside the earlier ones. Amounts in different currencies are never added or compared.
import { addMonths, yearOf } from '../days.js';
import { foldText } from '../search.js';
import { minus, sumOf } from './money.js';
import { isLive, totalOf } from './payslip.js';

const comparableTo = (payslip, payslips) =>
    payslips.filter((other) => isLive(other) && other.currency === payslip.currency);

/** The calendar year's totals, up to and including this payslip. */
export const yearToDate = (payslip, payslips) => {
    const counted = comparableTo(payslip, payslips).filter(
        ({ period }) => yearOf(period) === yearOf(payslip.period) && period <= payslip.period,
    );
    return {
        count: counted.length,
        gross: sumOf(counted.map(({ gross }) => gross)),
        deductions: sumOf(counted.map(({ lines }) => totalOf(lines, 'deduction'))),
        net: sumOf(counted.map(({ net }) => net)),
    };
};

const changedLines = (before, after) => {
    const changes = new Map();
    const reversed = before.map((line) => ({ ...line, amount: -line.amount }));
    for (const line of [...after, ...reversed]) {
        const key = `${line.kind} ${foldText(line.label)}`;
        const change = changes.get(key) ?? { ...line, amount: 0 };
        changes.set(key, { ...change, amount: sumOf([change.amount, line.amount]) });
    }
    return [...changes.values()].filter(({ amount }) => amount !== 0);
};

/** By how much gross, net and each line moved since the month before, or null without that month's payslip. */
export const changesSinceMonthBefore = (payslip, payslips) => {
    const period = addMonths(payslip.period, -1);
    const before = comparableTo(payslip, payslips).find((other) => other.period === period);
    if (!before) {
        return null;
    }
    return {
        period,
        gross: minus(payslip.gross, before.gross),
        net: minus(payslip.net, before.net),
        lines: changedLines(before.lines, payslip.lines),
    };
};

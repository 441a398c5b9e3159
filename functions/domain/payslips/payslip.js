// What a payslip holds, and when its figures add up.
import * as v from 'valibot';
import { id, list, month, optional, safeInteger, text } from '../input.js';
import { amount, currency, decimalsOf, fitsCurrency, isWithinOneHundredth, minus, sumOf } from './money.js';

export const MOST_LINES = 100;

export const LINE_KINDS = ['earning', 'deduction'];

const line = v.object({ label: text(60), kind: v.picklist(LINE_KINDS), amount });

const count = v.pipe(safeInteger, v.minValue(0));

export const reason = text(300);

export const payslipFields = {
    period: month,
    currency,
    gross: v.pipe(amount, v.minValue(0)),
    net: amount,
    lines: list(line, MOST_LINES),
};

export const draftInput = v.object({ id, employeeId: id, ...payslipFields, reason: optional(reason) });

export const discardInput = v.object({ period: month, employeeId: id });

/** `version` is that of the totals which HR reviewed. */
export const reviewedInput = v.object({ period: month, version: count });

export const withdrawalInput = v.object({ period: month, employeeId: id, correction: count, reason });

export const linesOfKind = (lines, kind) => lines.filter((each) => each.kind === kind);

export const totalOf = (lines, kind) => sumOf(linesOfKind(lines, kind).map((each) => each.amount));

const problem = (field, name, params) => ({ field, code: `payslips.${name}`, params });

/** Gives a `{ field, code, params }` for each figure that is finer than its currency or does not add up. */
export const figureProblems = ({ currency: code, gross, net, lines }) => {
    const tooFine = [
        ...lines.map((each, index) => [`lines.${index}.amount`, each.amount]),
        ['gross', gross],
        ['net', net],
    ].filter(([, value]) => !fitsCurrency(value, code));
    if (tooFine.length > 0) {
        return tooFine.map(([field]) => problem(field, 'decimals', { code, count: decimalsOf(code) }));
    }
    const earned = linesOfKind(lines, 'earning').length > 0 ? totalOf(lines, 'earning') : gross;
    const left = minus(gross, totalOf(lines, 'deduction'));
    return [
        !isWithinOneHundredth(gross, earned) && problem('gross', 'gross', { expected: earned }),
        !isWithinOneHundredth(net, left) && problem('net', 'net', { expected: left }),
    ].filter(Boolean);
};

// The order of lines is that of a file's columns, and means nothing.
const spell = ({ currency: code, gross, net, lines }) =>
    JSON.stringify([code, gross, net, lines.map((each) => [each.kind, each.label, each.amount]).sort()]);

export const hasSameFigures = (a, b) => spell(a) === spell(b);

export const isLive = (payslip) => payslip?.status === 'published';

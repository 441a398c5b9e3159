// A month's payroll: HR's drafts with their running totals, and who has been issued a payslip.
// Figures leave these documents as they are published, and from then on only their owner can read them.
import { sumOf } from '../domain/payslips/money.js';
import { totalOf } from '../domain/payslips/payslip.js';
import { foldText } from '../domain/search.js';

const EMPTY = { version: 0, draftCount: 0, publishedCount: 0, totals: {}, lastCurrency: null };

export const payrollRefs = (org, period) => ({
    summary: org.doc('payroll', period),
    draft: (employeeId) => org.doc('payroll', period, 'drafts', employeeId),
    issued: (employeeId) => org.doc('payroll', period, 'issued', employeeId),
    // The id allows one payslip for a person and period, and outlasts its corrections.
    payslip: (employeeId) => org.employee(employeeId, 'payslips', `${period}-${employeeId}`),
});

export const newDraft = ({ draftId, employee, period, currency, gross, net, lines, reason }) => ({
    draftId,
    employeeId: employee.id,
    fullName: employee.fullName,
    sortName: foldText(employee.fullName),
    period,
    currency,
    gross,
    net,
    lines,
    reason,
});

const tally = (totals, { currency, gross, net, lines }, sign) => {
    const added = { count: 1, gross, deductions: totalOf(lines, 'deduction'), net };
    totals[currency] = Object.fromEntries(
        Object.entries(added).map(([name, value]) => [
            name,
            sumOf([totals[currency]?.[name] ?? 0, sign * value]),
        ]),
    );
    if (totals[currency].count === 0) {
        delete totals[currency];
    }
};

/**
 * Stores each `{ before, after }` draft of a month, where either may be null, with the `summary` as read
 * in this transaction. That raises its version, unless `fields` says otherwise.
 */
export const writeDrafts = ({ tx, org, now }, { period, summary, changes, fields }) => {
    const refs = payrollRefs(org, period);
    const { id, ...next } = structuredClone(summary ?? EMPTY);
    for (const { before, after } of changes) {
        if (before) {
            tally(next.totals, before, -1);
        }
        if (after) {
            tally(next.totals, after, 1);
            next.lastCurrency = after.currency;
            tx.set(refs.draft(after.employeeId), after);
        } else {
            tx.delete(refs.draft(before.employeeId));
        }
    }
    const draftCount = sumOf(Object.values(next.totals).map(({ count }) => count));
    tx.set(refs.summary, {
        ...next,
        period,
        draftCount,
        version: next.version + 1,
        updatedAt: now,
        ...fields,
    });
};

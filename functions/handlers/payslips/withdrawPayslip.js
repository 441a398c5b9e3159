// Withdrawing a payslip. Its figures are erased, because they may have been someone else's.
import { isLive, withdrawalInput } from '../../domain/payslips/payslip.js';
import { found, refuse } from '../../domain/refusal.js';
import { HR } from '../../domain/roles.js';
import { payrollRefs } from '../../lib/payroll.js';
import { announcePayslip } from './records.js';

export const withdrawPayslip = {
    access: HR,
    input: withdrawalInput,
    reads: ({ org, input: { period, employeeId } }) => {
        const refs = payrollRefs(org, period);
        return { summary: refs.summary, issued: refs.issued(employeeId) };
    },
    run: (context) => {
        const { tx, org, input, docs, now } = context;
        const { period, employeeId, correction, reason } = input;
        const issued = found(docs.issued);
        if (issued.correction !== correction) {
            refuse('payslips.correctedSince');
        }
        if (!isLive(issued)) {
            return;
        }
        const refs = payrollRefs(org, period);
        const standing = { status: 'withdrawn', publishedAt: issued.publishedAt, withdrawnAt: now };
        tx.set(refs.payslip(employeeId), { ...input, ...standing });
        tx.update(refs.issued(employeeId), standing);
        tx.update(refs.summary, { publishedCount: docs.summary.publishedCount - 1 });
        announcePayslip(context, 'withdrawn', { ...issued, reason });
    },
};

// One person's draft payslip, which only HR sees.
import {
    discardInput,
    draftInput,
    figureProblems,
    hasSameFigures,
    isLive,
} from '../../domain/payslips/payslip.js';
import { found, refuse } from '../../domain/refusal.js';
import { HR } from '../../domain/roles.js';
import { newDraft, payrollRefs, writeDrafts } from '../../lib/payroll.js';
import { auditPayslip } from './records.js';

export const savePayslipDraft = {
    access: HR,
    input: draftInput,
    reads: ({ org, input: { period, employeeId } }) => {
        const refs = payrollRefs(org, period);
        return {
            employee: org.employee(employeeId),
            summary: refs.summary,
            before: refs.draft(employeeId),
            issued: refs.issued(employeeId),
        };
    },
    run: (context) => {
        const { input, docs } = context;
        const { summary, before, issued } = docs;
        const employee = found(docs.employee, 'employeeId');
        const [problem] = figureProblems(input);
        if (problem) {
            refuse(problem.code, problem.field, problem.params);
        }
        if (issued?.draftId === input.id) {
            refuse('payslips.publishedSince');
        }
        if (before?.draftId === input.id && hasSameFigures(before, input) && before.reason === input.reason) {
            return;
        }
        if (before && before.draftId !== input.id) {
            refuse('payslips.draftExists', 'employeeId');
        }
        if (isLive(issued) && !input.reason) {
            refuse('payslips.reasonNeeded', 'reason');
        }
        const after = newDraft({ ...input, draftId: input.id, employee });
        writeDrafts(context, { period: input.period, summary, changes: [{ before, after }] });
        auditPayslip(context, 'drafted', after);
    },
};

export const discardPayslipDraft = {
    access: HR,
    input: discardInput,
    reads: ({ org, input: { period, employeeId } }) => {
        const refs = payrollRefs(org, period);
        return { summary: refs.summary, before: refs.draft(employeeId) };
    },
    run: (context) => {
        const { summary, before } = context.docs;
        if (before) {
            writeDrafts(context, { period: before.period, summary, changes: [{ before, after: null }] });
            auditPayslip(context, 'discarded', before);
        }
    },
};

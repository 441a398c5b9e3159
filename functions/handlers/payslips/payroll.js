// Publishing or discarding a month's drafts. Each call takes one batch in one transaction and answers
// how many are left, so a run that stops anywhere is finished by calling again.
import { isLive, reviewedInput } from '../../domain/payslips/payslip.js';
import { found, refuse } from '../../domain/refusal.js';
import { HR } from '../../domain/roles.js';
import { payrollEntries } from '../../domain/sources/payslips.js';
import { payrollRefs, writeDrafts } from '../../lib/payroll.js';
import { readEach, readList } from '../../lib/store.js';
import { announcePayslip, auditPayslip } from './records.js';

const DRAFTS_PER_CALL = 100;

/** `settle(context, drafts)` gives the number of people who now have a payslip and had none. */
const clearingDrafts = (settle) => ({
    access: HR,
    input: reviewedInput,
    reads: ({ org, input }) => ({ summary: payrollRefs(org, input.period).summary }),
    run: async (context) => {
        const { tx, org, input, docs } = context;
        const { period, version } = input;
        const summary = found(docs.summary);
        if (summary.version !== version) {
            refuse('payslips.draftsChanged');
        }
        const source = payrollEntries({ orgId: org.id, period, list: 'drafts', limit: DRAFTS_PER_CALL });
        const drafts = await readList(tx, source);
        if (drafts.length > 0) {
            const publishedCount = summary.publishedCount + (await settle(context, drafts));
            const changes = drafts.map((before) => ({ before, after: null }));
            writeDrafts(context, { period, summary, changes, fields: { version, publishedCount } });
        }
        return { remaining: summary.draftCount - drafts.length };
    },
});

const publish = (context, draft, earlier) => {
    const { tx, org, now } = context;
    const { id, draftId, currency, gross, net, lines, reason, ...entry } = draft;
    const { employeeId, period } = entry;
    const refs = payrollRefs(org, period);
    const standing = {
        status: 'published',
        correction: earlier ? earlier.correction + 1 : 0,
        publishedAt: now,
    };
    const payslip = {
        ...standing,
        draftId,
        employeeId,
        period,
        currency,
        gross,
        net,
        lines,
        // A draft that replaces a withdrawn payslip needs no reason, and then keeps the withdrawal's.
        reason: earlier ? (reason ?? earlier.reason) : null,
    };
    tx.set(refs.payslip(employeeId), payslip);
    tx.set(refs.issued(employeeId), { ...entry, ...standing });
    announcePayslip(context, earlier ? 'corrected' : 'published', { ...entry, reason: payslip.reason });
};

export const publishPayroll = clearingDrafts(async (context, drafts) => {
    const refs = payrollRefs(context.org, context.input.period);
    const earlier = await readEach(
        context.tx,
        drafts.map(({ employeeId }) => refs.payslip(employeeId)),
    );
    drafts.forEach((draft, index) => publish(context, draft, earlier[index]));
    return earlier.filter((payslip) => !isLive(payslip)).length;
});

export const discardPayroll = clearingDrafts((context, drafts) => {
    drafts.forEach((draft) => auditPayslip(context, 'discarded', draft));
    return 0;
});

// Publishing or discarding a month's drafts. Each call takes one batch in one transaction and answers
// how many are left, so a run that stops anywhere is finished by calling again.
import { hasSameFigures, isLive, reviewedInput } from '../../domain/payslips/payslip.js';
import { found, refuse } from '../../domain/refusal.js';
import { HR } from '../../domain/roles.js';
import { payrollEntries } from '../../domain/sources/payslips.js';
import { payrollRefs, writeDrafts } from '../../lib/payroll.js';
import { readEach, readList, readNamed } from '../../lib/store.js';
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

const publish = (context, draft, issued, earlier) => {
    const { tx, org, now } = context;
    const { id, currency, gross, net, lines, reason: given, ...entry } = draft;
    const { employeeId, period } = entry;
    const refs = payrollRefs(org, period);
    const standing = {
        status: 'published',
        correction: issued ? issued.correction + 1 : 0,
        publishedAt: now,
    };
    // A draft that replaces a withdrawn payslip needs no reason, and then keeps the withdrawal's.
    const reason = issued ? (given ?? earlier.reason) : null;
    tx.set(refs.issued(employeeId), { ...entry, ...standing });
    if (isLive(earlier) && hasSameFigures(earlier, draft)) {
        // Its owner is left alone. HR sees a correction like any other, or it could confirm a guess at the figures.
        auditPayslip(context, 'corrected', { ...entry, reason });
        return;
    }
    tx.set(refs.payslip(employeeId), {
        ...standing,
        employeeId,
        period,
        currency,
        gross,
        net,
        lines,
        reason,
    });
    announcePayslip(context, issued ? 'corrected' : 'published', { ...entry, reason });
};

export const publishPayroll = clearingDrafts(async (context, drafts) => {
    const { tx, org, input } = context;
    const refs = payrollRefs(org, input.period);
    const issued = await readEach(
        tx,
        drafts.map(({ id }) => refs.issued(id)),
    );
    const earlier = await readNamed(
        tx,
        Object.fromEntries(issued.filter(Boolean).map(({ id }) => [id, refs.payslip(id)])),
    );
    drafts.forEach((draft, index) => publish(context, draft, issued[index], earlier[draft.id]));
    return issued.filter((entry) => !isLive(entry)).length;
});

export const discardPayroll = clearingDrafts((context, drafts) => {
    drafts.forEach((draft) => auditPayslip(context, 'discarded', draft));
    return 0;
});

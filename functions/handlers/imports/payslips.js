// Importing payslips. They become drafts, which HR then reviews and publishes.
import { effectOf, withEmployees } from '../../domain/imports/payslipPlan.js';
import { refuse } from '../../domain/refusal.js';
import { db } from '../../lib/admin.js';
import { newDraft, payrollRefs, writeDrafts } from '../../lib/payroll.js';
import { readEach, readOne } from '../../lib/store.js';
import { batchesOf, readEveryEmployee, readInChunks } from './bulk.js';

/** Gives each row's effect, and the draft that it would replace. */
const readEffects = async (reader, org, rows) => {
    const stored = await readEach(
        reader,
        rows.flatMap(({ period, employee }) => {
            const refs = payrollRefs(org, period);
            return [refs.draft(employee.id), refs.issued(employee.id)];
        }),
    );
    return rows.map((values) => {
        const [draft, issued] = stored.splice(0, 2);
        return { values, draft, ...effectOf(values, { draft, issued }) };
    });
};

export const planPayslipImport = async ({ org, input }, fileRows) => {
    const employees = await readEveryEmployee(org, ['email', 'employeeNumber', 'fullName']);
    const { rows, problems } = withEmployees(fileRows, employees);
    const { reason } = input.answers;
    const effects = await readInChunks(
        rows.map((row) => ({ ...row, reason })),
        (chunk) => readEffects(db, org, chunk),
    );
    const countOf = (flag) => effects.filter((effect) => effect[flag]).length;
    const publishedCount = countOf('isPublished');
    const periods = [...new Set(rows.map(({ period }) => period))].sort();
    const changes = effects
        .filter(({ outcome }) => outcome !== 'unchanged')
        .map(({ values, corrects }) => ({ ...values, reason: corrects ? reason : null }));
    return {
        entries: effects.map(
            ({ values: { row, employee, currency, net }, outcome, corrects, isSkipped }) => ({
                row,
                fullName: employee.fullName,
                currency,
                net,
                outcome,
                corrects,
                isSkipped,
            }),
        ),
        problems,
        questions: publishedCount > 0 ? { reason: { count: publishedCount, isOptional: true } } : {},
        extras: { periods, correctionCount: countOf('corrects'), skippedCount: countOf('isSkipped') },
        batches: periods.flatMap((period) =>
            batchesOf(
                'saveDrafts',
                changes.filter((change) => change.period === period),
            ),
        ),
    };
};

/** The rows of a batch share their period. */
export const saveDrafts = async (context, rows) => {
    const { tx, org, docs } = context;
    const [{ period }] = rows;
    const [summary, effects] = await Promise.all([
        readOne(tx, payrollRefs(org, period).summary),
        readEffects(tx, org, rows),
    ]);
    if (effects.some(({ isSkipped }) => isSkipped)) {
        refuse('imports.outdated');
    }
    const changes = effects
        .filter(({ outcome }) => outcome !== 'unchanged')
        .map(({ values, draft }) => ({
            before: draft,
            after: newDraft({ ...values, draftId: docs.job.importId }),
        }));
    writeDrafts(context, { period, summary, changes });
};

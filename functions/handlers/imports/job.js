// Carrying out an import. Confirming stores its work as batches, and each later call applies one batch
// and moves past it in the same transaction. So an import that stops anywhere goes on from there.
import { gunzipSync, gzipSync } from 'node:zlib';
import { HOUR } from '../../domain/days.js';
import { continueInput, startInput } from '../../domain/imports/request.js';
import { refuse } from '../../domain/refusal.js';
import { HR } from '../../domain/roles.js';
import { db } from '../../lib/admin.js';
import { audit } from '../../lib/audit.js';
import { readOne } from '../../lib/store.js';
import { addDepartments, addLeaveTypes, savePeople } from './applyEmployees.js';
import { sendInvitations } from './invitations.js';
import { saveDrafts } from './payslips.js';
import { planImport, takingAFile } from './plan.js';

// A step may give fields to store with the import's progress.
const STEPS = { addDepartments, addLeaveTypes, savePeople, sendInvitations, saveDrafts };

const jobRefOf = (org, kind) => org.doc('imports', kind);

// Batches are numbered down to 1, so the next is the one whose number is `remaining`.
const batchRef = (org, kind, number) => org.doc('imports', kind, 'batches', String(number));

/** Replaces any unfinished import of its kind. Rows that the earlier one stored count as unchanged. */
export const startImport = {
    ...takingAFile,
    input: startInput,
    limit: { count: 30, per: HOUR },
    run: async (context) => {
        const { org, input, docs, now } = context;
        const { id, kind, file } = input;
        const { preview, batches } = await planImport(context);
        return db.runTransaction(async (tx) => {
            const earlier = await readOne(tx, jobRefOf(org, kind));
            if (earlier?.importId === id) {
                return earlier;
            }
            if (!preview.isSound) {
                refuse('imports.hasProblems');
            }
            const counts = {
                new: preview.new.count,
                changed: preview.changed.count,
                unchanged: preview.unchanged.count,
            };
            const job = {
                importId: id,
                fileName: file.name,
                startedAt: now,
                counts,
                extras: preview.extras,
                batchCount: batches.length,
                remaining: batches.length,
                sentCount: 0,
                unsentCount: 0,
                // An unfinished import never showed HR its unconfirmed invitations, so they carry over.
                unconfirmed: earlier?.remaining > 0 ? earlier.unconfirmed : [],
                plannedRevision: docs.headcount.revision,
            };
            // Compressed, the largest file's batches fit in one transaction.
            batches.forEach(({ step, items }, index) =>
                tx.set(batchRef(org, kind, batches.length - index), {
                    step,
                    rows: gzipSync(JSON.stringify(items)),
                }),
            );
            for (let number = batches.length + 1; number <= earlier?.remaining; number++) {
                tx.delete(batchRef(org, kind, number));
            }
            tx.set(jobRefOf(org, kind), job);
            if (batches.length > 0) {
                audit({ ...context, tx }, { kind: `imports.${kind}`, label: file.name });
            }
            return job;
        });
    },
};

export const continueImport = {
    access: HR,
    input: continueInput,
    reads: ({ org, input }) => ({ ...takingAFile.reads({ org }), job: jobRefOf(org, input.kind) }),
    run: async (context) => {
        const { tx, org, input, docs } = context;
        const { job } = docs;
        if (job?.importId !== input.id) {
            refuse('imports.replaced');
        }
        if (job.remaining === 0) {
            return { remaining: 0 };
        }
        const [jobRef, ref] = [jobRefOf(org, input.kind), batchRef(org, input.kind, job.remaining)];
        const { step, rows } = await readOne(tx, ref);
        const learned = await STEPS[step]({ ...context, jobRef }, JSON.parse(gunzipSync(rows)));
        const progress = { ...learned, remaining: job.remaining - 1 };
        tx.update(jobRef, progress);
        tx.delete(ref);
        return { remaining: progress.remaining };
    },
};

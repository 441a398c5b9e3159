// The audit log. Entries hold no pay figures, secrets or chat.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

const valuesOf = (record, fields) =>
    record && Object.fromEntries(fields.map((field) => [field, record[field] ?? null]));

const changedFields = (before, after) =>
    Object.keys({ ...before, ...after }).filter(
        (field) => !isDeepStrictEqual(before?.[field] ?? null, after?.[field] ?? null),
    );

/**
 * Adds an entry to the context's transaction, keeping only the fields that changed.
 * `kind` is `topic.verb`, `subject` is the employee whose record it is, if any, and `label` names the thing changed.
 * A request is told from others like it by its `span`, the days `{ from, to }`.
 * The subject may read the entry, unless it `isForHrOnly`.
 */
export const audit = (
    { tx, org, me, now },
    {
        kind,
        subject = null,
        label = null,
        span = null,
        before = null,
        after = null,
        reason = null,
        isForHrOnly,
    },
) => {
    const fields = changedFields(before, after);
    tx.create(org.doc('audit', randomUUID()), {
        kind,
        topic: kind.split('.')[0],
        at: now,
        actorId: me.id,
        actorName: me.fullName,
        subjectId: subject && !isForHrOnly ? subject.id : null,
        subjectName: subject?.fullName ?? null,
        personIds: [...new Set([me.id, subject?.id ?? me.id])],
        label,
        span,
        before: valuesOf(before, fields),
        after: valuesOf(after, fields),
        reason,
    });
};

// What the approvals' actions take.
import * as v from 'valibot';
import { day, id, list, optional, safeInteger, text } from '../input.js';

export const MOST_AT_ONCE = 50;

export const decisionInput = v.pipe(
    v.object({ id, status: v.picklist(['approved', 'rejected']), comment: optional(text(500)) }),
    v.forward(
        v.check(({ status, comment }) => status === 'approved' || comment !== null, 'approvals.needsComment'),
        ['comment'],
    ),
);

export const severalInput = v.object({ ids: v.pipe(list(id, MOST_AT_ONCE), v.nonEmpty()) });

export const reassignmentInput = v.object({ id, assigneeId: optional(id) });

export const standInInput = v.pipe(
    v.object({ standInId: id, from: day, to: day }),
    v.forward(
        v.check(({ from, to }) => from <= to, 'approvals.endsBeforeStart'),
        ['to'],
    ),
);

export const inboxInput = v.object({
    view: v.picklist(['pending', 'history', 'everyone']),
    kind: optional(id),
    after: optional(v.strictTuple([safeInteger, id])),
});

export const approversInput = v.object({ id: optional(id) });

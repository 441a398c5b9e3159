// The step that invites imported people. Each is marked as invited in the transaction and mailed straight
// after it, so no retry can mail anyone twice. All that is slow or repeatable happens before the mark.
import { FieldValue } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { db } from '../../lib/admin.js';
import { awaitsMail, mailPasswordLink, prepareAccount } from '../../lib/invitations.js';
import { readEach } from '../../lib/store.js';

/** Whoever's mail was refused is marked as waiting again, for the next import or for HR to invite. */
const mailAll = async ({ org, jobRef }, people) => {
    const results = await Promise.allSettled(people.map(({ email }) => mailPasswordLink(email)));
    const unsent = people.filter((_, index) => results[index].status === 'rejected');
    if (unsent.length > 0) {
        logError(results.find(({ reason }) => reason).reason);
        const batch = db.batch();
        unsent.forEach(({ id }) => batch.update(org.employee(id), { invitedAt: null }));
        await batch.update(jobRef, { unsentCount: FieldValue.increment(unsent.length) }).commit();
    }
};

export const sendInvitations = async (context, employeeIds) => {
    const { tx, org, now, afterCommit } = context;
    const refs = employeeIds.map((id) => org.employee(id));
    const people = (await readEach(tx, refs)).filter((employee) => employee && awaitsMail(employee));
    await Promise.all(people.map(({ email }) => prepareAccount(email)));
    people.forEach(({ id }) => tx.update(org.employee(id), { invitedAt: now }));
    afterCommit(() => mailAll(context, people));
};

// The step that invites imported people. Each is marked as invited in the transaction and mailed straight
// after it, so no retry can mail anyone twice. All that is slow or repeatable happens before the mark.
import { FieldValue } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { db } from '../../lib/admin.js';
import { awaitsMail, mailPasswordLink, prepareAccount } from '../../lib/invitations.js';
import { readEach } from '../../lib/store.js';

/** Gives the people for whose address the task succeeded, so that one bad address stops nobody else. */
const tryForEach = async (people, task) => {
    const attempt = (person) => task(person.email).then(() => person, logError);
    return (await Promise.all(people.map(attempt))).filter(Boolean);
};

/** They wait again, for the next import or for HR to invite them. */
const markUnsent = ({ org, jobRef }, people) => {
    const batch = db.batch();
    people.forEach(({ id }) => batch.update(org.employee(id), { invitedAt: null }));
    return batch.update(jobRef, { unsentCount: FieldValue.increment(people.length) }).commit();
};

export const sendInvitations = async (context, employeeIds) => {
    const { tx, org, now, afterCommit } = context;
    const refs = employeeIds.map((id) => org.employee(id));
    const waiting = (await readEach(tx, refs)).filter((employee) => employee && awaitsMail(employee));
    const prepared = await tryForEach(waiting, prepareAccount);
    prepared.forEach(({ id }) => tx.update(org.employee(id), { invitedAt: now }));
    afterCommit(async () => {
        const mailed = await tryForEach(prepared, mailPasswordLink);
        const unsent = waiting.filter((person) => !mailed.includes(person));
        if (unsent.length > 0) {
            await markUnsent(context, unsent);
        }
    });
};

// The step that invites imported people. Each is marked as invited in the transaction and mailed straight
// after it, so no retry can mail anyone twice. All that is slow or repeatable happens before the mark.
// They are listed as unconfirmed until their mails have gone, so HR is told if the server stops in between.
import { FieldValue } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { prepareAccount } from '../../lib/accounts.js';
import { db } from '../../lib/admin.js';
import { awaitsMail, mailPasswordLink } from '../../lib/invitations.js';
import { readEach } from '../../lib/store.js';

/** Gives the people for whose address the task succeeded, so that one bad address stops nobody else. */
const tryForEach = async (people, task) => {
    const attempt = (person) => task(person.email).then(() => person, logError);
    return (await Promise.all(people.map(attempt))).filter(Boolean);
};

const entriesFor = (people) => people.map(({ id, fullName }) => ({ id, fullName }));

/** The `unsent` wait again, for the next import or for HR to invite them. */
const recordResult = ({ org, jobRef }, waiting, unsent) => {
    const batch = db.batch();
    unsent.forEach(({ id }) => batch.update(org.employee(id), { invitedAt: null }));
    batch.update(jobRef, {
        unconfirmed: FieldValue.arrayRemove(...entriesFor(waiting)),
        sentCount: FieldValue.increment(waiting.length - unsent.length),
        unsentCount: FieldValue.increment(unsent.length),
    });
    return batch.commit();
};

export const sendInvitations = async (context, employeeIds) => {
    const { tx, org, now, jobRef, afterCommit } = context;
    const refs = employeeIds.map((id) => org.employee(id));
    const waiting = (await readEach(tx, refs)).filter((employee) => employee && awaitsMail(employee));
    if (waiting.length === 0) {
        return;
    }
    const prepared = await tryForEach(waiting, prepareAccount);
    prepared.forEach(({ id }) => tx.update(org.employee(id), { invitedAt: now }));
    tx.update(jobRef, { unconfirmed: FieldValue.arrayUnion(...entriesFor(waiting)) });
    afterCommit(async () => {
        const mailed = await tryForEach(prepared, mailPasswordLink);
        const unsent = waiting.filter((person) => !mailed.includes(person));
        await recordResult(context, waiting, unsent);
    });
};

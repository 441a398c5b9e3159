// Inviting an employee, for the first time or again. The mail goes to the stored address and no other.
import { error as logError } from 'firebase-functions/logger';
import { MINUTE } from '../../domain/days.js';
import { idInput } from '../../domain/input.js';
import { found, refuse } from '../../domain/refusal.js';
import { sessionRoleOf } from '../../domain/roles.js';
import { findAccountAt, isBoundHere, restoreAccount } from '../../lib/accounts.js';
import { audit } from '../../lib/audit.js';
import { awaitsMail, sendInvitation } from '../../lib/invitations.js';
import { endSessions, readLiveSessions } from '../../lib/sessions.js';
import { changeEmployees } from './changeEmployees.js';
import { demandNotDisabled } from './checks.js';
import { employeeAction } from './employeeAction.js';

export const refuseFailedMail = (error) => {
    logError(error);
    refuse('people.mailFailed');
};

/** A mail that fails does not undo the change: the employee's page shows it as not sent. */
export const inviteIfDue = (context, employee) => {
    if (awaitsMail(employee)) {
        context.afterCommit(() => sendInvitation(context, employee).catch(logError));
    }
};

const mailAgain = (context, employee) => sendInvitation(context, employee).catch(refuseFailedMail);

const remind = (context, employee) => {
    audit(context, { kind: 'people.reinvited', subject: employee });
    context.afterCommit(() => mailAgain(context, employee));
};

const restore = async (context, employee, holder) => {
    endSessions(context, await readLiveSessions(context, employee.id));
    audit(context, { kind: 'people.accountRestored', subject: employee });
    context.afterCommit(() => restoreAccount(employee, holder).then(() => mailAgain(context, employee)));
};

// A verified account is never deleted, so its owner must accept, which binds it to the same records.
const inviteNewAccount = async (context, before) => {
    if (before.status !== 'active') {
        refuse('people.hasNewAccount');
    }
    const after = { ...before, status: 'invited', invitedAt: null };
    await changeEmployees(context, context.docs.headcount, [{ before, after, kind: 'people.reinvited' }]);
    context.afterCommit(() => mailAgain(context, after));
};

const reinvite = async (context, employee) => {
    if (!(await isBoundHere(context, employee))) {
        refuse('people.movedOn');
    }
    const holder = await findAccountAt(employee.email);
    if (!holder?.emailVerified) {
        return restore(context, employee, holder);
    }
    return (holder.uid === employee.authUserId ? remind : inviteNewAccount)(context, employee);
};

/** For an open invitation, and for an employee or a leaver who may sign in but cannot. */
export const resendInvitation = employeeAction({
    input: idInput,
    run: (context) => {
        const employee = found(context.docs.employee);
        const maySignIn = sessionRoleOf(employee, context.now) !== null;
        if (!maySignIn) {
            demandNotDisabled(employee);
        }
        if (Math.abs(context.now - employee.invitedAt) < MINUTE) {
            refuse('people.justInvited');
        }
        return (maySignIn ? reinvite : remind)(context, employee);
    },
});

// Inviting an employee, for the first time or again. The mail goes to the stored address and no other.
import { MINUTE } from '../../domain/days.js';
import { idInput } from '../../domain/input.js';
import { refuse } from '../../domain/refusal.js';
import { audit } from '../../lib/audit.js';
import { findAuthUser } from '../../lib/caller.js';
import { awaitsMail, sendInvitation } from '../../lib/invitations.js';
import { changeEmployees } from './changeEmployees.js';
import { demandNotDisabled } from './checks.js';
import { employeeAction } from './employeeAction.js';

export const refuseFailedMail = (error) => {
    console.error(error);
    refuse('people.mailFailed');
};

/** A mail that fails does not undo the change: the employee's page shows it as not sent. */
export const inviteIfDue = (context, employee) => {
    if (awaitsMail(employee)) {
        context.afterCommit(() => sendInvitation(context, employee).catch(console.error));
    }
};

/** Whether the account that accepted still exists, at the address that it accepted with. */
export const hasAccount = async ({ authUserId, email }) => (await findAuthUser(authUserId))?.email === email;

/** Someone whose account was lost must accept again, which binds their new account to the same records. */
export const resendInvitation = employeeAction({
    input: idInput,
    run: async (context) => {
        const { employee, headcount } = context.docs;
        demandNotDisabled(employee);
        if (Math.abs(context.now - employee.invitedAt) < MINUTE) {
            refuse('people.justInvited');
        }
        if (employee.status === 'active' && !(await hasAccount(employee))) {
            const after = { ...employee, status: 'invited', invitedAt: null };
            await changeEmployees(context, headcount, [
                { before: employee, after, kind: 'people.reinvited' },
            ]);
        } else {
            audit(context, { kind: 'people.reinvited', subject: employee });
        }
        context.afterCommit(() => sendInvitation(context, employee).catch(refuseFailedMail));
    },
});

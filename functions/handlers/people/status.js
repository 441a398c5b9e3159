// Taking an employee's access away, and giving it back. Their records stay either way.
import { itemOf } from '../../domain/catalog.js';
import { idInput } from '../../domain/input.js';
import { found } from '../../domain/refusal.js';
import { findAccountAt, isBoundHere } from '../../lib/accounts.js';
import { changeEmployees } from './changeEmployees.js';
import { employeeAction } from './employeeAction.js';
import { inviteIfDue } from './invitations.js';

export const disableEmployee = employeeAction({
    input: idInput,
    run: (context) => {
        const before = found(context.docs.employee);
        const after = { ...before, status: 'disabled', payslipAccessUntil: null };
        return changeEmployees(context, context.docs.headcount, [{ before, after, kind: 'people.disabled' }]);
    },
});

// An account that has joined another organization since is never pulled back without its owner's consent.
const hasSameAccount = async (context, employee) =>
    (await isBoundHere(context, employee)) &&
    (await findAccountAt(employee.email))?.uid === employee.authUserId;

export const enableEmployee = employeeAction({
    input: idInput,
    catalogs: ['departments'],
    run: async (context) => {
        const before = found(context.docs.employee);
        if (before.status !== 'disabled') {
            return;
        }
        const status = (await hasSameAccount(context, before)) ? 'active' : 'invited';
        // Their department may have been deleted meanwhile.
        const departmentId = itemOf(context.docs.departments, before.departmentId)?.id ?? null;
        const after = {
            ...before,
            status,
            departmentId,
            invitedAt: null,
            leftOn: null,
            successorId: null,
            payslipAccessUntil: null,
        };
        await changeEmployees(context, context.docs.headcount, [{ before, after, kind: 'people.enabled' }]);
        inviteIfDue(context, after);
    },
});

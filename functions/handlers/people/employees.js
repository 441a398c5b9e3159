// Adding an employee, and editing one.
import { employeeChangeInput, employeeInput } from '../../domain/people/employee.js';
import { found } from '../../domain/refusal.js';
import { newEmployee } from '../../lib/employees.js';
import { isRetry } from '../../lib/retries.js';
import { changeEmployees } from './changeEmployees.js';
import { demandFit } from './checks.js';
import { employeeAction } from './employeeAction.js';
import { inviteIfDue } from './invitations.js';

const save = async (context, change) => {
    await demandFit(context, change);
    await changeEmployees(context, context.docs.headcount, [change]);
    inviteIfDue(context, change.after);
};

export const addEmployee = employeeAction({
    input: employeeInput,
    catalogs: ['departments', 'holidays'],
    run: (context) => {
        const { docs, input } = context;
        const before = docs.employee;
        return save(context, { before, after: isRetry(before, input) ? before : newEmployee(input) });
    },
});

export const updateEmployee = employeeAction({
    input: employeeChangeInput,
    catalogs: ['departments', 'holidays'],
    run: (context) => {
        const before = found(context.docs.employee);
        const after = { ...before, ...context.input };
        return save(context, {
            before,
            after: after.email === before.email ? after : { ...after, invitedAt: null },
        });
    },
});

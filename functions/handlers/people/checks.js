// Checks of an employee's details that need the rest of the organization.
import { itemOf } from '../../domain/catalog.js';
import { hasAccepted } from '../../domain/people/employee.js';
import { numberKeyOf } from '../../domain/people/employeeSearch.js';
import { found, refuse } from '../../domain/refusal.js';
import { anyLivePayslip } from '../../domain/sources/payslips.js';
import { employeesWithEmail, employeesWithNumber } from '../../domain/sources/people.js';
import { readList, readOne } from '../../lib/store.js';

/** The employee with this id and then each manager above them; empty if there is no such employee. */
export const readChainFrom = async ({ tx, org }, employeeId) => {
    const chain = new Map();
    let next = employeeId;
    while (next && !chain.has(next)) {
        const employee = await readOne(tx, org.employee(next));
        chain.set(next, employee);
        next = employee?.managerId;
    }
    return [...chain.values()].filter(Boolean);
};

export const demandNotDisabled = (employee, field) => {
    if (found(employee, field).status === 'disabled') {
        refuse('people.isDisabled', field, { name: employee.fullName });
    }
};

const demandUnused = async ({ tx }, { id }, source, field) => {
    const [holder] = await readList(tx, source);
    if (holder && holder.id !== id) {
        const isFormer = holder.status === 'disabled' && hasAccepted(holder);
        refuse(isFormer ? 'people.takenByFormer' : 'people.taken', field, { name: holder.fullName });
    }
};

/** Those of the `changes` that move an invitation to an address whose owner could then read its payslips. */
export const readPayslipRedirects = async (reader, org, changes) => {
    const moves = changes.filter(({ before, after }) => before && before.email !== after.email);
    const payslips = await Promise.all(
        moves.map(({ after }) => readList(reader, anyLivePayslip({ orgId: org.id, employeeId: after.id }))),
    );
    return moves.filter((_, index) => payslips[index].length > 0);
};

const CHECKS = {
    email: (context, { email, ...employee }) =>
        hasAccepted(employee)
            ? refuse('people.addressFixed', 'email')
            : demandUnused(context, employee, employeesWithEmail({ orgId: context.org.id, email }), 'email'),
    employeeNumber: (context, employee) =>
        demandUnused(
            context,
            employee,
            employeesWithNumber({ orgId: context.org.id, numberKey: numberKeyOf(employee) }),
            'employeeNumber',
        ),
    departmentId: ({ docs }, { departmentId }) =>
        found(itemOf(docs.departments, departmentId), 'departmentId'),
    holidayCalendarId: ({ docs }, { holidayCalendarId }) =>
        found(itemOf(docs.holidays, holidayCalendarId), 'holidayCalendarId'),
    managerId: async (context, { id, managerId }) => {
        const chain = await readChainFrom(context, managerId);
        if (managerId === id || chain.some((above) => above.id === id)) {
            refuse('people.managerLoop', 'managerId');
        }
        demandNotDisabled(chain[0], 'managerId');
    },
};

/** Checks only what changed, so that a manager who was disabled since does not block a new title. */
export const demandFit = async (context, { before, after }) => {
    for (const [field, check] of Object.entries(CHECKS)) {
        if (after[field] && after[field] !== before?.[field]) {
            await check(context, after);
        }
    }
};

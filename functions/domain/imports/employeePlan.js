// What a file's rows would change among the employees. An empty cell leaves its field as it is.
import { mayAdjust } from '../leave/adjustment.js';
import { balanceOf } from '../leave/balance.js';
import { hasAccepted } from '../people/employee.js';
import { departmentsFor, leaveTypesFor } from './additions.js';
import { tidy } from './cells.js';
import { finderBy, repeatsAmong } from './identity.js';
import { withManagers } from './managers.js';

export const IMPORTED_FIELDS = [
    'fullName',
    'email',
    'employeeNumber',
    'phone',
    'title',
    'departmentId',
    'managerId',
    'role',
    'startDate',
];

/** A row is the person with its e-mail or, so that a mistyped address can be put right, with its number. */
const identify = (rows, { employees, callerId, newId }) => {
    const [withEmail, withNumber] = ['email', 'employeeNumber'].map((field) => finderBy(employees, field));
    const problems = [];
    const identified = rows.map((values) => {
        const { row, email, employeeNumber, role, formerStatus } = values;
        const [numberHolder = null] = withNumber(employeeNumber);
        const [before = numberHolder] = withEmail(email);
        if (
            numberHolder &&
            numberHolder.email !== email &&
            (numberHolder !== before || hasAccepted(before))
        ) {
            const params = { name: numberHolder.fullName, email: numberHolder.email };
            problems.push({ row, field: 'employeeNumber', code: 'imports.numberTaken', params });
        }
        // This also keeps the last HR admin from being demoted.
        if (before?.id === callerId && role && role !== before.role) {
            problems.push({ row, field: 'role', code: 'imports.ownRole' });
        }
        if (formerStatus && !before) {
            problems.push({ row, field: 'status', code: 'imports.former', params: { value: formerStatus } });
        }
        return { ...values, before, id: before?.id ?? newId() };
    });
    return {
        rows: identified,
        problems: [
            ...problems,
            ...repeatsAmong(identified, 'email', ({ before, email }) => before?.id ?? email),
            ...repeatsAmong(identified, 'employeeNumber'),
        ],
    };
};

const changedFields = (before, values) =>
    Object.fromEntries(
        IMPORTED_FIELDS.filter((field) => values[field] && values[field] !== tidy(before?.[field] ?? '')).map(
            (field) => [field, values[field]],
        ),
    );

/** The row's entitlements that differ from the stored ones, each with the `balance` that it replaces, if any. */
const changedLeave = ({ id, before, leave }, fields, { leaveTypes, ledgers, year }) =>
    leave.flatMap(({ name, days }) => {
        const type = leaveTypes.named(name);
        const isOnRecord = before && !leaveTypes.added.includes(type);
        const balance = isOnRecord
            ? balanceOf({ ledger: ledgers.get(id), employee: { ...before, ...fields }, type, year })
            : null;
        return balance?.entitled === days || balance?.uncapped
            ? []
            : { leaveTypeId: type.id, name: type.name, year, days, balance };
    });

const leaveProblems = ({ row, id, leave }, { callerId, headcount }) =>
    leave
        .filter(({ balance }) => balance)
        .flatMap(({ name: column, days, balance: { used, pending } }) => {
            if (!mayAdjust(callerId, id, headcount)) {
                return { row, column, code: 'leave.ownBalance' };
            }
            const count = used + pending;
            return days < count ? { row, column, code: 'imports.belowBooked', params: { count } } : [];
        });

/**
 * Gives an entry for each row, managers first, with its `outcome`, the `fields` to set and the `leave`
 * entitlements to set; the `departments` and `leaveTypes` to add; the `questions` and the `problems`.
 * `state` is `{ employees, ledgers, departments, leaveTypes, headcount, allowances, year, callerId, newId }`.
 */
export const planEmployees = (fileRows, state) => {
    const identified = identify(fileRows, state);
    const { rows, problems } = withManagers(identified.rows, state.employees);
    const departments = departmentsFor(fileRows, state);
    const leaveTypes = leaveTypesFor(fileRows, state);
    const managerIds = new Set(rows.map(({ managerId }) => managerId));

    const entries = rows.map((values) => {
        const { id, before, department } = values;
        const fields = changedFields(before, {
            ...values,
            departmentId: department && departments.named(department).id,
            role: values.role ?? (!before && managerIds.has(id) ? 'manager' : null),
        });
        const leave = changedLeave(values, fields, { ...state, leaveTypes });
        const isChanged = Object.keys(fields).length + leave.length > 0;
        const outcome = (!before && 'new') || (isChanged ? 'changed' : 'unchanged');
        return { ...values, outcome, fields, leave };
    });
    return {
        entries,
        departments: departments.added,
        leaveTypes: leaveTypes.added,
        questions: leaveTypes.unclear.length > 0 ? { allowances: { leaveTypes: leaveTypes.unclear } } : {},
        problems: [
            ...identified.problems,
            ...problems,
            ...entries.flatMap((entry) => leaveProblems(entry, state)),
        ],
    };
};

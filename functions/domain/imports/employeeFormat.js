// A file of employees: one row for each person, and a column for each leave type's entitlement this year.
import * as v from 'valibot';
import { itemsOf } from '../catalog.js';
import { departmentName } from '../departments.js';
import { employeeFields } from '../employee.js';
import { checkInput, optional, text } from '../input.js';
import { dayAmount } from '../leave/amounts.js';
import { IDENTITY_HEADERS } from './identity.js';
import { fieldsOf, filledCellsOf, holdsNumbers, keyOf, vocabulary } from './table.js';

const HEADERS = {
    fullName: 'full name, name, employee name, employee, display name',
    firstName: 'first name, given name, forename',
    lastName: 'last name, family name, surname',
    ...IDENTITY_HEADERS,
    phone: 'phone, work phone, phone number, telephone, tel, mobile',
    title: 'title, job title, position, designation',
    department: 'department, dept, team',
    manager: "manager email, manager's email, manager, line manager, manager name, reports to, supervisor",
    role: 'role, access, access level',
    startDate: 'start date, hire date, date hired, date of joining, joining date, joined',
};

const NEW_LEAVE_TYPE = 'newLeaveType';

const fieldNamed = vocabulary(HEADERS);

const roleNamed = vocabulary({
    employee: 'employee, staff',
    manager: 'manager',
    hr_admin: 'hr admin, hr administrator',
});

const { fullName, email, employeeNumber, phone, title, startDate } = employeeFields;

const rowSchema = v.object({
    employeeNumber,
    fullName,
    email,
    phone,
    title,
    department: optional(departmentName),
    manager: optional(text(254)),
    role: optional(v.pipe(v.string(), v.transform(roleNamed), v.string('imports.role'))),
    startDate,
    leave: v.array(v.object({ name: text(60), days: dayAmount })),
});

// "Annual leave (days)" and "Annual balance" both name a type called "Annual leave".
const leaveKeyOf = (name) => keyOf(name).replace(/leave|days|opening|balance|entitlement|allowance/g, '');

const leaveRoleOf = (table, column, types) => {
    const header = table.headers[column];
    const type =
        types.find(({ name }) => keyOf(name) === keyOf(header)) ??
        types.find(({ name }) => leaveKeyOf(name) && leaveKeyOf(name) === leaveKeyOf(header));
    if (type) {
        return type.role;
    }
    const holdsDays = filledCellsOf(table, column).length > 0 && holdsNumbers(table, column);
    return holdsDays && /^(annual|holidays?|vacation|pto)$|leave(days)?$/.test(keyOf(header))
        ? NEW_LEAVE_TYPE
        : null;
};

/** `leaveTypes` is the organization's catalog. A type that is retired or has no cap takes no balance. */
export const employeeFormat = ({ leaveTypes }) => {
    const types = itemsOf(leaveTypes).map(({ id, name, uncapped, retired }) => ({
        role: uncapped || retired ? null : `leave:${id}`,
        name,
    }));
    const typeNames = new Map(types.map(({ role, name }) => [role, name]));
    const isLeave = (role) => role === NEW_LEAVE_TYPE || typeNames.has(role);

    const build = (cells) => {
        const fields = Object.fromEntries(cells.map(({ role, value }) => [role, value]));
        const leave = cells.filter(({ role }) => isLeave(role));
        const checked = checkInput(rowSchema, {
            fullName: [fields.firstName, fields.lastName].join(' '),
            ...fields,
            leave: leave.map(({ role, header, value }) => ({
                name: typeNames.get(role) ?? header,
                days: value,
            })),
        });
        return { ...checked, listed: leave };
    };

    return {
        fieldNamed,
        options: [
            ...Object.keys(HEADERS).map((role) => ({ role })),
            ...types.filter(({ role }) => role),
            { role: NEW_LEAVE_TYPE },
        ],
        proposals: (table) => [
            fieldsOf(table.headers, fieldNamed).map(
                (field, column) => field ?? leaveRoleOf(table, column, types),
            ),
        ],
        typeOf: (role) => (isLeave(role) ? 'number' : { startDate: 'day' }[role]),
        repeatable: [NEW_LEAVE_TYPE],
        needs: [['email'], ['fullName', 'firstName', 'lastName']],
        asks: [],
        build,
    };
};

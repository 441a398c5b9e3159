// A file of employees: one row for each person, and a column for each leave type's entitlement this year.
import * as v from 'valibot';
import { itemsOf } from '../catalog.js';
import { checkInput, optional, text } from '../input.js';
import { dayAmount } from '../leave/amounts.js';
import { departmentName } from '../people/departments.js';
import { employeeFields } from '../people/employee.js';
import { fieldsOf, keyOf, vocabulary } from './headers.js';
import { IDENTITY_HEADERS } from './identity.js';
import { filledCellsOf, holdsNumbers } from './table.js';

const HEADERS = {
    fullName: 'full name, employee name, display name, name, employee',
    firstName: 'first name, given name, forename, forenames, legal first name',
    lastName: 'last name, family name, surname, legal last name',
    ...IDENTITY_HEADERS,
    phone: 'work phone, phone (work), phone, phone number, telephone, tel, mobile, mobile phone',
    title: 'job title, position, designation, title',
    department: 'department, department name, dept, team',
    manager: "manager email, manager's email, manager, line manager, manager name, reports to, supervisor",
    role: 'access level, access, role',
    startDate: 'start date, hire date, date hired, date of joining, joining date, joined',
    status: 'status, employee status, employment status',
};

const NEW_LEAVE_TYPE = 'newLeaveType';

const LEAVE_HEADER =
    /^(annual|holidays?|vacation|pto|(?!on|unpaid).*leave)(days|balance|entitlement|allowance)?$/;
const HONORIFIC = /^(mr|mrs|ms|miss|mx|dr|prof)\.?$/i;
const FORMER = /^(terminated|inactive|left|leaver|resigned|retired|dismissed|former|disabled)\b/i;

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
    role: optional(
        v.pipe(
            v.string(),
            v.transform((word) => roleNamed(word)?.meaning),
            v.string('imports.role'),
        ),
    ),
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
    return holdsDays && LEAVE_HEADER.test(keyOf(header)) ? NEW_LEAVE_TYPE : null;
};

/** "Name" and "Title" mean different things from one file to the next. */
const fieldsIn = (table) => {
    const fields = fieldsOf(table, fieldNamed);
    return fields.map((field, column) => {
        const key = keyOf(table.headers[column]);
        if (key === 'title' && HONORIFIC.test(filledCellsOf(table, column)[0])) {
            return null;
        }
        if (field !== 'fullName' || key === 'fullname' || !fields.includes('lastName')) {
            return field;
        }
        if (fields.includes('firstName')) {
            return null;
        }
        return key === 'name' ? 'firstName' : field;
    });
};

/** `leaveTypes` is the organization's catalog. A type that is retired or has no cap takes no balance. */
export const employeeFormat = ({ leaveTypes }) => {
    const types = itemsOf(leaveTypes).map(({ id, name, uncapped, retired }) => ({
        role: uncapped || retired ? null : `leave:${id}`,
        name,
    }));
    const typeNames = new Map(types.map(({ role, name }) => [role, name]));
    const isLeave = (role) => role === NEW_LEAVE_TYPE || typeNames.has(role);
    const typeNameOf = ({ role, header }) => typeNames.get(role) ?? header.replace(/ \(days\)$/i, '');

    const build = (cells) => {
        const fields = Object.fromEntries(cells.map(({ role, value }) => [role, value]));
        const former = FORMER.test(fields.status) && { formerStatus: fields.status };
        // Leaving can cut an entitlement below zero, and an export that says so must import again.
        const leave = cells.filter(({ role, value }) => isLeave(role) && !(former && value < 0));
        const checked = checkInput(rowSchema, {
            fullName: [fields.firstName, fields.lastName].join(' '),
            ...fields,
            leave: leave.map((cell) => ({ name: typeNameOf(cell), days: cell.value })),
        });
        return { value: { ...checked.value, ...former }, problems: checked.problems, listed: leave };
    };

    return {
        fieldNamed,
        options: [
            ...Object.keys(HEADERS).map((role) => ({ role })),
            ...types.filter(({ role }) => role),
            { role: NEW_LEAVE_TYPE },
        ],
        proposals: (table) => [
            fieldsIn(table).map((field, column) => field ?? leaveRoleOf(table, column, types)),
        ],
        typeOf: (role) => (isLeave(role) ? 'number' : { startDate: 'day' }[role]),
        slotOf: (column) => (isLeave(column.role) ? `leave:${keyOf(typeNameOf(column))}` : column.role),
        needs: [['email'], ['fullName', 'firstName', 'lastName']],
        asks: [],
        build,
    };
};

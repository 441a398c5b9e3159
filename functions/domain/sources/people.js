// Reads of employees, for HR and for the server's checks.
import { HR_ADMIN } from '../roles.js';

const NOT_DISABLED = ['status', 'in', ['active', 'invited']];

const employees = (orgId, where, limit) => ({ collection: `orgs/${orgId}/employees`, where, limit });

export const employeesByName = ({ orgId, statuses, searchKey }) => ({
    ...employees(
        orgId,
        [
            ...(statuses ? [['status', 'in', statuses]] : []),
            ...(searchKey ? [['searchKeys', 'array-contains', searchKey]] : []),
        ],
        40,
    ),
    orderBy: [['sortName'], ['__name__']],
    mirror: !searchKey,
});

export const employeesWithEmail = ({ orgId, email }) => employees(orgId, [['email', '==', email]], 1);

export const employeesWithNumber = ({ orgId, numberKey }) =>
    employees(orgId, [['numberKey', '==', numberKey]], 1);

export const activeAdmins = ({ orgId, limit }) =>
    employees(
        orgId,
        [
            ['role', '==', HR_ADMIN],
            ['status', '==', 'active'],
        ],
        limit,
    );

export const everyReport = ({ orgId, managerId }) => employees(orgId, [['managerId', '==', managerId]]);

export const currentReports = ({ orgId, managerId, limit }) =>
    employees(orgId, [['managerId', '==', managerId], NOT_DISABLED], limit);

export const anyoneInDepartment = ({ orgId, departmentId }) =>
    employees(orgId, [['departmentId', '==', departmentId], NOT_DISABLED], 1);

/** Across all organizations, so only the server may run it. */
export const invitationsTo = ({ email }) => ({
    group: 'employees',
    where: [
        ['email', '==', email],
        ['status', '==', 'invited'],
    ],
    orderBy: [['invitedAt', 'desc']],
    limit: 20,
});

// Everyone on record, under the headers that an import knows, so that the file imports again unchanged.
import { balanceOf } from '../leave/balance.js';
import { typesOf } from '../leave/types.js';
import { employmentColumns, identityColumns, verbatim } from './columns.js';

const ROLES = { employee: 'Employee', manager: 'Manager', hr_admin: 'HR admin' };

const entitlementColumns = ({ leaveTypes, year }) =>
    typesOf(leaveTypes)
        .filter(({ uncapped, retired }) => !uncapped && !retired)
        .map((type) => [type.name, (person) => balanceOf({ ...person, type, year }).entitled]);

export const employees = {
    needs: ['ledger', 'manager'],
    linesOf: (person) => [person],
    columnsOf: (scope) => [
        ...identityColumns(scope),
        ['Job title', ({ employee }) => employee.title],
        ['Phone', ({ employee }) => verbatim(employee.phone)],
        ['Manager email', ({ manager }) => manager?.email],
        ['Role', ({ employee }) => ROLES[employee.role]],
        ...employmentColumns,
        ...entitlementColumns(scope),
    ],
};

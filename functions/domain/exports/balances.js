// A year's leave balances: a row for each leave type of each person who was employed in it.
import { balancesOf } from '../leave/balance.js';
import { employmentColumns, identityColumns, wasEmployed } from './columns.js';

export const balances = {
    needs: ['ledger'],
    linesOf: ({ employee, ledger }, { leaveTypes, year }) =>
        wasEmployed(employee, `${year}-01-01`, `${year}-12-31`)
            ? balancesOf({ leaveTypes, ledger, employee, year }).map((balance) => ({ ...balance, employee }))
            : [],
    columnsOf: (scope) => [
        ...identityColumns(scope),
        ...employmentColumns,
        ['Year', ({ year }) => year],
        ['Leave type', ({ name }) => name],
        ['Entitled', ({ entitled }) => entitled],
        ['Used', ({ used }) => used],
        ['Pending', ({ pending }) => pending],
        ['Left', ({ left }) => left],
    ],
};

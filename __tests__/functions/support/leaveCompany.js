// A team with 10 days of annual leave, on 1 February 2027, for the leave tests.
import { randomUUID } from 'node:crypto';
import { createTeam } from '../../../dev/company/index.mjs';
import { balanceOf } from '../../../functions/domain/leave/balance';
import { db } from '../../../functions/lib/admin';
import { ledgerRef } from '../../../functions/lib/leaveLedger';
import { readList, readNamed, readOne } from '../../../functions/lib/store';

const NOW = Date.parse('2027-02-01T10:00:00Z');

export const act = (person, name, input, now = NOW) => person.act(name, input, { now });

export const leaveOn = (startDate, endDate = startDate, fields = {}) => ({
    id: randomUUID(),
    leaveTypeId: 'annual',
    startDate,
    endDate,
    ...fields,
});

/** Gives the request's input with the answer's `days` and `approvalId`. */
export const submit = async (person, ...range) => {
    const request = leaveOn(...range);
    return { ...request, ...(await act(person, 'applyForLeave', request)) };
};

export const createLeaveCompany = async ({ annual, ...settings } = {}) => {
    const team = await createTeam(settings);
    const { org, hr, manager } = team;
    await act(hr, 'saveLeaveType', { id: 'annual', name: 'Annual leave', annualDays: 10, ...annual });
    return {
        ...team,
        addReport: (fields) => team.addPerson({ managerId: manager.id, createdAt: NOW, ...fields }),
        decide: ({ approvalId }, status, comment) =>
            act(manager, 'decideApproval', { id: approvalId, status, comment }),
        recordsOf: (person, name) => readList(db, { collection: `${org.employee(person.id).path}/${name}` }),
        stored: (person, { id }) => readOne(db, org.employee(person.id, 'leaveRequests', id)),
        balance: async (person, year = 2027) => {
            const { leaveTypes, ...account } = await readNamed(db, {
                leaveTypes: org.catalog('leaveTypes'),
                ledger: ledgerRef(org, person.id),
                employee: org.employee(person.id),
            });
            return balanceOf({ ...account, type: leaveTypes.items.annual, year });
        },
    };
};

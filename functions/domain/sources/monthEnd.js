// Reads for closing a month, which only the server runs.

export const approvalsWaitingIn = ({ orgId, from, to }) => ({
    collection: `orgs/${orgId}/approvals`,
    where: [
        ['status', '==', 'pending'],
        ['firstDay', '<=', to],
        ['lastDay', '>=', from],
    ],
    orderBy: [['firstDay'], ['lastDay']],
    select: ['kind', 'employeeId', 'fullName', 'photoUrl', 'firstDay', 'lastDay', 'ownerName'],
});

/** In order of person, so that a page needs the attendance of few people. */
export const handedInTimesheets = ({ orgId, weekStarts }) => ({
    group: 'timesheets',
    where: [
        ['orgId', '==', orgId],
        ['status', 'in', ['submitted', 'approved']],
        ['weekStart', 'in', weekStarts],
    ],
    orderBy: [['employeeId'], ['approvalId']],
    select: ['employeeId', 'approvalId', 'weekStart', 'dayTotals'],
    limit: 1000,
});

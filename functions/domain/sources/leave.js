// Reads of leave.

const LARGEST_TEAM = 250;
const LARGEST_OTHER_GROUP = 60;

const recordsOf = ({ orgId, employeeId }) => `orgs/${orgId}/employees/${employeeId}`;

export const leaveLedger = (person) => ({ doc: `${recordsOf(person)}/leaveBalances/ledger`, mirror: true });

export const leaveYear = ({ orgId, employeeId, year }) => ({
    doc: `${recordsOf({ orgId, employeeId })}/leaveYears/${year}`,
    mirror: true,
});

export const leaveRequest = ({ orgId, employeeId, id }) => ({
    doc: `${recordsOf({ orgId, employeeId })}/leaveRequests/${id}`,
    mirror: true,
});

export const leaveRequests = (person) => ({
    collection: `${recordsOf(person)}/leaveRequests`,
    orderBy: [['startDate', 'desc']],
    limit: 20,
    mirror: true,
});

export const leaveEndingAfter = ({ orgId, employeeId, day }) => ({
    collection: `${recordsOf({ orgId, employeeId })}/leaveRequests`,
    where: [['endDate', '>', day]],
});

const leaveListing = (field, { orgId, dates }) => ({
    group: 'leaveRequests',
    where: [
        ['orgId', '==', orgId],
        [field, 'array-contains-any', dates],
    ],
});

/** Everyone's pending and approved requests that are charged for any of up to 30 `dates`. */
export const leaveChargedOn = (params) => leaveListing('chargedDates', params);

/** Everyone's requests, of any status, in which a holiday has made one of the `dates` free. */
export const leaveWaivedOn = (params) => leaveListing('waivedDates', params);

/** The active people of a department or, without one, those under a manager or under none. */
export const leaveTeam = ({ orgId, managerId = null, departmentId }) => ({
    collection: `orgs/${orgId}/employees`,
    where: [
        departmentId ? ['departmentId', '==', departmentId] : ['managerId', '==', managerId],
        ['status', '==', 'active'],
    ],
    limit: managerId ? LARGEST_TEAM : LARGEST_OTHER_GROUP,
});

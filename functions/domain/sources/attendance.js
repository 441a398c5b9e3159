// Reads of attendance.

const recordsOf = ({ orgId, employeeId }, name) => `orgs/${orgId}/employees/${employeeId}/${name}`;

export const attendanceMonth = (params) => ({
    doc: `${recordsOf(params, 'attendanceMonths')}/${params.month}`,
    mirror: true,
});

/** Includes the events that a correction has replaced. */
export const eventsOfDay = (params) => ({
    collection: recordsOf(params, 'attendanceEvents'),
    where: [['day', '==', params.day]],
    mirror: true,
});

export const correctionsOfDay = (params) => ({
    collection: recordsOf(params, 'corrections'),
    where: [['day', '==', params.day]],
    mirror: true,
});

/** A manager's reports, who come whole in all but the largest teams, or everyone a page at a time. */
export const teamClocks = ({ orgId, managerId, searchKey }) => ({
    collection: `orgs/${orgId}/employees`,
    where: [
        ['status', '==', 'active'],
        ...(managerId ? [['managerId', '==', managerId]] : []),
        ...(searchKey ? [['searchKeys', 'array-contains', searchKey]] : []),
    ],
    orderBy: [['sortName']],
    limit: managerId ? 250 : 60,
    mirror: true,
});

export const peopleMissingClockOuts = ({ orgId, today }) => ({
    collection: `orgs/${orgId}/employees`,
    where: [['clock.unsettledSince', '<', today]],
    orderBy: [['clock.unsettledSince']],
    limit: 50,
    mirror: true,
});

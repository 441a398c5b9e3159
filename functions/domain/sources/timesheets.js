// Reads of timesheets.

const weeksOf = ({ orgId, employeeId }) => `orgs/${orgId}/employees/${employeeId}/timesheets`;

export const timesheetWeek = (params) => ({ doc: `${weeksOf(params)}/${params.weekStart}`, mirror: true });

export const latestTimesheets = (params) => ({
    collection: weeksOf(params),
    orderBy: [['weekStart', 'desc']],
    limit: 6,
    mirror: true,
});

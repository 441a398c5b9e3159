// Reads of payslips and of HR's payroll. None is mirrored: pay is never written to the phone.

export const ownPayslips = ({ orgId, employeeId }) => ({
    collection: `orgs/${orgId}/employees/${employeeId}/payslips`,
    orderBy: [['period', 'desc']],
    limit: 24,
});

/** Twelve payslips cover both the year to date and the month before. */
export const payslipsUpTo = ({ orgId, employeeId, period }) => ({
    ...ownPayslips({ orgId, employeeId }),
    where: [['period', '<=', period]],
    limit: 12,
});

export const anyLivePayslip = ({ orgId, employeeId }) => ({
    collection: ownPayslips({ orgId, employeeId }).collection,
    where: [['status', '==', 'published']],
    limit: 1,
});

export const payroll = ({ orgId, period }) => ({ doc: `orgs/${orgId}/payroll/${period}` });

export const recentPayrolls = ({ orgId }) => ({
    collection: `orgs/${orgId}/payroll`,
    orderBy: [['updatedAt', 'desc']],
    limit: 24,
});

/** `list` is `drafts` or `issued`. */
export const payrollEntries = ({ orgId, period, list, limit = 30 }) => ({
    collection: `orgs/${orgId}/payroll/${period}/${list}`,
    orderBy: [['sortName', 'asc']],
    limit,
});

export const payrollEntry = ({ orgId, period, list, employeeId }) => ({
    doc: `orgs/${orgId}/payroll/${period}/${list}/${employeeId}`,
});

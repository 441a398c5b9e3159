// Who may open a screen or call an action.

export const HR_ADMIN = 'hr_admin';

/** A session's role once its employee has left: their own payslips and nothing else. */
export const LEAVER = 'leaver';

export const STAFF = ['employee', 'manager', HR_ADMIN];
export const HR = [HR_ADMIN];
export const STAFF_AND_LEAVERS = [...STAFF, LEAVER];

/** The role in which this employee may hold a session now, or null. */
export const sessionRoleOf = (employee, now) => {
    if (employee?.status === 'active') {
        return employee.role;
    }
    return employee?.payslipAccessUntil > now ? LEAVER : null;
};

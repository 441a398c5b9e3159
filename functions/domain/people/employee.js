// What HR says about an employee, and where an employee stands with the organization.
import * as v from 'valibot';
import { DAY } from '../days.js';
import { day, email, flag, id, optional, text } from '../input.js';
import { HR_ADMIN, STAFF } from '../roles.js';
import { workWeek } from './organization.js';

export const PAYSLIP_ACCESS_DAYS = 90;

export const employeeFields = {
    fullName: text(120),
    email,
    phone: optional(v.pipe(text(40), v.regex(/^[+(]*\d[\d\s()./-]{2,}((x|ext\.?) ?\d+)?$/i, 'people.phone'))),
    title: optional(text(120)),
    employeeNumber: optional(text(40)),
    departmentId: optional(id),
    managerId: optional(id),
    role: v.picklist(STAFF),
    startDate: optional(day),
    workWeek: optional(workWeek),
    holidayCalendarId: optional(id),
};

export const employeeInput = v.object({ id, ...employeeFields });

/** Only the fields given change, so two admins who edit one person do not undo each other. */
export const employeeChangeInput = v.object({ id, ...v.partial(v.object(employeeFields)).entries });

export const addressInput = v.object({ email });

export const acceptanceInput = v.object({ orgId: id, employeeId: id });

export const leaverInput = v.object({ id, leftOn: day, successorId: optional(id), keepsPayslips: flag });

/** From the first acceptance on, the sign-in address is fixed. */
export const hasAccepted = (employee) => Boolean(employee.authUserId);

export const isActiveAdmin = (employee) => employee?.status === 'active' && employee.role === HR_ADMIN;

/** The status, with `left` for someone who was disabled as a leaver. */
export const standingOf = (employee) =>
    employee.status === 'disabled' && employee.leftOn ? 'left' : employee.status;

export const asLeaver = (employee, { leftOn, successorId = null, keepsPayslips }, now) => ({
    ...employee,
    status: 'disabled',
    leftOn,
    successorId,
    payslipAccessUntil: keepsPayslips && hasAccepted(employee) ? now + PAYSLIP_ACCESS_DAYS * DAY : null,
});

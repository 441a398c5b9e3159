// What the audit log and the employee are told about a payslip: whose and which month, never a figure.
import { firstDayOf, midnightOf } from '../../domain/days.js';
import { audit } from '../../lib/audit.js';
import { notify } from '../../lib/notify.js';
import { payrollRefs } from '../../lib/payroll.js';

const NEWS = { published: 'is ready', corrected: 'was corrected', withdrawn: 'was withdrawn' };

const monthFormat = new Intl.DateTimeFormat('en', { month: 'long', year: 'numeric', timeZone: 'UTC' });

const nameOf = (period) => monthFormat.format(midnightOf(firstDayOf(period)));

export const auditPayslip = (context, verb, { employeeId, fullName, period, reason }) =>
    audit(context, {
        kind: `payslips.${verb}`,
        subject: { id: employeeId, fullName },
        label: nameOf(period),
        reason,
        isForHrOnly: !(verb in NEWS),
    });

export const announcePayslip = (context, verb, entry) => {
    const { employeeId, period } = entry;
    auditPayslip(context, verb, entry);
    notify(context, employeeId, {
        kind: `payslips.${verb}`,
        title: `Your payslip for ${nameOf(period)} ${NEWS[verb]}`,
        targetRoute: 'Payslip',
        targetId: payrollRefs(context.org, period).payslip(employeeId).id,
    });
};

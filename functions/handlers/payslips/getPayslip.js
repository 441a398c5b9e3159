// Opening a payslip. It is looked for only among the caller's own, so anyone else's is as forbidden as
// one that does not exist.
import { idInput } from '../../domain/input.js';
import { changesSinceMonthBefore, yearToDate } from '../../domain/payslips/history.js';
import { isLive } from '../../domain/payslips/payslip.js';
import { forbid } from '../../domain/refusal.js';
import { STAFF_AND_LEAVERS } from '../../domain/roles.js';
import { payslipsUpTo } from '../../domain/sources/payslips.js';
import { db } from '../../lib/admin.js';
import { readList } from '../../lib/store.js';

export const getPayslip = {
    access: STAFF_AND_LEAVERS,
    input: idInput,
    transaction: false,
    reads: ({ org, caller, input }) => ({ payslip: org.employee(caller.employeeId, 'payslips', input.id) }),
    run: async ({ org, me, organization, docs }) => {
        const payslip = docs.payslip ?? forbid();
        if (!isLive(payslip)) {
            return payslip;
        }
        const { employeeId, period } = payslip;
        const history = await readList(db, payslipsUpTo({ orgId: org.id, employeeId, period }));
        return {
            ...payslip,
            fullName: me.fullName,
            employer: organization.name,
            yearToDate: yearToDate(payslip, history),
            changes: changesSinceMonthBefore(payslip, history),
        };
    },
};

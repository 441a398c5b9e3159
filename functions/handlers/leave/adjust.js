// Adding days to someone's balance, or taking days from it.
import { itemOf } from '../../domain/catalog.js';
import { adjustedLedger, adjustmentInput, mayAdjust } from '../../domain/leave/adjustment.js';
import { balanceOf } from '../../domain/leave/balance.js';
import { found, refuse } from '../../domain/refusal.js';
import { HR } from '../../domain/roles.js';
import { audit } from '../../lib/audit.js';
import { ledgerRef, writeLedger } from '../../lib/leaveLedger.js';
import { notify } from '../../lib/notify.js';
import { isRetry } from '../../lib/retries.js';
import { todayOf } from '../../lib/zone.js';
import { daysInWords } from './words.js';

export const adjustLeaveBalance = {
    access: HR,
    input: adjustmentInput,
    reads: ({ org, input }) => ({
        employee: org.employee(input.employeeId),
        ledger: ledgerRef(org, input.employeeId),
        headcount: org.catalog('headcount'),
        leaveTypes: org.catalog('leaveTypes'),
    }),
    run: (context) => {
        const { docs, me, now } = context;
        const { employeeId, ...adjustment } = context.input;
        const { year, days, reason } = adjustment;
        const stored = docs.ledger?.adjustments.find(({ id }) => id === adjustment.id);
        if (isRetry(stored, adjustment, 'leave.alreadyAdjusted')) {
            return;
        }
        if (!mayAdjust(me.id, employeeId, docs.headcount)) {
            refuse('leave.ownBalance');
        }
        const employee = found(docs.employee, 'employeeId');
        const type = found(itemOf(docs.leaveTypes, adjustment.leaveTypeId), 'leaveTypeId');
        const adjusted = adjustedLedger(
            { ledger: docs.ledger, employee, type, today: todayOf(context) },
            { ...adjustment, at: now, byName: me.fullName },
        );
        writeLedger(context, employeeId, adjusted);

        const entitlementIn = (ledger) => ({
            entitled: balanceOf({ ledger, employee, type, year }).entitled,
        });
        audit(context, {
            kind: 'leave.adjusted',
            subject: employee,
            label: `${type.name} ${year}`,
            before: entitlementIn(docs.ledger),
            after: entitlementIn(adjusted),
            reason,
        });
        notify(context, employeeId, {
            kind: 'leave.adjusted',
            title: `Your ${year} leave balance went ${days > 0 ? 'up' : 'down'} by ${daysInWords(Math.abs(days))}`,
            targetRoute: 'Leave',
        });
    },
};

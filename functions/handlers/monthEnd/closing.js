// Closing a month and reopening it. Attendance, leave and timesheets read `closedMonths` in their own
// transactions, so no change slips in while it closes.
import { monthInput, obstacleToClosing, reopeningInput } from '../../domain/monthEnd/closing.js';
import { refuse } from '../../domain/refusal.js';
import { HR } from '../../domain/roles.js';
import { audit } from '../../lib/audit.js';
import { todayOf } from '../../lib/zone.js';
import { readMissingClockOuts } from './review.js';

/** What a closed month's figures depend on, as it stood at the closing. */
export const closingRef = (org, month) => org.doc('closings', month);

export const closeMonth = {
    access: HR,
    input: monthInput,
    reads: ({ org }) => ({ headcount: org.catalog('headcount'), holidays: org.catalog('holidays') }),
    run: async (context) => {
        const { tx, org, organization, docs, now } = context;
        const { month } = context.input;
        if (organization.closedMonths.includes(month)) {
            return;
        }
        const today = todayOf(context);
        const missingClockOuts = await readMissingClockOuts(context, today);
        const obstacle = obstacleToClosing(month, { today, missingClockOuts });
        if (obstacle) {
            refuse(obstacle.code, null, obstacle.params);
        }
        tx.update(org.ref, { closedMonths: [...organization.closedMonths, month].sort() });
        tx.set(closingRef(org, month), {
            closedAt: now,
            revision: docs.headcount.revision,
            organization: { timezone: organization.timezone, workWeek: organization.workWeek },
            holidays: docs.holidays,
        });
        audit(context, { kind: 'monthEnd.closed', label: month });
    },
};

export const reopenMonth = {
    access: HR,
    input: reopeningInput,
    run: (context) => {
        const { closedMonths } = context.organization;
        const { month, reason } = context.input;
        if (closedMonths.includes(month)) {
            context.tx.update(context.org.ref, {
                closedMonths: closedMonths.filter((each) => each !== month),
            });
            context.tx.delete(closingRef(context.org, month));
            audit(context, { kind: 'monthEnd.reopened', label: month, reason });
        }
    },
};

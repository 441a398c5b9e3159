// Closing a month and reopening it. Attendance, leave and timesheets read `closedMonths` in their own
// transactions, so no change slips in while it closes.
import { daysOfMonth } from '../../domain/days.js';
import { holidayChangesOn } from '../../domain/leave/holidays.js';
import { monthInput, obstacleToClosing, reopeningInput } from '../../domain/monthEnd/closing.js';
import { refuse } from '../../domain/refusal.js';
import { HR } from '../../domain/roles.js';
import { audit } from '../../lib/audit.js';
import { todayOf } from '../../lib/zone.js';
import { followHolidays } from '../leave/followHolidays.js';
import { releaseLeaveOn } from '../leave/refunds.js';
import { readMissingClockOuts } from './review.js';

/** What a closed month's figures depend on, as it stood at its latest closing. It outlasts a reopening. */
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

// While the month was closed, its leave did not follow last days or changes to the holidays.
const catchUpLeave = async (context) => {
    const { closing, holidays } = context.docs;
    const dates = daysOfMonth(context.input.month);
    await releaseLeaveOn(context, dates);
    for (const change of holidayChangesOn(dates, closing.holidays, holidays)) {
        await followHolidays(context, { ...change, holidays });
    }
};

export const reopenMonth = {
    access: HR,
    input: reopeningInput,
    reads: ({ org, input }) => ({ closing: closingRef(org, input.month), holidays: org.catalog('holidays') }),
    run: (context) => {
        const { tx, org, organization, docs } = context;
        const { month, reason } = context.input;
        const closedMonths = organization.closedMonths.filter((each) => each !== month);
        if (organization.closedMonths.includes(month)) {
            tx.update(org.ref, { closedMonths });
            audit(context, { kind: 'monthEnd.reopened', label: month, reason });
        }
        // On a retry too, which finishes what an interrupted call began.
        if (docs.closing) {
            const reopened = { ...context, organization: { ...organization, closedMonths } };
            context.afterCommit(() => catchUpLeave(reopened));
        }
    },
};

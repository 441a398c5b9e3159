// How the inbox decides a submitted week. A rejected one is a draft again.
import { workedOn } from '../../domain/attendance/month.js';
import { midnightOf, monthOf, yearOf } from '../../domain/days.js';
import { describeDay } from '../../domain/leave/days.js';
import { daysOfWeek, monthToCountIn } from '../../domain/timesheets/week.js';
import { scheduleOf } from '../../domain/workdays.js';
import { db } from '../../lib/admin.js';
import { audit } from '../../lib/audit.js';
import { notify } from '../../lib/notify.js';
import { readNamed } from '../../lib/store.js';
import { demandAnOpenDay } from './closedDays.js';

const OUTCOMES = {
    approved: { status: 'approved', verb: 'approved' },
    rejected: { status: 'draft', verb: 'returned' },
};

const dayInWords = (day) =>
    new Date(midnightOf(day)).toLocaleDateString('en-GB', { day: 'numeric', month: 'long', timeZone: 'UTC' });

const decide = (context, { approval, requester, status: decision, comment }) => {
    const { tx, org, me, organization, now } = context;
    const weekStart = approval.firstDay;
    const { status, verb } = OUTCOMES[decision];
    const isApproved = status === 'approved';
    if (isApproved) {
        demandAnOpenDay(organization, weekStart);
    }
    tx.update(org.employee(requester.id, 'timesheets', weekStart), {
        status,
        comment,
        approverId: me.id,
        approverName: me.fullName,
        decidedAt: now,
        countsIn: isApproved ? monthToCountIn(organization, weekStart) : null,
    });
    audit(context, { kind: `timesheets.${verb}`, subject: requester, after: { weekStart }, reason: comment });
    notify(context, requester.id, {
        kind: `timesheets.${verb}`,
        title: `Your timesheet for the week of ${dayInWords(weekStart)} was ${verb}`,
        targetRoute: 'Timesheet',
        targetId: weekStart,
    });
};

const describe = async ({ org, organization }, { approval, requester: employee }) => {
    const days = daysOfWeek(approval.firstDay);
    const refs = days.flatMap((day) => [
        [monthOf(day), org.employee(employee.id, 'attendanceMonths', monthOf(day))],
        [yearOf(day), org.employee(employee.id, 'leaveYears', yearOf(day))],
    ]);
    const { holidays, ...periods } = await readNamed(db, {
        ...Object.fromEntries(refs),
        holidays: org.catalog('holidays'),
    });
    const schedule = scheduleOf({ organization, employee, holidays });
    return {
        days: days.map((day) => ({
            day,
            ...describeDay(schedule, periods[yearOf(day)], day),
            clocked: workedOn(periods[monthOf(day)], day),
        })),
    };
};

export default { decide, describe };

// The payroll summary: a row for each person who was employed, or has hours, in the month.
import { summarizeMonth } from '../attendance/month.js';
import { daysOfMonth, firstDayOf, lastDayOf } from '../days.js';
import { approvedLeaveOn, describeDay, sumDays } from '../leave/days.js';
import { typesOf } from '../leave/types.js';
import { approvedTimeIn } from '../timesheets/week.js';
import { scheduleOf } from '../workdays.js';
import { employmentColumns, identityColumns, inHours, wasEmployed } from './columns.js';

const summaryOf = ({ employee, attendanceMonth, leaveYear }, scope) => {
    const schedule = scheduleOf({ ...scope, employee });
    const calendar = Object.fromEntries(
        daysOfMonth(scope.month).map((day) => [day, describeDay(schedule, leaveYear, day)]),
    );
    return summarizeMonth({ ...scope, attendanceMonth, calendar, employee });
};

const linesOf = (person, scope) => {
    const { employee, leaveYear, weeks } = person;
    const { month } = scope;
    const summary = summaryOf(person, scope);
    const approvedTime = approvedTimeIn(month, weeks);
    // Leave that was booked for after someone's last day was never taken.
    const leave = summary.days
        .filter(({ day }) => wasEmployed(employee, day))
        .flatMap(({ day }) => approvedLeaveOn(leaveYear, day));
    const hasWorked = summary.daysAttended > 0 || approvedTime > 0;
    return hasWorked || wasEmployed(employee, firstDayOf(month), lastDayOf(month))
        ? [{ ...summary, employee, leave, approvedTime }]
        : [];
};

const daysWhere = (holds) => (line) => line.days.filter(holds).length;

// Half a day's leave leaves only half a day to miss.
const daysAbsent = ({ days }) =>
    sumDays(days.filter(({ isAbsent }) => isAbsent).map(({ leave }) => 1 - leave));

const leaveColumn = ({ id, name }) => [
    `${name} (days)`,
    ({ leave }) =>
        sumDays(leave.filter(({ leaveTypeId }) => leaveTypeId === id).map(({ portion }) => portion)),
];

export const payroll = {
    needs: ['attendanceMonth', 'leaveYear', 'weeks'],
    linesOf,
    columnsOf: (scope) => [
        ...identityColumns(scope),
        ...employmentColumns,
        ['Working days', daysWhere(({ isEmployed, kind }) => isEmployed && kind === 'working')],
        ['Days attended', ({ daysAttended }) => daysAttended],
        ['Days absent', daysAbsent],
        ['Hours clocked', ({ worked }) => inHours(worked)],
        ['Missing clock-outs', daysWhere(({ flags }) => flags.includes('missingOut'))],
        ['Approved timesheet hours', ({ approvedTime }) => inHours(approvedTime)],
        ...typesOf(scope.leaveTypes).map(leaveColumn),
    ],
};

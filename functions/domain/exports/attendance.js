// A month's attendance: a row for each shift, at the times that the organization's clocks showed.
import { shiftsOn } from '../attendance/month.js';
import { flagsOf, timeWorked, wallClockText } from '../attendance/shifts.js';
import { daysOfMonth } from '../days.js';
import { identityColumns, inHours } from './columns.js';

const REMARKS = {
    missingOut: 'Missing clock-out',
    mocked: 'Mocked position',
    offsite: 'Offsite',
    corrected: 'Corrected',
};

export const attendance = {
    needs: ['attendanceMonth'],
    linesOf: ({ employee, attendanceMonth }, scope) =>
        daysOfMonth(scope.month).flatMap((day) =>
            shiftsOn(attendanceMonth, day).map((shift) => ({
                employee,
                day,
                shift,
                flags: flagsOf({ day, shifts: [shift] }, scope),
            })),
        ),
    columnsOf: (scope) => [
        ...identityColumns(scope),
        ['Day', ({ day }) => day],
        ['Clock in', ({ shift }) => wallClockText(shift.in)],
        ['Clock out', ({ shift }) => shift.out && wallClockText(shift.out)],
        ['Hours', ({ shift }) => inHours(timeWorked([shift]))],
        ['Site', ({ shift }) => shift.in.siteName],
        ['Remarks', ({ flags }) => flags.map((flag) => REMARKS[flag]).join(', ')],
    ],
};

// Which of a person's days are working days, holidays or leave.
import { eachDay, yearOf } from '@staffroom/functions/domain/days';
import { describeDay } from '@staffroom/functions/domain/leave/days';
import { leaveYear } from '@staffroom/functions/domain/sources/leave';
import { scheduleOf } from '@staffroom/functions/domain/workdays';
import { combined } from './combined';
import { useLive } from './data';
import { useCatalog, useEmployee, useOrganization } from './session';

/** Its data maps each day from `from` to `to`, at most a year apart, to what `describeDay` gives. */
export const useWorkCalendar = ({ employeeId, from, to }) => {
    const queries = {
        organization: useOrganization(),
        holidays: useCatalog('holidays'),
        employee: useEmployee(employeeId),
        firstYear: useLive(leaveYear, { employeeId, year: yearOf(from) }),
        lastYear: useLive(leaveYear, { employeeId, year: yearOf(to) }),
    };
    return combined(queries, ({ firstYear, lastYear, ...records }) => {
        const schedule = scheduleOf(records);
        const describe = (day) =>
            describeDay(schedule, yearOf(day) === yearOf(from) ? firstYear : lastYear, day);
        return Object.fromEntries(eachDay(from, to).map((day) => [day, describe(day)]));
    });
};

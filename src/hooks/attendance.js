// Reading one person's attendance, by month and by day.
import { summarizeMonth } from '@staffroom/functions/domain/attendance/month';
import { firstDayOf, lastDayOf, monthOf } from '@staffroom/functions/domain/days';
import {
    attendanceMonth,
    correctionsOfDay,
    eventsOfDay,
} from '@staffroom/functions/domain/sources/attendance';
import { useState } from 'react';
import { combined } from './combined';
import { useLive } from './data';
import { useEmployee, useToday } from './session';
import { useNow } from './time';
import { useWorkCalendar } from './workCalendar';

/** The moment that running times and flags are worked out for. It moves on each minute. */
export const usePresent = () => ({ today: useToday(), now: useNow() });

/** Its data is what `summarizeMonth` gives, with the `employee`. */
export const useAttendanceMonth = ({ employeeId, month }) => {
    const present = usePresent();
    const queries = {
        attendanceMonth: useLive(attendanceMonth, { employeeId, month }),
        employee: useEmployee(employeeId),
        calendar: useWorkCalendar({ employeeId, from: firstDayOf(month), to: lastDayOf(month) }),
    };
    return combined(queries, (records) => ({
        employee: records.employee,
        ...summarizeMonth({ month, ...records, ...present }),
    }));
};

/** The month that someone is looking at, starting with this one. */
export const useMonthBrowser = (employeeId) => {
    const thisMonth = monthOf(useToday());
    const [chosen, onMonthChange] = useState(null);
    const month = chosen ?? thisMonth;
    return { month, onMonthChange, query: useAttendanceMonth({ employeeId, month }) };
};

/** Its data is the month's entry for that day, with its `events` and `corrections`. */
export const useAttendanceDay = ({ employeeId, day }) => {
    const queries = {
        summary: useAttendanceMonth({ employeeId, month: monthOf(day) }),
        events: useLive(eventsOfDay, { employeeId, day }),
        corrections: useLive(correctionsOfDay, { employeeId, day }),
    };
    return combined(queries, ({ summary, ...records }) => ({
        ...summary.days.find((entry) => entry.day === day),
        ...records,
    }));
};

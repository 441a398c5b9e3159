// Reading attendance: a person's month and day, the team, and the missing clock-outs.
import { summarizeMonth } from '@staffroom/functions/domain/attendance/month';
import { firstDayOf, lastDayOf, monthOf } from '@staffroom/functions/domain/days';
import {
    attendanceMonth,
    correctionsOfDay,
    eventsOfDay,
    peopleMissingClockOuts,
    teamClocks,
} from '@staffroom/functions/domain/sources/attendance';
import { employee } from '@staffroom/functions/domain/sources/organization';
import { useState } from 'react';
import { combined } from './combined';
import { useLive, useLivePages } from './data';
import { useAccount, useIsHr, useToday } from './session';
import { useNow } from './time';
import { useWorkCalendar } from './workCalendar';

const personOf = (employeeId) => (employeeId ? { employeeId } : {});

/** The `{ today, now }` that running times and flags are worked out for. It moves on each minute. */
export const usePresent = () => ({ today: useToday(), now: useNow() });

/** Its data is what `summarizeMonth` gives, with the `employee`: the signed-in one, without an `employeeId`. */
export const useAttendanceMonth = ({ employeeId, month }) => {
    const present = usePresent();
    const queries = {
        attendanceMonth: useLive(attendanceMonth, { ...personOf(employeeId), month }),
        employee: useLive(employee, personOf(employeeId)),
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

/** Its data is a fraction, or null while there has been no working day. */
export const useAttendanceRate = (month) =>
    combined({ summary: useAttendanceMonth({ month }) }, ({ summary }) => summary.rate);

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

/** The employee whose attendance a screen shows, or null if there is no such person. */
export const useAttendee = (employeeId) => useLive(employee, personOf(employeeId));

/** A manager's reports or, for HR, everyone, each with their `clock`. */
export const useTeamClocks = () => {
    const { employeeId } = useAccount();
    return useLivePages(teamClocks, { managerId: useIsHr() ? null : employeeId });
};

export const usePeopleMissingClockOuts = () => useLivePages(peopleMissingClockOuts, { today: useToday() });

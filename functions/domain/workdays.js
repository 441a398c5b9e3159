// Which days a person is expected to work.
import { itemOf } from './catalog.js';
import { weekdayOf } from './days.js';

/** `holidays` is the catalog of holiday calendars. */
export const calendarOf = (holidays, employee) =>
    itemOf(holidays, employee.holidayCalendarId) ?? itemOf(holidays, holidays?.defaultId);

/** A person's own week and calendar win over the defaults. */
export const scheduleOf = ({ organization, employee, holidays }) => ({
    workWeek: employee.workWeek ?? organization.workWeek,
    holidays: calendarOf(holidays, employee)?.days ?? {},
});

/** Gives `working`, `restDay` or `holiday`. */
export const kindOfDay = (schedule, day) => {
    if (!schedule.workWeek.includes(weekdayOf(day))) {
        return 'restDay';
    }
    return day in schedule.holidays ? 'holiday' : 'working';
};

export const isWorkingDay = (schedule, day) => kindOfDay(schedule, day) === 'working';

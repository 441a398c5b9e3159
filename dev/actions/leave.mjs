// Valid calls of leave's actions.
import { randomUUID } from 'node:crypto';
import { monthOf, yearOf } from '../../functions/domain/days.js';
import {
    actFreely,
    addReport,
    byEmployee,
    byHr,
    byNewcomer,
    create,
    privately,
    today,
    unique,
} from './setUp.mjs';

const leaveTypeId = 'trial-type';
const calendarId = 'trial-calendar';
const year = yearOf(today()) + 1;

const leaveType = () => ({
    id: leaveTypeId,
    name: unique('Study'),
    annualDays: 10,
    carryOverCap: 2,
    retired: false,
});

const calendar = () => ({ id: calendarId, name: unique('Islands'), isDefault: false });

const leave = async ({ hr }) => {
    await actFreely(hr, 'saveLeaveType', leaveType());
    return {
        leaveTypeId,
        startDate: `${year}-03-10`,
        endDate: `${year}-03-12`,
        endHalf: false,
        reason: unique('Exam'),
    };
};

const holiday = async ({ hr }) => {
    await actFreely(hr, 'saveHolidayCalendar', calendar());
    return { calendarId, holidays: [{ date: `${year}-11-17`, name: unique('Founders') }], confirmed: false };
};

export const applyForLeave = byNewcomer(async (_, company) => ({
    id: randomUUID(),
    ...(await leave(company)),
}));

export const cancelOwnLeave = privately(
    byNewcomer(async (person, company) => ({
        id: await create(person, 'applyForLeave', await leave(company)),
    })),
);

export const listTeamOnLeave = byEmployee(() => ({ day: today() }));

export const listWhoIsOut = byEmployee(() => ({ month: monthOf(today()) }));

export const recordLeave = byHr(async (company) => ({
    id: randomUUID(),
    employeeId: (await addReport(company)).id,
    ...(await leave(company)),
}));

export const revokeLeave = byHr(async (company) => {
    const { caller, input } = await cancelOwnLeave.prepare(company);
    return { ...input, employeeId: caller.id, comment: 'Booked by mistake' };
});

export const adjustLeaveBalance = byHr(async (company) => {
    await actFreely(company.hr, 'saveLeaveType', leaveType());
    const employeeId = (await addReport(company)).id;
    return { id: randomUUID(), employeeId, leaveTypeId, year: year - 1, days: 1, reason: 'Long service' };
});

export const saveLeaveType = byHr(leaveType);

export const saveHolidayCalendar = byHr(calendar);

export const deleteHolidayCalendar = byHr(async ({ hr }) => ({
    id: await create(hr, 'saveHolidayCalendar', { name: unique('Mainland') }),
}));

export const saveHolidays = byHr(holiday);

export const removeHoliday = byHr(async (company) => {
    const added = await holiday(company);
    await actFreely(company.hr, 'saveHolidays', added);
    return { calendarId, date: added.holidays[0].date };
});

export const listHolidayRegions = byHr();

export const listPublicHolidays = byHr(() => ({ region: 'GB.SCT', year }));

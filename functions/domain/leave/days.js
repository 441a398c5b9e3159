// A person's booked days. Their `leaveYears/{year}` document maps each date to its bookings,
// `{ requestId, leaveTypeId, status, portion, half }`. A rest day or holiday inside a request has portion 0.
import { kindOfDay } from '../workdays.js';

/** Days have at most two decimals, so rounding to hundredths keeps a sum exact. */
export const sumDays = (amounts) => amounts.reduce((sum, days) => sum + Math.round(days * 100), 0) / 100;

export const bookingsOn = (leaveYear, day) => leaveYear?.days[day] ?? [];

/** Gives `[{ leaveTypeId, portion }]`: two entries when the morning and the afternoon were booked apart. */
export const approvedLeaveOn = (leaveYear, day) =>
    bookingsOn(leaveYear, day)
        .filter(({ status, portion }) => status === 'approved' && portion > 0)
        .map(({ leaveTypeId, portion }) => ({ leaveTypeId, portion }));

/** How much of the day is approved leave: 0, 0.5 or 1. */
export const approvedPortionOn = (leaveYear, day) =>
    sumDays(approvedLeaveOn(leaveYear, day).map(({ portion }) => portion));

// Leave also covers a date that has become a working day since it was booked, and so was not charged.
const coveredPortionOn = (leaveYear, day) =>
    sumDays(
        bookingsOn(leaveYear, day)
            .filter(({ status }) => status === 'approved')
            .map(({ half }) => (half ? 0.5 : 1)),
    );

/** The kind of day, its holiday's name or null, and how much of it is approved leave. */
export const describeDay = (schedule, leaveYear, day) => {
    const kind = kindOfDay(schedule, day);
    const portionOn = kind === 'working' ? coveredPortionOn : approvedPortionOn;
    return { kind, holiday: schedule.holidays[day] ?? null, leave: portionOn(leaveYear, day) };
};

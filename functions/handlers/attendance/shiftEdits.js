// What asking for a correction, approving one and HR's own correction have in common.
import { randomUUID } from 'node:crypto';
import { demandRoomForShift } from '../../domain/attendance/clock.js';
import {
    changesOf,
    demandOrder,
    demandSameAsStored,
    isRemoval,
    lastOutDayOf,
    shiftAfter,
} from '../../domain/attendance/corrections.js';
import { shiftsOn } from '../../domain/attendance/month.js';
import { EVENT_TYPES, wallClockText } from '../../domain/attendance/shifts.js';
import { demandOpenMonths } from '../../domain/closedMonths.js';
import { addDays, monthOf } from '../../domain/days.js';
import { found } from '../../domain/refusal.js';
import { audit } from '../../lib/audit.js';
import { notify } from '../../lib/notify.js';
import { momentOn, momentsIn, utcOffsetAt } from '../../lib/zone.js';
import { recordEvents, removeShift } from './record.js';

/** The day's month and, at a month's edge, the one into or out of which a night shift may reach. */
export const monthsAround = (org, employeeId, day) => {
    const refOf = (month) => month && org.employee(employeeId, 'attendanceMonths', month);
    const adjacent = [addDays(day, -1), lastOutDayOf(day)].map(monthOf).find((each) => each !== monthOf(day));
    return { month: refOf(monthOf(day)), adjacentMonth: refOf(adjacent) };
};

const shiftOf = (docs, { day, shiftId }) =>
    shiftId && found(shiftsOn(docs.month, day).find(({ id }) => id === shiftId));

// The clock adds a shift that is still open, however long ago it began.
const otherShifts = (docs, employee, { shiftId }) => {
    const days = [docs.month, docs.adjacentMonth].flatMap((month) => Object.values(month?.days ?? {}));
    return [...days, employee.clock].flatMap((day) => day?.shifts ?? []).filter(({ id }) => id !== shiftId);
};

// A shift shows the times of the clocks that recorded it, even after the organization has changed its zone.
const clocksOf =
    ({ timezone }, shift) =>
    ({ type, day, time }) => {
        const stamp = shift?.[type] ?? shift?.in;
        const isOfFormerZone = stamp && stamp.utcOffset !== utcOffsetAt(timezone, stamp.at);
        return isOfFormerZone ? [momentOn(stamp.utcOffset, day, time)] : momentsIn(timezone, day, time);
    };

export const isStored = ({ organization, input, docs: { stored } }) => {
    if (stored) {
        demandSameAsStored(input, stored, clocksOf(organization, stored.before));
    }
    return Boolean(stored);
};

/** A pending correction, from its form's input. */
export const draftCorrection = ({ org, organization, input, docs, now }, employee) => {
    const before = shiftOf(docs, input);
    const momentsAt = clocksOf(organization, before);
    return {
        id: input.id,
        orgId: org.id,
        employeeId: employee.id,
        day: input.day,
        shiftId: input.shiftId,
        before,
        changes: changesOf(input, { shift: before, others: otherShifts(docs, employee, input), momentsAt }),
        reason: input.reason,
        status: 'pending',
        approvalId: null,
        approverId: null,
        approverName: null,
        decidedAt: null,
        comment: null,
        createdAt: now,
    };
};

export const decisionBy = ({ me, now }, status, comment = null) => ({
    status,
    approverId: me.id,
    approverName: me.fullName,
    decidedAt: now,
    comment,
});

/** Checks a correction against the shifts as they stand now, and against those `promised` by waiting requests. */
export const demandFit = ({ now }, { employee, docs, correction, promised = [] }) => {
    const shift = shiftOf(docs, correction);
    const { changes } = correction;
    if (!isRemoval(changes)) {
        demandOrder({
            changes,
            shift,
            others: [...otherShifts(docs, employee, correction), ...promised],
            now,
        });
    }
    if (!shift) {
        demandRoomForShift(shiftsOn(docs.month, correction.day));
    }
};

/** Writes an event with these `fields` for each moment in `changes`. Gives the employee's new clock. */
export const recordChanges = (context, { employee, docs, correction: { day, shiftId, changes } }, fields) => {
    const shared = { ...fields, shiftId: shiftId ?? randomUUID() };
    const events = EVENT_TYPES.filter((type) => changes[type]).map((type) => ({
        id: randomUUID(),
        type,
        ...changes[type],
        ...shared,
    }));
    return recordEvents(context, { employee, day, shifts: shiftsOn(docs.month, day), events });
};

const readable = (moment) => (moment ? wallClockText(moment) : null);

const audited = (shift) => shift && { clockIn: readable(shift.in), clockOut: readable(shift.out) };

export const auditCorrection = (context, verb, { employee, correction, reason = correction.reason }) =>
    audit(context, {
        kind: `attendance.${verb}`,
        subject: employee,
        label: correction.day,
        before: audited(correction.before),
        after: audited(shiftAfter(correction)),
        reason,
    });

/** Replaces the shift's events with `admin_edit` ones, or removes it. The originals stay, marked as replaced. */
export const applyCorrection = (context, edit) => {
    const { employee, docs, correction } = edit;
    const { id: correctionId, day, changes, reason } = correction;
    demandOpenMonths(context.organization, { from: day });
    demandFit(context, edit);
    if (isRemoval(changes)) {
        const shift = shiftOf(docs, correction);
        removeShift(context, { employee, day, shifts: shiftsOn(docs.month, day), shift, correctionId });
    } else {
        recordChanges(context, edit, { source: 'admin_edit', note: reason, editorName: context.me.fullName });
    }
};

export const notifyOfCorrection = (context, { employeeId, day }, { verb, title }) =>
    notify(context, employeeId, {
        kind: `attendance.${verb}`,
        title,
        targetRoute: 'AttendanceDay',
        targetId: day,
    });

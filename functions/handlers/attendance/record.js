// Storing events, with the month and the clock that are kept from them.
import { FieldPath } from 'firebase-admin/firestore';
import { clockAfter } from '../../domain/attendance/clock.js';
import { withEvents } from '../../domain/attendance/shifts.js';
import { monthOf } from '../../domain/days.js';

const EVENT_DEFAULTS = {
    lat: null,
    lng: null,
    accuracyM: null,
    siteId: null,
    siteName: null,
    offsite: false,
    mocked: false,
    source: 'device',
    note: null,
    unconfirmed: false,
    editorName: null,
    replacedBy: null,
};

const eventRef = (org, employee, id) => org.employee(employee.id, 'attendanceEvents', id);

const storeDay = ({ tx, org }, { employee, day, shifts }) => {
    const month = monthOf(day);
    const owner = { orgId: org.id, employeeId: employee.id, month };
    tx.set(
        org.employee(employee.id, 'attendanceMonths', month),
        { ...owner, days: { [day]: { shifts } } },
        { mergeFields: [...Object.keys(owner), new FieldPath('days', day)] },
    );
    const clock = clockAfter(employee.clock, { day, shifts });
    tx.update(org.employee(employee.id), { clock });
    return clock;
};

/** Adds `events` to a day that so far has `shifts`, and gives the employee's new clock. It reads nothing. */
export const recordEvents = (context, { employee, day, shifts, events }) => {
    const { tx, org } = context;
    const stored = events.map((event) => ({ ...EVENT_DEFAULTS, ...event, employeeId: employee.id, day }));
    for (const event of stored) {
        tx.create(eventRef(org, employee, event.id), { ...event, orgId: org.id });
        const replaced = shifts.find(({ id }) => id === event.shiftId)?.[event.type];
        if (replaced) {
            tx.update(eventRef(org, employee, replaced.id), { replacedBy: event.id });
        }
    }
    return storeDay(context, { employee, day, shifts: withEvents(shifts, stored) });
};

/** Takes `shift` out of its day's `shifts`. Its events stay, marked as replaced by the correction. */
export const removeShift = (context, { employee, day, shifts, shift, correctionId }) => {
    for (const stamp of [shift.in, shift.out].filter(Boolean)) {
        context.tx.update(eventRef(context.org, employee, stamp.id), { replacedBy: correctionId });
    }
    storeDay(context, { employee, day, shifts: shifts.filter(({ id }) => id !== shift.id) });
};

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

/** Adds `events` to a day that so far has `shifts`, and gives the employee's new clock. It reads nothing. */
export const recordEvents = ({ tx, org }, { employee, day, shifts, events }) => {
    const eventRef = (id) => org.employee(employee.id, 'attendanceEvents', id);
    const stored = events.map((event) => ({ ...EVENT_DEFAULTS, ...event, employeeId: employee.id, day }));
    for (const event of stored) {
        tx.create(eventRef(event.id), { ...event, orgId: org.id });
        const replaced = shifts.find(({ id }) => id === event.shiftId)?.[event.type];
        if (replaced) {
            tx.update(eventRef(replaced.id), { replacedBy: event.id });
        }
    }

    const month = monthOf(day);
    const after = { shifts: withEvents(shifts, stored) };
    const owner = { orgId: org.id, employeeId: employee.id, month };
    tx.set(
        org.employee(employee.id, 'attendanceMonths', month),
        { ...owner, days: { [day]: after } },
        { mergeFields: [...Object.keys(owner), new FieldPath('days', day)] },
    );

    const clock = clockAfter(employee.clock, { day, ...after });
    tx.update(org.employee(employee.id), { clock });
    return clock;
};

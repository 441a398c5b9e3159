// Searching the audit log, and what an entry's fields hold.
import * as v from 'valibot';

import { isDay } from './days.js';
import { day, id, optional, safeInteger, text } from './input.js';

/** `kind` is a whole topic, or one `topic.verb`. The person is whoever made the change or whose record it is. */
export const auditFilter = v.object({
    personId: optional(id),
    kind: optional(text(80)),
    from: optional(day),
    to: optional(day),
});

const after = optional(v.strictTuple([safeInteger, id]));

export const auditSearchInput = v.object({ ...auditFilter.entries, after });

export const ownChangesInput = v.object({ after });

// The last three types hold ids, which are shown as names.
const FIELDS_BY_TYPE = {
    text: 'name fullName email phone title employeeNumber caption body departments approver standIn',
    number: 'hours days entitled annualDays carryOverCap radiusM lat lng',
    day: 'startDate endDate leftOn weekStart from to',
    wallClock: 'clockIn clockOut',
    flag: 'active uncapped requiresReason retired isDefault',
    status: 'status',
    role: 'role',
    timezone: 'timezone',
    workWeek: 'workWeek',
    employee: 'managerId headEmployeeId',
    department: 'departmentId parentId',
    calendar: 'holidayCalendarId',
};

export const FIELD_TYPES = Object.fromEntries(
    Object.entries(FIELDS_BY_TYPE).flatMap(([type, fields]) =>
        fields.split(' ').map((field) => [field, type]),
    ),
);

/** An entry's `{ field, type, before, after }` in a steady order. A holiday's field is its date. */
export const changesOf = ({ before, after: changed }) => {
    const stored = { ...before, ...changed };
    const fields = Object.keys(FIELD_TYPES).filter((field) => field in stored);
    return [...fields, ...Object.keys(stored).filter(isDay).sort()].map((field) => ({
        field,
        type: FIELD_TYPES[field] ?? 'text',
        before: before?.[field] ?? null,
        after: changed?.[field] ?? null,
    }));
};

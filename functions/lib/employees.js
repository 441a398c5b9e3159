// Writing employees, with the directory and the headcount that are kept from them.
import { isDeepStrictEqual } from 'node:util';
import { FieldValue } from 'firebase-admin/firestore';
import { isActiveAdmin } from '../domain/people/employee.js';
import { searchFieldsOf } from '../domain/people/employeeSearch.js';
import { employmentHistoryOf } from '../domain/people/employment.js';
import { utcOffsetAt } from './zone.js';

const PEOPLE_PER_SHARD = 250;

const DIRECTORY_FIELDS = ['fullName', 'title', 'departmentId', 'managerId', 'email', 'phone', 'photoUrl'];

export const newEmployee = (fields) => ({
    authUserId: null,
    employeeNumber: null,
    phone: null,
    title: null,
    departmentId: null,
    managerId: null,
    role: 'employee',
    status: 'invited',
    photoUrl: null,
    startDate: null,
    workWeek: null,
    holidayCalendarId: null,
    invitedAt: null,
    acceptedAt: null,
    leftOn: null,
    successorId: null,
    payslipAccessUntil: null,
    ...fields,
});

const directoryEntryOf = (employee) =>
    employee?.status === 'active'
        ? Object.fromEntries(DIRECTORY_FIELDS.map((field) => [field, employee[field]]))
        : null;

const tally = (counts, employee, step) => {
    counts.byStatus[employee.status] += step;
    if (employee.status === 'active') {
        const department = employee.departmentId ?? 'none';
        counts.byDepartment[department] = (counts.byDepartment[department] ?? 0) + step;
    }
};

/**
 * Stores each `{ before, after }` in the context's transaction; `before` is null for someone new.
 * Call it once per transaction, with the `headcount` catalog as read in it.
 */
export const writeEmployees = ({ tx, org, organization, now }, headcount, changes) => {
    const counts = {
        revision: (headcount?.revision ?? 0) + 1,
        everAdded: headcount?.everAdded ?? 0,
        directoryVersion: headcount?.directoryVersion ?? 0,
        byStatus: { invited: 0, active: 0, disabled: 0, ...headcount?.byStatus },
        byDepartment: { ...headcount?.byDepartment },
        admins: { ...headcount?.admins },
    };
    const created = { createdAt: now, createdUtcOffset: utcOffsetAt(organization.timezone, now) };
    const shards = {};
    for (const { before, after } of changes) {
        const shard = before?.shard ?? Math.floor(counts.everAdded++ / PEOPLE_PER_SHARD);
        tx.set(org.employee(after.id), {
            ...created,
            ...after,
            ...searchFieldsOf(after),
            employmentHistory: employmentHistoryOf({ before, after }, counts.revision),
            orgId: org.id,
            shard,
        });
        if (before) {
            tally(counts, before, -1);
        }
        tally(counts, after, 1);
        delete counts.admins[after.id];
        if (isActiveAdmin(after)) {
            counts.admins[after.id] = after.fullName;
        }
        const entry = directoryEntryOf(after);
        if (!isDeepStrictEqual(entry, directoryEntryOf(before))) {
            shards[shard] ??= {};
            shards[shard][after.id] = entry ?? FieldValue.delete();
        }
    }
    if (Object.keys(shards).length > 0) {
        counts.directoryVersion += 1;
    }
    for (const [shard, people] of Object.entries(shards)) {
        const change = { people, version: counts.directoryVersion };
        tx.set(org.doc('directory', shard), change, { merge: true });
    }
    tx.set(org.catalog('headcount'), counts);
};

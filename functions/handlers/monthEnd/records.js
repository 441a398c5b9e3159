// Reading the records of many people at once.
import { weekStartsOf } from '../../domain/timesheets/week.js';
import { db } from '../../lib/admin.js';
import { ledgerRef } from '../../lib/leaveLedger.js';

/** Maps each id to the data at `refOf(id)`, in one round trip. With `fields`, only those are fetched. */
export const readById = async (ids, refOf, fields) => {
    const distinct = [...new Set(ids)].filter(Boolean);
    const refs = distinct.map((id) => refOf(id));
    const snapshots = refs.length > 0 ? await db.getAll(...refs, { fieldMask: fields }) : [];
    return new Map(distinct.map((id, index) => [id, snapshots[index].data()]));
};

/** Gives `{ employee }` for each, with the records that an export's table `needs`. */
export const withRecords = async (org, employees, { needs, month, year }) => {
    const readFor = async (idField, refOf, fields) => {
        const ids = employees.map((employee) => employee[idField]);
        const records = await readById(ids, refOf, fields);
        return ids.map((id) => records.get(id));
    };
    const readWeek = (weekStart) =>
        readFor('id', (id) => org.employee(id, 'timesheets', weekStart), ['status', 'dayTotals', 'countsIn']);

    const readers = {
        attendanceMonth: () => readFor('id', (id) => org.employee(id, 'attendanceMonths', month)),
        leaveYear: () => readFor('id', (id) => org.employee(id, 'leaveYears', year)),
        ledger: () => readFor('id', (id) => ledgerRef(org, id)),
        manager: () => readFor('managerId', org.employee, ['email']),
        weeks: async () => {
            const weeks = await Promise.all(weekStartsOf(month).map(readWeek));
            return employees.map((_, index) => weeks.map((week) => week[index]));
        },
    };
    const read = await Promise.all(needs.map((name) => readers[name]()));
    return employees.map((employee, index) => ({
        employee,
        ...Object.fromEntries(needs.map((name, at) => [name, read[at][index]])),
    }));
};

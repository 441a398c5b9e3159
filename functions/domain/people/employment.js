// The history of what the payroll summary takes from an employee's record, so that a closed month can be
// worked out as it was. It is dated by the headcount's `revision`, which every change to an employee raises.
import { dayAt } from '../days.js';

const FIELDS = ['status', 'authUserId', 'startDate', 'leftOn', 'workWeek', 'holidayCalendarId'];

/** The organization's day on which the record began. */
export const addedOnOf = ({ createdAt, createdUtcOffset }) => dayAt(createdAt, createdUtcOffset);

/** The `employmentHistory` to store with a change; `before` is null for someone new. */
export const employmentHistoryOf = ({ before, after }, revision) => {
    const history = before?.employmentHistory ?? [];
    const isSame = FIELDS.every((field) => String(history.at(-1)?.[field]) === String(after[field]));
    const entry = { revision, ...Object.fromEntries(FIELDS.map((field) => [field, after[field]])) };
    return isSame ? history : [...history, entry];
};

/** Those who were on record at that revision, each employed as they were then. */
export const employedAsAt = (employees, revision) =>
    employees.flatMap((employee) => {
        const entry = employee.employmentHistory.findLast((each) => each.revision <= revision);
        return entry ? { ...employee, ...entry } : [];
    });

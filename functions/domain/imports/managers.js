// Finding each row's manager, wherever in the file or the organization they are.
import { finderBy } from './identity.js';

/** Ids with each manager before their reports. Whoever is missing is in a loop. */
const managersFirst = (managerIds) => {
    const reportCounts = new Map();
    managerIds.forEach((managerId) => reportCounts.set(managerId, (reportCounts.get(managerId) ?? 0) + 1));
    const order = [...managerIds.keys()].filter((id) => !reportCounts.has(id));
    for (const id of order) {
        const managerId = managerIds.get(id);
        reportCounts.set(managerId, reportCounts.get(managerId) - 1);
        if (managerId && reportCounts.get(managerId) === 0) {
            order.push(managerId);
        }
    }
    return order.reverse();
};

const problemWith = (candidates, before) => {
    if (candidates.length !== 1) {
        return candidates.length === 0 ? 'imports.unknownManager' : 'imports.severalManagers';
    }
    const [{ id, status }] = candidates;
    return status === 'disabled' && id !== before?.managerId ? 'imports.disabledManager' : null;
};

/**
 * Gives the `rows` with their `managerId`, managers first, so that an import which stops leaves nobody
 * under someone who is missing. A manager is named by e-mail, employee number or full name.
 */
export const withManagers = (rows, employees) => {
    const people = new Map(employees.map((employee) => [employee.id, employee]));
    for (const { id, before, email, fullName, employeeNumber } of rows) {
        people.set(id, {
            ...before,
            id,
            email,
            fullName,
            employeeNumber: employeeNumber ?? before?.employeeNumber,
        });
    }
    const finders = ['email', 'employeeNumber', 'fullName'].map((field) =>
        finderBy([...people.values()], field),
    );
    const managerIds = new Map([...people].map(([id, person]) => [id, person.managerId ?? null]));
    const problems = [];
    const managed = rows.filter(({ manager }) => manager);
    for (const { id, row, manager, before } of managed) {
        const candidates = finders.map((find) => find(manager)).find((found) => found.length > 0) ?? [];
        const code = problemWith(candidates, before);
        if (code) {
            problems.push({ row, field: 'manager', code, params: { value: manager } });
        } else {
            managerIds.set(id, candidates[0].id);
        }
    }
    const ranks = new Map(managersFirst(managerIds).map((id, rank) => [id, rank]));
    const loops = managed
        .filter(({ id }) => !ranks.has(id))
        .map(({ row }) => ({ row, field: 'manager', code: 'imports.managerLoop' }));
    return {
        rows: rows
            .map((row) => ({ ...row, managerId: managerIds.get(row.id) }))
            .sort((a, b) => ranks.get(a.id) - ranks.get(b.id)),
        problems: [...problems, ...loops],
    };
};

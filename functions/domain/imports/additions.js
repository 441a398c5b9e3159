// The departments and leave types that a file names, with those that must be added for it.
import { itemsOf } from '../catalog.js';
import { MOST_LEAVE_TYPES, revisedType } from '../leave/types.js';
import { MOST_DEPARTMENTS } from '../people/departments.js';
import { refuse } from '../refusal.js';
import { foldText } from '../search.js';
import { tidy } from './cells.js';
import { allowanceFor } from './request.js';

const keyOfName = (name) => foldText(tidy(name));

const extended = (catalog, names, { make, limit, code }) => {
    const items = new Map(itemsOf(catalog).map((item) => [keyOfName(item.name), item]));
    const added = [];
    for (const name of new Set(names)) {
        if (items.has(keyOfName(name))) {
            continue;
        }
        if (items.size >= limit) {
            refuse(code, null, { limit });
        }
        added.push(make(name, items.size));
        items.set(keyOfName(name), added.at(-1));
    }
    return { added, named: (name) => items.get(keyOfName(name)) };
};

export const departmentsFor = (rows, { departments, newId }) =>
    extended(departments, rows.map(({ department }) => department).filter(Boolean), {
        make: (name) => ({ id: newId(), name, parentId: null, headEmployeeId: null }),
        limit: MOST_DEPARTMENTS,
        code: 'imports.tooManyDepartments',
    });

/**
 * A new type's yearly allowance is the figure that its whole column holds. Where the figures differ, the type
 * is listed as `unclear`, and HR gives its allowance in `allowances`.
 */
export const leaveTypesFor = (rows, { leaveTypes, allowances, year, newId }) => {
    const cells = rows.flatMap(({ leave }) => leave);
    const unclear = [];
    const make = (name, order) => {
        const figures = new Set(cells.filter((cell) => cell.name === name).map(({ days }) => days));
        if (figures.size > 1) {
            unclear.push(name);
        }
        const annualDays = figures.size > 1 ? allowanceFor(name, allowances) : [...figures][0];
        const terms = { annualDays, carryOverCap: 0, uncapped: false, requiresReason: false, retired: false };
        return { ...revisedType(null, { id: newId(), name, ...terms }, year), order };
    };
    const names = cells.map(({ name }) => name);
    const limits = { limit: MOST_LEAVE_TYPES, code: 'imports.tooManyLeaveTypes' };
    return { ...extended(leaveTypes, names, { make, ...limits }), unclear };
};

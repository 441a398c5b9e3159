// Departments and their nesting. `catalog` is the departments catalog, which may not exist yet.
import * as v from 'valibot';
import { itemOf, itemsOf } from '../catalog.js';
import { id, optional, text } from '../input.js';
import { found, refuse } from '../refusal.js';
import { foldText } from '../search.js';
import { ancestorsOf, isOwnAncestor } from './hierarchy.js';

export const MOST_DEPARTMENTS = 1000;

export const departmentName = text(80);

export const departmentInput = v.object({
    id,
    name: departmentName,
    parentId: optional(id),
    headEmployeeId: optional(id),
});

/** Every department with its `depth`, each followed by those under it, in order of name. */
export const departmentTree = (catalog) => {
    const departments = itemsOf(catalog);
    const branch = (parentId, depth) =>
        departments
            .filter((department) => department.parentId === parentId)
            .flatMap((department) => [{ ...department, depth }, ...branch(department.id, depth + 1)]);
    return branch(null, 0);
};

/** The ids of these departments and of all those under them. */
export const withDescendants = (catalog, departmentIds) => {
    const parentOf = (each) => itemOf(catalog, each)?.parentId;
    return Object.keys(catalog?.items ?? {}).filter((each) =>
        [each, ...ancestorsOf(each, parentOf)].some((above) => departmentIds.includes(above)),
    );
};

/** Names are unique in an organization, whatever their case or accents. */
const departmentNamed = (catalog, name) =>
    Object.values(catalog?.items ?? {}).find((each) => foldText(each.name) === foldText(name)) ?? null;

/** Refuses a new or changed department that does not fit among the others. */
export const demandPlaceInTree = (catalog, department) => {
    const namesake = departmentNamed(catalog, department.name);
    if (namesake && namesake.id !== department.id) {
        refuse('people.departmentTaken', 'name');
    }
    const items = { ...catalog?.items, [department.id]: department };
    if (department.parentId) {
        found(items[department.parentId], 'parentId');
    }
    if (isOwnAncestor(department.id, (each) => items[each].parentId)) {
        refuse('people.departmentLoop', 'parentId');
    }
    if (Object.keys(items).length > MOST_DEPARTMENTS) {
        refuse('tooMany', null, { limit: MOST_DEPARTMENTS });
    }
};

// The organization's structure, as the tree and the headcount chart show it.
import { itemOf, itemsOf } from '../catalog.js';
import { departmentTree, withDescendants } from './departments.js';
import { ancestorsOf } from './hierarchy.js';

/** Stands for those who are in no department, as it does in the headcount. */
const NO_DEPARTMENT = { id: 'none', name: null, depth: 0 };

/** Departments in tree order, each with its own `people`, head first, and a `headcount` that includes those under it. */
export const branchesOf = (departments, people) => {
    const branches = [...departmentTree(departments), NO_DEPARTMENT].map((department) => ({
        ...department,
        people: [],
        headcount: 0,
    }));
    const byId = new Map(branches.map((branch) => [branch.id, branch]));
    for (const person of people) {
        const branch = byId.get(person.departmentId) ?? branches.at(-1);
        branch.people[person.id === branch.headEmployeeId ? 'unshift' : 'push'](person);
    }
    for (const branch of [...branches].reverse()) {
        branch.headcount += branch.people.length;
        if (branch.parentId) {
            byId.get(branch.parentId).headcount += branch.headcount;
        }
    }
    return branches.filter(({ name, headcount }) => name || headcount > 0);
};

/** Only that department, those above it and those under it. */
export const branchesAround = (branches, departments, departmentId) => {
    const above = ancestorsOf(departmentId, (id) => itemOf(departments, id)?.parentId);
    const kept = new Set([...above, ...withDescendants(departments, [departmentId])]);
    return branches.filter(({ id }) => kept.has(id));
};

/** One row for each branch, followed by its people while its id is among `openIds`. */
export const treeRows = (branches, openIds) =>
    branches.flatMap((branch) => {
        const isOpen = openIds.includes(branch.id);
        const shown = isOpen ? branch.people : [];
        return [
            { id: `department:${branch.id}`, depth: branch.depth, branch, isOpen },
            ...shown.map((person) => ({ id: person.id, depth: branch.depth + 1, person })),
        ];
    });

/** `{ id, name, count }` for each department that has people of its own, largest first. */
export const headcountByDepartment = ({ departments, headcount }) =>
    [...itemsOf(departments), NO_DEPARTMENT]
        .map(({ id, name }) => ({ id, name, count: headcount.byDepartment[id] ?? 0 }))
        .filter(({ count }) => count > 0)
        .sort((a, b) => b.count - a.count);

// Adding, changing and deleting departments.
import { isDeepStrictEqual } from 'node:util';
import { itemOf, itemsOf } from '../../domain/catalog.js';
import { idInput } from '../../domain/input.js';
import { demandPlaceInTree, departmentInput } from '../../domain/people/departments.js';
import { refuse } from '../../domain/refusal.js';
import { HR } from '../../domain/roles.js';
import { anyoneInDepartment } from '../../domain/sources/people.js';
import { audit } from '../../lib/audit.js';
import { putCatalogItem, removeCatalogItem } from '../../lib/catalog.js';
import { readList } from '../../lib/store.js';
import { demandNotDisabled } from './checks.js';

/** Needs the departments catalog among the context's `docs`. */
export const storeDepartment = (context, department) => {
    const before = itemOf(context.docs.departments, department.id);
    const after = { ...before, ...department };
    if (!isDeepStrictEqual(before, after)) {
        putCatalogItem(context, 'departments', after);
        const kind = before ? 'people.departmentChanged' : 'people.departmentAdded';
        audit(context, { kind, label: after.name, before, after });
    }
};

export const saveDepartment = {
    access: HR,
    input: departmentInput,
    reads: ({ org, input }) => ({
        departments: org.catalog('departments'),
        head: input.headEmployeeId && org.employee(input.headEmployeeId),
    }),
    run: (context) => {
        const { docs, input } = context;
        demandPlaceInTree(docs.departments, input);
        if (
            input.headEmployeeId &&
            input.headEmployeeId !== itemOf(docs.departments, input.id)?.headEmployeeId
        ) {
            demandNotDisabled(docs.head, 'headEmployeeId');
        }
        storeDepartment(context, input);
    },
};

export const deleteDepartment = {
    access: HR,
    input: idInput,
    reads: ({ org }) => ({ departments: org.catalog('departments') }),
    run: async (context) => {
        const { tx, org, docs, input } = context;
        const before = itemOf(docs.departments, input.id);
        if (!before) {
            return;
        }
        if (itemsOf(docs.departments).some(({ parentId }) => parentId === before.id)) {
            refuse('people.departmentHasBranches');
        }
        const [member] = await readList(tx, anyoneInDepartment({ orgId: org.id, departmentId: before.id }));
        if (member) {
            refuse('people.departmentHasPeople', null, { name: member.fullName });
        }
        removeCatalogItem(context, 'departments', before.id);
        audit(context, { kind: 'people.departmentDeleted', label: before.name, before });
    },
};

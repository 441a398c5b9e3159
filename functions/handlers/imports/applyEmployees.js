// The steps that store an import's departments, leave types, people and entitlements.
import { itemOf } from '../../domain/catalog.js';
import { sumDays } from '../../domain/leave/days.js';
import { adjustmentsOf, withOpeningBalance } from '../../domain/leave/ledger.js';
import { MOST_LEAVE_TYPES } from '../../domain/leave/types.js';
import { demandPlaceInTree } from '../../domain/people/departments.js';
import { Refusal, found } from '../../domain/refusal.js';
import { audit } from '../../lib/audit.js';
import { putCatalogItem } from '../../lib/catalog.js';
import { newEmployee } from '../../lib/employees.js';
import { ledgerRef, writeLedger } from '../../lib/leaveLedger.js';
import { readEach } from '../../lib/store.js';
import { demandPlaceFor } from '../leave/catalogRules.js';
import { changeEmployees } from '../people/changeEmployees.js';
import { demandFit } from '../people/checks.js';

/** The plan passed these checks, so a refusal now means that someone has changed what it rested on. */
const demandPlanHolds = async (items, check) => {
    const results = await Promise.allSettled(items.map(async (item) => check(item)));
    const failure = results.find(({ status }) => status === 'rejected')?.reason;
    if (failure) {
        throw failure instanceof Refusal ? new Refusal('imports.outdated') : failure;
    }
};

const addingTo = (name, kind, demandPlace) => async (context, items) => {
    await demandPlanHolds(items, (item) => demandPlace(context.docs[name], item));
    for (const item of items) {
        putCatalogItem(context, name, item);
        audit(context, { kind, label: item.name });
    }
};

export const addDepartments = addingTo('departments', 'people.departmentAdded', demandPlaceInTree);

export const addLeaveTypes = addingTo('leaveTypes', 'leave.typeAdded', (catalog, type) =>
    demandPlaceFor(catalog, type, MOST_LEAVE_TYPES),
);

/** A new address has had no invitation yet. */
export const withFields = (before, { id, fields }) =>
    newEmployee({ ...before, id, ...fields, ...(fields.email && { invitedAt: null }) });

// The file gives the whole entitlement, which includes any adjustments made since.
const setEntitlements = (context, { after: employee, leave, ledger }) => {
    const withEntitlement = (current, { leaveTypeId, year, days }) => {
        const undone = adjustmentsOf(current, leaveTypeId, year).map((adjustment) => -adjustment.days);
        return withOpeningBalance(current, { leaveTypeId, year, days: sumDays([days, ...undone]) });
    };
    writeLedger(context, employee.id, leave.reduce(withEntitlement, ledger));
    const label = leave.map(({ name, year, days }) => `${name} ${year}: ${days}`).join(', ');
    audit(context, { kind: 'imports.entitlement', subject: employee, label });
};

/** While nobody else has changed an employee, the plan's own checks hold, and need no queries. */
const checkerFor = (context, people, isAsPlanned) => {
    const unstored = new Set(people.filter(({ before }) => !before).map(({ id }) => id));
    return ({ before, after, fields }) => {
        if (fields.departmentId) {
            found(itemOf(context.docs.departments, fields.departmentId));
        }
        const managerId = unstored.has(after.managerId) ? null : after.managerId;
        return isAsPlanned || demandFit(context, { before, after: { ...after, managerId } });
    };
};

export const savePeople = async (context, items) => {
    const { tx, org, docs } = context;
    const { headcount, job } = docs;
    const stored = await readEach(
        tx,
        items.flatMap(({ id }) => [org.employee(id), ledgerRef(org, id)]),
    );
    const people = items.map((item) => {
        const [before, ledger] = stored.splice(0, 2);
        return { ...item, before, ledger, after: withFields(before, item) };
    });
    const isAsPlanned = headcount.revision === job.plannedRevision;
    await demandPlanHolds(people, checkerFor(context, people, isAsPlanned));

    const changes = people.filter(({ fields }) => Object.keys(fields).length > 0);
    await changeEmployees(context, headcount, changes);
    people.filter(({ leave }) => leave.length > 0).forEach((person) => setEntitlements(context, person));
    return isAsPlanned && changes.length > 0 ? { plannedRevision: job.plannedRevision + 1 } : null;
};

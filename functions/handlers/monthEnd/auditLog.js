// Reading the audit log, with names in place of the ids that its entries hold.
import { auditSearchInput, changesOf, ownChangesInput } from '../../domain/audit.js';
import { itemOf } from '../../domain/catalog.js';
import { addDays } from '../../domain/days.js';
import { HR, STAFF } from '../../domain/roles.js';
import { auditEntries, auditEntriesAbout } from '../../domain/sources/audit.js';
import { readPage } from '../../lib/pages.js';
import { instantIn, utcOffsetAt } from '../../lib/zone.js';
import { readById } from './records.js';

/** Gives a function that puts names into a change. What has been deleted since gets an empty name. */
const readNamer = async ({ org, docs }, changes) => {
    const employeeIds = changes
        .filter(({ type }) => type === 'employee')
        .flatMap(({ before, after }) => [before, after]);
    const people = await readById(employeeIds, org.employee, ['fullName']);
    const finders = {
        employee: (id) => people.get(id)?.fullName,
        department: (id) => itemOf(docs.departments, id)?.name,
        calendar: (id) => itemOf(docs.holidays, id)?.name,
    };
    return (change) => {
        const find = finders[change.type];
        const named = (value) => (find && value ? (find(value) ?? '') : value);
        return { ...change, before: named(change.before), after: named(change.after) };
    };
};

/** Gives `{ items, next }`. `isEdit` tells a change from something that was only added or only removed. */
export const readEntries = async (context, source) => {
    const { items: entries, next } = await readPage(source, context.input.after);
    const withNames = await readNamer(context, entries.flatMap(changesOf));
    const items = entries.map(({ before, after, personIds, ...entry }) => ({
        ...entry,
        utcOffset: utcOffsetAt(context.organization.timezone, entry.at),
        isEdit: Boolean(before && after),
        changes: changesOf({ before, after }).map(withNames),
    }));
    return { items, next };
};

/** The filter's dates are the organization's, and both are included. */
export const searchFor = ({ org, organization: { timezone } }, { personId, kind, from, to }) =>
    auditEntries({
        orgId: org.id,
        personId,
        ...(kind?.includes('.') ? { kind } : { topic: kind }),
        since: from && instantIn(timezone, from),
        until: to && instantIn(timezone, addDays(to, 1)),
    });

const reads = ({ org }) => ({ departments: org.catalog('departments'), holidays: org.catalog('holidays') });

export const searchAuditLog = {
    access: HR,
    input: auditSearchInput,
    reads,
    transaction: false,
    run: (context) => readEntries(context, searchFor(context, context.input)),
};

export const listOwnChanges = {
    access: STAFF,
    input: ownChangesInput,
    reads,
    transaction: false,
    run: (context) =>
        readEntries(context, auditEntriesAbout({ orgId: context.org.id, employeeId: context.me.id })),
};

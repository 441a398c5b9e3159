// Planning an import of employees against the organization as it stands.
import { randomUUID } from 'node:crypto';
import { yearOf } from '../../domain/days.js';
import { IMPORTED_FIELDS, planEmployees } from '../../domain/imports/employeePlan.js';
import { finderBy } from '../../domain/imports/identity.js';
import { HR_ADMIN } from '../../domain/roles.js';
import { db } from '../../lib/admin.js';
import { awaitsMail } from '../../lib/invitations.js';
import { ledgerRef } from '../../lib/leaveLedger.js';
import { readEach } from '../../lib/store.js';
import { todayOf } from '../../lib/zone.js';
import { readPayslipRedirects } from '../people/checks.js';
import { withFields } from './applyEmployees.js';
import { batchesOf, readEveryEmployee, readInChunks } from './bulk.js';

const INVITATIONS_PER_BATCH = 50;
const NAMES_TO_CHECK = 3;

const readLedgers = async (org, employees, rows) => {
    const withLeave = rows.filter(({ leave }) => leave.length > 0);
    const [withEmail, withNumber] = ['email', 'employeeNumber'].map((field) => finderBy(withLeave, field));
    const people = employees.filter(
        ({ email, employeeNumber }) => withEmail(email).length + withNumber(employeeNumber).length > 0,
    );
    const refs = people.map(({ id }) => ledgerRef(org, id));
    const ledgers = await readInChunks(refs, (chunk) => readEach(db, chunk));
    return new Map(people.map(({ id }, index) => [id, ledgers[index]]));
};

// A department or manager is shown as the file names it, not by its id.
const changesOf = (entry) => [
    ...Object.keys(entry.fields)
        .map((field) => field.replace(/Id$/, ''))
        .map((role) => ({ role, value: entry[role] })),
    ...entry.leave.map(({ name, days }) => ({ name, value: days })),
];

const shownPartOf = (entry) => {
    const { row, fullName, email, outcome } = entry;
    return { row, fullName, outcome, ...(outcome === 'changed' ? { changes: changesOf(entry) } : { email }) };
};

// A CSV file does not say what its encoding is, and only HR can tell whether Søren came out as Sřren.
const accentedNamesIn = (file, changes) =>
    /\.xlsx$/i.test(file.name)
        ? []
        : changes
              .map(({ fields }) => fields.fullName ?? '')
              .filter((name) => /[^ -~]/.test(name))
              .slice(0, NAMES_TO_CHECK);

export const planEmployeeImport = async (context, rows, { isWholeFile }) => {
    const { org, me, input, docs } = context;
    const employees = await readEveryEmployee(org, [
        ...IMPORTED_FIELDS,
        'leftOn',
        'status',
        'authUserId',
        'invitedAt',
        'createdAt',
        'createdUtcOffset',
    ]);
    const { entries, departments, leaveTypes, questions, problems } = planEmployees(rows, {
        ...docs,
        employees,
        ledgers: await readLedgers(org, employees, rows),
        year: yearOf(todayOf(context)),
        allowances: input.answers.allowances,
        callerId: me.id,
        newId: randomUUID,
    });
    const changes = entries
        .filter(({ outcome }) => outcome !== 'unchanged')
        .map(({ id, fields, leave }) => ({
            id,
            fields,
            leave: leave.map(({ balance, ...entitlement }) => entitlement),
        }));
    const people = entries.map((entry) => ({
        row: entry.row,
        before: entry.before,
        after: withFields(entry.before, entry),
    }));
    const invitedIds = people.filter(({ after }) => awaitsMail(after)).map(({ after }) => after.id);
    for (const { row, before } of await readPayslipRedirects(db, org, people)) {
        problems.push({ row, field: 'email', code: 'people.hasPayslips', params: { name: before.fullName } });
    }
    return {
        entries: entries.map(shownPartOf),
        // The manager may be in a row that could not be read, whose own problem is the one to fix.
        problems: problems.filter(({ code }) => isWholeFile || code !== 'imports.unknownManager'),
        questions,
        extras: {
            invitationCount: invitedIds.length,
            adminCount: changes.filter(({ fields }) => fields.role === HR_ADMIN).length,
            accentedNames: accentedNamesIn(input.file, changes),
            departments: departments.map(({ name }) => name),
            leaveTypes: leaveTypes.map(({ name, annualDays }) => ({ name, annualDays })),
        },
        batches: [
            ...batchesOf('addDepartments', departments),
            ...batchesOf('addLeaveTypes', leaveTypes),
            ...batchesOf('savePeople', changes),
            ...batchesOf('sendInvitations', invitedIds, INVITATIONS_PER_BATCH),
        ],
    };
};

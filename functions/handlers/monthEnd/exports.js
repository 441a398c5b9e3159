// Exports. One is started, which is audited, and then read a part at a time, so that no answer and no
// function's memory grows with the company.
import { HOUR, yearOf } from '../../domain/days.js';
import { exportInput, exportPartInput } from '../../domain/exports/request.js';
import * as tables from '../../domain/exports/tables.js';
import { employedAsAt } from '../../domain/people/employment.js';
import { refuse } from '../../domain/refusal.js';
import { HR } from '../../domain/roles.js';
import { employeesByName } from '../../domain/sources/people.js';
import { audit } from '../../lib/audit.js';
import { readPage } from '../../lib/pages.js';
import { todayOf } from '../../lib/zone.js';
import { readEntries, searchFor } from './auditLog.js';
import { closingRef } from './closing.js';
import { withRecords } from './records.js';

const PEOPLE_PER_PART = 250;
const ENTRIES_PER_PART = 500;
const TIME_TO_FINISH = HOUR;

const latestExportRef = ({ org, caller, input }) => org.employee(caller.employeeId, 'exports', input.kind);

export const startExport = {
    access: HR,
    input: exportInput,
    limit: { count: 60, per: HOUR },
    reads: (request) => ({
        started: latestExportRef(request),
        leaveTypes: request.org.catalog('leaveTypes'),
        closing: request.input.month && closingRef(request.org, request.input.month),
    }),
    run: (context) => {
        const { tx, organization, input, docs, now } = context;
        if (docs.started?.id === input.id) {
            return;
        }
        const { leaveTypes } = docs;
        const closing = organization.closedMonths.includes(input.month) ? docs.closing : null;
        // Leave types make columns, which must be the same in every part.
        tx.set(latestExportRef(context), { ...input, leaveTypes, closing, startedAt: now });
        audit(context, {
            kind: `monthEnd.${input.kind}Exported`,
            label: input.month ?? input.year?.toString(),
        });
    },
};

const scopeOf = (context) => {
    const { started, departments } = context.docs;
    const { month, leaveTypes, closing } = started;
    const { organization } = closing ?? context;
    const { holidays } = closing ?? context.docs;
    const now = closing?.closedAt ?? started.startedAt;
    const today = todayOf({ organization, now });
    const year = started.year ?? yearOf(month ?? today);
    return { month, year, today, now, organization, departments, holidays, leaveTypes };
};

const readRows = async (context) => {
    const { org, input } = context;
    const { needs, linesOf, columnsOf } = tables[input.kind];
    const scope = scopeOf(context);
    const columns = columnsOf(scope);

    const source = { ...employeesByName({ orgId: org.id }), limit: PEOPLE_PER_PART };
    const { items, next } = await readPage(source, input.after);
    const { closing } = context.docs.started;
    const employees = closing ? employedAsAt(items, closing.revision) : items;
    const rows = (await withRecords(org, employees, { ...scope, needs }))
        .flatMap((person) => linesOf(person, scope))
        .map((line) => columns.map(([, cellOf]) => cellOf(line) ?? null));
    return { items: input.after ? rows : [columns.map(([header]) => header), ...rows], next };
};

/** Gives `{ items, next }`: a table's rows, headers first, or audit entries for the app to put into words. */
export const readExportPart = {
    access: HR,
    input: exportPartInput,
    transaction: false,
    reads: (request) => ({
        started: latestExportRef(request),
        departments: request.org.catalog('departments'),
        holidays: request.org.catalog('holidays'),
    }),
    run: (context) => {
        const { input, now } = context;
        const { started } = context.docs;
        if (started?.id !== input.id || now > started.startedAt + TIME_TO_FINISH) {
            refuse('monthEnd.exportLapsed');
        }
        return input.kind === 'audit'
            ? readEntries(context, { ...searchFor(context, started.filter), limit: ENTRIES_PER_PART })
            : readRows(context);
    },
};

// What HR sends to export a file, which then comes a part at a time.
import * as v from 'valibot';

import { auditFilter } from '../audit.js';
import { id, month, optional, safeInteger } from '../input.js';
import { year } from '../leave/amounts.js';

const PARAMETERS = {
    payroll: { month },
    attendance: { month },
    balances: { year },
    employees: {},
    audit: { filter: v.nullish(auditFilter, {}) },
};

export const exportInput = v.variant(
    'kind',
    Object.entries(PARAMETERS).map(([kind, fields]) => v.object({ id, kind: v.literal(kind), ...fields })),
);

const sortValue = v.union([safeInteger, v.pipe(v.string(), v.maxLength(1000))]);

export const exportPartInput = v.object({
    id,
    kind: v.picklist(Object.keys(PARAMETERS)),
    after: optional(v.strictTuple([sortValue, id])),
});

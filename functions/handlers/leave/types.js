// Saving a leave type. Requests refer to it for good, so it is retired rather than deleted.
import { isDeepStrictEqual } from 'node:util';
import { itemOf } from '../../domain/catalog.js';
import { yearOf } from '../../domain/days.js';
import { MOST_LEAVE_TYPES, leaveTypeInput, revisedType } from '../../domain/leave/types.js';
import { HR } from '../../domain/roles.js';
import { audit } from '../../lib/audit.js';
import { putCatalogItem } from '../../lib/catalog.js';
import { todayOf } from '../../lib/zone.js';
import { demandPlaceFor } from './catalogRules.js';

const settingsOf = ({ id, orgId, order, firstYear, pastTerms, ...settings }) => settings;

export const saveLeaveType = {
    access: HR,
    input: leaveTypeInput,
    reads: ({ org }) => ({ leaveTypes: org.catalog('leaveTypes') }),
    run: (context) => {
        const { input, docs } = context;
        const stored = itemOf(docs.leaveTypes, input.id);
        const before = stored && settingsOf(stored);
        const after = settingsOf(input);
        if (isDeepStrictEqual(before, after)) {
            return;
        }
        demandPlaceFor(docs.leaveTypes, input, MOST_LEAVE_TYPES);
        putCatalogItem(context, 'leaveTypes', revisedType(docs.leaveTypes, input, yearOf(todayOf(context))));
        audit(context, {
            kind: stored ? 'leave.typeChanged' : 'leave.typeAdded',
            label: input.name,
            before,
            after,
        });
    },
};

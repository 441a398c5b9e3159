// Holiday calendars. The default one applies to everyone who has not been given another.
import { itemOf, itemsOf } from '../../domain/catalog.js';
import { idInput } from '../../domain/input.js';
import { MOST_CALENDARS, calendarInput } from '../../domain/leave/holidays.js';
import { refuse } from '../../domain/refusal.js';
import { HR } from '../../domain/roles.js';
import { audit } from '../../lib/audit.js';
import { putCatalogItem, removeCatalogItem } from '../../lib/catalog.js';
import { demandPlaceFor } from './catalogRules.js';

export const readsHolidays = ({ org }) => ({ holidays: org.catalog('holidays') });

const setDefault = ({ tx, org }, defaultId) =>
    tx.set(org.catalog('holidays'), { defaultId }, { merge: true });

export const saveHolidayCalendar = {
    access: HR,
    input: calendarInput,
    reads: readsHolidays,
    run: (context) => {
        const { holidays } = context.docs;
        const { id, name } = context.input;
        const stored = itemOf(holidays, id);
        const defaultId = context.input.isDefault ? id : (holidays?.defaultId ?? id);
        if (stored?.name === name && holidays.defaultId === defaultId) {
            return;
        }
        demandPlaceFor(holidays, context.input, MOST_CALENDARS);
        putCatalogItem(context, 'holidays', { id, name, days: stored?.days ?? {} });
        setDefault(context, defaultId);
        audit(context, {
            kind: stored ? 'leave.calendarChanged' : 'leave.calendarAdded',
            label: name,
            before: stored && { name: stored.name, isDefault: holidays.defaultId === id },
            after: { name, isDefault: defaultId === id },
        });
    },
};

export const deleteHolidayCalendar = {
    access: HR,
    input: idInput,
    reads: readsHolidays,
    run: (context) => {
        const { holidays } = context.docs;
        const calendar = itemOf(holidays, context.input.id);
        if (!calendar) {
            return;
        }
        if (calendar.id === holidays.defaultId) {
            if (itemsOf(holidays).length > 1) {
                refuse('leave.defaultCalendar');
            }
            setDefault(context, null);
        }
        removeCatalogItem(context, 'holidays', calendar.id);
        audit(context, { kind: 'leave.calendarDeleted', label: calendar.name });
    },
};

// Clocking in and out: one read and one commit, of the employee's own documents alone.
import { clockInput, slotFor } from '../../domain/attendance/clock.js';
import { placeForEvent } from '../../domain/attendance/fix.js';
import { itemsOf } from '../../domain/catalog.js';
import { STAFF } from '../../domain/roles.js';
import { dayIn, utcOffsetAt } from '../../lib/zone.js';
import { recordEvents } from './record.js';

// A call can wait for the transaction of one that arrived after it, and must not be stamped before that one.
const notBeforeLastEvent = (clock, now) => {
    const last = clock?.shifts.at(-1);
    return Math.max(now, (last?.out ?? last?.in)?.at ?? now);
};

/** The number of shifts in a day is bounded, so it needs no rate limit of its own. */
export const recordClockEvent = {
    access: STAFF,
    input: clockInput,
    reads: ({ org, caller, input }) => ({
        sites: org.catalog('sites'),
        stored: org.employee(caller.employeeId, 'attendanceEvents', input.id),
    }),
    run: (context) => {
        const { me, organization, input, docs, now } = context;
        const { clock } = me;
        if (docs.stored) {
            return { clock };
        }
        const at = notBeforeLastEvent(clock, now);
        const today = dayIn(organization.timezone, at);
        const { shiftId, ...slot } = slotFor(input.type, {
            clock,
            eventId: input.id,
            organization,
            today,
            now,
        });
        const event = {
            id: input.id,
            type: input.type,
            shiftId,
            at,
            utcOffset: utcOffsetAt(organization.timezone, at),
            ...placeForEvent(input, itemsOf(docs.sites)),
        };
        return { clock: recordEvents(context, { employee: me, ...slot, events: [event] }) };
    },
};

// An employee asks for a correction, or takes the request back. HR corrects other people at once.
import { openShiftOf } from '../../domain/attendance/clock.js';
import {
    areAboutSameEvent,
    correctionInput,
    directCorrectionInput,
    isRemoval,
} from '../../domain/attendance/corrections.js';
import { demandOpenMonths } from '../../domain/closedMonths.js';
import { DAY } from '../../domain/days.js';
import { idInput } from '../../domain/input.js';
import { found, refuse } from '../../domain/refusal.js';
import { HR, STAFF } from '../../domain/roles.js';
import { correctionsOfDay } from '../../domain/sources/attendance.js';
import { approvalRef, openApproval, readRouting, withdrawApproval } from '../../lib/approvals/index.js';
import { readEach, readList } from '../../lib/store.js';
import {
    applyCorrection,
    auditCorrection,
    decisionBy,
    demandFit,
    draftCorrection,
    isStored,
    monthsAround,
    notifyOfCorrection,
    recordChanges,
} from './shiftEdits.js';

const kind = 'correction';

const readPending = async ({ tx, org }, { employeeId, day }) =>
    (await readList(tx, correctionsOfDay({ orgId: org.id, employeeId, day }))).filter(
        ({ status }) => status === 'pending',
    );

const cancel = (context, { id, employeeId }, approval) => {
    context.tx.update(context.org.employee(employeeId, 'corrections', id), { status: 'cancelled' });
    withdrawApproval(context, approval);
};

/**
 * A request to end or remove the open shift ends it at once, so that the employee can clock in again, but it
 * earns nothing until approved. Gives the employee's clock.
 */
const endShiftIfOpen = (context, { correction, ...edit }) => {
    const { clock = null } = edit.employee;
    const open = openShiftOf(clock);
    if (open?.id !== correction.shiftId) {
        return clock;
    }
    const { at, utcOffset } = open.in;
    const out = isRemoval(correction.changes) ? { at, utcOffset } : correction.changes.out;
    if (!out) {
        return clock;
    }
    const ending = { ...edit, correction: { ...correction, changes: { in: null, out } } };
    // The clock-in stands until it is approved, so the end must fit that too.
    if (correction.changes.in) {
        demandFit(context, ending);
    }
    return recordChanges(context, ending, { unconfirmed: true });
};

export const requestCorrection = {
    access: STAFF,
    input: correctionInput,
    limit: { count: 40, per: DAY },
    reads: ({ org, caller, input }) => ({
        stored: org.employee(caller.employeeId, 'corrections', input.id),
        ...monthsAround(org, caller.employeeId, input.day),
    }),
    run: async (context) => {
        const { tx, org, me, input, docs } = context;
        if (isStored(context)) {
            return { approvalId: docs.stored.approvalId, clock: me.clock ?? null };
        }
        demandOpenMonths(context.organization, { from: input.day });
        const correction = draftCorrection(context, me);
        const [routing, pending] = await Promise.all([
            readRouting(context, me),
            readPending(context, correction),
        ]);
        if (pending.some((other) => areAboutSameEvent(other, correction))) {
            refuse('attendance.alreadyAsked');
        }
        const promised = pending
            .filter(({ shiftId }) => !shiftId)
            .map(({ id, changes }) => ({ id, ...changes }));
        const edit = { employee: me, docs, correction, promised };
        demandFit(context, edit);
        const clock = endShiftIfOpen(context, edit);
        const approvalId = openApproval(context, routing, {
            kind,
            requestId: input.id,
            firstDay: input.day,
            lastDay: input.day,
            summary: correction.changes,
            title: `${me.fullName} asked for an attendance correction`,
        });
        tx.create(org.employee(me.id, 'corrections', input.id), { ...correction, approvalId });
        auditCorrection(context, 'correctionRequested', edit);
        return { approvalId, clock };
    },
};

export const withdrawCorrection = {
    access: STAFF,
    input: idInput,
    reads: ({ org, caller: { employeeId }, input }) => ({
        correction: org.employee(employeeId, 'corrections', input.id),
        approval: approvalRef(org, { kind, employeeId, requestId: input.id }),
    }),
    run: (context) => {
        const correction = found(context.docs.correction);
        if (correction.status === 'pending') {
            cancel(context, correction, context.docs.approval);
            auditCorrection(context, 'correctionWithdrawn', {
                employee: context.me,
                correction,
                reason: null,
            });
        } else if (correction.status !== 'cancelled') {
            refuse('attendance.alreadyDecided');
        }
    },
};

export const correctAttendance = {
    access: HR,
    input: directCorrectionInput,
    reads: ({ org, input }) => ({
        employee: org.employee(input.employeeId),
        stored: org.employee(input.employeeId, 'corrections', input.id),
        ...monthsAround(org, input.employeeId, input.day),
    }),
    run: async (context) => {
        const { tx, org, me, input, docs } = context;
        const employee = found(docs.employee);
        if (employee.id === me.id) {
            refuse('attendance.ownRecord');
        }
        if (isStored(context)) {
            return;
        }
        const correction = { ...draftCorrection(context, employee), ...decisionBy(context, 'approved') };
        const overtaken = (await readPending(context, correction)).filter((other) =>
            areAboutSameEvent(other, correction),
        );
        const approvals = await readEach(
            tx,
            overtaken.map(({ id }) => approvalRef(org, { kind, employeeId: employee.id, requestId: id })),
        );
        applyCorrection(context, { employee, docs, correction });
        overtaken.forEach((other, index) => cancel(context, other, approvals[index]));
        tx.create(org.employee(employee.id, 'corrections', input.id), correction);
        auditCorrection(context, 'corrected', { employee, correction });
        notifyOfCorrection(context, correction, {
            verb: 'corrected',
            title: `${me.fullName} corrected your attendance`,
        });
    },
};

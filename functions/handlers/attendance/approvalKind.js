// How the approvals inbox decides and describes an attendance correction.
import { shiftsOn } from '../../domain/attendance/month.js';
import { eventsOfDay } from '../../domain/sources/attendance.js';
import { db } from '../../lib/admin.js';
import { readList } from '../../lib/store.js';
import {
    applyCorrection,
    auditCorrection,
    decisionBy,
    monthsAround,
    notifyOfCorrection,
} from './shiftEdits.js';

const OUTCOMES = {
    approved: { verb: 'correctionApproved', title: 'Your attendance correction was approved' },
    rejected: { verb: 'correctionRejected', title: 'Your attendance correction was rejected' },
};

const correctionRef = (org, { employeeId, requestId }) => org.employee(employeeId, 'corrections', requestId);

export default {
    reads: ({ org, approval }) => ({
        correction: correctionRef(org, approval),
        ...monthsAround(org, approval.employeeId, approval.firstDay),
    }),

    decide: (context, { approval, requester: employee, docs, status, comment }) => {
        const { correction } = docs;
        if (status === 'approved') {
            applyCorrection(context, { employee, docs, correction });
        }
        context.tx.update(correctionRef(context.org, approval), decisionBy(context, status, comment));
        auditCorrection(context, OUTCOMES[status].verb, {
            employee,
            correction,
            reason: comment ?? correction.reason,
        });
        notifyOfCorrection(context, correction, OUTCOMES[status]);
    },

    describe: async ({ org }, { docs: { correction, month } }) => {
        const { employeeId, day } = correction;
        return {
            correction,
            shifts: shiftsOn(month, day),
            events: await readList(db, eventsOfDay({ orgId: org.id, employeeId, day })),
        };
    },
};

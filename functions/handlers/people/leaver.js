// Someone leaves: their access ends, their later leave is given back, and a successor takes over their
// reports, departments and approvals.
import { itemsOf } from '../../domain/catalog.js';
import { asLeaver, leaverInput, standingOf } from '../../domain/people/employee.js';
import { found, refuse } from '../../domain/refusal.js';
import { everyReport } from '../../domain/sources/people.js';
import { notify } from '../../lib/notify.js';
import { isRetry } from '../../lib/retries.js';
import { readList } from '../../lib/store.js';
import { todayOf } from '../../lib/zone.js';
import { releaseLeaveAfter } from '../leave/refunds.js';
import { changeEmployees } from './changeEmployees.js';
import { readChainFrom } from './checks.js';
import { storeDepartment } from './departments.js';
import { employeeAction } from './employeeAction.js';

const demandLastDay = (context, leaver) => {
    const { leftOn } = context.input;
    if (leftOn > todayOf(context)) {
        refuse('people.leavesLater', 'leftOn');
    }
    if (leaver.startDate && leftOn < leaver.startDate) {
        refuse('people.leftBeforeStart', 'leftOn', { day: leaver.startDate });
    }
};

/** A successor from below the leaver steps up into the leaver's place, or they would end up under themselves. */
const handOver = ({ leaver, reports, successorChain: [successor, ...above] }) => {
    const moved = (before, managerId) => ({ before, after: { ...before, managerId } });
    // Someone who is only disabled may come back, and then needs a manager.
    const staying = reports.filter((report) => report.id !== successor.id && standingOf(report) !== 'left');
    return [
        ...staying.map((report) => moved(report, successor.id)),
        ...(above.some(({ id }) => id === leaver.id) ? [moved(successor, leaver.managerId)] : []),
    ];
};

const termsOfLeaving = (employee) =>
    standingOf(employee) === 'left' && {
        leftOn: employee.leftOn,
        successorId: employee.successorId ?? null,
        keepsPayslips: employee.payslipAccessUntil !== null,
    };

export const markLeaver = employeeAction({
    input: leaverInput,
    catalogs: ['departments'],
    run: async (context) => {
        const { tx, org, docs, input, now } = context;
        const { successorId } = input;
        const leaver = found(docs.employee);
        const after = asLeaver(leaver, input, now);
        // On a retry too, which finishes what an interrupted call began.
        context.afterCommit(() => releaseLeaveAfter(context, leaver.id, input.leftOn));
        if (isRetry(termsOfLeaving(leaver), termsOfLeaving(after))) {
            return;
        }
        demandLastDay(context, leaver);
        const [reports, successorChain] = await Promise.all([
            readList(tx, everyReport({ orgId: org.id, managerId: leaver.id })),
            readChainFrom(context, successorId),
        ]);
        const count = reports.filter(({ status }) => status !== 'disabled').length;
        if (!successorId && count > 0) {
            refuse('people.successorNeeded', 'successorId', { count });
        }
        if (successorId && (successorId === leaver.id || successorChain[0]?.status !== 'active')) {
            refuse('people.successorNotActive', 'successorId');
        }

        await changeEmployees(context, docs.headcount, [
            { before: leaver, after, kind: 'people.left', successorId },
            ...(successorId ? handOver({ leaver, reports, successorChain }) : []),
        ]);
        itemsOf(docs.departments)
            .filter(({ headEmployeeId }) => headEmployeeId === leaver.id)
            .forEach((department) =>
                storeDepartment(context, { ...department, headEmployeeId: successorId }),
            );
        if (successorId) {
            notify(context, successorId, {
                kind: 'people.tookOver',
                title: `You take over from ${leaver.fullName}`,
                targetRoute: 'Approvals',
            });
        }
    },
});

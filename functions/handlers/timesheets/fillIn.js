// Saving and submitting one's own week.
import { isDeepStrictEqual } from 'node:util';
import { HOUR, MINUTE } from '../../domain/days.js';
import { refuse } from '../../domain/refusal.js';
import { STAFF } from '../../domain/roles.js';
import { contentOf, problemIn, rowsOf, timesheetInput } from '../../domain/timesheets/grid.js';
import { furthestWeekOn, isLocked, weekEndOf } from '../../domain/timesheets/week.js';
import { openApproval, readRouting } from '../../lib/approvals/index.js';
import { audit } from '../../lib/audit.js';
import { todayOf } from '../../lib/zone.js';
import { demandAnOpenDay, demandClosedDaysKept } from './closedDays.js';

const UNDECIDED = { comment: null, approverId: null, approverName: null, decidedAt: null };

const NEW_WEEK = {
    status: 'draft',
    submittedAt: null,
    approvalId: null,
    countsIn: null,
    revision: 0,
    ...UNDECIDED,
};

const ownWeek = ({ org, caller, input }) => ({
    week: org.employee(caller.employeeId, 'timesheets', input.weekStart),
});

// The draft's own earlier save is no clash, even if the phone never heard that it was stored.
const wasChangedElsewhere = ({ revision, draftId }, draft) =>
    Boolean(draft) && revision !== draft.basedOn && draftId !== draft.id;

/** The caller's week with the input's hours, or null for a retry that finds it locked with those hours. */
const filledIn = (context) => {
    const { org, me, organization, docs, input } = context;
    const problem = problemIn(input);
    if (problem) {
        refuse(problem.code, problem.field, problem.params);
    }
    const { weekStart, draft } = input;
    const { id, ...before } = docs.week ?? { ...NEW_WEEK, orgId: org.id, employeeId: me.id, weekStart };
    const week = {
        ...before,
        ...contentOf(input),
        draftId: draft?.id ?? null,
        revision: before.revision + 1,
    };
    if (isLocked(before)) {
        return isDeepStrictEqual(before.entries, week.entries) ? null : refuse('timesheets.locked');
    }
    if (wasChangedElsewhere(before, draft)) {
        refuse('timesheets.changedElsewhere', null, { revision: before.revision, total: before.total ?? 0 });
    }
    if (weekStart > furthestWeekOn(todayOf(context))) {
        refuse('timesheets.tooFarAhead', 'weekStart');
    }
    demandAnOpenDay(organization, weekStart);
    demandClosedDaysKept(organization, docs.week, week);
    return week;
};

/** Both actions answer the week's `revision`, by which a phone tells its own save from a later one. */
const weekAction = ({ limit, finish = (_, week) => week }) => ({
    access: STAFF,
    input: timesheetInput,
    reads: ownWeek,
    limit,
    run: async (context) => {
        const changed = filledIn(context);
        const week = changed ? await finish(context, changed) : context.docs.week;
        if (changed) {
            context.tx.set(ownWeek(context).week, week);
        }
        return { revision: week.revision, approvalId: week.approvalId };
    },
});

const handIn = async (context, week) => {
    const { me, now } = context;
    const { weekStart, total } = week;
    if (total === 0) {
        refuse('timesheets.noHours');
    }
    const approvalId = openApproval(context, await readRouting(context, me), {
        kind: 'timesheet',
        // Each submission is a request of its own, so that history shows a returned week as it was.
        requestId: `${weekStart}_${week.revision}`,
        firstDay: weekStart,
        lastDay: weekEndOf(weekStart),
        summary: { total, rows: rowsOf(week) },
        title: `${me.fullName} submitted a timesheet`,
    });
    audit(context, { kind: 'timesheets.submitted', subject: me, after: { weekStart, hours: total / HOUR } });
    return { ...week, ...UNDECIDED, status: 'submitted', submittedAt: now, approvalId };
};

export const saveTimesheet = weekAction({ limit: { count: 300, per: 5 * MINUTE } });

export const submitTimesheet = weekAction({ limit: { count: 60, per: HOUR }, finish: handIn });

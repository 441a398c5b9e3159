// Changing employees, with all that follows: sessions, waiting approvals, the audit log and notifications.
import { isDeepStrictEqual } from 'node:util';
import { employeeFields, hasAccepted, isActiveAdmin } from '../../domain/people/employee.js';
import { refuse } from '../../domain/refusal.js';
import { sessionRoleOf } from '../../domain/roles.js';
import { activeAdmins } from '../../domain/sources/people.js';
import { prepareRerouting } from '../../lib/approvals/index.js';
import { audit } from '../../lib/audit.js';
import { writeEmployees } from '../../lib/employees.js';
import { notify } from '../../lib/notify.js';
import { endSession, readLiveSessions } from '../../lib/sessions.js';
import { readList } from '../../lib/store.js';
import { readPayslipRedirects } from './checks.js';

const AUDITED = [...Object.keys(employeeFields), 'status', 'leftOn'];

const ROLE_NEWS = {
    employee: 'Your role is now Employee',
    manager: 'Your role is now Manager',
    hr_admin: 'Your role is now HR admin',
};

const audited = (employee) =>
    employee && Object.fromEntries(AUDITED.map((field) => [field, employee[field]]));

const demandAnAdminStays = async ({ tx, org }, changes) => {
    const lost = changes.filter(({ before, after }) => isActiveAdmin(before) && !isActiveAdmin(after));
    if (lost.length === 0 || changes.some(({ after }) => isActiveAdmin(after))) {
        return;
    }
    const admins = await readList(tx, activeAdmins({ orgId: org.id, limit: lost.length + 1 }));
    if (admins.length <= lost.length) {
        refuse('people.lastAdmin', 'role');
    }
};

const demandPayslipsStayPrivate = async ({ tx, org }, changes) => {
    const [redirect] = await readPayslipRedirects(tx, org, changes);
    if (redirect) {
        refuse('people.hasPayslips', 'email', { name: redirect.before.fullName });
    }
};

const readOutdatedSessions = (context, { before, after }) =>
    before && hasAccepted(before) && sessionRoleOf(before, context.now) !== sessionRoleOf(after, context.now)
        ? readLiveSessions(context, after.id)
        : [];

const applyToSessions = (context, { before, after }, sessions) => {
    for (const { id } of sessions) {
        if (before.status === 'active' && after.status === 'active') {
            context.tx.update(context.org.doc('sessions', id), { role: after.role });
        } else {
            endSession(context, id);
        }
    }
};

const record = (context, { before, after, kind = before ? 'people.changed' : 'people.added', reason }) => {
    audit(context, {
        kind,
        subject: after,
        before: audited(before),
        after: audited(after),
        reason,
    });
    if (before?.status === 'active' && before.role !== after.role && after.id !== context.me.id) {
        notify(context, after.id, {
            kind: 'people.roleChanged',
            title: ROLE_NEWS[after.role],
            targetRoute: 'Person',
            targetId: after.id,
        });
    }
};

/**
 * Applies each `{ before, after, kind?, reason? }`, where `before` is null for someone new, and refuses to
 * leave no HR admin. It reads and then writes, so call it once, before the transaction's other writes.
 * `kind` and `reason` go to the audit log, and a leaver's change also names their `successorId`.
 */
export const changeEmployees = async (context, headcount, proposed) => {
    const changes = proposed.filter(({ before, after }) => !isDeepStrictEqual(before, after));
    if (changes.length === 0) {
        return;
    }
    const [sessions, reroute] = await Promise.all([
        Promise.all(changes.map((change) => readOutdatedSessions(context, change))),
        prepareRerouting(context, changes),
        demandAnAdminStays(context, changes),
        demandPayslipsStayPrivate(context, changes),
    ]);
    writeEmployees(context, headcount, changes);
    reroute();
    changes.forEach((change, index) => {
        applyToSessions(context, change, sessions[index]);
        record(context, change);
    });
};

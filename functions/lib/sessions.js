// Opening and ending sessions. Rules and callables both demand a live one.
import { randomUUID } from 'node:crypto';
import { LEAVER, sessionRoleOf } from '../domain/roles.js';
import { ACCESS_LIFETIME, MOST_SESSIONS, SESSION_LIFETIME } from '../domain/security/session.js';
import { liveSessions } from '../domain/sources/sessions.js';
import { auth } from './admin.js';
import { passwordEpochOf } from './caller.js';
import { firstToken } from './refreshTokens.js';
import { accountRef, orgRefs, readList, readNamed, readOne } from './store.js';
import { utcOffsetAt } from './zone.js';

/** Where an account may sign in now, as `{ org, organization, employee, role }`, or null. */
export const readMembership = async (reader, authUserId, now) => {
    const account = await readOne(reader, accountRef(authUserId));
    if (!account?.orgId) {
        return null;
    }
    const org = orgRefs(account.orgId);
    const { organization, employee } = await readNamed(reader, {
        organization: org.ref,
        employee: org.employee(account.employeeId),
    });
    const role = sessionRoleOf(employee, now);
    return role && employee.authUserId === authUserId ? { org, organization, employee, role } : null;
};

/** What a device gets for a session: 15 minutes of access, and the refresh token for the next. */
export const grantFor = async ({ session, secret, organization, now }) => {
    const { id: sessionId, authUserId, orgId, employeeId, role, gen } = session;
    const until = Math.min(now + ACCESS_LIFETIME, session.expiresAt);
    const claims = { sid: sessionId, org: orgId, emp: employeeId, gen, until };
    return {
        customToken: await auth.createCustomToken(authUserId, claims),
        refreshToken: { orgId, sessionId, secret },
        account: { authUserId, orgId, employeeId, sessionId, role },
        utcOffset: utcOffsetAt(organization.timezone, now),
        issuedAt: now,
        until,
    };
};

export const readLiveSessions = ({ tx, org }, employeeId) =>
    readList(tx, liveSessions({ orgId: org.id, employeeId }));

export const endSession = ({ tx, org, now }, sessionId) => {
    tx.update(org.doc('sessions', sessionId), { status: 'ended', endedAt: now });
    tx.delete(org.doc('refreshTokens', sessionId));
};

export const endSessions = (context, sessions) => sessions.forEach(({ id }) => endSession(context, id));

/** Ends the sessions that have run out or are void, and the longest unused if there is still no room. */
const makeRoom = async (context, employeeId, passwordEpoch) => {
    const sessions = await readLiveSessions(context, employeeId);
    const kept = sessions
        .filter((session) => session.expiresAt > context.now && session.passwordEpoch >= passwordEpoch)
        .sort((a, b) => b.lastUsedAt - a.lastUsedAt)
        .slice(0, MOST_SESSIONS - 1);
    const dropped = sessions.filter((session) => !kept.includes(session));
    endSessions(context, dropped);
};

/**
 * Opens a session in the context's transaction, and gives the grant.
 * Call only once the user has passed their second factor, or has none.
 */
export const addSession = async ({ tx, user, now }, membership, deviceName) => {
    const { org, organization, employee, role } = membership;
    const passwordEpoch = passwordEpochOf(user);
    await makeRoom({ tx, org, now }, employee.id, passwordEpoch);

    const id = randomUUID();
    const { secret, tokens } = firstToken();
    const lastMoment = role === LEAVER ? employee.payslipAccessUntil : Infinity;
    const session = {
        authUserId: user.uid,
        orgId: org.id,
        employeeId: employee.id,
        role,
        status: 'live',
        gen: 1,
        deviceName,
        passwordEpoch,
        createdAt: now,
        lastUsedAt: now,
        expiresAt: Math.min(now + SESSION_LIFETIME, lastMoment),
    };
    tx.create(org.doc('sessions', id), session);
    tx.create(org.doc('refreshTokens', id), tokens);
    return grantFor({ session: { id, ...session }, secret, organization, now });
};

// Changing a password inside a session, and setting one from a mailed link. Neither touches the second factor.
import { refuse } from '../../domain/refusal.js';
import { STAFF_AND_LEAVERS } from '../../domain/roles.js';
import { changePasswordInput, passwordLinkInput, setPasswordInput } from '../../domain/security/password.js';
import { auth, db } from '../../lib/admin.js';
import { callAuthApi } from '../../lib/authApi.js';
import { passwordEpochOf } from '../../lib/caller.js';
import { ANYONE } from '../../lib/perform.js';
import { endSessions, readLiveSessions, readMembership } from '../../lib/sessions.js';
import { announce } from './announce.js';
import { PASSWORD_GUESSES, demandOwnPassword, demandUncommon } from './passwordChecks.js';

/** The SDK's own `updatePassword` would drop this session's claims, and leave the other sessions open. */
export const changePassword = {
    access: STAFF_AND_LEAVERS,
    input: changePasswordInput,
    limit: PASSWORD_GUESSES,
    transaction: false,
    run: async (request) => {
        const { org, me, session, input } = request;
        const { uid, email } = await demandOwnPassword(request, 'currentPassword');
        await demandUncommon(input.password, email);
        const user = await auth.updateUser(uid, { password: input.password });
        await db.runTransaction(async (tx) => {
            const context = { ...request, tx };
            const others = (await readLiveSessions(context, me.id)).filter(({ id }) => id !== session.id);
            endSessions(context, others);
            tx.update(org.doc('sessions', session.id), { passwordEpoch: passwordEpochOf(user) });
            announce(context, 'passwordChanged');
        });
    },
};

const deadLink = () => refuse('security.deadLink');

// Without `newPassword`, Auth only says whose link it is.
const followLink = (body) =>
    callAuthApi('resetPassword', body, {
        EXPIRED_OOB_CODE: deadLink,
        INVALID_OOB_CODE: deadLink,
        EMAIL_NOT_FOUND: deadLink,
        USER_DISABLED: deadLink,
    });

const addressOfLink = async (oobCode) => {
    const { requestType, email } = await followLink({ oobCode });
    return requestType === 'PASSWORD_RESET' ? email : deadLink();
};

export const checkPasswordLink = {
    access: ANYONE,
    input: passwordLinkInput,
    run: async ({ input }) => ({ email: await addressOfLink(input.oobCode) }),
};

export const setPassword = {
    access: ANYONE,
    input: setPasswordInput,
    run: async ({ input: { oobCode, password }, now }) => {
        const email = await addressOfLink(oobCode);
        await demandUncommon(password, email);
        await followLink({ oobCode, newPassword: password });
        const { uid } = await auth.getUserByEmail(email);
        await db.runTransaction(async (tx) => {
            const membership = await readMembership(tx, uid, now);
            if (membership) {
                const context = { tx, org: membership.org, me: membership.employee, now };
                endSessions(context, await readLiveSessions(context, context.me.id));
                announce(context, 'passwordReset');
            }
        });
    },
};

// Who is calling: the holder of a session, or of only a password.
import { demandSignIn, forbid } from '../domain/refusal.js';
import { sessionRoleOf } from '../domain/roles.js';
import { auth } from './admin.js';

export const findAuthUser = async (authUserId) =>
    (await auth.getUsers([{ uid: authUserId }])).users[0] ?? null;

/** When the password last changed. Whatever was issued before then is void. */
export const passwordEpochOf = (user) => Date.parse(user.tokensValidAfterTime) || 0;

/** Gives the Auth user behind a token that came from their current password. */
export const demandPassword = async (token) => {
    if (token?.firebase?.sign_in_provider !== 'password') {
        demandSignIn();
    }
    const user = await findAuthUser(token.uid);
    if (!user || user.disabled || token.auth_time * 1000 < passwordEpochOf(user)) {
        demandSignIn();
    }
    return user;
};

export const demandAccessToken = (token, now) => {
    if (!token?.sid || !(token.until > now)) {
        demandSignIn();
    }
};

/** Gives the caller's role. The previous generation still passes, for calls in flight during a refresh. */
export const demandRole = ({ token, session, me, now }, roles) => {
    const role = sessionRoleOf(me, now);
    const isLive = session?.status === 'live' && token.gen >= session.gen - 1;
    if (!isLive || !role || me.authUserId !== token.uid) {
        demandSignIn();
    }
    return roles.includes(role) ? role : forbid();
};

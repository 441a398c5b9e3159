// The session's life on this phone: restoring it, renewing its 15-minute access, and ending it.
import { MINUTE } from '@staffroom/functions/domain/days';
import { demandSignIn } from '@staffroom/functions/domain/refusal';
import { ACCESS_LIFETIME } from '@staffroom/functions/domain/security/session';
import { signInWithCustomToken, signOut as dropToken } from 'firebase/auth';
import { device, firebase } from '../context/handedIn';
import { queryClient } from '../context/queryClient';
import { serverNow, useSessionStore } from '../context/sessionStore';
import { openAccountStorage, wipeAccountStorage } from './accountStorage.service';
import { callAction } from './call.service';
import { request } from './failure.service';
import { resetMirror, restoreMirror } from './mirror.service';

const KEYSTORE_ENTRY = 'session';
const INSTALLED = 'installed';
const RENEW_AHEAD = 2 * MINUTE;

/** `{ refreshToken, accessUntil, renewal }` while signed in. */
let current = null;

const dropTokens = () =>
    Promise.allSettled([device.keystore.remove(KEYSTORE_ENTRY), dropToken(firebase.auth)]);

const forgetSession = async ({ wasRevoked }) => {
    current = null;
    await Promise.allSettled([dropTokens(), wipeAccountStorage()]);
    useSessionStore.setState({ status: 'signedOut', wasRevoked });
    queryClient.clear();
};

const keep = (session, state) =>
    device.keystore.write(KEYSTORE_ENTRY, { ...state, refreshToken: session.refreshToken });

const acceptGrant = async (session, grant) => {
    const { account, utcOffset } = grant;
    const state = { account, utcOffset, clockSkew: grant.issuedAt - Date.now() };
    session.refreshToken = grant.refreshToken;
    await Promise.all([
        keep(session, state),
        request(() => signInWithCustomToken(firebase.auth, grant.customToken)),
    ]);
    session.accessUntil = grant.until;
    return state;
};

/** What was readable in the old role may not be in the new one, so the lists are dropped. */
export const adoptRole = (role) => {
    const { account, utcOffset, clockSkew } = useSessionStore.getState();
    if (current && account.role !== role) {
        const state = { account: { ...account, role }, utcOffset, clockSkew };
        useSessionStore.setState(state);
        keep(current, state);
        resetMirror();
    }
};

const renew = async (session) => {
    try {
        const grant = await callAction('refreshSession', session.refreshToken);
        if (session !== current) {
            demandSignIn();
        }
        const { account, ...clock } = await acceptGrant(session, grant);
        if (!current) {
            // Signing out overtook the renewal, which has just stored its tokens again.
            await dropTokens();
            demandSignIn();
        }
        useSessionStore.setState(clock);
        adoptRole(account.role);
    } catch (error) {
        if (error.code === 'signedOut' && session === current) {
            await forgetSession({ wasRevoked: true });
        }
        throw error;
    } finally {
        session.renewal = null;
    }
};

export const renewAccess = async () => {
    const session = current ?? demandSignIn();
    session.renewal ??= renew(session);
    return session.renewal;
};

export const ensureAccess = async () => {
    const timeLeft = current?.accessUntil - serverNow();
    // More than a whole lifetime is left only when the phone's clock has been set back.
    if (!(timeLeft > RENEW_AHEAD && timeLeft <= ACCESS_LIFETIME)) {
        await renewAccess();
    }
};

/** Runs a request with a valid access token. If the server says otherwise, renews it and tries once more. */
export const withAccess = async (send) => {
    await ensureAccess();
    const session = current;
    try {
        return await send();
    } catch (error) {
        if (error.code !== 'signedOut' || session !== current) {
            throw error;
        }
        await renewAccess();
        return send();
    }
};

export const beginSession = async (grant) => {
    const session = {};
    const [state] = await Promise.all([acceptGrant(session, grant), wipeAccountStorage()]);
    queryClient.clear();
    openAccountStorage(state.account);
    current = session;
    useSessionStore.setState({ ...state, status: 'signedIn', wasRevoked: false });
};

const readKeptSession = async () => {
    const [wasInstalled, kept] = await Promise.all([
        device.storage.getItem(INSTALLED),
        device.keystore.read(KEYSTORE_ENTRY),
    ]);
    if (wasInstalled) {
        return kept;
    }
    // The iOS keychain survives a reinstall.
    await device.keystore.clear();
    await device.storage.setItem(INSTALLED, 'yes');
    return null;
};

/** Needs no connection: the app opens on its mirrored lists while access is renewed. */
export const restoreSession = async () => {
    const kept = await readKeptSession().catch(() => null);
    if (!kept) {
        // A token that was lost or cannot be decrypted must not leave its lists behind.
        await wipeAccountStorage().catch(() => {});
        useSessionStore.setState({ status: 'signedOut' });
        return;
    }
    const { refreshToken, ...state } = kept;
    current = { refreshToken };
    openAccountStorage(state.account);
    useSessionStore.setState(state);
    const session = current;
    renewAccess().catch(() => {});
    await restoreMirror().catch(() => {});
    if (session === current) {
        useSessionStore.setState({ status: 'signedIn' });
    }
};

export const acceptRevocation = () => current && forgetSession({ wasRevoked: true });

/** Offline, the phone still forgets the session; nobody then holds its token, and it runs out. */
export const signOut = async () => {
    const refreshToken = current?.refreshToken;
    await forgetSession({ wasRevoked: false });
    await callAction('signOut', refreshToken).catch(() => {});
};

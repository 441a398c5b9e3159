// Who is signed in.
import { create } from 'zustand';

export const useSessionStore = create(() => ({
    /** `starting`, `signedOut` or `signedIn`. */
    status: 'starting',
    /** `{ authUserId, orgId, employeeId, sessionId, role }`. It outlasts sign-out, until the screens are gone. */
    account: null,
    /** Minutes by which the organization's clocks are ahead of UTC. */
    utcOffset: 0,
    /** Milliseconds by which the server's clock is ahead of this phone's. */
    clockSkew: 0,
    /** Whether the last session was ended by the server, not by the person. */
    wasRevoked: false,
}));

export const serverNow = () => Date.now() + useSessionStore.getState().clockSkew;

/** For stores that hold an account's data in memory. */
export const onSignOut = (forget) =>
    useSessionStore.subscribe((state, before) => {
        if (before.status === 'signedIn' && state.status !== 'signedIn') {
            forget();
        }
    });

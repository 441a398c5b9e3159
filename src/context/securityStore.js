// What the second factor keeps in memory only.
import { create } from 'zustand';
import { onSignOut } from './sessionStore';

const NOTHING = {
    /** The sign-in that waits for its second factor: what `startChallenge` answered. */
    attempt: null,
    /** When the person last passed the device lock or entered a code, by the server's clock. */
    checkedAt: null,
    /** The code of a mailed link, while the phone signs out in order to follow it. */
    heldOobCode: null,
    /** Recovery codes that were just issued, until their screen closes. */
    recoveryCodes: null,
};

export const useSecurityStore = create(() => NOTHING);

onSignOut(() => useSecurityStore.setState(NOTHING));

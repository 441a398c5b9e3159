// This phone as a second factor: its lock, and what its keystore holds for an account. The entries outlast
// sign-out, and are then found only with that account's password.
import { refuse } from '@staffroom/functions/domain/refusal';
import { t } from 'i18next';
import { device, firebase } from '../context/handedIn';
import { useSessionStore } from '../context/sessionStore';

const entryOf = (kind) => {
    const name = () => {
        const { status, account } = useSessionStore.getState();
        return `${kind}.${status === 'signedIn' ? account.authUserId : firebase.auth.currentUser?.uid}`;
    };
    return {
        read: () => device.keystore.read(name()),
        write: (value) => device.keystore.write(name(), value),
        remove: () => device.keystore.remove(name()),
    };
};

export const approvalCredential = entryOf('approval');

export const authenticatorKey = entryOf('authenticator');

export const describeThisPhone = async () => {
    const [hasLock, credential, key] = await Promise.all([
        device.deviceLock.isAvailable().catch(() => false),
        approvalCredential.read(),
        authenticatorKey.read(),
    ]);
    return { hasLock, phoneId: credential?.id ?? null, hasKey: Boolean(key) };
};

/** Gives false when the person cancels. */
export const passDeviceLock = () =>
    device.deviceLock
        .unlock({ reason: t('security.proof.title'), cancelLabel: t('common.cancel') })
        .catch(() => refuse('security.lockFailed'));

/** Gives null when the person cancels. */
export const readBehindLock = async (entry) => ((await passDeviceLock()) ? entry.read() : null);

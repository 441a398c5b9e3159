// The second step of signing in.
import { useNavigation } from '@react-navigation/native';
import { challengeStatus } from '@staffroom/functions/domain/security/challenge';
import { challenge as challengeSource } from '@staffroom/functions/domain/sources/challenges';
import { useEffect, useState } from 'react';
import { useSecurityStore } from '../context/securityStore';
import {
    approveOwnSignIn,
    claimApproval,
    restartChallenge,
    signInByCode,
    signInByKeptKey,
} from '../services/secondFactor.service';
import { abandonSignIn } from '../services/signIn.service';
import { watchSource } from '../services/store.service';
import { useAction } from './data';
import { useActionForm } from './form';
import { useClock } from './time';

/** The waiting sign-in, or null. Leaving the screen gives it up. */
export const useAttempt = () => {
    const navigation = useNavigation();
    useEffect(() => navigation.addListener('beforeRemove', abandonSignIn), [navigation]);
    return useSecurityStore((state) => state.attempt);
};

const notingLock = (send) => (input) =>
    send(input).catch((refusal) => {
        const lockedUntil = refusal.params?.lockedUntil;
        if (lockedUntil) {
            useSecurityStore.setState(({ attempt }) => ({ attempt: attempt && { ...attempt, lockedUntil } }));
        }
        throw refusal;
    });

const useStoredChallenge = (challengeId) => {
    const [stored, setStored] = useState(null);
    // Should the listener fail, the claim at the deadline still finds an approval.
    useEffect(() => watchSource(challengeSource({ challengeId }), setStored, () => {}), [challengeId]);
    return stored?.id === challengeId ? stored : null;
};

/** Gives the challenge's `status`, and the `claim` that signs in by itself once it is approved. */
export const useChallengeProgress = ({ challengeId, expiresAt, approval }) => {
    const stored = useStoredChallenge(challengeId);
    const status = useClock((now) => challengeStatus(stored ?? { status: 'waiting', expiresAt }, now));
    const claim = useAction(notingLock(claimApproval));
    const { mutate } = claim;
    const isClaimed = Boolean(stored?.claimedAt);
    useEffect(() => {
        if (status === 'approved' && !isClaimed) {
            mutate();
        } else if (status === 'expired' && approval === 'asked') {
            claimApproval().catch(() => {});
        }
    }, [status, isClaimed, approval, mutate]);
    return { status, claim };
};

export const useIsLockedOut = ({ lockedUntil }) => useClock((now) => lockedUntil > now);

export const useNewRequest = () => useAction(restartChallenge);

export const useOwnApproval = () => useAction(notingLock(approveOwnSignIn));

export const useKeptKeySignIn = () => useAction(notingLock(signInByKeptKey));

export const useSignInCodeForm = (schema) =>
    useActionForm({ schema, defaults: { code: '' }, send: notingLock(signInByCode) });

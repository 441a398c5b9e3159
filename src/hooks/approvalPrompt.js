// A sign-in elsewhere, as its approval phone sees it.
import { useNavigation } from '@react-navigation/native';
import { challengeStatus } from '@staffroom/functions/domain/security/challenge';
import { challenge, latestPrompt } from '@staffroom/functions/domain/sources/challenges';
import { useEffect } from 'react';
import { answerChallenge } from '../services/security.service';
import { useAction, useLive } from './data';
import { canApprove, useSecurity } from './security';
import { useClock } from './time';

/** The rules cannot tell a purged challenge from someone else's, so either one gives null. */
export const useChallenge = (challengeId, options) => {
    const query = useLive(challenge, { challengeId }, options);
    return query.error?.code === 'notPermitted' ? { ...query, error: null, data: null } : query;
};

export const useChallengeStatus = (stored) =>
    useClock((now) => (stored ? challengeStatus(stored, now) : null));

export const useChallengeAnswer = (challengeId) =>
    useAction((approve) => answerChallenge({ challengeId, approve }));

/** On an approval phone, opens the prompt for a waiting challenge, whether it arrives now or came before the app opened. */
export const useApprovalWatch = () => {
    const navigation = useNavigation();
    const prompt = useLive(latestPrompt).data;
    const enabled = useClock((now) => prompt?.expiresAt > now);
    const stored = useChallenge(prompt?.challengeId, { enabled }).data;
    const security = useSecurity({ enabled }).data;
    const waitingId = enabled && stored?.status === 'waiting' && canApprove(security) ? stored.id : null;
    useEffect(() => {
        if (waitingId) {
            navigation.navigate('ApprovalPrompt', { id: waitingId });
        }
    }, [navigation, waitingId]);
};

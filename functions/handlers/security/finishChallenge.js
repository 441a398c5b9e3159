// The ways to turn a challenge into a session. Each takes the challenge's secret, and works once.
import { forbid, refuse } from '../../domain/refusal.js';
import {
    claimByCodeInput,
    claimByRecoveryInput,
    claimInput,
    isPastClaiming,
} from '../../domain/security/challenge.js';
import { approvingPhones, changePhones, demandUnlocked, withProof } from '../../domain/security/factors.js';
import { saveFactors } from '../../lib/factors.js';
import { PASSWORD } from '../../lib/perform.js';
import { hashSecret } from '../../lib/secrets.js';
import { addSession, readMembership } from '../../lib/sessions.js';
import { announce } from './announce.js';
import { challengeRef, challengeSecretRef, demandUnexpired } from './challengeStore.js';
import { spendCode } from './codes.js';
import { withFactors } from './withFactors.js';

const readChallenge = ({ input }) => ({
    challenge: challengeRef(input.challengeId),
    starter: challengeSecretRef(input.challengeId),
});

const demandClaimable = (context) => {
    const { user, challenge, starter, input, now } = context;
    if (challenge?.authUserId !== user.uid || starter?.hash !== hashSecret(input.secret)) {
        forbid();
    }
    demandUnexpired(context);
    if (challenge.status === 'denied') {
        refuse('security.denied');
    }
    if (challenge.claimedAt || isPastClaiming(challenge, now)) {
        refuse('security.expired');
    }
};

/** `pass` refuses, or gives the factors as they stand once the second factor is passed. */
const finishBy = (input, pass, notice) => ({
    access: PASSWORD,
    input,
    run: withFactors(async (context) => {
        const { tx, user, challenge, starter, now } = context;
        const isStarter = (phone) => phone.id === starter.phoneId;
        demandClaimable(context);
        demandUnlocked(context.factors, now);
        const membership = (await readMembership(tx, user.uid, now)) ?? refuse('security.noAccess');
        const signingIn = { ...context, org: membership.org, me: membership.employee, isStarter };
        const factors = await pass(signingIn);
        const grant = await addSession(context, membership, challenge.deviceInfo);
        if (notice) {
            announce(signingIn, notice, { label: challenge.deviceInfo });
        }
        const { sessionId } = grant.account;
        saveFactors(context, withProof(changePhones(factors, isStarter, { sessionId }), sessionId, now));
        tx.update(challengeRef(challenge.id), { status: 'approved', claimedAt: now });
        return { step: 'done', grant };
    }, readChallenge),
});

// A code is also what lifts the suspension of the approval phone that it is entered on.
const passByCode = async (context) =>
    changePhones(await spendCode(context, context.input.code), context.isStarter, { isSuspended: false });

export const verifyTotp = finishBy(claimByCodeInput, passByCode);

export const verifyRecovery = finishBy(claimByRecoveryInput, passByCode, 'recoveryUsed');

export const claimChallenge = finishBy(claimInput, ({ challenge, factors }) =>
    challenge.status === 'approved' ? factors : refuse('security.notApproved'),
);

/** For a challenge begun on an approval phone, which has no session to approve it from. */
export const approveOwnSignIn = finishBy(claimInput, ({ factors, isStarter }) =>
    approvingPhones(factors).some(isStarter) ? factors : forbid(),
);

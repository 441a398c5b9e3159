// An approval phone's answer to a challenge. A session is not enough: it takes the phone's own credential.
import { forbid, refuse } from '../../domain/refusal.js';
import { STAFF_AND_LEAVERS } from '../../domain/roles.js';
import { decisionInput } from '../../domain/security/challenge.js';
import { approvingPhones } from '../../domain/security/factors.js';
import { audit } from '../../lib/audit.js';
import { challengeRef, demandUnexpired } from './challengeStore.js';
import { phoneHolding } from './codes.js';
import { withFactors } from './withFactors.js';

const decide = async (context) => {
    const { tx, me, factors, challenge, input } = context;
    if (challenge?.authUserId !== factors.id || !phoneHolding(approvingPhones(factors), input.phone)) {
        forbid();
    }
    demandUnexpired(context);
    const status = input.approve ? 'approved' : 'denied';
    if (challenge.status === status) {
        return;
    }
    if (challenge.status !== 'waiting') {
        refuse('security.alreadyAnswered');
    }
    tx.update(challengeRef(challenge.id), { status });
    if (!input.approve) {
        audit(context, { kind: 'security.signInDenied', subject: me, label: challenge.deviceInfo });
    }
};

export const approveChallenge = {
    access: STAFF_AND_LEAVERS,
    input: decisionInput,
    transaction: false,
    run: withFactors(decide, ({ input }) => ({ challenge: challengeRef(input.challengeId) })),
};

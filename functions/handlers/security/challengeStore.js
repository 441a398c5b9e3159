// Where a challenge is kept. Its owner may watch it, so the hash of its secret lies apart.
import { challengeStatus } from '../../domain/security/challenge.js';
import { challenge as challengeSource } from '../../domain/sources/challenges.js';
import { db } from '../../lib/admin.js';
import { refuseAfterCommit } from './withFactors.js';

export const challengeRef = (challengeId) => db.doc(challengeSource({ challengeId }).doc);

export const challengeSecretRef = (challengeId) => db.doc(`challengeSecrets/${challengeId}`);

/** Call inside `withFactors`. Whoever first finds a challenge past its deadline stores that. */
export const demandUnexpired = ({ tx, challenge, now }) => {
    if (challengeStatus(challenge, now) === 'expired') {
        tx.update(challengeRef(challenge.id), { status: 'expired' });
        refuseAfterCommit('security.expired');
    }
};

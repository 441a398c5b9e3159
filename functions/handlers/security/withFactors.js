// A transaction on an account's factors that can refuse and still commit. Throwing inside a plain
// transaction would roll back the count of a wrong code.
import { Refusal } from '../../domain/refusal.js';
import { factorsOf } from '../../domain/security/factors.js';
import { db } from '../../lib/admin.js';
import { factorsRef } from '../../lib/factors.js';
import { readNamed } from '../../lib/store.js';

class RefusalAfterCommit extends Refusal {}

export const refuseAfterCommit = (code, field, params) => {
    throw new RefusalAfterCommit(code, { field, params });
};

const holdBack = (error) => (error instanceof RefusalAfterCommit ? error : Promise.reject(error));

/** Makes an action's `run` of `work`, which also gets `tx`, the caller's `factors` and whatever `reads` names. */
export const withFactors = (work, reads) => async (request) => {
    const { uid } = request.token;
    const outcome = await db.runTransaction(
        async (tx) => {
            const { stored, ...docs } = await readNamed(tx, { stored: factorsRef(uid), ...reads?.(request) });
            return work({ ...request, ...docs, tx, factors: factorsOf(uid, stored) }).catch(holdBack);
        },
        { maxAttempts: 10 },
    );
    return outcome instanceof Refusal ? Promise.reject(outcome) : outcome;
};

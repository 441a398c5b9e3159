// All that the Security screen shows, and no secret.
import { noInput } from '../../domain/input.js';
import { STAFF_AND_LEAVERS } from '../../domain/roles.js';
import {
    factorsOf,
    hasSecondFactor,
    provenUntil,
    recoveryCodesLeft,
    registeredPhones,
} from '../../domain/security/factors.js';
import { db } from '../../lib/admin.js';
import { factorsRef } from '../../lib/factors.js';
import { readLiveSessions } from '../../lib/sessions.js';

export const describeSecurity = {
    access: STAFF_AND_LEAVERS,
    input: noInput,
    transaction: false,
    reads: ({ caller }) => ({ factors: factorsRef(caller.authUserId) }),
    run: async ({ org, me, session, docs, now }) => {
        const factors = factorsOf(me.authUserId, docs.factors);
        const sessions = await readLiveSessions({ tx: db, org }, me.id);
        return {
            email: me.email,
            hasSecondFactor: hasSecondFactor(factors),
            authenticatorAddedAt: factors.authenticator?.addedAt ?? null,
            recoveryCodesLeft: recoveryCodesLeft(factors),
            provenUntil: provenUntil(factors, session),
            phones: registeredPhones(factors).map(({ id, deviceName, addedAt, isSuspended, sessionId }) => ({
                id,
                deviceName,
                addedAt,
                isSuspended,
                sessionId,
            })),
            sessions: sessions
                .filter(({ expiresAt }) => expiresAt > now)
                .sort((a, b) => b.lastUsedAt - a.lastUsedAt)
                .map(({ id, deviceName, lastUsedAt }) => ({ id, deviceName, lastUsedAt })),
        };
    },
};

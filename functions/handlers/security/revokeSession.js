// Signing one's own sessions out from elsewhere.
import { forbid } from '../../domain/refusal.js';
import { STAFF_AND_LEAVERS } from '../../domain/roles.js';
import { changePhones, factorsOf } from '../../domain/security/factors.js';
import { revocationInput } from '../../domain/security/session.js';
import { audit } from '../../lib/audit.js';
import { factorsRef, saveFactors } from '../../lib/factors.js';
import { endSession, readLiveSessions } from '../../lib/sessions.js';

export const revokeSession = {
    access: STAFF_AND_LEAVERS,
    input: revocationInput,
    reads: ({ org, caller, input }) => ({
        factors: factorsRef(caller.authUserId),
        target: input.id && org.doc('sessions', input.id),
    }),
    run: async (context) => {
        const { me, caller, docs, input } = context;
        if (input.id && docs.target?.employeeId !== me.id) {
            forbid();
        }
        const isMeant = ({ id }) => (input.id ? id === input.id : id !== caller.sessionId);
        const ended = (await readLiveSessions(context, me.id)).filter(isMeant);
        for (const { id, deviceName } of ended) {
            endSession(context, id);
            audit(context, { kind: 'security.sessionEnded', subject: me, label: deviceName });
        }
        // A phone that is signed out from elsewhere may be lost, so it must not approve its own way back in.
        const wasSignedOut = ({ sessionId }) =>
            sessionId !== caller.sessionId && ended.some(({ id }) => id === sessionId);
        const factors = factorsOf(caller.authUserId, docs.factors);
        saveFactors(context, changePhones(factors, wasSignedOut, { isSuspended: true }));
    },
};

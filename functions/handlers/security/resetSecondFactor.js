// HR's way back in for someone who has lost every factor.
import { HOUR } from '../../domain/days.js';
import { changePhones, hasSecondFactor } from '../../domain/factors.js';
import { idInput } from '../../domain/input.js';
import { found, refuse } from '../../domain/refusal.js';
import { HR } from '../../domain/roles.js';
import { factorsRef, saveFactors } from '../../lib/factors.js';
import { endSession, readLiveSessions } from '../../lib/sessions.js';
import { accountRef, readNamed } from '../../lib/store.js';
import { announce } from './announce.js';

export const resetSecondFactor = {
    access: HR,
    input: idInput,
    limit: { count: 30, per: HOUR },
    reads: ({ org, input }) => ({ employee: org.employee(input.id) }),
    run: async (context) => {
        const { tx, org, me, docs, now } = context;
        const { id, authUserId } = found(docs.employee);
        if (authUserId === me.authUserId) {
            refuse('security.ownReset');
        }
        const [{ account, factors }, sessions] = await Promise.all([
            readNamed(
                tx,
                authUserId ? { account: accountRef(authUserId), factors: factorsRef(authUserId) } : {},
            ),
            readLiveSessions(context, id),
        ]);
        // Factors belong to the account, so those of someone who has moved on are out of this HR's reach.
        const isHere = account?.orgId === org.id && account.employeeId === id;
        if (!isHere || !hasSecondFactor(factors)) {
            refuse('security.nothingToReset');
        }
        const withoutPhones = changePhones(factors, (phone) => !phone.removedAt, {
            removedAt: now,
            secretHash: null,
        });
        saveFactors(context, { ...withoutPhones, authenticator: null, enrolment: null, recovery: null });
        sessions.forEach((session) => endSession(context, session.id));
        announce(context, 'factorReset', { subject: docs.employee });
    },
};

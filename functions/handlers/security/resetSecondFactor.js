// HR's way back in for someone who has lost every factor.
import { error as logError } from 'firebase-functions/logger';
import { HOUR } from '../../domain/days.js';
import { idInput } from '../../domain/input.js';
import { found, refuse } from '../../domain/refusal.js';
import { HR } from '../../domain/roles.js';
import { hasSecondFactor, removePhones } from '../../domain/security/factors.js';
import { voidPassword } from '../../lib/accounts.js';
import { readFactorsOf, saveFactors } from '../../lib/factors.js';
import { mailPasswordLink } from '../../lib/invitations.js';
import { endSessions, readLiveSessions } from '../../lib/sessions.js';
import { announce } from './announce.js';

// Accepting an invitation takes only the password, so its thief could bring the account into an organization
// of their own and reset the factor there. Resetting a factor that was never passed here voids the password too.
const voidUnprovenPassword = async ({ afterCommit }, { authUserId, email, acceptedAt }, factors) => {
    if (factors.proof.at < acceptedAt) {
        await voidPassword(authUserId);
        afterCommit(() => mailPasswordLink(email).catch(logError));
    }
};

export const resetSecondFactor = {
    access: HR,
    input: idInput,
    limit: { count: 30, per: HOUR },
    reads: ({ org, input }) => ({ employee: org.employee(input.id) }),
    run: async (context) => {
        const { me, docs, now } = context;
        const { id, authUserId } = found(docs.employee);
        if (authUserId === me.authUserId) {
            refuse('security.ownReset');
        }
        const [factors, sessions] = await Promise.all([
            readFactorsOf(context, docs.employee),
            readLiveSessions(context, id),
        ]);
        if (!hasSecondFactor(factors)) {
            refuse('security.nothingToReset');
        }
        await voidUnprovenPassword(context, docs.employee, factors);
        const withoutPhones = removePhones(factors, (phone) => !phone.removedAt, now);
        saveFactors(context, { ...withoutPhones, authenticator: null, enrolment: null, recovery: null });
        endSessions(context, sessions);
        announce(context, 'factorReset', { subject: docs.employee });
    },
};

// Setting up and removing an authenticator, and replacing the recovery codes.
import { MINUTE } from '../../domain/days.js';
import { noInput } from '../../domain/input.js';
import { refuse } from '../../domain/refusal.js';
import { hasSecondFactor } from '../../domain/security/factors.js';
import { enrolmentInput } from '../../domain/security/input.js';
import { enrolmentLink } from '../../domain/security/totp.js';
import { seal, unseal } from '../../lib/secrets.js';
import { announce } from './announce.js';
import { newAuthenticatorKey, newRecovery, spendCode } from './codes.js';
import { demandFreshProof, factorAction, saveAddition, saveChange } from './factorChange.js';

// Long enough to install an authenticator app first.
const ENROLMENT_LIFETIME = 30 * MINUTE;

const openEnrolment = ({ factors: { enrolment }, session, now }) =>
    enrolment?.sessionId === session.id && enrolment.expiresAt > now ? enrolment : null;

// Beginning again gives the same key, which may already have been scanned.
const begin = async (context) => {
    const { me, factors, session, now } = context;
    demandFreshProof(context);
    const sealed = openEnrolment(context)?.key ?? seal(newAuthenticatorKey(), factors.id);
    const enrolment = { key: sealed, sessionId: session.id, expiresAt: now + ENROLMENT_LIFETIME };
    saveChange(context, { ...factors, enrolment });
    const key = unseal(sealed, factors.id);
    return { key, link: enrolmentLink(key, me.email) };
};

const confirm = async (context) => {
    const { key } = openEnrolment(context) ?? refuse('security.enrolmentExpired');
    const authenticator = { key, usedSteps: [], addedAt: context.now };
    const factors = await spendCode(context, context.input.code, { authenticator });
    announce(context, 'authenticatorAdded');
    return saveAddition(context, { ...factors, enrolment: null });
};

/** Without a code, gives a new key. With a code from that key, makes it the account's authenticator. */
export const enrollTotp = factorAction(enrolmentInput, (context) =>
    (context.input.code ? confirm : begin)(context),
);

export const removeAuthenticator = factorAction(noInput, async (context) => {
    demandFreshProof(context);
    if (context.factors.authenticator) {
        saveChange(context, { ...context.factors, authenticator: null });
        announce(context, 'authenticatorRemoved');
    }
});

export const regenerateRecovery = factorAction(noInput, async (context) => {
    demandFreshProof(context);
    if (!hasSecondFactor(context.factors)) {
        refuse('security.noFactor');
    }
    const { recoveryCodes, recovery } = await newRecovery();
    saveChange(context, { ...context.factors, recovery });
    announce(context, 'recoveryRenewed');
    return { recoveryCodes };
});

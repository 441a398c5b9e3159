// Proving again, inside a session, that it is still its owner who holds the phone.
import { refuse } from '../../domain/refusal.js';
import { STAFF_AND_LEAVERS } from '../../domain/roles.js';
import { approvingPhones, hasSecondFactor, withProof } from '../../domain/security/factors.js';
import { codeInput, proofInput } from '../../domain/security/input.js';
import { saveFactors } from '../../lib/factors.js';
import { phoneHolding, spendCode } from './codes.js';
import { PASSWORD_GUESSES, demandOwnPassword } from './passwordChecks.js';
import { withFactors } from './withFactors.js';

const passSecondFactor = (context) => {
    const { factors, input } = context;
    if (!hasSecondFactor(factors) || phoneHolding(approvingPhones(factors), input.phone)) {
        return factors;
    }
    return spendCode(context, input.code ?? refuse('required', 'code'));
};

const recordProof = withFactors(async (context) => {
    saveFactors(context, withProof(await passSecondFactor(context), context.session.id, context.now));
});

/** Takes all that signing in takes, and lets this session change factors for a few minutes. */
export const confirmIdentity = {
    access: STAFF_AND_LEAVERS,
    input: proofInput,
    limit: PASSWORD_GUESSES,
    transaction: false,
    run: async (context) => {
        await demandOwnPassword(context, 'password');
        await recordProof(context);
    },
};

/** The check before a payslip opens, for someone who does not use the device lock. */
export const recheckByCode = {
    access: STAFF_AND_LEAVERS,
    input: codeInput,
    transaction: false,
    run: withFactors(async (context) => {
        saveFactors(context, await spendCode(context, context.input.code));
    }),
};

// What every change of one's own factors has in common: fresh proof before it, and recovery codes to match.
import { HOUR } from '../../domain/days.js';
import { refuse } from '../../domain/refusal.js';
import { STAFF_AND_LEAVERS } from '../../domain/roles.js';
import { hasSecondFactor, provenUntil, recoveryCodesLeft, withProof } from '../../domain/security/factors.js';
import { saveFactors } from '../../lib/factors.js';
import { newRecovery } from './codes.js';
import { withFactors } from './withFactors.js';

export const factorAction = (input, work) => ({
    access: STAFF_AND_LEAVERS,
    input,
    limit: { count: 30, per: HOUR },
    transaction: false,
    run: withFactors(work),
});

export const demandFreshProof = ({ factors, session, now }) => {
    if (provenUntil(factors, session) < now) {
        refuse('security.proofNeeded');
    }
};

/** Removing the last factor removes the recovery codes too. */
export const saveChange = (context, changed) => {
    const recovery = hasSecondFactor(changed) ? changed.recovery : null;
    saveFactors(context, { ...changed, recovery });
};

/** Gives `{ recoveryCodes }`: new ones, unless codes that were issued with another factor are still left. */
export const saveAddition = async (context, changed) => {
    const { factors, session, now } = context;
    const isCovered = hasSecondFactor(factors) && recoveryCodesLeft(factors) > 0;
    const { recoveryCodes = null, ...issued } = isCovered ? {} : await newRecovery();
    saveFactors(context, withProof({ ...changed, ...issued }, session.id, now));
    return { recoveryCodes };
};

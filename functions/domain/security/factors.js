// An account's second factors, the one count of its wrong codes, and when a session may change them.
import { MINUTE } from '../days.js';
import { refuse } from '../refusal.js';

const MOST_WRONG_CODES = 5;
export const LOCK_TIME = 15 * MINUTE;
export const RECOVERY_CODE_COUNT = 10;
export const MOST_PHONES = 5;

/** How long a proof of identity stays fresh, for changing a factor or opening a payslip. */
export const PROOF_LIFETIME = 5 * MINUTE;

/** The stored record, or that of an account that never had a factor. */
export const factorsOf = (authUserId, stored) => ({
    id: authUserId,
    authenticator: null,
    enrolment: null,
    recovery: null,
    phones: [],
    wrongCodes: 0,
    lockedUntil: null,
    proof: null,
    attempts: null,
    prompts: null,
    ...stored,
});

export const registeredPhones = (factors) => factors.phones.filter((phone) => !phone.removedAt);

export const approvingPhones = (factors) => registeredPhones(factors).filter((phone) => !phone.isSuspended);

export const hasSecondFactor = (factors) =>
    Boolean(factors && (factors.authenticator || registeredPhones(factors).length > 0));

export const recoveryCodesLeft = (factors) => factors.recovery?.hashes.length ?? 0;

export const changePhones = (factors, isMeant, change) => ({
    ...factors,
    phones: factors.phones.map((phone) => (isMeant(phone) ? { ...phone, ...change } : phone)),
});

export const removePhones = (factors, isMeant, now) =>
    changePhones(factors, isMeant, { removedAt: now, secretHash: null });

export const lockedUntil = (factors, now) => (factors.lockedUntil > now ? factors.lockedUntil : null);

export const demandUnlocked = (factors, now) => {
    const until = lockedUntil(factors, now);
    if (until) {
        refuse('security.locked', 'code', { count: Math.ceil((until - now) / MINUTE), lockedUntil: until });
    }
};

export const countWrongCode = (factors, now) => {
    const wrongCodes = factors.wrongCodes + 1;
    const triesLeft = MOST_WRONG_CODES - wrongCodes;
    const count = triesLeft > 0 ? { wrongCodes } : { wrongCodes: 0, lockedUntil: now + LOCK_TIME };
    return { counted: { ...factors, ...count }, triesLeft };
};

export const withProof = (factors, sessionId, now) => ({ ...factors, proof: { sessionId, at: now } });

/** Signing in is a proof too, but one by password alone stops counting once the account has a factor. */
export const provenUntil = (factors, session) => {
    if (factors.proof?.sessionId === session.id) {
        return factors.proof.at + PROOF_LIFETIME;
    }
    return hasSecondFactor(factors) ? 0 : session.createdAt + PROOF_LIFETIME;
};

// Checking what someone presents as their second factor. Each code works once, and each wrong one is counted.
import { randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import {
    RECOVERY_CODE_COUNT,
    countWrongCode,
    demandUnlocked,
    lockedUntil,
} from '../../domain/security/factors.js';
import { isAuthenticatorCode } from '../../domain/security/input.js';
import { stepOfCode } from '../../domain/security/totp.js';
import { saveFactors } from '../../lib/factors.js';
import { hashSecret, unseal } from '../../lib/secrets.js';
import { announce } from './announce.js';
import { refuseAfterCommit } from './withFactors.js';

const BASE32 = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';

// No 0, 1, I or O, which are misread on paper.
const READABLE = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

// Three steps are good at any moment; two more cover servers whose clocks differ.
const USED_STEPS_KEPT = 5;

const randomText = (alphabet, length) =>
    Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

const slowHash = async (code, salt) => (await promisify(scrypt)(code, salt, 32)).toString('base64url');

/** 160 bits, as RFC 4226 recommends. */
export const newAuthenticatorKey = () => randomText(BASE32, 32);

/** Gives the `recoveryCodes` to show once, and the `recovery` record to store. */
export const newRecovery = async () => {
    const salt = randomBytes(16);
    const recoveryCodes = Array.from({ length: RECOVERY_CODE_COUNT }, () => randomText(READABLE, 10));
    const hashes = await Promise.all(recoveryCodes.map((code) => slowHash(code, salt)));
    return { recoveryCodes, recovery: { salt, hashes } };
};

const spendAuthenticatorCode = ({ id, authenticator }, code, now) => {
    const step = authenticator && stepOfCode(unseal(authenticator.key, id), code, now);
    if (step === null || authenticator.usedSteps.includes(step)) {
        return null;
    }
    const usedSteps = [...authenticator.usedSteps, step].slice(-USED_STEPS_KEPT);
    return { authenticator: { ...authenticator, usedSteps } };
};

const spendRecoveryCode = async ({ recovery }, code) => {
    const presented = recovery && (await slowHash(code, recovery.salt));
    return recovery?.hashes.includes(presented)
        ? { recovery: { ...recovery, hashes: recovery.hashes.filter((hash) => hash !== presented) } }
        : null;
};

/**
 * Call inside `withFactors`. Gives the factors to save with the code spent, or counts it and refuses.
 * `candidate` holds a factor that is being set up, which is kept only if the code is right.
 */
export const spendCode = async (context, code, candidate) => {
    const { factors, now } = context;
    demandUnlocked(factors, now);
    const spend = isAuthenticatorCode(code) ? spendAuthenticatorCode : spendRecoveryCode;
    const spent = await spend({ ...factors, ...candidate }, code, now);
    if (!spent) {
        const { counted, triesLeft } = countWrongCode(factors, now);
        saveFactors(context, counted);
        if (triesLeft === 0) {
            announce(context, 'locked');
        }
        refuseAfterCommit('security.wrongCode', 'code', {
            count: triesLeft,
            lockedUntil: lockedUntil(counted, now),
        });
    }
    return { ...factors, ...spent, wrongCodes: 0 };
};

/** Which of `phones` the credential belongs to, if any. */
export const phoneHolding = (phones, credential) =>
    phones.find(
        ({ id, secretHash }) => id === credential?.id && secretHash === hashSecret(credential.secret),
    );

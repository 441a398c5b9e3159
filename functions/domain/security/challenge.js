// A sign-in challenge: an attempt that has passed the password and waits for the second factor.
import * as v from 'valibot';
import { MINUTE } from '../days.js';
import { flag, id, optional, text } from '../input.js';
import { authenticatorCode, phoneCredential, recoveryCode } from './input.js';

export const CHALLENGE_LIFETIME = 2 * MINUTE;

// An approval given at the last second must still reach the device that waits for it.
const CLAIM_GRACE = MINUTE / 2;

export const ATTEMPT_LIMIT = { count: 30, per: 15 * MINUTE };
export const PROMPT_LIMIT = { count: 5, per: 15 * MINUTE };

/** `waiting`, `approved`, `denied` or `expired`. No schedule expires a challenge: its deadline does. */
export const challengeStatus = ({ status, expiresAt }, now) =>
    status === 'waiting' && now >= expiresAt ? 'expired' : status;

export const isPastClaiming = ({ expiresAt }, now) => now >= expiresAt + CLAIM_GRACE;

/** The city that a time zone is named after, such as "New York", or null for one like `Etc/UTC`. */
export const placeOfTimezone = (timezone) =>
    /^(?!Etc\/)\w+\//i.test(timezone) ? timezone.split('/').at(-1).replaceAll('_', ' ') : null;

/**
 * `silent` asks no approval phone, for someone who is about to enter a code. `asLeaver` opens a leaver's
 * payslips although an invitation is waiting for them.
 */
export const startInput = v.object({
    deviceName: text(80),
    timezone: optional(text(64)),
    phone: optional(phoneCredential),
    silent: flag,
    asLeaver: flag,
});

/** The secret is known only to the device that began the challenge. */
export const claimInput = v.object({ challengeId: id, secret: text(128) });

export const claimByCodeInput = v.object({ ...claimInput.entries, code: authenticatorCode });

export const claimByRecoveryInput = v.object({ ...claimInput.entries, code: recoveryCode });

export const decisionInput = v.object({
    challengeId: id,
    approve: v.boolean(),
    phone: optional(phoneCredential),
});

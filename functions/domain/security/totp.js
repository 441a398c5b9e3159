// Authenticator codes (RFC 6238): 6 digits, a 30 s step, and one step of tolerance. Keys are in base32.
import { TOTP, URI } from 'otpauth';

export const STEP = 30_000;

const ISSUER = 'Staffroom';

const stepAt = (now) => Math.floor(now / STEP);

export const codeAt = (key, now) => new TOTP({ secret: key }).generate({ timestamp: now });

/** The step that the code belongs to, or null if it is not good now. */
export const stepOfCode = (key, code, now) => {
    const drift = new TOTP({ secret: key }).validate({ token: code, timestamp: now, window: 1 });
    return drift === null ? null : stepAt(now) + drift;
};

/** The `otpauth:` link that a QR code carries. */
export const enrolmentLink = (key, email) =>
    new TOTP({ issuer: ISSUER, label: email, secret: key }).toString();

/** Gives `{ key, email }`, or null for a link that Staffroom did not make. */
export const readEnrolmentLink = (link) => {
    try {
        const { issuer, label, secret } = URI.parse(link);
        return issuer === ISSUER ? { key: secret.base32, email: label } : null;
    } catch {
        return null;
    }
};

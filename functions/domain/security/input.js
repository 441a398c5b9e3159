// What people and their phones send to prove a second factor.
import * as v from 'valibot';
import { id, optional, text } from '../input.js';
import { knownPassword } from './password.js';

// Codes and keys are shown in groups, and typed in any case.
const typedCode = (pattern, complaint) =>
    v.pipe(
        text(128),
        v.transform((typed) => typed.replace(/[\s-]/g, '').toUpperCase()),
        v.regex(pattern, complaint),
    );

export const authenticatorCode = typedCode(/^\d{6}$/, 'security.sixDigits');

export const recoveryCode = typedCode(/^[A-Z\d]{10}$/, 'security.recoveryShape');

const eitherCode = typedCode(/^(\d{6}|[A-Z\d]{10})$/, 'security.codeShape');

export const isAuthenticatorCode = (code) => v.is(authenticatorCode, code);

/** What an approval phone keeps in its keystore. */
export const phoneCredential = v.object({ id, secret: text(128) });

export const codeInput = v.object({ code: authenticatorCode });

export const recoveryInput = v.object({ code: recoveryCode });

export const keyInput = v.object({ key: typedCode(/^[A-Z2-7]{32}$/, 'security.keyShape') });

export const enrolmentInput = v.object({ code: optional(authenticatorCode) });

export const newPhoneInput = v.object({ id, deviceName: text(80), pushToken: text(512) });

export const proofInput = v.object({
    password: knownPassword,
    code: optional(eitherCode),
    phone: optional(phoneCredential),
});

// Valid calls of the actions on factors, passwords and sessions, made from inside a session.
import { randomUUID } from 'node:crypto';
import { codeAt } from '../../functions/domain/security/totp.js';
import { beginSignIn, enrolAuthenticator, registerPhone } from '../company/factors.mjs';
import { withNewSession } from '../company/index.mjs';
import { addReport, byHr, byNewcomer, privately, unique } from './setUp.mjs';

const onOwnAccount = (inputFor) => byNewcomer(inputFor, 'staffAndLeavers');

const withAuthenticator = (inputFor) =>
    onOwnAccount(async (person) => {
        const { key } = await enrolAuthenticator(person);
        return inputFor?.(codeAt(key, Date.now()), person);
    });

export const describeSecurity = { who: 'staffAndLeavers', prepare: ({ employee }) => ({ caller: employee }) };

export const enrollTotp = onOwnAccount(async (person) => ({
    code: codeAt((await person.act('enrollTotp')).key, Date.now()),
}));

export const removeAuthenticator = withAuthenticator();

export const regenerateRecovery = withAuthenticator();

export const recheckByCode = withAuthenticator((code) => ({ code }));

export const confirmIdentity = withAuthenticator((code, { password }) => ({ password, code }));

export const registerApprovalPhone = onOwnAccount(() => ({
    id: randomUUID(),
    deviceName: 'Pixel 9',
    pushToken: randomUUID(),
}));

export const removeApprovalPhone = privately(
    withAuthenticator(async (_, person) => ({ id: (await registerPhone(person)).credential.id })),
);

export const approveChallenge = privately(
    onOwnAccount(async (person) => {
        const { credential } = await registerPhone(person);
        return { challengeId: (await beginSignIn(person)).challengeId, approve: true, phone: credential };
    }),
);

export const changePassword = onOwnAccount(({ password }) => ({
    currentPassword: password,
    password: unique('amber meadow'),
}));

export const revokeSession = privately(
    onOwnAccount(async (person) => ({ id: (await withNewSession(person)).token.sid })),
);

export const resetSecondFactor = byHr(async (company) => {
    const person = await addReport(company);
    await registerPhone(person);
    return { id: person.id };
});

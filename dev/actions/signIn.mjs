// Valid calls of the actions that need no session: signing in and out, renewing, and mailed links.
import { codeAt } from '../../functions/domain/security/totp.js';
import { mailPasswordLink } from '../../functions/lib/invitations.js';
import { beginSignIn, enrolAuthenticator, registerPhone } from '../company/factors.mjs';
import { mailsTo } from '../company/http.mjs';
import { SIGNED_OUT, addReport, privately, unique, withPasswordOnly } from './setUp.mjs';

const withoutSession = (who, callerFor) => (inputFor) => ({
    who,
    prepare: async (company) => {
        const person = await addReport(company);
        return { caller: callerFor(person), input: await inputFor(person) };
    },
});

const afterPassword = withoutSession('password', withPasswordOnly);
const signedOut = withoutSession('anyone', () => SIGNED_OUT);

const claimOf = async (person, device) => {
    const { challengeId, secret } = await beginSignIn(person, device);
    return { challengeId, secret };
};

const finishingByCode = (codeOf) =>
    privately(
        afterPassword(async (person) => {
            const enrolled = await enrolAuthenticator(person);
            return { ...(await claimOf(person)), code: codeOf(enrolled) };
        }),
    );

const finishingByPhone = (claimWith) =>
    privately(afterPassword(async (person) => claimWith((await registerPhone(person)).credential, person)));

const mailedLink = async ({ email }) => {
    await mailPasswordLink(email);
    return { oobCode: (await mailsTo(email)).at(-1).oobCode };
};

export const ping = { who: 'anyone', prepare: () => ({ caller: SIGNED_OUT }) };

export const startChallenge = afterPassword(async (person) => {
    await registerPhone(person);
    return { deviceName: 'iPad', timezone: 'Europe/London', silent: false };
});

export const verifyTotp = finishingByCode(({ key }) => codeAt(key, Date.now()));

export const verifyRecovery = finishingByCode(({ recoveryCodes }) => recoveryCodes[0]);

export const approveOwnSignIn = finishingByPhone((phone, person) => claimOf(person, { phone }));

export const claimChallenge = finishingByPhone(async (phone, person) => {
    const claim = await claimOf(person);
    await person.act('approveChallenge', { challengeId: claim.challengeId, approve: true, phone });
    return claim;
});

export const refreshSession = signedOut(({ grant }) => grant.refreshToken);

export const signOut = signedOut(({ grant }) => grant.refreshToken);

export const checkPasswordLink = signedOut(mailedLink);

export const setPassword = signedOut(async (person) => ({
    ...(await mailedLink(person)),
    password: unique('amber meadow'),
}));

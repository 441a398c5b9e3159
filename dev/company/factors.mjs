// Gives people second factors, and begins their sign-ins, through the server's own actions.
import '../stack/attach.mjs';
import { randomUUID } from 'node:crypto';
import { STEP, codeAt } from '../../functions/domain/security/totp.js';
import { factorsRef } from '../../functions/lib/factors.js';
import { seal } from '../../functions/lib/secrets.js';
import { actAs, passwordTokenOf } from './index.mjs';

/** Gives `{ key, recoveryCodes }`. It confirms with the previous step's code, which leaves the current one unused. */
export const enrolAuthenticator = async (person, { now = Date.now() } = {}) => {
    const { key } = await person.act('enrollTotp', {}, { now });
    return { key, ...(await person.act('enrollTotp', { code: codeAt(key, now - STEP) }, { now })) };
};

/** Makes the phone of the person's session an approval phone. Gives `{ credential, recoveryCodes }`. */
export const registerPhone = (person, { id = randomUUID(), deviceName = 'Pixel 9' } = {}) =>
    person.act('registerApprovalPhone', { id, deviceName, pushToken: `token-of-${id}` });

/** What `startChallenge` answers, with `finish(action, input, { now })` to try the next step as that device. */
export const beginSignIn = async ({ authUserId }, { now, ...device } = {}) => {
    const act = (name, input, options) =>
        actAs(passwordTokenOf(authUserId), name, input, { now, ...options });
    const answer = await act('startChallenge', { deviceName: 'iPad', ...device });
    const { challengeId, secret } = answer;
    return {
        ...answer,
        finish: (name, input, options) => act(name, { challengeId, secret, ...input }, options),
    };
};

/** Six digits that are good in no step near `now`. */
export const wrongCodeFor = (key, now = Date.now()) => {
    const near = [-2, -1, 0, 1, 2].map((steps) => codeAt(key, now + steps * STEP));
    return [...'012345'].map((digit) => digit.repeat(6)).find((code) => !near.includes(code));
};

/** Puts a known key in place of the random one that enrolment made. */
export const swapKey = ({ authUserId }, key) =>
    factorsRef(authUserId).update({ 'authenticator.key': seal(key, authUserId) });

// Gives an authenticator to each test login that lists a `totpKey`.
import { DAY } from '../../functions/domain/days.js';
import { enrolAuthenticator, swapKey } from '../company/factors.mjs';
import { logins } from './logins.mjs';

export const seedSecurity = async ({ people }) => {
    for (const { email, totpKey } of logins.filter((login) => login.totpKey)) {
        const person = people.find((each) => each.email === email);
        await enrolAuthenticator(person, { now: Date.now() - 20 * DAY });
        await swapKey(person, totpKey);
    }
};

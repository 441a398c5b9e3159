// Gives an authenticator to each test login that lists a `totpKey`.
import { readFileSync } from 'node:fs';
import { DAY } from '../../functions/domain/days.js';
import { enrolAuthenticator, swapKey } from '../company/factors.mjs';

const logins = JSON.parse(readFileSync('dev/logins.json'));

export const seedSecurity = async ({ people }) => {
    for (const { email, totpKey } of logins.filter((login) => login.totpKey)) {
        const person = people.find((each) => each.email === email);
        await enrolAuthenticator(person, { now: Date.now() - 20 * DAY });
        await swapKey(person, totpKey);
    }
};

// The server's configuration. docs/deploying.md says how to set each value.
import { defineSecret, defineString } from 'firebase-functions/params';

/** A parameter, because a deploy reads the functions' options before `process.env` has the .env files. */
export const region = defineString('REGION');

/** Encrypts authenticator keys at rest: 32 random bytes in base64. */
export const factorKey = defineSecret('FACTOR_KEY');

/** Firebase Auth sends its mails only through its REST API, which takes the project's web API key. */
export const authApi = () => ({
    url: process.env.AUTH_API_URL ?? 'https://identitytoolkit.googleapis.com',
    key: process.env.WEB_API_KEY,
});

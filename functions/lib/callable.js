// Exposes actions as callable functions, answering a refusal as `{ code, field, params }`.
import { HttpsError, onCall } from 'firebase-functions/https';
import { Refusal } from '../domain/refusal.js';
import { perform } from './perform.js';
import { factorKey } from './settings.js';

// Google's front end appends the address that it saw; anything before that is the client's own claim.
const addressOf = (rawRequest) =>
    rawRequest.get('x-forwarded-for')?.split(',').at(-1).trim() ?? rawRequest.ip ?? null;

const callable = (route) =>
    onCall({ secrets: [factorKey] }, async ({ auth, data, rawRequest }) => {
        try {
            const { action, name, input } = route(data);
            return await perform(action, {
                name,
                data: input,
                token: auth?.token,
                now: Date.now(),
                address: addressOf(rawRequest),
            });
        } catch (error) {
            if (error instanceof Refusal) {
                const { status, code, field, params } = error;
                throw new HttpsError(status, code, { code, field, params });
            }
            throw error;
        }
    });

export const callableForOne = (table, name) => callable((input) => ({ action: table[name], name, input }));

/** One function for a whole table, called with `{ action, input }`, so that its actions share a cold start. */
export const callableForTable = (table) =>
    callable((data) => {
        const name = data?.action;
        if (typeof name !== 'string' || !Object.hasOwn(table, name)) {
            throw new Refusal('unknownAction', { status: 'invalid-argument' });
        }
        return { action: table[name], name, input: data.input };
    });

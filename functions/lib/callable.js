// Exposes actions as callable functions, answering a refusal as `{ code, field, params }`.
import { HttpsError, onCall } from 'firebase-functions/https';
import { warn } from 'firebase-functions/logger';
import { Refusal } from '../domain/refusal.js';
import { perform } from './perform.js';
import { factorKey } from './settings.js';

// Google's front end appends the address that it saw; anything before that is the client's own claim.
const addressOf = (rawRequest) =>
    rawRequest.get('x-forwarded-for')?.split(',').at(-1).trim() ?? rawRequest.ip ?? null;

// Many of these together are the sign of an attack, so operators get them in the log, without the input.
const isWorthLogging = ({ status, code }) =>
    ['permission-denied', 'resource-exhausted'].includes(status) || code.startsWith('security.');

const callable = (route, options) =>
    onCall({ ...options, secrets: [factorKey] }, async ({ auth, data, rawRequest }) => {
        const { action, name, input } = route(data);
        const address = addressOf(rawRequest);
        try {
            if (!action) {
                throw new Refusal('unknownAction', { status: 'invalid-argument' });
            }
            return await perform(action, { name, data: input, token: auth?.token, now: Date.now(), address });
        } catch (error) {
            if (!(error instanceof Refusal)) {
                throw error;
            }
            const { status, code, field, params } = error;
            if (isWorthLogging(error)) {
                warn('Refused', { action: name, code, uid: auth?.uid, address });
            }
            throw new HttpsError(status, code, { code, field, params });
        }
    });

export const callableForOne = (table, name) => callable((input) => ({ action: table[name], name, input }));

/** One function for a whole table, called with `{ action, input }`, so that its actions share a cold start. */
export const callableForTable = (table, options) =>
    callable((data) => {
        const name = data?.action;
        const isKnown = typeof name === 'string' && Object.hasOwn(table, name);
        return isKnown ? { action: table[name], name, input: data.input } : {};
    }, options);

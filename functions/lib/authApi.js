// Firebase Auth's REST API, for what the Admin SDK lacks: sending mail, and checking a password or a mailed link.
import { Refusal } from '../domain/refusal.js';
import { authApi } from './settings.js';

/** `onError` maps Auth's error codes to functions whose result is given instead, or which refuse. */
export const callAuthApi = async (method, body, onError = {}) => {
    const { url, key } = authApi();
    const response = await fetch(`${url}/v1/accounts:${method}?key=${key}`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(15_000),
    });
    const answer = await response.json();
    if (response.ok) {
        return answer;
    }
    const [code] = answer.error.message.split(' ');
    if (code in onError) {
        return onError[code]();
    }
    throw code === 'TOO_MANY_ATTEMPTS_TRY_LATER'
        ? new Refusal('tooManyAttempts', { status: 'resource-exhausted' })
        : new Error(`Firebase Auth refused ${method}: ${answer.error.message}`);
};

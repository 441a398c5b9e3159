// After a lost reply the form is still open, and what it sends next under the same id may have been edited.
import { isDeepStrictEqual } from 'node:util';
import { refuse } from '../domain/refusal.js';

/** Whether an earlier call `stored` this already. Refuses if any field that is `sent` now differs from it. */
export const isRetry = (stored, sent, code = 'alreadySaved') => {
    if (stored && Object.keys(sent).some((field) => !isDeepStrictEqual(sent[field], stored[field]))) {
        refuse(code);
    }
    return Boolean(stored);
};

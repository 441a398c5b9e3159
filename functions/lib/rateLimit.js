// Fixed-window rate limits, counted in the transaction that does the work.
import { MINUTE } from '../domain/days.js';
import { Refusal } from '../domain/refusal.js';

/** Gives the counter to store after one more use of `limit`, `{ count, per }`, or refuses. */
export const countUse = (counter, limit, now) => {
    const current = counter?.resetsAt > now ? counter : { used: 0, resetsAt: now + limit.per };
    if (current.used >= limit.count) {
        throw new Refusal('rateLimited', {
            status: 'resource-exhausted',
            params: { count: Math.ceil((current.resetsAt - now) / MINUTE) },
        });
    }
    return { used: current.used + 1, resetsAt: current.resetsAt };
};

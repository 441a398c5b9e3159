// Whatever can be abused is called until it is refused, and again once its window has passed.
import { HOUR, MINUTE } from '../../functions/domain/days.js';
import { performCall, prepareCall, sendCall } from '../actions/index.mjs';
import { createTeam } from '../company/index.mjs';
import { inTurn, replyTo, times, unlessEqual } from './tools.mjs';

const STATED = {
    sendMessage: { count: 120, per: MINUTE },
    addEmployee: { count: 120, per: HOUR },
    signUp: { count: 5, per: HOUR },
    startChallenge: { count: 30, per: 15 * MINUTE },
    setOwnPhoto: { count: 10, per: HOUR },
    addBanner: { count: 30, per: HOUR },
    previewImport: { count: 120, per: HOUR },
    startImport: { count: 30, per: HOUR },
};

const exhaust = async (call, atOnce) => {
    const { count, per } = STATED[call.name];
    // Ahead of the real clock, so that the window is still open for the call over HTTP.
    const start = Date.now() + 10 * MINUTE;
    const isServed = (now) =>
        performCall(call, { now }).then(
            () => true,
            (error) => (error.code === 'rateLimited' ? false : Promise.reject(error)),
        );

    const inOrder = await times(count - 1, () => isServed(start));
    const racing = await Promise.all(Array.from({ length: atOnce }, () => isServed(start)));
    const served = [...inOrder, ...racing, await isServed(start + per - 1)].filter(Boolean).length;
    const { status } = await replyTo(sendCall(call));
    const found = { served, status, recovers: await isServed(start + per) };
    return { served, faults: unlessEqual(call.name, found, { served: count, status: 429, recovers: true }) };
};

/** `atOnce` calls race for the last place in each window. */
export const provoke = async ({ names = Object.keys(STATED), atOnce }) => {
    const team = await createTeam();
    const results = await inTurn(names, async (name) => exhaust(await prepareCall(name, team), atOnce));
    return {
        figures: Object.fromEntries(names.map((name, index) => [name, results[index].served])),
        faults: results.flatMap(({ faults }) => faults),
    };
};

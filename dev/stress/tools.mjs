// Seeded chance, counting, and putting a wrong result into words.
import fc from 'fast-check';

export const draw = (arbitrary, seed) => fc.sample(fc.noBias(arbitrary), { seed, numRuns: 1 })[0];

/** At most `count` of the items, in an order that the seed decides. */
export const shuffled = (items, seed, count = Infinity) => {
    const length = Math.min(count, items.length);
    return draw(fc.shuffledSubarray(items, { minLength: length, maxLength: length }), seed);
};

export const inTurn = async (items, work) => {
    const results = [];
    for (const [index, item] of items.entries()) {
        results.push(await work(item, index));
    }
    return results;
};

export const times = (count, work) => inTurn(Array.from({ length: count }), (_, index) => work(index));

export const tally = (words) =>
    words.reduce((counts, word) => ({ ...counts, [word]: (counts[word] ?? 0) + 1 }), {});

/** Gives `{ status, answer }` or `{ status, code }` for a call over HTTP. */
export const replyTo = (sending) =>
    sending.then(
        (answer) => ({ status: 200, answer }),
        (error) =>
            error.httpStatus ? { status: error.httpStatus, code: error.code } : Promise.reject(error),
    );

/** A list of one fault, or of none. */
export const unlessEqual = (what, actual, expected) => {
    const [found, wanted] = [actual, expected].map((value) => JSON.stringify(value));
    return found === wanted ? [] : [`${what}: ${found}, where ${wanted} was expected`];
};

// Refresh tokens rotate. One stays good until a successor is first used, so a lost reply signs nobody
// out. A spent one that comes back was copied, and ends the session.

const SUCCESSORS_KEPT = 10;
const SPENT_KEPT = 200;

export const isGood = ({ current, successors }, hash) => hash === current || successors.includes(hash);

export const wasIssued = (tokens, hash) => isGood(tokens, hash) || tokens.spent.includes(hash);

export const rotate = ({ current, successors, spent }, presented, next) => {
    if (presented === current) {
        return { current, successors: [...successors, next].slice(-SUCCESSORS_KEPT), spent };
    }
    const retired = [current, ...successors.filter((hash) => hash !== presented)];
    return { current: presented, successors: [next], spent: [...spent, ...retired].slice(-SPENT_KEPT) };
};

// Refresh tokens rotate. One stays good until a successor is first used, so a lost reply signs nobody
// out. All of a session's tokens begin with the same secret, its family, so that a copied one is
// recognised however long ago it was spent.
import { hashSecret, newSecret } from './secrets.js';

const SUCCESSORS_KEPT = 10;

const familyOf = (secret) => secret.split('.')[0];

const newToken = (family) => `${family}.${newSecret()}`;

/** Gives the `secret` to hand out, and the `tokens` record to store. */
export const firstToken = () => {
    const family = newSecret();
    const secret = newToken(family);
    return { secret, tokens: { family: hashSecret(family), current: hashSecret(secret), successors: [] } };
};

export const nextToken = ({ family, current, successors }, presented) => {
    const secret = newToken(familyOf(presented));
    const used = hashSecret(presented);
    const unused = [...(used === current ? successors : []), hashSecret(secret)];
    return { secret, tokens: { family, current: used, successors: unused.slice(-SUCCESSORS_KEPT) } };
};

export const isOfFamily = (tokens, secret) => tokens?.family === hashSecret(familyOf(secret));

export const isUnspent = ({ current, successors }, secret) =>
    [current, ...successors].includes(hashSecret(secret));

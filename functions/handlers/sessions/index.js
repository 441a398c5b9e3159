// Keeping a session alive, and leaving it. Both work without an access token, for cold starts.
import { noInput } from '../../domain/input.js';
import { demandSignIn } from '../../domain/refusal.js';
import { refreshTokenInput } from '../../domain/security/session.js';
import { db } from '../../lib/admin.js';
import { findAuthUser, passwordEpochOf } from '../../lib/caller.js';
import { ANYONE } from '../../lib/perform.js';
import { isOfFamily, isUnspent, nextToken } from '../../lib/refreshTokens.js';
import { endSession, grantFor } from '../../lib/sessions.js';
import { orgRefs, readNamed } from '../../lib/store.js';

const withSession = ({ input: { orgId, sessionId, secret }, now }, work) =>
    db.runTransaction(async (tx) => {
        const org = orgRefs(orgId);
        const docs = await readNamed(tx, {
            session: org.doc('sessions', sessionId),
            tokens: org.doc('refreshTokens', sessionId),
            organization: org.ref,
        });
        return isOfFamily(docs.tokens, secret) ? work({ tx, org, now, presented: secret, ...docs }) : null;
    });

const mayContinue = async ({ session, tokens, presented, now }) => {
    if (!isUnspent(tokens, presented) || session.expiresAt <= now) {
        return false;
    }
    const user = await findAuthUser(session.authUserId);
    return Boolean(user) && !user.disabled && passwordEpochOf(user) <= session.passwordEpoch;
};

const renew = async (context) => {
    const { tx, org, session, presented, organization, now } = context;
    if (!(await mayContinue(context))) {
        endSession(context, session.id);
        return null;
    }
    const { secret, tokens } = nextToken(context.tokens, presented);
    const change = { gen: session.gen + 1, lastUsedAt: now };
    tx.update(org.doc('sessions', session.id), change);
    tx.set(org.doc('refreshTokens', session.id), tokens);
    return { session: { ...session, ...change }, secret, organization, now };
};

export const refreshSession = {
    access: ANYONE,
    input: refreshTokenInput,
    // Refusing inside the transaction would roll back the session's end.
    run: async (request) => grantFor((await withSession(request, renew)) ?? demandSignIn()),
};

export const signOut = {
    access: ANYONE,
    input: refreshTokenInput,
    run: async (request) => {
        await withSession(request, (context) => endSession(context, context.session.id));
    },
};

/** Reaches the function and touches no database: a health check for operators. */
export const ping = { access: ANYONE, input: noInput, run: ({ now }) => ({ now }) };

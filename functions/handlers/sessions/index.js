// Keeping a session alive, and leaving it. Both work without an access token, for cold starts.
import { noInput } from '../../domain/input.js';
import { demandSignIn } from '../../domain/refusal.js';
import { refreshTokenInput } from '../../domain/session.js';
import { db } from '../../lib/admin.js';
import { findAuthUser, passwordEpochOf } from '../../lib/caller.js';
import { ANYONE } from '../../lib/perform.js';
import { hashSecret, newSecret } from '../../lib/secrets.js';
import { endSession, grantFor } from '../../lib/sessions.js';
import { orgRefs, readNamed } from '../../lib/store.js';
import { isGood, rotate, wasIssued } from './rotation.js';

const withSession = ({ input, now }, work) =>
    db.runTransaction(async (tx) => {
        const org = orgRefs(input.orgId);
        const docs = await readNamed(tx, {
            session: org.doc('sessions', input.sessionId),
            tokens: org.doc('refreshTokens', input.sessionId),
            organization: org.ref,
        });
        const presented = hashSecret(input.secret);
        return docs.tokens && wasIssued(docs.tokens, presented)
            ? work({ tx, org, now, presented, ...docs })
            : null;
    });

const mayContinue = async ({ session, tokens, presented, now }) => {
    if (!isGood(tokens, presented) || session.expiresAt <= now) {
        return false;
    }
    const user = await findAuthUser(session.authUserId);
    return Boolean(user) && !user.disabled && passwordEpochOf(user) <= session.passwordEpoch;
};

export const refreshSession = {
    access: ANYONE,
    input: refreshTokenInput,
    run: async (request) => {
        const secret = newSecret();
        const renewed = await withSession(request, async (context) => {
            const { tx, org, session, tokens, presented, organization, now } = context;
            if (!(await mayContinue(context))) {
                endSession(context, session.id);
                return null;
            }
            const change = { gen: session.gen + 1, lastUsedAt: now };
            tx.update(org.doc('sessions', session.id), change);
            tx.set(org.doc('refreshTokens', session.id), rotate(tokens, presented, hashSecret(secret)));
            return { session: { ...session, ...change }, organization, now };
        });
        // Refusing inside the transaction would roll back the session's end.
        return renewed ? grantFor({ ...renewed, secret }) : demandSignIn();
    },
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

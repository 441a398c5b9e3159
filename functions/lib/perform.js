// Runs an action: checks the caller, parses the input and calls the handler.
//
// An action is `{ access, input, run }` and optionally `{ reads, limit, transaction }`:
//   access       the roles that may call it, or PASSWORD, or ANYONE
//   input        its schema
//   reads        gives `{ name: ref }`, fetched with the session in one round trip and handed over as `docs`
//   limit        `{ count, per }` for each employee
//   transaction  false for a handler that only reads, or runs transactions of its own
import { parseInput } from '../domain/input.js';
import { db } from './admin.js';
import { demandAccessToken, demandPassword, demandRole } from './caller.js';
import { countUse } from './rateLimit.js';
import { orgRefs, readNamed } from './store.js';

/** For the steps of signing in. The handler gets the Auth `user`, and no transaction. */
export const PASSWORD = 'password';

/** For a handler that checks a credential in its own input. It gets no transaction. */
export const ANYONE = 'anyone';

const TRANSACTION = { maxAttempts: 10 };

// Bad input is reported only after the caller has been checked.
const tryParse = (schema, data) => {
    try {
        return { input: parseInput(schema, data) };
    } catch (inputError) {
        return { inputError };
    }
};

const admit = async (reader, action, { inputError, ...request }) => {
    const { token, name, input, now } = request;
    const org = orgRefs(token.org);
    const caller = { authUserId: token.uid, employeeId: token.emp, sessionId: token.sid };
    const counterRef = action.limit && org.employee(token.emp, 'limits', name);
    const { session, me, organization, counter, ...docs } = await readNamed(reader, {
        ...(input && action.reads?.({ org, caller, input, now })),
        session: org.doc('sessions', token.sid),
        me: org.employee(token.emp),
        organization: org.ref,
        counter: counterRef,
    });
    caller.role = demandRole({ token, session, me, now }, action.access);
    if (inputError) {
        throw inputError;
    }
    const use = action.limit && countUse(counter, action.limit, now);
    return {
        context: { ...request, org, caller, session, me, organization, docs },
        recordUse: (tx) => use && tx.set(counterRef, use),
    };
};

const runInTransaction = async (action, request) => {
    const { answer, followUps } = await db.runTransaction(async (tx) => {
        const { context, recordUse } = await admit(tx, action, request);
        // A transaction may run twice, so mail and the like wait for its commit.
        const queued = [];
        const afterCommit = (task) => queued.push(task);
        const result = await action.run({ ...context, tx, afterCommit });
        recordUse(tx);
        return { answer: result, followUps: queued };
    }, TRANSACTION);
    await Promise.all(followUps.map((task) => task()));
    return answer;
};

const runWithoutTransaction = async (action, request) => {
    const admitAndCount = async (reader) => {
        const { context, recordUse } = await admit(reader, action, request);
        recordUse(reader);
        return context;
    };
    return action.run(
        await (action.limit ? db.runTransaction(admitAndCount, TRANSACTION) : admitAndCount(db)),
    );
};

/** `request` is `{ name, token, data, now, address }`, where `token` is the verified ID token's claims. */
export const perform = async (action, { data, ...request }) => {
    if (action.access === ANYONE || action.access === PASSWORD) {
        const user = action.access === PASSWORD ? await demandPassword(request.token) : null;
        return action.run({ ...request, user, input: parseInput(action.input, data ?? {}) });
    }
    demandAccessToken(request.token, request.now);
    const run = action.transaction === false ? runWithoutTransaction : runInTransaction;
    return run(action, { ...request, ...tryParse(action.input, data ?? {}) });
};

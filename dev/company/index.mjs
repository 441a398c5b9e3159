// Sets up companies and people on the emulators, for the seed, the tests and the benchmarks.
import '../stack/attach.mjs';
import { randomUUID } from 'node:crypto';
import { refuse } from '../../functions/domain/refusal.js';
import { actions } from '../../functions/handlers/actions.js';
import * as named from '../../functions/handlers/security/named.js';
import { auth, db } from '../../functions/lib/admin.js';
import { newEmployee, writeEmployees } from '../../functions/lib/employees.js';
import { perform } from '../../functions/lib/perform.js';
import { addSession, readMembership } from '../../functions/lib/sessions.js';
import { accountRef, orgRefs, readNamed } from '../../functions/lib/store.js';
import { callAction, callAuth } from './http.mjs';

const DEFAULT_PASSWORD = 'quiet harbour lantern';

// Where Firestore aborts a race's loser, which the Admin SDK retries, a busy emulator can answer this instead.
const LOST_RACE = 'Transaction is invalid or closed';

export const allActions = { ...actions, ...named };

/** Runs an action in this process, where the caller may say what time it is. */
export const actAs = (token, name, data, { now = Date.now() } = {}) => {
    const run = () => perform(allActions[name], { name, token, data, now, address: '127.0.0.1' });
    return run().catch((error) => (error.message.includes(LOST_RACE) ? run() : Promise.reject(error)));
};

export const newEmail = () => `${randomUUID().slice(0, 13)}@example.com`;

/** The claims of a token that proves only a password. */
export const passwordTokenOf = (authUserId) => ({
    uid: authUserId,
    auth_time: Math.ceil(Date.now() / 1000),
    firebase: { sign_in_provider: 'password' },
});

// The emulator settles two transactions that meet by timing one out, which takes seconds, so these take turns.
let lastTurn = Promise.resolve();
const transactInTurn = (work) => (lastTurn = lastTurn.catch(() => {}).then(() => db.runTransaction(work)));

const openSession = ({ user, deviceName, now }) =>
    transactInTurn(async (tx) => {
        const membership = (await readMembership(tx, user.uid, now)) ?? refuse('security.noAccess');
        return addSession({ tx, user, now }, membership, deviceName);
    });

/** The same person in a new session. `act` runs an action in this process, and `call` over HTTP. */
export const withNewSession = async (person, { deviceName = 'Set-up script' } = {}) => {
    const user = await auth.getUser(person.authUserId);
    const grant = await openSession({ user, deviceName, now: Date.now() });
    const { orgId, employeeId, sessionId } = grant.account;
    const token = {
        uid: user.uid,
        org: orgId,
        emp: employeeId,
        sid: sessionId,
        gen: 1,
        until: Number.MAX_SAFE_INTEGER,
    };
    let signedIn;
    const idToken = async () => {
        signedIn ??= callAuth('signInWithCustomToken', { token: grant.customToken });
        return (await signedIn).idToken;
    };
    return {
        ...person,
        id: employeeId,
        orgId,
        grant,
        token,
        idToken,
        act: (name, input, options) => actAs(token, name, input, options),
        call: async (name, input) => callAction(name, input, await idToken()),
    };
};

const createLogin = async ({ email = newEmail(), password = DEFAULT_PASSWORD }) => {
    const { uid } = await auth.createUser({ email, password, emailVerified: true });
    return { authUserId: uid, email, password };
};

const storeEmployee = (org, id, change) =>
    transactInTurn(async (tx) => {
        const { organization, headcount, before } = await readNamed(tx, {
            organization: org.ref,
            headcount: org.catalog('headcount'),
            before: org.employee(id),
        });
        const onRecordSinceStart = change.startDate && { createdAt: Date.parse(change.startDate) };
        const after = newEmployee({ ...before, ...onRecordSinceStart, ...change, id });
        writeEmployees({ tx, org, organization, now: Date.now() }, headcount, [{ before, after }]);
        tx.set(accountRef(after.authUserId), { orgId: org.id, employeeId: id }, { merge: true });
        return after;
    });

/** Gives `{ org, hr, addPerson, changePerson }`. People are stored directly, as if they had accepted an invite. */
export const createCompany = async ({ founder = {}, now, ...settings } = {}) => {
    const org = orgRefs(randomUUID());
    const login = await createLogin(founder);
    const fullName = founder.fullName ?? 'Hana Reyes';
    const input = {
        id: org.id,
        name: 'Alder Works',
        timezone: 'Europe/London',
        workWeek: [1, 2, 3, 4, 5],
        fullName,
        ...settings,
    };
    await actAs(passwordTokenOf(login.authUserId), 'createOrganization', input, { now });

    return {
        org,
        hr: await withNewSession({ ...login, fullName }),
        addPerson: async ({ email, password: chosen, ...fields } = {}) => {
            const { password, ...identity } = await createLogin({ email, password: chosen });
            const employee = await storeEmployee(org, randomUUID(), {
                fullName: 'Emil Novak',
                status: 'active',
                ...identity,
                ...fields,
            });
            return withNewSession({ ...employee, password });
        },
        changePerson: (person, fields) => storeEmployee(org, person.id, fields),
    };
};

/** A company with its `hr` admin, a `manager`, the manager's report `employee`, and a `colleague` with no manager. */
export const createTeam = async (settings) => {
    const company = await createCompany(settings);
    const manager = await company.addPerson({
        fullName: 'Mara Lindgren',
        title: 'Team Lead',
        role: 'manager',
    });
    const [employee, colleague] = await Promise.all([
        company.addPerson({ fullName: 'Emil Novak', title: 'Technician', managerId: manager.id }),
        company.addPerson({ fullName: 'Cleo Abara', title: 'Analyst' }),
    ]);
    return { ...company, manager, employee, colleague };
};

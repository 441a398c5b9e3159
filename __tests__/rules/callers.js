// One organization on the real rules file, and a Firestore client for each kind of caller.
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';

const IN_AN_HOUR = Date.now() + 3_600_000;

// The last five are the owner too, so that only their session can be why they are refused.
const SESSIONS = {
    owner: {},
    colleague: { emp: 'colleague' },
    manager: { emp: 'manager', role: 'manager' },
    hr: { emp: 'hr', role: 'hr_admin' },
    otherHr: { org: 'other', role: 'hr_admin', uid: 'stranger' },
    leaver: { role: 'leaver' },
    revoked: { status: 'ended' },
    disabled: { status: 'ended', role: 'hr_admin' },
    expired: { until: Date.now() - 1000 },
    outdated: { sessionGen: 3 },
};

export const CALLERS = ['signedOut', 'passwordOnly', ...Object.keys(SESSIONS)];

export const RULES_PROJECT = 'demo-rules';

export const openOrganization = async (documents) => {
    setLogLevel('silent');
    const environment = await initializeTestEnvironment({
        projectId: RULES_PROJECT,
        firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
    const stored = { ...documents };
    const clients = {
        signedOut: environment.unauthenticatedContext().firestore(),
        passwordOnly: environment
            .authenticatedContext('owner', { firebase: { sign_in_provider: 'password' } })
            .firestore(),
    };
    for (const [sid, session] of Object.entries(SESSIONS)) {
        const {
            org = 'acme',
            emp = 'owner',
            uid = emp,
            role = 'employee',
            status = 'live',
            until = IN_AN_HOUR,
            sessionGen = 2,
        } = session;
        stored[`orgs/${org}/sessions/${sid}`] = { employeeId: emp, role, status, gen: sessionGen };
        clients[sid] = environment.authenticatedContext(uid, { org, emp, sid, gen: 1, until }).firestore();
    }
    await environment.clearFirestore();
    await environment.withSecurityRulesDisabled(async (context) => {
        const db = context.firestore();
        await Promise.all(Object.entries(stored).map(([path, data]) => setDoc(doc(db, path), data)));
    });

    /** The callers for whom `attempt(db)` succeeds. */
    const whoMay = async (attempt) => {
        const allowed = [];
        for (const caller of CALLERS) {
            await attempt(clients[caller]).then(
                () => allowed.push(caller),
                (error) => expect(error.code).toBe('permission-denied'),
            );
        }
        return allowed;
    };
    return { whoMay, close: () => environment.cleanup() };
};

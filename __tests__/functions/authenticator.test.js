import { beginSignIn, enrolAuthenticator, swapKey, wrongCodeFor } from '../../dev/company/factors.mjs';
import { createCompany, withNewSession } from '../../dev/company/index.mjs';
import { MINUTE } from '../../functions/domain/days';
import { codeAt } from '../../functions/domain/security/totp';
import { auth } from '../../functions/lib/admin';
import { factorsRef } from '../../functions/lib/factors';
import { unseal } from '../../functions/lib/secrets';
import { accountRef } from '../../functions/lib/store';

const RFC_KEY = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';

let company;

beforeAll(async () => {
    company = await createCompany();
});

const enrolled = async () => {
    const person = await company.addPerson();
    return { ...person, ...(await enrolAuthenticator(person)) };
};

const outcomeOf = (promise) =>
    promise.then(
        (answer) => answer?.step ?? 'done',
        (refusal) => refusal.code,
    );

const signInBy = (action) => async (person, code, now) =>
    outcomeOf((await beginSignIn(person, { now })).finish(action, { code }));
const byCode = signInBy('verifyTotp');
const byRecovery = signInBy('verifyRecovery');

const noticesOf = async (person) =>
    (await company.org.employee(person.id).collection('notifications').get()).docs.map((doc) =>
        doc.get('kind'),
    );

describe('enrolling', () => {
    test('takes effect only once a code confirms it, and issues ten recovery codes', async () => {
        const person = await company.addPerson();
        const { key } = await person.act('enrollTotp');
        expect((await person.act('enrollTotp')).key).toBe(key);
        expect(await outcomeOf(person.act('enrollTotp', { code: wrongCodeFor(key) }))).toBe(
            'security.wrongCode',
        );
        expect((await beginSignIn(person)).step).toBe('done');

        const code = codeAt(key, Date.now());
        const elsewhere = await withNewSession(person);
        expect(await outcomeOf(elsewhere.act('enrollTotp', { code }))).toBe('security.enrolmentExpired');
        const { recoveryCodes } = await person.act('enrollTotp', { code });
        expect(new Set(recoveryCodes).size).toBe(10);
        expect(await beginSignIn(person)).not.toHaveProperty('grant');
        expect(await byCode(person, code)).toBe('security.wrongCode');
        expect(await noticesOf(person)).toEqual(['security.authenticatorAdded']);
    });

    test('stores no key or code in the clear, and a key opens only for its account', async () => {
        const { authUserId, key, recoveryCodes } = await enrolled();
        const { authenticator, recovery } = (await factorsRef(authUserId).get()).data();
        expect(authenticator.key.data.toString()).not.toContain(key);
        expect(JSON.stringify(recovery)).not.toMatch(new RegExp(recoveryCodes.join('|')));
        expect(unseal(authenticator.key, authUserId)).toBe(key);
        expect(() => unseal(authenticator.key, 'someone else')).toThrow();
    });
});

describe('a code works once', () => {
    test("with the RFC's key, and one step of tolerance in any order", async () => {
        const person = await enrolled();
        await swapKey(person, RFC_KEY);
        expect(await byCode(person, '287082', 59_000)).toBe('done');
        expect(await byCode(person, '287082', 59_000)).toBe('security.wrongCode');
        for (const code of ['969429', '162583']) {
            expect(await byCode(person, code, 165_000)).toBe('security.wrongCode');
        }
        for (const code of ['287922', '338314', '254676']) {
            expect(await byCode(person, code, 165_000)).toBe('done');
        }
        expect(await byCode(person, '081 804', 1111111109_000)).toBe('done');
    });

    test.each([
        ['verifyTotp', ({ key }) => codeAt(key, Date.now())],
        ['verifyRecovery', ({ recoveryCodes }) => recoveryCodes[0]],
    ])('when two devices race to %s', async (action, codeOf) => {
        const person = await enrolled();
        const devices = [await beginSignIn(person), await beginSignIn(person)];
        const code = codeOf(person);
        const outcomes = await Promise.all(devices.map(({ finish }) => outcomeOf(finish(action, { code }))));
        expect(outcomes.sort()).toEqual(['done', 'security.wrongCode']);
    });

    test('and regenerating voids the recovery codes that were left', async () => {
        const person = await enrolled();
        const { recoveryCodes } = await person.act('regenerateRecovery');
        expect(await byRecovery(person, person.recoveryCodes[0])).toBe('security.wrongCode');
        expect(await byRecovery(person, recoveryCodes[0].toLowerCase())).toBe('done');
        expect((await person.act('describeSecurity')).recoveryCodesLeft).toBe(9);
        expect(await noticesOf(person)).toContain('security.recoveryUsed');
    });
});

describe('wrong codes', () => {
    test('20 at once get exactly 5 tries', async () => {
        const person = await enrolled();
        const { finish } = await beginSignIn(person, { now: Date.now() });
        const guess = () => outcomeOf(finish('verifyTotp', { code: wrongCodeFor(person.key) }));
        const outcomes = await Promise.all(Array.from({ length: 20 }, guess));
        expect(outcomes.sort()).toEqual([
            ...Array(15).fill('security.locked'),
            ...Array(5).fill('security.wrongCode'),
        ]);
    });

    test('share one count wherever they are entered, and lock for 15 minutes', async () => {
        const person = await enrolled();
        const { key, password, recoveryCodes } = person;
        const now = Date.now();
        const code = wrongCodeFor(key);
        const nextKey = (await person.act('enrollTotp')).key;
        await outcomeOf(person.act('enrollTotp', { code: wrongCodeFor(nextKey) }));
        await outcomeOf(person.act('recheckByCode', { code }));
        await outcomeOf(person.act('confirmIdentity', { password, code }));
        await byRecovery(person, 'AAAAA-AAAAA');
        await byCode(person, code, now);

        const end = now + 15 * MINUTE;
        expect((await beginSignIn(person)).lockedUntil).toBe(end);
        expect(await noticesOf(person)).toContain('security.locked');
        expect(await byRecovery(person, recoveryCodes[0])).toBe('security.locked');
        expect(await byCode(person, codeAt(key, end), end - 1)).toBe('security.locked');
        expect(await byCode(person, wrongCodeFor(key, end), end)).toBe('security.wrongCode');
        expect(await byCode(person, codeAt(key, end), end)).toBe('done');
    });

    test('are forgotten after a right one', async () => {
        const { key, act } = await enrolled();
        const triesLeft = () =>
            act('recheckByCode', { code: wrongCodeFor(key) }).catch(({ params }) => params.count);
        expect([await triesLeft(), await triesLeft()]).toEqual([4, 3]);
        await act('recheckByCode', { code: codeAt(key, Date.now()) });
        expect(await triesLeft()).toBe(4);
    });
});

describe('changing a factor', () => {
    test('takes the password and the second factor again after 5 minutes', async () => {
        const person = await enrolled();
        const { password } = person;
        const now = Date.now() + 6 * MINUTE;
        const later = (name, input) => outcomeOf(person.act(name, input, { now }));
        const phone = { id: 'phone', deviceName: 'Pixel', pushToken: 'token' };
        for (const name of [
            'enrollTotp',
            'regenerateRecovery',
            'removeAuthenticator',
            'registerApprovalPhone',
            'removeApprovalPhone',
        ]) {
            expect(await later(name, phone)).toBe('security.proofNeeded');
        }
        const code = codeAt(person.key, now);
        expect(await later('confirmIdentity', { password: 'a guess', code })).toBe(
            'security.notYourPassword',
        );
        expect(await later('confirmIdentity', { password })).toBe('required');
        expect(await later('confirmIdentity', { password, code })).toBe('done');
        expect(await later('removeAuthenticator')).toBe('done');
        expect(await person.act('describeSecurity')).toMatchObject({
            hasSecondFactor: false,
            recoveryCodesLeft: 0,
        });
    });

    test('is closed to a session that was opened by password just before the first factor', async () => {
        const person = await company.addPerson();
        const earlier = await withNewSession(person);
        await enrolAuthenticator(person);
        expect(await outcomeOf(earlier.act('removeAuthenticator'))).toBe('security.proofNeeded');
    });
});

describe("HR's reset", () => {
    test('removes the factors, ends the sessions, tells the person and is audited', async () => {
        const person = await enrolled();
        await company.hr.act('resetSecondFactor', { id: person.id });
        expect(await outcomeOf(person.act('describeSecurity'))).toBe('signedOut');
        expect((await beginSignIn(person)).step).toBe('done');
        expect(await noticesOf(person)).toContain('security.factorReset');
        const entries = await company.org.ref
            .collection('audit')
            .where('kind', '==', 'security.factorReset')
            .get();
        expect(entries.docs.map((doc) => doc.data())).toMatchObject([
            { actorId: company.hr.id, subjectId: person.id },
        ]);
    });

    test('is never their own', async () => {
        expect(await outcomeOf(company.hr.act('resetSecondFactor', { id: company.hr.id }))).toBe(
            'security.ownReset',
        );
    });

    test('does not reach someone who has moved to another organization', async () => {
        const person = await enrolled();
        await accountRef(person.authUserId).update({ orgId: 'another' });
        expect(await outcomeOf(company.hr.act('resetSecondFactor', { id: person.id }))).toBe(
            'security.nothingToReset',
        );
    });
});

test("the operator's documented steps recover a sole HR admin", async () => {
    const { hr } = await createCompany();
    await enrolAuthenticator(hr);
    await auth.deleteUser(hr.authUserId);

    await auth.createUser({ uid: hr.authUserId, email: hr.email, emailVerified: true });
    await factorsRef(hr.authUserId).delete();
    expect((await beginSignIn(hr)).grant.account).toMatchObject({ employeeId: hr.id, role: 'hr_admin' });
});

import { beginSignIn, enrolAuthenticator, registerPhone } from '../../dev/company/factors.mjs';
import { actAs, createCompany, withNewSession } from '../../dev/company/index.mjs';
import { DAY, MINUTE } from '../../functions/domain/days';
import { challengeRef } from '../../functions/handlers/security/challengeStore';
import { factorsRef } from '../../functions/lib/factors';

const DONE = { step: 'done' };
const FORBIDDEN = { code: 'notPermitted' };
const EXPIRED = { code: 'security.expired' };

let company;

beforeAll(async () => {
    company = await createCompany();
});

const withPhone = async () => {
    const person = await company.addPerson();
    const { credential: phone, recoveryCodes } = await registerPhone(person);
    const answer = ({ challengeId }, approve, options) =>
        person.act('approveChallenge', { challengeId, approve, phone }, options);
    return { ...person, phone, recoveryCodes, answer };
};

const stored = async ({ challengeId }) => (await challengeRef(challengeId).get()).data();

const signInOnPhone = async (person, now) =>
    (await beginSignIn(person, { phone: person.phone, now })).finish('approveOwnSignIn');

test('registering stores the push token and issues recovery codes, also on a retry', async () => {
    const person = await company.addPerson();
    await registerPhone(person, { id: 'one' });
    const { credential, recoveryCodes } = await registerPhone(person, { id: 'one' });
    expect(recoveryCodes).toHaveLength(10);
    const { phones } = (await factorsRef(person.authUserId).get()).data();
    expect(phones).toMatchObject([
        { id: 'one', authUserId: person.authUserId, pushToken: 'token-of-one', removedAt: null },
    ]);
    expect(JSON.stringify(phones)).not.toContain(credential.secret);
});

describe('a challenge', () => {
    test('is claimed once it is approved, only once, and only by the device that began it', async () => {
        const person = await withPhone();
        const attempt = await beginSignIn(person, { timezone: 'America/New_York' });
        const rival = await beginSignIn(person, { timezone: 'Trust/Me' });
        expect(await stored(attempt)).toMatchObject({
            deviceInfo: 'iPad',
            approxPlace: 'New York',
            address: '127.0.0.1',
            status: 'waiting',
        });
        expect((await stored(rival)).approxPlace).toBeNull();
        await expect(attempt.finish('claimChallenge')).rejects.toMatchObject({
            code: 'security.notApproved',
        });

        await person.answer(attempt, true);
        await expect(
            rival.finish('claimChallenge', { challengeId: attempt.challengeId }),
        ).rejects.toMatchObject(FORBIDDEN);
        await expect(rival.finish('claimChallenge')).rejects.toMatchObject({ code: 'security.notApproved' });
        await expect(rival.finish('approveOwnSignIn')).rejects.toMatchObject(FORBIDDEN);
        await expect(attempt.finish('claimChallenge')).resolves.toMatchObject(DONE);
        await expect(attempt.finish('claimChallenge')).rejects.toMatchObject(EXPIRED);
    });

    test("is answered only by its owner's registered phone", async () => {
        const [person, colleague] = [await withPhone(), await withPhone()];
        const attempt = await beginSignIn(person);
        for (const phone of [null, colleague.phone, { ...person.phone, secret: 'guess' }]) {
            const decision = { challengeId: attempt.challengeId, approve: true, phone };
            await expect(person.act('approveChallenge', decision)).rejects.toMatchObject(FORBIDDEN);
        }
        await expect(colleague.answer(attempt, true)).rejects.toMatchObject(FORBIDDEN);
    });

    test('yields no token once it is denied, not even for a code', async () => {
        const person = await withPhone();
        const attempt = await beginSignIn(person);
        await person.answer(attempt, false);
        await person.answer(attempt, false);
        await expect(person.answer(attempt, true)).rejects.toMatchObject({
            code: 'security.alreadyAnswered',
        });
        for (const action of ['claimChallenge', 'verifyRecovery']) {
            await expect(attempt.finish(action, { code: person.recoveryCodes[0] })).rejects.toMatchObject({
                code: 'security.denied',
            });
        }
    });

    test('expires after 120 s, and then yields no token', async () => {
        const person = await withPhone();
        const attempt = await beginSignIn(person);
        const late = { now: attempt.issuedAt + 120_000 };
        await expect(person.answer(attempt, true, late)).rejects.toMatchObject(EXPIRED);
        expect((await stored(attempt)).status).toBe('expired');
        for (const action of ['claimChallenge', 'verifyRecovery']) {
            await expect(
                attempt.finish(action, { code: person.recoveryCodes[0] }, late),
            ).rejects.toMatchObject(EXPIRED);
        }
    });

    test('that is approved at the last moment can be claimed just after it, but not for long', async () => {
        const person = await withPhone();
        const attempt = await beginSignIn(person);
        const claimAfter = (delay) =>
            attempt.finish('claimChallenge', {}, { now: attempt.expiresAt + delay });
        await person.answer(attempt, true, { now: attempt.expiresAt - 1 });
        await expect(claimAfter(MINUTE)).rejects.toMatchObject(EXPIRED);
        await expect(claimAfter(2000)).resolves.toMatchObject(DONE);
    });

    test('prompts at most 5 times in 15 minutes, and a code still works meanwhile', async () => {
        const person = await withPhone();
        const now = Date.now();
        for (let count = 0; count < 5; count += 1) {
            expect((await beginSignIn(person, { now })).approval).toBe('asked');
        }
        const sixth = await beginSignIn(person, { now });
        expect(sixth.approval).toBe('paused');
        const notifications = company.org.employee(person.id).collection('notifications');
        expect((await notifications.where('targetRoute', '==', 'ApprovalPrompt').get()).size).toBe(5);
        await expect(
            sixth.finish('verifyRecovery', { code: person.recoveryCodes[0] }),
        ).resolves.toMatchObject(DONE);
        expect((await beginSignIn(person, { now: now + 15 * MINUTE })).approval).toBe('asked');
    });

    test('leaves the count of wrong codes standing when it is approved', async () => {
        const person = await withPhone();
        const triesLeft = () =>
            person.act('recheckByCode', { code: '000000' }).catch(({ params }) => params.count);
        expect(await triesLeft()).toBe(4);
        await signInOnPhone(person);
        expect(await triesLeft()).toBe(3);
    });
});

describe('a phone that is the only factor', () => {
    test('approves its own sign-in after signing out, and after its session ran out', async () => {
        const person = await withPhone();
        await actAs(null, 'signOut', person.grant.refreshToken);
        await expect(signInOnPhone(person)).resolves.toMatchObject(DONE);
        await expect(signInOnPhone(person, Date.now() + 31 * DAY)).resolves.toMatchObject(DONE);
    });

    test('is suspended when signed out from elsewhere, until it signs in with a code', async () => {
        const person = await withPhone();
        const { grant } = await signInOnPhone(person);
        await (await withNewSession(person)).act('revokeSession', { id: grant.account.sessionId });
        await (await beginSignIn(person)).finish('verifyRecovery', { code: person.recoveryCodes[0] });
        await expect(signInOnPhone(person)).rejects.toMatchObject(FORBIDDEN);

        const attempt = await beginSignIn(person, { phone: person.phone });
        expect(attempt).toMatchObject({ isSuspendedPhone: true, approval: 'noPhone' });
        await expect(person.answer(attempt, true)).rejects.toMatchObject(FORBIDDEN);
        await attempt.finish('verifyRecovery', { code: person.recoveryCodes[1] });
        await expect(signInOnPhone(person)).resolves.toMatchObject(DONE);
    });

    test('can be removed only once there is an authenticator, and then approves nothing', async () => {
        const person = await withPhone();
        const remove = () => person.act('removeApprovalPhone', { id: person.phone.id });
        await expect(remove()).rejects.toMatchObject({ code: 'security.lastPhone' });
        expect((await enrolAuthenticator(person)).recoveryCodes).toBeNull();
        await remove();
        await remove();
        expect((await person.act('describeSecurity')).phones).toEqual([]);
        await expect(signInOnPhone(person)).rejects.toMatchObject(FORBIDDEN);
    });
});

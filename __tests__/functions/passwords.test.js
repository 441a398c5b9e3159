import { beginSignIn, registerPhone } from '../../dev/company/factors.mjs';
import { callAuth, mailsTo } from '../../dev/company/http.mjs';
import { actAs, createCompany, passwordTokenOf, withNewSession } from '../../dev/company/index.mjs';

const SIGNED_OUT = { code: 'signedOut' };
const password = 'violet anchor pancake';

let company;

beforeAll(async () => {
    company = await createCompany();
});

const mailedCodeFor = async ({ email }) => {
    await callAuth('sendOobCode', { requestType: 'PASSWORD_RESET', email });
    return (await mailsTo(email)).at(-1).oobCode;
};

// Auth dates a password by the second, so a session of this very second is made to look older.
const backdate = ({ token }) => company.org.doc('sessions', token.sid).update({ passwordEpoch: 1 });

const refresh = ({ grant }) => actAs(null, 'refreshSession', grant.refreshToken);

test('changing the password keeps this session and ends the others', async () => {
    const person = await company.addPerson();
    const elsewhere = await withNewSession(person);
    await backdate(person);
    await person.act('changePassword', { currentPassword: person.password, password });
    await expect(elsewhere.act('describeSecurity')).rejects.toMatchObject(SIGNED_OUT);
    await expect(refresh(person)).resolves.toHaveProperty('customToken');
    await expect(callAuth('signInWithPassword', { email: person.email, password })).resolves.toHaveProperty(
        'idToken',
    );
});

test('short and common passwords are refused beside the field', async () => {
    const person = await company.addPerson();
    const refusalOf = (chosen) =>
        person
            .act('changePassword', { currentPassword: person.password, password: chosen })
            .catch(({ field, code }) => `${field}: ${code}`);
    expect(await refusalOf('Sh0rt!')).toBe('password: tooShort');
    expect(await refusalOf(person.password)).toBe('password: security.samePassword');
    for (const common of ['1234567890', 'QwertyUiop', 'Password123!', 'Staffroom2027', person.email]) {
        expect(await refusalOf(common)).toBe('password: security.commonPassword');
    }
});

test('a session gets 10 guesses at the current password', async () => {
    const person = await company.addPerson();
    const guess = () => person.act('changePassword', { currentPassword: 'a guess', password });
    for (let count = 0; count < 10; count += 1) {
        await expect(guess()).rejects.toMatchObject({
            code: 'security.notYourPassword',
            field: 'currentPassword',
        });
    }
    await expect(guess()).rejects.toMatchObject({ code: 'rateLimited' });
});

test('a reset ends all sessions at once and keeps the second factor', async () => {
    const person = await company.addPerson();
    const { credential } = await registerPhone(person);
    const oobCode = await mailedCodeFor(person);
    expect(await actAs(null, 'checkPasswordLink', { oobCode })).toEqual({ email: person.email });
    await expect(actAs(null, 'setPassword', { oobCode, password: 'basketball' })).rejects.toMatchObject({
        code: 'security.commonPassword',
    });
    await actAs(null, 'setPassword', { oobCode, password });

    await expect(person.act('describeSecurity')).rejects.toMatchObject(SIGNED_OUT);
    await expect(actAs(null, 'setPassword', { oobCode, password })).rejects.toMatchObject({
        code: 'security.deadLink',
    });
    const attempt = await beginSignIn(person, { phone: credential });
    expect(attempt.step).toBe('secondFactor');
    await expect(attempt.finish('approveOwnSignIn')).resolves.toHaveProperty('grant');
});

test("a reset on Firebase's own page is noticed at the next refresh, or the next sign-in", async () => {
    const [refreshing, idle] = [await company.addPerson(), await company.addPerson()];
    for (const person of [refreshing, idle]) {
        await backdate(person);
        await callAuth('resetPassword', { oobCode: await mailedCodeFor(person), newPassword: password });
    }
    await expect(refresh(refreshing)).rejects.toMatchObject(SIGNED_OUT);
    await beginSignIn(idle);
    await expect(idle.act('describeSecurity')).rejects.toMatchObject(SIGNED_OUT);
});

test("neither a token from before the current password nor a session's token starts a sign-in", async () => {
    const { authUserId, token } = await company.addPerson();
    const stale = { ...passwordTokenOf(authUserId), auth_time: 1 };
    for (const presented of [stale, token]) {
        await expect(actAs(presented, 'startChallenge', { deviceName: 'iPad' })).rejects.toMatchObject(
            SIGNED_OUT,
        );
    }
});

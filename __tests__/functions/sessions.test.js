import { actAs, createCompany, withNewSession } from '../../dev/company/index.mjs';
import { callAction } from '../../dev/company/http.mjs';
import { DAY, MINUTE } from '../../functions/domain/days';
import { MOST_SESSIONS } from '../../functions/domain/security/session';
import { db } from '../../functions/lib/admin';

const SIGNED_OUT = { code: 'signedOut' };

let company;
let founder;

beforeAll(async () => {
    company = await createCompany();
    founder = company.hr;
});

const newToken = async () => (await withNewSession(founder)).grant.refreshToken;
const refresh = async (token, options) => (await actAs(null, 'refreshSession', token, options)).refreshToken;

test('a refresh needs no access token, and grants 15 minutes', async () => {
    const grant = await callAction('refreshSession', await newToken());
    expect(grant.until - grant.issuedAt).toBe(15 * MINUTE);
    expect(grant.account).toMatchObject({ employeeId: founder.id, role: 'hr_admin' });
});

test('a lost reply signs nobody out', async () => {
    const first = await newToken();
    await refresh(first);
    const second = await refresh(first);
    await expect(refresh(second)).resolves.toMatchObject({ sessionId: first.sessionId });
});

test('a token that comes back after its successor was used ends the session', async () => {
    const first = await newToken();
    const third = await refresh(await refresh(first));
    await expect(refresh(first)).rejects.toMatchObject(SIGNED_OUT);
    await expect(refresh(third)).rejects.toMatchObject(SIGNED_OUT);
});

test('a guessed token is refused and harms nothing', async () => {
    const token = await newToken();
    await expect(refresh({ ...token, secret: 'guess' })).rejects.toMatchObject(SIGNED_OUT);
    await actAs(null, 'signOut', { ...token, secret: 'guess' });
    await expect(refresh(token)).resolves.toMatchObject({ sessionId: token.sessionId });
});

test('a session lasts 30 days from sign-in, however often it is refreshed', async () => {
    const late = await refresh(await newToken(), { now: Date.now() + 30 * DAY - MINUTE });
    await expect(refresh(late, { now: Date.now() + 30 * DAY })).rejects.toMatchObject(SIGNED_OUT);
});

test("a copy that is refreshed over and over cannot crowd the owner's token out unnoticed", async () => {
    const copied = await newToken();
    const owners = await refresh(copied);
    for (let count = 0; count < 10; count += 1) {
        await refresh(copied);
    }
    await expect(refresh(owners)).rejects.toMatchObject(SIGNED_OUT);
    await expect(refresh(copied)).rejects.toMatchObject(SIGNED_OUT);
});

test('a sign-in beyond the most sessions ends the one that was unused longest', async () => {
    const person = await company.addPerson();
    const oldest = (await company.org.doc('sessions', person.token.sid).get()).data();
    const batch = db.batch();
    for (let count = 1; count < MOST_SESSIONS; count += 1) {
        batch.set(company.org.doc('sessions', `more-${count}`), {
            ...oldest,
            lastUsedAt: oldest.lastUsedAt + 1,
        });
    }
    await batch.commit();

    const newest = await withNewSession(person);
    expect((await newest.act('describeSecurity')).sessions).toHaveLength(MOST_SESSIONS);
    await expect(person.act('describeSecurity')).rejects.toMatchObject(SIGNED_OUT);
});

test("a person lists their sessions and signs out one or all others, but nobody else's", async () => {
    const person = await company.addPerson();
    const tablet = await withNewSession(person, { deviceName: 'Tablet' });
    const spare = await withNewSession(person, { deviceName: 'Spare' });
    const listed = async () =>
        (await person.act('describeSecurity')).sessions.map(({ deviceName }) => deviceName);
    await expect(founder.act('revokeSession', { id: tablet.token.sid })).rejects.toMatchObject({
        code: 'notPermitted',
    });
    expect(await listed()).toEqual(['Spare', 'Tablet', 'Set-up script']);

    await person.act('revokeSession', { id: tablet.token.sid });
    await expect(tablet.act('describeSecurity')).rejects.toMatchObject(SIGNED_OUT);
    await expect(refresh(tablet.grant.refreshToken)).rejects.toMatchObject(SIGNED_OUT);
    expect(await listed()).toEqual(['Spare', 'Set-up script']);

    await person.act('revokeSession', { allOthers: true });
    await expect(spare.act('describeSecurity')).rejects.toMatchObject(SIGNED_OUT);
    expect(await listed()).toEqual(['Set-up script']);
});

import { duringMailOutage } from './support/mailOutage';
import { randomUUID } from 'node:crypto';
import { beginSignIn, enrolAuthenticator } from '../../dev/company/factors.mjs';
import { callAuth, mailsTo } from '../../dev/company/http.mjs';
import { actAs, createCompany, newEmail, passwordTokenOf, withNewSession } from '../../dev/company/index.mjs';
import { accept, followPasswordLink, invite } from '../../dev/company/invitations.mjs';
import { MINUTE } from '../../functions/domain/days';
import { signUp } from '../../functions/handlers/people';
import { auth, db } from '../../functions/lib/admin';
import { perform } from '../../functions/lib/perform';
import { readOne } from '../../functions/lib/store';

const GONE = { code: 'people.invitationGone' };

let company, hr, rival;

beforeAll(async () => {
    [company, rival] = await Promise.all([createCompany(), createCompany({ name: 'Birch & Co' })]);
    hr = company.hr;
});

const stored = ({ id }) => readOne(db, company.org.employee(id));
const invitersOf = async (token) =>
    (await actAs(token, 'listInvitations')).invitations.map(({ organizationName }) => organizationName);
const found = (token, settings) =>
    actAs(token, 'createOrganization', {
        id: randomUUID(),
        name: 'Cedar Mill',
        fullName: 'Fay Moss',
        timezone: 'Asia/Kolkata',
        workWeek: [1],
        ...settings,
    });

describe('an invitation', () => {
    test('is mailed once, and binds the account only when it is accepted', async () => {
        const ivy = await invite(hr);
        await hr.act('addEmployee', ivy);
        expect(await mailsTo(ivy.email)).toHaveLength(1);

        const token = await followPasswordLink(ivy.email);
        expect(await invitersOf(token)).toEqual(['Alder Works']);
        expect(await stored(ivy)).toMatchObject({ status: 'invited', authUserId: null });

        await accept(token, ivy);
        await accept(token, ivy);
        expect(await stored(ivy)).toMatchObject({ status: 'active', authUserId: token.uid });
        expect((await withNewSession({ authUserId: token.uid })).id).toBe(ivy.id);
    });

    test('replaces an unverified account that someone else made on the address', async () => {
        const squatter = { email: newEmail(), password: 'got here first' };
        await callAuth('signUp', squatter);
        await invite(hr, { email: squatter.email });
        await expect(callAuth('signInWithPassword', squatter)).rejects.toThrow('INVALID_PASSWORD');
    });

    test('is hidden from an unverified account, which can neither accept nor found', async () => {
        const ivy = await invite(hr);
        const token = passwordTokenOf((await auth.getUserByEmail(ivy.email)).uid);
        expect(await invitersOf(token)).toEqual([]);
        await expect(accept(token, ivy)).rejects.toMatchObject({ code: 'people.unverified' });
        await expect(found(token)).rejects.toMatchObject({ code: 'people.unverified' });
    });

    test('is hidden from a verified account that takes the address at Firebase Auth', async () => {
        const [ivy, { email, password, authUserId }] = [await invite(hr), await rival.addPerson()];
        const { idToken } = await callAuth('signInWithPassword', { email, password });
        const takeAddress = () => callAuth('update', { idToken, email: ivy.email });
        await expect(takeAddress()).rejects.toThrow('EMAIL_EXISTS');

        await auth.deleteUser((await auth.getUserByEmail(ivy.email)).uid);
        await takeAddress();
        const token = passwordTokenOf(authUserId);
        expect(await invitersOf(token)).toEqual([]);
        await expect(accept(token, ivy)).rejects.toMatchObject({ code: 'people.unverified' });
    });

    test("to another organization's member leaves their account alone, and waits until they are free", async () => {
        const member = await rival.addPerson();
        const token = passwordTokenOf(member.authUserId);
        const invited = await invite(hr, { email: member.email });
        const { email, password } = member;
        expect((await callAuth('signInWithPassword', { email, password })).localId).toBe(member.authUserId);
        await expect(accept(token, invited)).rejects.toMatchObject({ code: 'people.alreadyMember' });

        await rival.hr.act('disableEmployee', { id: member.id });
        await accept(token, invited);
        await rival.hr.act('enableEmployee', { id: member.id });
        expect((await withNewSession(member)).orgId).toBe(company.org.id);
        expect(await invitersOf(token)).toEqual(['Birch & Co']);
    });

    test("that was accepted by password alone cannot be used to strip the account's second factor", async () => {
        const person = await company.addPerson();
        const { email, password } = person;
        await enrolAuthenticator(person);
        await hr.act('disableEmployee', { id: person.id });
        const elsewhere = await invite(rival.hr, { email });
        await accept(passwordTokenOf(person.authUserId), elsewhere);

        await rival.hr.act('resetSecondFactor', { id: elsewhere.id });
        await expect(callAuth('signInWithPassword', { email, password })).rejects.toThrow('INVALID_PASSWORD');
        expect(await mailsTo(email)).toHaveLength(2);
    });

    test("cannot go to a former employee's address, which stays with their records", async () => {
        const { id, email } = await company.addPerson();
        await hr.act('markLeaver', { id, leftOn: '2024-05-31' });
        await expect(invite(hr, { email })).rejects.toMatchObject({
            code: 'people.takenByFormer',
            field: 'email',
        });
    });

    test('cannot repeat an employee number in another case, though its holder may change the case', async () => {
        const { id } = await invite(hr, { employeeNumber: 'e12' });
        await expect(invite(hr, { employeeNumber: 'E12' })).rejects.toMatchObject({ code: 'people.taken' });
        await hr.act('updateEmployee', { id, employeeNumber: 'E12' });
        expect(await stored({ id })).toMatchObject({ employeeNumber: 'E12' });
    });

    test('follows a corrected address, and is void at the old one', async () => {
        const ivy = await invite(hr);
        const email = newEmail();
        await hr.act('updateEmployee', { id: ivy.id, email });
        await expect(accept(await followPasswordLink(ivy.email), ivy)).rejects.toMatchObject(GONE);
        await accept(await followPasswordLink(email), ivy);
        expect(await stored(ivy)).toMatchObject({ status: 'active', email });
    });

    test('can be withdrawn, and then made again', async () => {
        const ivy = await invite(hr);
        const token = await followPasswordLink(ivy.email);
        await hr.act('disableEmployee', ivy);
        await expect(accept(token, ivy)).rejects.toMatchObject(GONE);
        await expect(hr.act('resendInvitation', ivy)).rejects.toMatchObject({ code: 'people.isDisabled' });
        await hr.act('enableEmployee', ivy);
        expect(await mailsTo(ivy.email)).toHaveLength(1);
        expect(await invitersOf(token)).toEqual(['Alder Works']);
    });

    test('that could not be mailed stays marked as unsent, until a resend succeeds', async () => {
        const { result: ivy, logged } = await duringMailOutage(async () => {
            const invitee = await invite(hr);
            await expect(hr.act('resendInvitation', invitee)).rejects.toMatchObject({
                code: 'people.mailFailed',
            });
            return invitee;
        });
        expect(logged).toBe(2);
        expect(await stored(ivy)).toMatchObject({ status: 'invited', invitedAt: null });
        await hr.act('resendInvitation', ivy);
        expect(await mailsTo(ivy.email)).toHaveLength(1);
    });

    test("reaches another organization's leaver, who may open their old payslips first", async () => {
        const leaver = await rival.addPerson();
        const token = passwordTokenOf(leaver.authUserId);
        const signIn = (input) => actAs(token, 'startChallenge', { deviceName: 'Phone', ...input });
        await rival.hr.act('markLeaver', { id: leaver.id, leftOn: '2024-05-31', keepsPayslips: true });
        const invited = await invite(hr, { email: leaver.email });

        expect(await signIn()).toEqual({ step: 'join' });
        expect(await actAs(token, 'listInvitations')).toMatchObject({ isLeaver: true });
        const { account } = (await signIn({ asLeaver: true })).grant;
        expect(account.role).toBe('leaver');
        await accept(token, invited);
        expect((await signIn()).grant.account).toMatchObject({ orgId: company.org.id, role: 'employee' });
        expect(await readOne(db, rival.org.doc('sessions', account.sessionId))).toMatchObject({
            status: 'ended',
        });
    });

    test('can be resent, but not twice in a minute', async () => {
        const now = Date.now();
        const ivy = await invite(hr, {}, { now });
        await expect(hr.act('resendInvitation', ivy, { now })).rejects.toMatchObject({
            code: 'people.justInvited',
        });
        await hr.act('resendInvitation', ivy, { now: now + MINUTE });
        expect(await mailsTo(ivy.email)).toHaveLength(2);
    });
});

describe('a re-invite', () => {
    const SIGNED_OUT = { code: 'signedOut' };
    const deleteAccount = ({ authUserId }) => auth.deleteUser(authUserId);
    const moveAddress = async ({ email, password }) => {
        const { idToken } = await callAuth('signInWithPassword', { email, password });
        await callAuth('update', { idToken, email: newEmail() });
    };

    test.each([
        ['deleted', deleteAccount],
        ['moved to another address', moveAddress],
    ])(
        'restores an account that was %s, with its second factor and without its password',
        async (_, lose) => {
            const person = await company.addPerson();
            const { email, password } = person;
            const elsewhere = { id: person.id, email: newEmail() };
            await enrolAuthenticator(person);
            await lose(person);

            await hr.act('resendInvitation', elsewhere);
            expect(await mailsTo(elsewhere.email)).toEqual([]);
            await expect(person.act('describeSecurity')).rejects.toMatchObject(SIGNED_OUT);
            await expect(callAuth('signInWithPassword', { email, password })).rejects.toThrow(
                'INVALID_PASSWORD',
            );
            expect((await followPasswordLink(email)).uid).toBe(person.authUserId);
            expect((await beginSignIn(person)).step).toBe('secondFactor');
        },
    );

    test('gives a leaver their payslips back, unless they have joined elsewhere', async () => {
        const [leaver, mover] = [await company.addPerson(), await company.addPerson()];
        for (const { id } of [leaver, mover]) {
            await hr.act('markLeaver', { id, leftOn: '2024-05-31', keepsPayslips: true });
        }
        await found(passwordTokenOf(mover.authUserId));
        await Promise.all([deleteAccount(leaver), moveAddress(mover)]);

        await expect(hr.act('resendInvitation', { id: mover.id })).rejects.toMatchObject({
            code: 'people.movedOn',
        });
        await hr.act('resendInvitation', { id: leaver.id });
        await followPasswordLink(leaver.email);
        expect((await beginSignIn(leaver)).grant.account.role).toBe('leaver');
    });

    test("binds a new account at the address, once HR has reset the old one's second factor", async () => {
        const person = await company.addPerson();
        await enrolAuthenticator(person);
        await deleteAccount(person);
        const { uid } = await auth.createUser({ email: person.email, emailVerified: true });

        await hr.act('resendInvitation', { id: person.id });
        await expect(hr.act('updateEmployee', { id: person.id, email: newEmail() })).rejects.toMatchObject({
            code: 'people.addressFixed',
        });
        const token = await followPasswordLink(person.email);
        await expect(accept(token, person)).rejects.toMatchObject({ code: 'people.formerFactor' });

        await hr.act('resetSecondFactor', { id: person.id });
        await accept(token, person);
        expect((await withNewSession({ authUserId: uid })).id).toBe(person.id);
        await expect(person.act('describeSecurity')).rejects.toMatchObject(SIGNED_OUT);
    });

    test('only mails a link to someone whose account is intact', async () => {
        const person = await company.addPerson();
        await hr.act('resendInvitation', { id: person.id });
        expect(await stored(person)).toMatchObject({ status: 'active' });
        expect((await followPasswordLink(person.email)).uid).toBe(person.authUserId);
    });
});

describe('founding', () => {
    // A network of its own for each call, so that repeated runs never reach that limit.
    const signUpWith = (email) =>
        perform(signUp, { data: { email }, now: Date.now(), address: randomUUID() });

    test('makes one organization for a verified account, however often it is sent', async () => {
        const [email, id] = [newEmail(), randomUUID()];
        await signUpWith(email);
        const token = await followPasswordLink(email);
        await expect(found(token, { timezone: 'Mars/Olympus' })).rejects.toMatchObject({ field: 'timezone' });
        await expect(found(token, { id: rival.org.id })).rejects.toMatchObject({ field: 'id' });

        await found(token, { id });
        await found(token, { id });
        await expect(found(token)).rejects.toMatchObject({ code: 'people.alreadyMember' });
        const { grant } = await withNewSession({ authUserId: token.uid });
        expect(grant.account).toMatchObject({ orgId: id, role: 'hr_admin' });
    });

    test('mails one address at most five times an hour', async () => {
        const email = newEmail();
        for (let sent = 0; sent < 5; sent++) {
            await signUpWith(email);
        }
        await expect(signUpWith(email)).rejects.toMatchObject({ code: 'rateLimited' });
    });
});

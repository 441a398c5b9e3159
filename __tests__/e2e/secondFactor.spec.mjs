import { beginSignIn, enrolAuthenticator, wrongCodeFor } from '../../dev/company/factors.mjs';
import { STEP, codeAt } from '../../functions/domain/security/totp.js';
import { button, enterPassword, expect, field, openTab, sheet, test, text } from './fixtures.mjs';

const RECOVERY_CODE = /^[A-Z\d]{5}-[A-Z\d]{5}$/;

const home = (page) => page.getByRole('tab', { name: 'Home' });

const openSecurity = async (page) => {
    await openTab(page, 'Profile');
    await button(page, 'Security').click();
};

const signOutFromSecurity = async (page) => {
    await button(page, 'Sign out').click();
    await button(sheet(page), 'Sign out').click();
};

const enterCode = async (page, code, { label = 'Authenticator code', submit = 'Verify' } = {}) => {
    await field(page, label).fill(code);
    await button(page, submit).click();
};

test('Acceptance 10: an authenticator is enrolled by its key, signs in, and locks after 5 wrong codes', async ({
    phone,
    team,
}) => {
    const page = await phone(team.employee);
    await openSecurity(page);
    await button(page, 'Set up authenticator').click();
    await expect(page.getByRole('img', { name: /^QR code/ })).toBeVisible();
    const key = (await text(page, /^([A-Z2-7]{4}\s){7}[A-Z2-7]{4}$/).innerText()).replace(/\s/g, '');
    await test.step('the first confirmation is stored, but its reply is lost', async () => {
        await page.route('**/enrollTotp', (route) => route.fetch().then(() => route.abort()), { times: 1 });
        await enterCode(page, codeAt(key, Date.now()), { submit: 'Confirm' });
        await button(page, 'Retry').click();
    });
    await expect(text(page, RECOVERY_CODE)).toHaveCount(10);
    await button(page, 'I have saved them').click();
    await expect(text(page, '10 left')).toBeVisible();

    await signOutFromSecurity(page);
    await enterPassword(page, team.employee);
    await enterCode(page, codeAt(key, Date.now() + STEP));
    await openSecurity(page);
    await signOutFromSecurity(page);

    await enterPassword(page, team.employee);
    for (const answer of [
        '4 tries left',
        '3 tries left',
        '2 tries left',
        'One more locks',
        /^Locked for 15 minutes/,
    ]) {
        await enterCode(page, wrongCodeFor(key));
        await expect(text(page, answer)).toBeVisible();
    }
    await page.reload();
    await button(page, 'Back to sign-in').click();
    await enterPassword(page, team.employee);
    await expect(page.getByRole('timer')).toHaveText(/Try again in 1[345]:\d\d/);
    await expect(field(page, 'Authenticator code')).toHaveCount(0);
});

test('Acceptance 11: the approval phone lets a sign-in through, and an unanswered one expires', async ({
    phone,
    team,
}) => {
    const approver = await phone(team.employee);
    await openSecurity(approver);
    await button(approver, 'Register this phone').click();
    await button(sheet(approver), 'Register').click();
    const recoveryCode = await text(approver, RECOVERY_CODE).first().innerText();
    await button(approver, 'I have saved them').click();

    const other = await phone(null);
    await enterPassword(other, team.employee);
    await expect(other.getByRole('timer')).toHaveText(/Expires in [12]:\d\d/);
    await expect(text(approver, 'London time zone')).toBeVisible();
    await expect(text(approver, /^\d\d$/)).toHaveText(await text(other, /^\d\d$/).innerText());
    await button(approver, 'Approve').click();
    await expect(home(other)).toBeVisible();

    await test.step('signing the other phone out returns it to Sign-in', async () => {
        await button(approver, 'Done').click();
        await button(approver, 'Sign out all other sessions').click();
        await button(sheet(approver), 'Sign out').click();
        await expect(text(other, 'You were signed out')).toBeVisible();
    });

    await test.step('after 120 s the request has expired, and a recovery code still works', async () => {
        await enterPassword(other, team.employee);
        await expect(other.getByRole('timer')).toBeVisible();
        await other.clock.setSystemTime(Date.now() + 120_000);
        await expect(text(other, 'The request expired')).toBeVisible();
        await button(other, 'Use recovery code').click();
        await enterCode(other, recoveryCode, { label: 'Recovery code' });
        await expect(home(other)).toBeVisible();
    });

    await test.step('a request made while the app was closed shows as it opens, and Deny leads to a new password', async () => {
        await approver.goto('about:blank');
        await beginSignIn(team.employee);
        await approver.goto('/');
        await button(approver, 'Deny').click();
        await button(approver, 'Change password').click();
        await field(approver, 'Current password').fill(team.employee.password);
        await field(approver, 'New password').fill('violet anchor pancake');
        await button(approver, 'Save password').click();
        await expect(text(other, 'You were signed out')).toBeVisible();
    });

    await test.step('the approval phone approves its own next sign-in behind its lock', async () => {
        await openSecurity(approver);
        await signOutFromSecurity(approver);
        await enterPassword(approver, { ...team.employee, password: 'violet anchor pancake' });
        await button(approver, 'Approve on this phone').click();
        await button(approver, 'Unlock').click();
        await expect(home(approver)).toBeVisible();
    });
});

test('a phone that scanned the key shows codes offline behind its lock, and signs itself in', async ({
    phone,
    team,
}) => {
    const { key, link } = await team.employee.act('enrollTotp');
    const page = await phone(team.employee);
    const scan = async (scanned) => {
        await button(page, 'Scan QR code').click();
        await field(page, 'Text of the QR code').fill(scanned);
    };
    await openSecurity(page);
    await text(page, 'Codes on this phone').click();
    await scan((await team.colleague.act('enrollTotp')).link);
    await expect(text(page, 'belongs to another account')).toBeVisible();
    await scan(link);
    const now = Date.now() - 2 * STEP;
    await team.employee.act('enrollTotp', { code: codeAt(key, now) }, { now });

    await page.context().setOffline(true);
    const shownCode = text(page, /^\d{3} \d{3}$/);
    await button(page, 'Show code').click();
    await button(page, 'Cancel').click();
    await button(page, 'Show code').click();
    await expect(shownCode).toHaveCount(0);
    await button(page, 'Unlock').click();
    const shown = (await shownCode.innerText()).replace(' ', '');
    expect([codeAt(key, Date.now()), codeAt(key, Date.now() - STEP)]).toContain(shown);
    await page.context().setOffline(false);

    await button(page, 'Back').click();
    await signOutFromSecurity(page);
    await enterPassword(page, team.employee);
    await button(page, 'Use the code on this phone').click();
    await button(page, 'Unlock').click();
    await expect(home(page)).toBeVisible();
});

test('the payslip re-check takes an authenticator code in place of the device lock', async ({
    phone,
    team,
}) => {
    const page = await phone(team.employee);
    const { key } = await enrolAuthenticator(team.employee);
    await page.goto('/payslips/any');
    await button(page, 'Use authenticator code').click();
    await enterCode(page, wrongCodeFor(key));
    await expect(text(page, '4 tries left')).toBeVisible();
    await enterCode(page, codeAt(key, Date.now()));
    await expect(text(page, 'Confirm it’s you')).toHaveCount(0);
});

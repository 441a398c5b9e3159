import { callAuth, mailsTo } from '../../dev/company/http.mjs';
import { actAs } from '../../dev/company/index.mjs';
import { button, enterPassword, expect, field, test, text } from './fixtures.mjs';

test('a wrong password is refused beside its field', async ({ phone, team }) => {
    const page = await phone(null);
    await enterPassword(page, { email: team.employee.email, password: 'not the password' });
    await expect(page.getByRole('alert')).toHaveText('That e-mail and password do not match.');
});

test('a session outlasts a restart on a dead network, catches up, and its end returns to Sign-in', async ({
    phone,
    team,
}) => {
    const page = await phone(team.employee);
    await expect(text(page, /Emil/).first()).toBeVisible();
    await page.clock.install();
    await page.route('**/act', (route) => route.abort());
    await page.reload();
    await expect(text(page, /Emil/).first()).toBeVisible();
    const nextCheck = () => page.clock.fastForward(30_000);
    for (let tries = 0; tries < 3; tries += 1) {
        await Promise.all([page.waitForEvent('requestfailed'), nextCheck()]);
    }

    await team.changePerson(team.employee, { fullName: 'Milo Novak' });
    await page.unrouteAll();
    await expect(async () => {
        await nextCheck();
        await expect(text(page, /Milo/).first()).toBeVisible({ timeout: 10_000 });
    }).toPass();

    const readKept = () => page.evaluate(() => JSON.parse(localStorage.getItem('phone:keystore:session')));
    await actAs(null, 'signOut', (await readKept()).refreshToken);
    await expect(button(page, 'Sign in')).toBeVisible();
    expect(await readKept()).toBeNull();
});

test('a mailed link that is opened while signed in signs out and carries on', async ({ phone, team }) => {
    const { email } = team.colleague;
    const page = await phone(team.employee);
    await callAuth('sendOobCode', { requestType: 'PASSWORD_RESET', email });
    await page.goto(`/action?oobCode=${(await mailsTo(email)).at(-1).oobCode}`);
    await button(page, 'Sign out and continue').click();
    await field(page, 'New password').fill('violet anchor pancake');
    await button(page, 'Save and sign in').click();
    await expect(text(page, /Cleo/).first()).toBeVisible();
});

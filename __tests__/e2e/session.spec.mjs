import { actAs } from '../../dev/company/index.mjs';
import { button, enterPassword, expect, test, text } from './fixtures.mjs';

test('a wrong password is refused beside its field', async ({ phone, team }) => {
    const page = await phone(null);
    await enterPassword(page, { email: team.employee.email, password: 'not the password' });
    await expect(page.getByRole('alert')).toHaveText('That e-mail and password do not match.');
});

test('a session outlasts a restart, and its end returns the phone to Sign-in', async ({ phone, team }) => {
    const page = await phone(team.employee);
    await page.reload();
    await expect(text(page, /Emil/).first()).toBeVisible();

    const readKept = () => page.evaluate(() => JSON.parse(localStorage.getItem('phone:keystore:session')));
    await actAs(null, 'signOut', (await readKept()).refreshToken);
    await expect(button(page, 'Sign in')).toBeVisible();
    expect(await readKept()).toBeNull();
});

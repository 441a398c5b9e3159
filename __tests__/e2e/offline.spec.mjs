import { createCompany } from '../../dev/company/index.mjs';
import { restartOffline } from '../../dev/drive/offline.mjs';
import { plainPhoto } from '../../dev/drive/photos.mjs';
import { DAY } from '../../functions/domain/days.js';
import { button, enterPassword, expect, field, openTab, row, sheet, test, text } from './fixtures.mjs';

const bannerPhoto = (page) => page.getByRole('group', { name: 'Welcome photos' }).locator('img');
const keptOn = async (page) => JSON.stringify(await page.context().storageState({ indexedDB: true }));

const phoneAfterAVisit = async (phone, { hr, employee }) => {
    const image = (await plainPhoto('teal')).toString('base64');
    await hr.act('addBanner', { id: 'party', image, caption: 'Summer party' });
    await hr.act('publishAnnouncement', { id: 'drill', title: 'Fire drill', body: 'Meet in the yard.' });
    const page = await phone(employee);
    await expect(bannerPhoto(page)).toBeAttached();
    await row(page, /^Updates/).click();
    await expect(text(page, 'Your attendance rate')).toBeVisible();
    await expect(row(page, /^Fire drill/)).toBeVisible();
    await page.goBack();
    await openTab(page, 'Directory');
    await expect.poll(() => keptOn(page)).toContain('Cleo Abara');
    return page;
};

test('days later and with no connection, the app starts with all it showed before', async ({
    phone,
    team,
}) => {
    const page = await phoneAfterAVisit(phone, team);
    await page.clock.setSystemTime(Date.now() + 9 * DAY);
    await restartOffline(page);

    await expect(text(page, 'You are offline')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Emil Novak' })).toBeVisible();
    await expect(bannerPhoto(page)).toBeAttached();
    await row(page, /^Updates/).click();
    await expect(page.getByRole('img', { name: 'No department: 4 people' })).toBeVisible();
    await row(page, /^Fire drill/).click();
    await expect(text(page, 'To: Everyone')).toBeVisible();
    await button(page, 'Back').click();
    await button(page, 'Back').click();
    await openTab(page, 'Directory');
    await field(page, 'Search people').fill('analyst');
    await expect(text(page, '1 person')).toBeVisible();

    await test.step('a change says that it needs a connection, and is not replayed', async () => {
        await openTab(page, 'Profile');
        await row(page, 'Add number').click();
        await field(page, 'Work phone').fill('0117 496 0042');
        await button(sheet(page), 'Save').click();
        await expect(page.getByRole('alert')).toContainText('This needs a connection.');
        await button(sheet(page), 'Close').click();
        await button(sheet(page), 'Discard').click();

        await team.changePerson(team.colleague, { title: 'Chief Analyst' });
        await page.context().setOffline(false);
        await openTab(page, 'Directory');
        await expect(row(page, 'Chief Analyst')).toBeVisible();
        expect((await team.org.employee(team.employee.id).get()).get('phone')).toBeNull();
    });
});

test('the next person on the phone sees nothing of the last', async ({ phone, team }) => {
    const page = await phoneAfterAVisit(phone, team);
    const traces = new RegExp(`Emil|Cleo|Alder|Fire drill|Summer party|${team.employee.id}`);
    await openTab(page, 'Profile');
    await button(page, 'Sign out').click();
    await button(sheet(page), 'Sign out').click();
    await expect(button(page, 'Sign in')).toBeVisible();
    expect(await keptOn(page)).not.toMatch(traces);

    await enterPassword(page, (await createCompany({ name: 'Birch Mill' })).hr);
    await expect(text(page, 'Announcements from HR will appear here.')).toBeVisible();
    await openTab(page, 'Directory');
    await expect(text(page, '1 person')).toBeVisible();
    await expect(page.locator('#phone')).not.toContainText(traces);
});

test('a screen that is loading when the connection goes stops waiting for it', async ({ phone, team }) => {
    const page = await phone(team.employee);
    await page.route('**/act', () => {});
    await openTab(page, 'Profile');
    await Promise.all([page.waitForRequest('**/act'), row(page, 'Changes to my records').click()]);
    await page.context().setOffline(true);
    await expect(text(page, 'Not available offline')).toBeVisible();
});

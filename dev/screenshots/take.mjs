// Saves every route into a folder: for each role, seeded and empty, 390 and 320 wide, light and dark.
import '../stack/attach.mjs';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { createCompany, createTeam } from '../company/index.mjs';
import { launchOptions, openPhone } from '../drive/phone.mjs';
import { logins } from '../seed/logins.mjs';
import { settle, tourAs, tourSignedOut } from './tour.mjs';

const VIEWPORTS = [
    { width: 390, height: 844 },
    { width: 320, height: 640 },
];

const [folder] = process.argv.slice(2);
const [employee, manager, hr] = logins;
const team = await createTeam();

const LOGINS = {
    'signed-out': null,
    'seeded/employee': employee,
    'seeded/manager': manager,
    'seeded/hr': hr,
    'empty/employee': team.employee,
    'empty/manager': team.manager,
    'empty/hr': (await createCompany()).hr,
};

const browser = await chromium.launch(launchOptions);

for (const [who, login] of Object.entries(LOGINS)) {
    console.log(`Saving ${join(folder, who)}`);
    const page = await openPhone(browser, {
        geolocation: { latitude: 51.449, longitude: -2.598, accuracy: 12 },
        permissions: ['geolocation'],
    });
    const save = async ({ name }) => {
        await page.mouse.move(0, 0);
        for (const viewport of VIEWPORTS) {
            await page.setViewportSize(viewport);
            for (const colorScheme of ['light', 'dark']) {
                await page.emulateMedia({ colorScheme });
                await settle(page);
                await page.screenshot({
                    path: join(folder, who, `${name}-${viewport.width}-${colorScheme}.png`),
                    animations: 'disabled',
                });
            }
        }
    };
    await (login ? tourAs(page, login, save) : tourSignedOut(page, save));
    await page.context().close();
}

await browser.close();

// Walks a phone through the routes, and calls `look({ route, name })` on each once it has loaded.
import { auth, db } from '../../functions/lib/admin.js';
import { sendPasswordLink } from '../../functions/lib/invitations.js';
import { readMembership } from '../../functions/lib/sessions.js';
import { enrolAuthenticator } from '../company/factors.mjs';
import { mailsTo } from '../company/http.mjs';
import { createCompany, newEmail } from '../company/index.mjs';
import { followPasswordLink } from '../company/invitations.mjs';
import { unlock } from '../drive/pay.mjs';
import { enterPassword, signIn } from '../drive/phone.mjs';
import { eachStop, findRecords, hrStops, signedOutStops, staffStops } from './stops.mjs';

const nextFrames = (page) =>
    page.evaluate(() => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))));

export const settle = async (page) => {
    const spinner = page.locator('[aria-label="Loading"]:visible').first();
    do {
        await spinner.waitFor({ state: 'hidden' });
        await nextFrames(page);
    } while (await spinner.isVisible());
};

/** Opens an address as a link does, without starting the app again. */
export const followLink = (page, path) =>
    page.evaluate((address) => {
        history.pushState(null, '', address);
        dispatchEvent(new PopStateEvent('popstate'));
    }, path);

const visit = async (page, stops, look) => {
    for (const stop of eachStop(stops)) {
        await followLink(page, stop.path);
        await nextFrames(page);
        if (stop.route === 'Payslip') {
            await unlock(page);
        }
        await settle(page);
        await look(stop);
    }
};

/** `only` names the routes to keep to. */
export const tourAs = async (page, login, look, only) => {
    const { uid } = await auth.getUserByEmail(login.email);
    const { employee } = await readMembership(db, uid, Date.now());
    const records = await findRecords(employee);
    const stops = { ...staffStops(records), ...(employee.role === 'hr_admin' && hrStops(records)) };
    await signIn(page, login);
    await visit(page, only ? Object.fromEntries(only.map((route) => [route, stops[route]])) : stops, look);
};

export const tourSignedOut = async (page, look) => {
    const arriveAt = async (route, address) => {
        await page.waitForURL(address);
        await settle(page);
        await look({ route, name: route });
    };
    const newcomer = { email: newEmail(), password: 'amber meadow bicycle' };
    await sendPasswordLink(newcomer.email);
    const [{ oobCode }] = await mailsTo(newcomer.email);
    await page.goto('/');
    await page.waitForURL('/sign-in');
    await visit(page, { ...signedOutStops, SetPassword: `action?oobCode=${oobCode}` }, look);

    await followPasswordLink(newcomer.email, newcomer.password);
    await page.goto('/');
    await enterPassword(page, newcomer);
    await arriveAt('Join', '/join');
    await visit(page, { CreateOrganization: 'new-organization' }, look);

    const { hr } = await createCompany();
    await enrolAuthenticator(hr);
    await page.goto('/');
    await enterPassword(page, hr);
    await arriveAt('SecondFactor', '/second-factor');
};

// Drives the app in Chromium as a person would, for the tests, the screenshots and the benchmarks.
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { ports } from '../stack/attach.mjs';
import { urlOf } from '../stack/settings.mjs';

// The headless shell opens a page at a fraction of the cost.
const PROGRAMS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

const findChromium = () => {
    const candidates = PROGRAMS.flatMap((name) =>
        process.env.PATH.split(delimiter).map((folder) => join(folder, name)),
    );
    const path = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
    if (!path) {
        throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
    }
    return path;
};

const UNWANTED_FEATURES = [
    // Each new window would spend a second of CPU on its hidden address bar.
    ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'InitialWebUI', 'PreloadTopChromeWebUI'],
    // The flag replaces Playwright's own, which keeps Chromium off the network and its input steady.
    ...['AimEnabled', 'MediaRouter', 'NetworkTimeServiceQuerying', 'OptimizationHints', 'PreconnectToSearch'],
    ...['HttpsUpgrades', 'LensOverlay', 'PaintHolding', 'Translate'],
];

export const launchOptions = {
    executablePath: findChromium(),
    args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
        '--disable-gpu',
        '--no-first-run',
        `--disable-features=${UNWANTED_FEATURES}`,
    ],
};

/** A page with storage of its own. The other options are those of Playwright's `newContext`. */
export const openPhone = async (browser, { build = 'production', ...options } = {}) => {
    const baseURL = urlOf(ports.web);
    const context = await browser.newContext({
        baseURL,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        timezoneId: 'Europe/London',
        ...options,
    });
    await context.addCookies([{ name: 'build', value: build, url: baseURL }]);
    return context.newPage();
};

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

/** A row's name is all of its text, so a part of it is enough. */
export const row = (scope, name) => scope.getByRole('button', { name });

export const field = (scope, label) => scope.getByLabel(label, { exact: true }).filter({ visible: true });

/** Screens under the open one stay in the page, so only visible text counts. */
export const text = (scope, wanted) => scope.getByText(wanted).filter({ visible: true });

export const sheet = (page) => page.getByRole('dialog').last();

export const openTab = (page, name) => page.getByRole('tab', { name }).last().click();

export const enterPassword = async (page, { email, password }) => {
    await field(page, 'Work e-mail').fill(email);
    await field(page, 'Password').fill(password);
    await button(page, 'Sign in').click();
};

/** For someone without a second factor. */
export const signIn = async (page, person) => {
    await page.goto('/');
    await enterPassword(page, person);
    await page.getByRole('tab', { name: 'Home' }).waitFor();
};

const openPicker = (page, label) => page.getByRole('button', { name: `${label}: ` }).click();

export const choose = async (page, label, option) => {
    await openPicker(page, label);
    await page.getByRole('dialog', { name: label }).getByRole('radio', { name: option }).first().click();
};

/** `value` is `YYYY-MM-DD` or `HH:MM`. */
export const pickDate = async (page, label, value) => {
    await openPicker(page, label);
    const picker = page.getByRole('dialog', { name: label });
    await picker.locator('input').fill(value);
    await button(picker, 'Done').click();
};

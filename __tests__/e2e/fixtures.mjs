// Gives each browser test its own company and phones, and fails it on an uncaught error in the app.
import { test as base, expect } from '@playwright/test';
import { createTeam } from '../../dev/company/index.mjs';
import { openPhone, signIn } from '../../dev/drive/phone.mjs';

export * from '../../dev/drive/phone.mjs';
export { expect };

export const test = base.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    team: async ({}, provide) => provide(await createTeam()),

    /** `phone(person, options)` opens one more phone, signed in unless `person` is null. */
    phone: async ({ browser }, provide) => {
        const pages = [];
        const errors = [];
        await provide(async (person, options) => {
            const page = await openPhone(browser, options);
            pages.push(page);
            page.on('pageerror', (error) => errors.push(error.stack));
            await (person ? signIn(page, person) : page.goto('/'));
            return page;
        });
        await Promise.all(pages.map((page) => page.context().close()));
        expect(errors).toEqual([]);
    },
});

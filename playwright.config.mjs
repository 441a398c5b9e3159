import { defineConfig } from '@playwright/test';
import { launchOptions } from './dev/drive/phone.mjs';

export default defineConfig({
    testDir: '__tests__/e2e',
    outputDir: `.local/e2e-${process.env.STAFFROOM_PORT}`,
    reporter: 'list',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    // The Firestore emulator never delivers a write that lands while a listener is attaching.
    retries: 2,
    workers: 2,
    timeout: 120_000,
    expect: { timeout: 20_000 },
    use: { launchOptions, actionTimeout: 30_000, screenshot: 'only-on-failure' },
});

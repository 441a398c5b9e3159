import { execFile } from 'node:child_process';
import { readFileSync, readdirSync } from 'node:fs';
import { promisify } from 'node:util';
import axe from 'axe-core';
import { tourAs, tourSignedOut } from '../../dev/screenshots/tour.mjs';
import { logins } from '../../dev/seed/logins.mjs';
import { expect, test } from './fixtures.mjs';

const [, manager, hr] = logins;

const declaredRoutes = () =>
    ['tabs.js', ...readdirSync('src/navigation/routes').map((file) => `routes/${file}`)]
        .flatMap((file) => [...readFileSync(`src/navigation/${file}`, 'utf8').matchAll(/name: '(\w+)'/g)])
        .map(([, name]) => name);

const violationsOn = async (page) => {
    if (await page.evaluate(() => !window.axe)) {
        await page.addScriptTag({ content: axe.source });
    }
    return page.evaluate(async () => (await window.axe.run({ resultTypes: ['violations'] })).violations);
};

test('every route opens with a clean console and nothing serious for axe', async ({ phone }) => {
    test.setTimeout(600_000);
    await promisify(execFile)('node', ['dev/seed/index.mjs']);

    const visited = new Set();
    const faults = [];
    const inspect = async (walk) => {
        // Only React's development build warns.
        const page = await phone(null, { build: 'development' });
        page.on('console', (message) => {
            if (['warning', 'error'].includes(message.type())) {
                faults.push(`${page.url()}: ${message.text()}`);
            }
        });
        await walk(page, async ({ route, name }) => {
            visited.add(route);
            for (const { id, impact, nodes } of await violationsOn(page)) {
                if (['serious', 'critical'].includes(impact)) {
                    faults.push(`${name}: ${id} at ${nodes[0].html}`);
                }
            }
        });
        await page.close();
    };

    await inspect(tourSignedOut);
    await inspect((page, look) => tourAs(page, hr, look));
    await inspect((page, look) => tourAs(page, manager, look, ['Home', 'Approvals', 'Approval']));

    expect(faults).toEqual([]);
    expect([...visited].sort()).toEqual(declaredRoutes().sort());
});

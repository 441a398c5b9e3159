// `npm run dev`: the emulators, a demo company and the app in a browser.
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { withStack } from './stack/index.mjs';
import { DEFAULT_PORT, portsFrom, urlOf } from './stack/settings.mjs';

const { values: options } = parseArgs({
    options: {
        reset: { type: 'boolean' },
        empty: { type: 'boolean' },
        port: { type: 'string', default: DEFAULT_PORT },
    },
});

const dataFolder = resolve('.local', `data-${options.port}`);
// Left behind by a seeding that was interrupted, whose data is then no use.
const seedingMark = `${dataFolder}.seeding`;

if (options.reset || options.empty || existsSync(seedingMark)) {
    [dataFolder, seedingMark].forEach((path) => rmSync(path, { recursive: true, force: true }));
}
const seeds = !options.empty && !existsSync(dataFolder);

console.log('Starting the Firebase emulators and bundling the app…');

await withStack(
    {
        ports: portsFrom(options.port),
        dataFolder,
        defaultBuild: 'development',
        rebuilds: true,
        interruptedCode: 0,
    },
    async ({ ports, emulators, run }) => {
        if (seeds) {
            writeFileSync(seedingMark, '');
            await run('node', ['dev/seed/index.mjs']);
            rmSync(seedingMark);
        }
        console.log(`Staffroom is ready at ${urlOf(ports.web)}`);
        await emulators.exited;
        throw new Error(`The emulators stopped. See ${emulators.logPath}`);
    },
);

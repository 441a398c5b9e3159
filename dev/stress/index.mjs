// `npm run stress -- [--seed N] [fault…]` runs the faults at full size, on emulators of their own.
import { parseArgs } from 'node:util';
import { withStack } from '../stack/index.mjs';
import { FULL_SIZES } from './sizes.mjs';

const { values, positionals } = parseArgs({
    options: { seed: { type: 'string', default: '1' } },
    allowPositionals: true,
});
const known = Object.keys(FULL_SIZES);
const names = positionals.length > 0 ? positionals : known;

if (!/^\d+$/.test(values.seed) || !names.every((name) => known.includes(name))) {
    console.error(`Usage: npm run stress -- [--seed N] [${known.join('] [')}]`);
    process.exit(2);
}

console.log(`Starting the Firebase emulators… The seed is ${values.seed}.`);

await withStack({}, async ({ run }) => {
    const failed = [];
    for (const name of names) {
        await run('node', ['dev/stress/runOne.mjs', name, values.seed]).catch(() => failed.push(name));
    }
    if (failed.length > 0) {
        throw new Error(`Failed: ${failed.join(', ')}`);
    }
});

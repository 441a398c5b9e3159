// Runs `all`, `jest` or `e2e` on emulators of their own. Further arguments go to the runner.
import { withStack } from './stack/index.mjs';

const [suite, ...args] = process.argv.slice(2);

// In a run this short, Java's optimizing compiler takes more time than it saves.
process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

console.log('Starting the Firebase emulators…');

await withStack({}, async ({ run }) => {
    if (suite !== 'e2e') {
        await run('npx', ['jest', ...args]);
    }
    if (suite !== 'jest') {
        await run('npx', ['playwright', 'test', ...args]);
    }
});

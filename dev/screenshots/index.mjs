// `npm run screenshots -- DIR`
import { withStack } from '../stack/index.mjs';

const [folder = '.local/screenshots'] = process.argv.slice(2);

await withStack({}, async ({ run }) => {
    await run('node', ['dev/seed/index.mjs']);
    await run('node', ['dev/screenshots/take.mjs', folder]);
});

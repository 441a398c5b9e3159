// `npm run check:phones`: every step of the release builds that needs no native SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, readdirSync, statSync } from 'node:fs';
import linking from '../../react-native.config.js';

const FOLDER = '.local/phones';
const MOST_BYTECODE = 6_600_000;
const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

const reactNative = (...args) =>
    execFileSync('npx', ['react-native', ...args], {
        encoding: 'utf8',
        env: { ...process.env, NODE_ENV: 'production' },
    });

const demandNone = (complaint, found) => {
    if (found.length > 0) {
        throw new Error(`${complaint}: ${found.join(', ')}`);
    }
};

const linked = JSON.parse(reactNative('config')).dependencies;
const nativeLibraries = Object.keys(JSON.parse(readFileSync('package.json')).dependencies).filter(
    (name) =>
        name !== 'react-native' &&
        readdirSync(`node_modules/${name}`).some((file) => file.endsWith('.podspec')),
);

mkdirSync(FOLDER, { recursive: true });

for (const platform of ['android', 'ios']) {
    const bundle = `${FOLDER}/${platform}.js`;
    const unlinked = nativeLibraries.filter((name) => !linked[name]?.platforms[platform]);
    demandNone(
        `Not autolinked on ${platform}`,
        unlinked.filter((name) => linking.dependencies[name]?.platforms[platform] !== null),
    );
    reactNative('codegen', '--platform', platform, '--outputPath', FOLDER);
    reactNative(
        'bundle',
        ...['--platform', platform, '--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'],
        ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`, '--assets-dest', FOLDER],
    );
    const { sources } = JSON.parse(readFileSync(`${bundle}.map`));
    const shipped = /^\/(node_modules|src|functions\/domain)\/|^\/(index\.js|app\.json)$|^[^/]/;
    demandNone(
        `Not for the ${platform} release`,
        sources.map((path) => path.replace(process.cwd(), '')).filter((path) => !shipped.test(path)),
    );
    demandNone(
        `Bundled for ${platform} without its native code`,
        unlinked.filter((name) => sources.some((path) => path.includes(`/node_modules/${name}/`))),
    );

    execFileSync(HERMESC, [
        '-O',
        '-w',
        '-emit-binary',
        '-output-source-map',
        '-out',
        `${bundle}.hbc`,
        bundle,
    ]);
    const { size } = statSync(`${bundle}.hbc`);
    console.log(
        `${platform}: ${nativeLibraries.length - unlinked.length} libraries linked, ${(size / 1e6).toFixed(2)} MB of bytecode`,
    );
    demandNone('The bytecode is over its budget', size > MOST_BYTECODE ? [size] : []);
}

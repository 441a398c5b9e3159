// Starts and stops Firebase's Auth, Firestore and Functions emulators.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, existsSync, mkdirSync, rmSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { busyPortOf } from './freePorts.mjs';
import { HOST, PROJECT_ID, serverSettings } from './settings.mjs';

const PREREQUISITES = [
    ['java', '-version', 'Java 11 or later is needed for the Firestore emulator, and `java` was not found.'],
    [
        'firebase',
        '--version',
        'The Firebase CLI (firebase-tools 14) is needed, and `firebase` was not found.',
    ],
];

const QUIET_CLI = { NO_UPDATE_NOTIFIER: '1' };

const checkMachine = async (ports) => {
    for (const [command, flag, complaint] of PREREQUISITES) {
        if (spawnSync(command, [flag], { env: { ...process.env, ...QUIET_CLI } }).status !== 0) {
            throw new Error(complaint);
        }
    }
    const busy = await busyPortOf(ports);
    if (busy) {
        throw new Error(`Port ${busy} is in use. Free it, or pick others with \`-- --port 4000\`.`);
    }
};

// The CLI takes ports only from a config file, which must lie in the project's root.
const writeConfig = (ports) => {
    const at = (service) => [service, { host: HOST, port: ports[service] }];
    const emulators = Object.fromEntries(
        ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks'].map(at),
    );
    emulators.firestore.websocketPort = ports.websocket;
    emulators.ui = { enabled: false };
    const path = resolve(`.firebase-${ports.web}.json`);
    writeFileSync(path, JSON.stringify({ ...JSON.parse(readFileSync('firebase.json')), emulators }));
    return path;
};

const whenReady = (child, logPath) =>
    new Promise((ready, fail) => {
        const failed = () => fail(new Error(`The emulators did not start. See ${logPath}`));
        child.once('exit', failed);
        child.stdout.on('data', (chunk) => {
            if (chunk.includes('Failed to load function definition')) {
                failed();
            } else if (chunk.includes('All emulators ready')) {
                ready();
            }
        });
    });

/** Gives `{ ready, exited, stop }`. With `dataFolder`, data is loaded from there and saved on stopping. */
export const startEmulators = async ({ ports, dataFolder }) => {
    await checkMachine(ports);
    const folder = resolve('.local', `run-${ports.web}`);
    rmSync(folder, { recursive: true, force: true });
    mkdirSync(folder, { recursive: true });
    const config = writeConfig(ports);
    const settings = serverSettings(ports);
    writeFileSync('functions/.secret.local', `FACTOR_KEY=${settings.FACTOR_KEY}\n`);

    const args = [
        'emulators:start',
        '--only',
        'auth,firestore,functions',
        '--project',
        PROJECT_ID,
        '--config',
        config,
    ];
    if (dataFolder) {
        args.push(
            '--export-on-exit',
            dataFolder,
            ...(existsSync(dataFolder) ? ['--import', dataFolder] : []),
        );
    }
    // In a group of its own, Java does not get Ctrl-C before its data is saved. Its own TMPDIR keeps the
    // CLI from mistaking another run's emulators for these.
    const child = spawn('firebase', args, {
        cwd: folder,
        detached: true,
        stdio: ['ignore', 'pipe', 'pipe'],
        env: {
            FUNCTIONS_EMULATOR_PARALLEL: '4',
            FUNCTIONS_DISCOVERY_TIMEOUT: '120',
            ...process.env,
            ...settings,
            ...QUIET_CLI,
            TMPDIR: folder,
        },
    });
    const logPath = join(folder, 'emulators.log');
    const log = createWriteStream(logPath);
    [child.stdout, child.stderr].forEach((stream) => stream.pipe(log, { end: false }));

    const exited = once(child, 'exit');
    const stop = async () => {
        child.kill('SIGINT');
        await Promise.race([exited, sleep(60_000, null, { ref: false })]);
        try {
            process.kill(-child.pid, 'SIGKILL');
        } catch {
            // Nothing of the group was left.
        }
        rmSync(config, { force: true });
    };
    return { ready: whenReady(child, logPath), exited, logPath, stop };
};

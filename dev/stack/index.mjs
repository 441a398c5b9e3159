// Runs a script's work on a local Staffroom, and stops that afterwards, on failure and on Ctrl-C.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startEmulators } from './emulators.mjs';
import { freePorts } from './freePorts.mjs';
import { PROJECT_ID, serverSettings, urlOf } from './settings.mjs';
import { startWeb } from './web.mjs';

// The emulator starts a function's process on its first call, which takes seconds.
const wake = (ports, name) =>
    fetch(`${urlOf(ports.functions)}/${PROJECT_ID}/us-central1/${name}`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ data: { action: 'ping' } }),
    });

/** `work` gets `{ ports, emulators, run }`, where `run` runs a command attached to this Staffroom. */
export const withStack = async ({ dataFolder, defaultBuild = 'production', rebuilds, ...options }, work) => {
    const ports = options.ports ?? (await freePorts());
    const stops = [];
    let finishing;
    const finish = (exitCode) => {
        finishing ??= Promise.all(stops.map((stop) => stop())).then(() => process.exit(exitCode));
        return finishing;
    };
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) =>
        process.on(signal, () => finish(options.interruptedCode ?? 130)),
    );

    const run = async (command, args) => {
        const child = spawn(command, args, {
            stdio: 'inherit',
            env: { ...process.env, ...serverSettings(ports) },
        });
        stops.push(() => child.kill());
        const [exitCode] = await once(child, 'exit');
        if (exitCode !== 0) {
            throw new Error(`${[command, ...args].join(' ')} failed.`);
        }
    };

    try {
        const emulators = await startEmulators({ ports, dataFolder });
        stops.push(emulators.stop);
        const [web] = await Promise.all([startWeb({ ports, defaultBuild, rebuilds }), emulators.ready]);
        stops.push(web.stop);
        await Promise.all(['act', 'act', 'act', 'startChallenge'].map((name) => wake(ports, name)));
        await work({ ports, emulators, run });
        await finish(0);
    } catch (error) {
        if (!finishing) {
            console.error(error.message);
        }
        await finish(1);
    }
};

// Where a local Staffroom listens, and the settings that point the server's code at it.
import { createServer } from 'node:net';

// A `demo-` project exists only in the emulators.
export const PROJECT_ID = 'demo-staffroom';
export const API_KEY = 'demo-api-key';
export const HOST = '127.0.0.1';

const SERVICES = [
    'web',
    'auth',
    'firestore',
    'functions',
    'hub',
    'logging',
    'websocket',
    'eventarc',
    'tasks',
];

/** The app is served on `first`, and the emulators take the ports after it. */
export const portsFrom = (first) =>
    Object.fromEntries(SERVICES.map((service, index) => [service, Number(first) + index]));

export const urlOf = (port) => `http://${HOST}:${port}`;

export const serverSettings = (ports) => ({
    STAFFROOM_PORT: String(ports.web),
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
    AUTH_API_URL: `${urlOf(ports.auth)}/identitytoolkit.googleapis.com`,
    WEB_API_KEY: API_KEY,
    FACTOR_KEY: Buffer.from('a key for local emulators only..').toString('base64'),
    METADATA_SERVER_DETECTION: 'none',
});

const isFree = (port) =>
    new Promise((resolve) => {
        const probe = createServer()
            .once('error', () => resolve(false))
            .listen(port, HOST, () => probe.close(() => resolve(true)));
    });

export const busyPortOf = async (ports) => {
    const numbers = Object.values(ports);
    const free = await Promise.all(numbers.map(isFree));
    return numbers.find((_, index) => !free[index]);
};

export const freePorts = async () => {
    const ports = portsFrom(20_000 + 10 * Math.floor(Math.random() * 1200));
    return (await busyPortOf(ports)) ? freePorts() : ports;
};

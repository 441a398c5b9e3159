// Where a local Staffroom listens, and the settings that point the server's code at it.

// A `demo-` project exists only in the emulators.
export const PROJECT_ID = 'demo-staffroom';
export const API_KEY = 'demo-api-key';
export const HOST = '127.0.0.1';
export const DEFAULT_PORT = '3000';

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

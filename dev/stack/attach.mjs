// Points this process at the local Staffroom on STAFFROOM_PORT. Import it before any of the server's code.
import { portsFrom, serverSettings } from './settings.mjs';

if (!process.env.STAFFROOM_PORT) {
    throw new Error('Run this through its npm script, or set STAFFROOM_PORT to that of `npm run dev`.');
}

export const ports = portsFrom(process.env.STAFFROOM_PORT);

Object.assign(process.env, serverSettings(ports));

// Finds ports that nothing on this machine listens on.
import { createServer } from 'node:net';
import { HOST, portsFrom } from './settings.mjs';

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

// Waits for the server's trigger to tell everyone of an announcement.
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL = 20;

export const whenFanOutsEnd = async (org) => {
    while (!(await org.ref.collection('fanOuts').get()).empty) {
        await sleep(POLL_INTERVAL);
    }
};

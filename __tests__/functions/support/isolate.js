// The emulator's query locks reach across companies, so files that run side by side would time each other out.
import { mkdirSync, rmdirSync } from 'node:fs';
import { basename } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

// These need the running functions, which know only the default database, so they take turns.
const SHARING = ['announcements', 'everyAction', 'faults', 'leaveHolidays', 'payslips', 'sessions'];

// Jest's workers have one parent. Making a folder is atomic, so only one of them can hold the turn.
const TURN = `.local/turn-${process.env.STAFFROOM_PORT}-${process.ppid}`;

const takeTurn = async () => {
    try {
        mkdirSync(TURN);
    } catch (error) {
        if (error.code !== 'EEXIST') {
            throw error;
        }
        await sleep(100).then(takeTurn);
    }
};

const name = basename(expect.getState().testPath, '.test.js');

if (SHARING.includes(name)) {
    beforeAll(takeTurn, 900_000);
    afterAll(() => rmdirSync(TURN));
} else {
    process.env.OWN_DATABASE = name.toLowerCase();
    require('../../../dev/stack/ownDatabase.mjs');
}

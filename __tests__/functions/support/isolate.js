// The emulator's query locks reach across companies, so files that run side by side would hold each other up.
import { basename } from 'node:path';
import { db } from '../../../functions/lib/admin';

// These need the running functions, which know only the default database.
const SHARING = ['announcements', 'everyAction', 'faults', 'leaveHolidays', 'payslips', 'sessions'];

const name = basename(expect.getState().testPath, '.test.js');

// The stopped server's test picks its database itself, to share it with the process that it kills.
if (!SHARING.includes(name) && name !== 'stoppedServer') {
    db.settings({ databaseId: name.toLowerCase() });
}

// Under load, the emulator can also end a race with an error that the Admin SDK does not retry.
jest.retryTimes(1, { logErrorsBeforeRetry: true });

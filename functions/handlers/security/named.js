// The second factor's functions, each deployed under its own name.
import { deviceInput } from '../../domain/session.js';
import { db } from '../../lib/admin.js';
import { PASSWORD } from '../../lib/perform.js';
import { openSession, readMembership } from '../../lib/sessions.js';

export const startChallenge = {
    access: PASSWORD,
    input: deviceInput,
    run: async ({ user, input, now }) => {
        if (!(await readMembership(db, user.uid, now))) {
            return { step: 'join' };
        }
        return { step: 'done', grant: await openSession({ user, deviceName: input.deviceName, now }) };
    },
};

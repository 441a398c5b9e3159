// Seeds the demo company through the server's own actions, with history up to today.
import '../stack/attach.mjs';
import { dayIn } from '../../functions/lib/zone.js';
import { seedAttendance } from './attendance.mjs';
import { seedChat } from './chat.mjs';
import { seedLeave } from './leave.mjs';
import { seedPayslips } from './payslips.mjs';
import { seedPeople } from './people.mjs';
import { seedSecurity } from './security.mjs';
import { seedTimesheets } from './timesheets.mjs';
import { seedUpdates } from './updates.mjs';

const STEPS = {
    'leave and holidays': seedLeave,
    attendance: seedAttendance,
    timesheets: seedTimesheets,
    payslips: seedPayslips,
    'news and banners': seedUpdates,
    chat: seedChat,
    'second factors': seedSecurity,
};

const timezone = 'Europe/London';

/** `onStep` is told each topic as it begins. */
export const seedDemo = async (onStep) => {
    const today = dayIn(timezone, Date.now());
    onStep?.('people');
    const demo = { timezone, today, ...(await seedPeople({ timezone, today })) };
    for (const [topic, seed] of Object.entries(STEPS)) {
        onStep?.(topic);
        await seed(demo);
    }
    return demo;
};

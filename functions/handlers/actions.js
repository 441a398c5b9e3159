// The table of actions behind the `act` function. A topic's index exports its actions and nothing else.
import * as approvals from './approvals/index.js';
import * as attendance from './attendance/index.js';
import * as chat from './chat/index.js';
import * as imports from './imports/index.js';
import * as leave from './leave/index.js';
import * as monthEnd from './monthEnd/index.js';
import * as notifications from './notifications/index.js';
import * as payslips from './payslips/index.js';
import * as people from './people/index.js';
import * as profile from './profile/index.js';
import * as security from './security/index.js';
import * as sessions from './sessions/index.js';
import * as timesheets from './timesheets/index.js';
import * as updates from './updates/index.js';

export const actions = {
    ...approvals,
    ...attendance,
    ...chat,
    ...imports,
    ...leave,
    ...monthEnd,
    ...notifications,
    ...payslips,
    ...people,
    ...profile,
    ...security,
    ...sessions,
    ...timesheets,
    ...updates,
};

// Every action, with who should be able to call it and a way to make one valid call.
//
// An entry is `{ who, prepare }` and optionally `isPrivate`:
//   who        `anyone`, `password`, `staffAndLeavers`, `staff` or `hr`, stated apart from the handler
//   isPrivate  the input names a record that others of the same role must be refused
//   prepare    takes what `createTeam` gives, and gives `{ caller, input }`; it can be run again and again
import '../stack/attach.mjs';
import { actions } from '../../functions/handlers/actions.js';
import { whenFanOutsEnd } from '../company/fanOuts.mjs';
import { callAction, callFunction } from '../company/http.mjs';
import { actAs } from '../company/index.mjs';
import * as approvals from './approvals.mjs';
import * as attendance from './attendance.mjs';
import * as chat from './chat.mjs';
import * as imports from './imports.mjs';
import * as leave from './leave.mjs';
import * as monthEnd from './monthEnd.mjs';
import * as payslips from './payslips.mjs';
import * as people from './people.mjs';
import * as profile from './profile.mjs';
import * as security from './security.mjs';
import { liftLimit } from './setUp.mjs';
import * as signIn from './signIn.mjs';
import * as timesheets from './timesheets.mjs';
import * as updates from './updates.mjs';

export const topics = {
    approvals,
    attendance,
    chat,
    imports,
    leave,
    monthEnd,
    payslips,
    people,
    profile,
    security,
    signIn,
    timesheets,
    updates,
};

export const actionTable = Object.assign({}, ...Object.values(topics));

/** Gives `{ name, caller, input }` once the company is at rest. Make the call before preparing another there. */
export const prepareCall = async (name, company) => {
    const { caller, input = {} } = await actionTable[name].prepare(company);
    await Promise.all([liftLimit(caller, name), name in updates && whenFanOutsEnd(company.org)]);
    return { name, caller, input };
};

/** Makes the call in this process. */
export const performCall = ({ name, caller, input }, options) => actAs(caller.token, name, input, options);

/** Makes the call over HTTP. A caller signs in at their first `idToken()`. */
export const sendCall = async ({ name, caller, input }) =>
    (name in actions ? callAction : callFunction)(name, input, await caller.idToken());

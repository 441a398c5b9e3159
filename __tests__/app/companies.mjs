// Sets up a new team and the demo company, and ends by printing what the tests need to know of them.
// It has a process of its own, because the server's code does not load under a phone's globals.
import '../../dev/stack/attach.mjs';
import { createTeam } from '../../dev/company/index.mjs';
import { eachStop, findRecords, hrStops, signedOutStops, staffStops } from '../../dev/screenshots/stops.mjs';
import '../../dev/seed/index.mjs';
import { logins } from '../../dev/seed/logins.mjs';
import { auth, db } from '../../functions/lib/admin.js';
import { readMembership } from '../../functions/lib/sessions.js';

const site = { id: 'office', name: 'Quayside', lat: 51.5, lng: -0.1, radiusM: 100 };
const team = await createTeam();
await team.hr.act('saveSite', site);
const { email, password } = team.employee;

const [, , hr] = logins;
const { uid } = await auth.getUserByEmail(hr.email);
const records = await findRecords((await readMembership(db, uid, Date.now())).employee);

const stops = {
    signedOut: eachStop(signedOutStops),
    signedIn: eachStop({ ...staffStops(records), ...hrStops(records) }),
};

console.log(JSON.stringify({ site, employee: { email, password }, hr, stops }));

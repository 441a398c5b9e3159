// Seeds the demo company unless it is there, and ends the sessions that the seeding opened.
import '../stack/attach.mjs';
import { auth } from '../../functions/lib/admin.js';
import { actAs } from '../company/index.mjs';
import { seedDemo } from './demo.mjs';
import { logins } from './logins.mjs';

const { users } = await auth.getUsers(logins.map(({ email }) => ({ email })));

if (users.length === 0) {
    const { people } = await seedDemo((topic) => console.log(`Seeding ${topic}…`));
    await Promise.all(people.map(({ grant }) => actAs(null, 'signOut', grant.refreshToken)));
}

// Seeds the demo company, and ends the sessions that the seeding opened.
import { actAs } from '../company/index.mjs';
import { seedDemo } from './demo.mjs';

const { people } = await seedDemo((topic) => console.log(`Seeding ${topic}…`));

await Promise.all(people.map(({ grant }) => actAs(null, 'signOut', grant.refreshToken)));

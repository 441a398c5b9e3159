// `npm run indexes`: rewrites firestore.indexes.json after a source has changed.
import { readdirSync, writeFileSync } from 'node:fs';
import { indexesFor } from './indexes.mjs';

const FOLDER = 'functions/domain/sources';

const modules = await Promise.all(readdirSync(FOLDER).map((file) => import(`../${FOLDER}/${file}`)));

writeFileSync('firestore.indexes.json', `${JSON.stringify(indexesFor(modules), null, 4)}\n`);

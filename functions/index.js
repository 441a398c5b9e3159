// Everything that is deployed.
import './lib/runtime.js';
import { actions } from './handlers/actions.js';
import { callableForTable } from './lib/callable.js';

// Importing the largest workbook allowed takes over 600 MB.
export const act = callableForTable(actions, { memory: '1GiB' });
export * from './handlers/security/functions.js';
export * from './handlers/updates/functions.js';

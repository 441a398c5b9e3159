// Everything that is deployed.
import './lib/runtime.js';
import { actions } from './handlers/actions.js';
import { callableForTable } from './lib/callable.js';

export const act = callableForTable(actions);
export * from './handlers/security/functions.js';
export * from './handlers/updates/functions.js';

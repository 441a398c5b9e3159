// Deploys the second factor's functions.
import { callableForOne } from '../../lib/callable.js';
import * as named from './named.js';

export const startChallenge = callableForOne(named, 'startChallenge');

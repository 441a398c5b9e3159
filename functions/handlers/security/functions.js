// Deploys the second factor's functions.
import { callableForOne } from '../../lib/callable.js';
import * as named from './named.js';

export const startChallenge = callableForOne(named, 'startChallenge');
export const approveChallenge = callableForOne(named, 'approveChallenge');
export const verifyTotp = callableForOne(named, 'verifyTotp');
export const verifyRecovery = callableForOne(named, 'verifyRecovery');
export const enrollTotp = callableForOne(named, 'enrollTotp');
export const regenerateRecovery = callableForOne(named, 'regenerateRecovery');
export const revokeSession = callableForOne(named, 'revokeSession');

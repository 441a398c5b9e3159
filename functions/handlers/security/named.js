// The second factor's functions, each deployed under its own name.
export { approveChallenge } from './approveChallenge.js';
export { enrollTotp, regenerateRecovery } from './authenticator.js';
export { verifyRecovery, verifyTotp } from './finishChallenge.js';
export { revokeSession } from './revokeSession.js';
export { startChallenge } from './startChallenge.js';

// Passwords and second factors. Those deployed under their own names are in named.js.
export { removeAuthenticator } from './authenticator.js';
export { describeSecurity } from './describeSecurity.js';
export { approveOwnSignIn, claimChallenge } from './finishChallenge.js';
export { changePassword, checkPasswordLink, setPassword } from './passwords.js';
export { registerApprovalPhone, removeApprovalPhone } from './phones.js';
export { confirmIdentity, recheckByCode } from './proof.js';
export { resetSecondFactor } from './resetSecondFactor.js';

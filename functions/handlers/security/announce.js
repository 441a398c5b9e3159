// Audits a change to an account's security, and notifies its owner.
import { audit } from '../../lib/audit.js';
import { notify } from '../../lib/notify.js';

const NOTICES = {
    authenticatorAdded: 'An authenticator was set up for your account',
    authenticatorRemoved: 'The authenticator was removed from your account',
    phoneAdded: 'An approval phone was registered for your account',
    phoneRemoved: 'An approval phone was removed from your account',
    recoveryRenewed: 'Your recovery codes were replaced',
    recoveryUsed: 'A recovery code was used to sign in to your account',
    locked: 'Five wrong codes locked your account. If that was not you, change your password.',
    factorReset: 'HR reset your second factor. Set up a new one.',
    passwordChanged: 'Your password was changed',
    passwordReset: 'Your password was reset by e-mail',
};

export const announce = (context, verb, { subject = context.me, label } = {}) => {
    const kind = `security.${verb}`;
    audit(context, { kind, subject, label });
    notify(context, subject.id, { kind, title: NOTICES[verb], targetRoute: 'Security' });
};

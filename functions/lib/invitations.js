// Mailing an invitation. It is Firebase Auth's set-password link, which also verifies the address.
import { prepareAccount } from './accounts.js';
import { callAuthApi } from './authApi.js';

export const mailPasswordLink = (email) =>
    callAuthApi('sendOobCode', { requestType: 'PASSWORD_RESET', email });

export const sendPasswordLink = (email) => prepareAccount(email).then(() => mailPasswordLink(email));

export const awaitsMail = (employee) => employee.status === 'invited' && !employee.invitedAt;

/** Call outside a transaction. It throws when the mail did not go out, and `awaitsMail` then stays true. */
export const sendInvitation = async ({ org, now }, { id, email }) => {
    await sendPasswordLink(email);
    await org.employee(id).update({ invitedAt: now });
};

// Mailing an invitation. It is Firebase Auth's set-password link, which also verifies the address.
import { auth } from './admin.js';
import { callAuthApi } from './authApi.js';

// Two invitations to one address may run at once, and either one's result will do.
const unlessDoneMeanwhile = (error) =>
    ['auth/user-not-found', 'auth/email-already-exists'].includes(error.code) || Promise.reject(error);

// Anyone can sign up with an address that is not theirs, so an unverified account is replaced.
export const prepareAccount = async (email) => {
    const [user] = (await auth.getUsers([{ email }])).users;
    if (user?.emailVerified) {
        return;
    }
    if (user) {
        await auth.deleteUser(user.uid).catch(unlessDoneMeanwhile);
    }
    await auth.createUser({ email }).catch(unlessDoneMeanwhile);
};

export const mailPasswordLink = (email) =>
    callAuthApi('sendOobCode', { requestType: 'PASSWORD_RESET', email });

export const sendPasswordLink = (email) => prepareAccount(email).then(() => mailPasswordLink(email));

export const awaitsMail = (employee) => employee.status === 'invited' && !employee.invitedAt;

/** Call outside a transaction. It throws when the mail did not go out, and `awaitsMail` then stays true. */
export const sendInvitation = async ({ org, now }, { id, email }) => {
    await sendPasswordLink(email);
    await org.employee(id).update({ invitedAt: now });
};

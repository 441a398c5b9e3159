// The Auth account behind an employee: whether it is still theirs, and getting it ready for a password link.
import { hasAccepted } from '../domain/people/employee.js';
import { auth } from './admin.js';
import { newSecret } from './secrets.js';
import { accountRef, readOne } from './store.js';

// Two invitations to one address may run at once, and either one's result will do.
const unlessDoneMeanwhile = (error) =>
    ['auth/user-not-found', 'auth/email-already-exists'].includes(error.code) || Promise.reject(error);

export const findAccountAt = async (email) => (await auth.getUsers([{ email }])).users[0] ?? null;

/** False for someone who never accepted, or whose account has joined another organization since. */
export const isBoundHere = async ({ tx, org }, employee) => {
    const account = hasAccepted(employee) ? await readOne(tx, accountRef(employee.authUserId)) : null;
    return account?.orgId === org.id && account.employeeId === employee.id;
};

// Anyone can sign up with an address that is not theirs, so an unverified account is replaced.
export const prepareAccount = async (email) => {
    const holder = await findAccountAt(email);
    if (holder?.emailVerified) {
        return;
    }
    if (holder) {
        await auth.deleteUser(holder.uid).catch(unlessDoneMeanwhile);
    }
    await auth.createUser({ email }).catch(unlessDoneMeanwhile);
};

export const voidPassword = (authUserId) =>
    auth.updateUser(authUserId, { password: newSecret() }).catch(unlessDoneMeanwhile);

/**
 * Puts a deleted or moved account back at its address, in place of any unverified `holder`. It keeps its id,
 * and so its second factor. Whoever moved it knew its password, which is therefore void.
 */
export const restoreAccount = async ({ authUserId: uid, email }, holder) => {
    if (holder) {
        await auth.deleteUser(holder.uid).catch(unlessDoneMeanwhile);
    }
    const login = { email, emailVerified: true, password: newSecret() };
    await auth
        .updateUser(uid, login)
        .catch((error) =>
            error.code === 'auth/user-not-found' ? auth.createUser({ uid, ...login }) : Promise.reject(error),
        );
};

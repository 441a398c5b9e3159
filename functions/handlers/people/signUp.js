// A founder's first step. They get the same link as an invitee, so their address is verified and their
// password meets the policy. The answer is the same whether or not the address has an account.
import { HOUR } from '../../domain/days.js';
import { addressInput } from '../../domain/people/employee.js';
import { db } from '../../lib/admin.js';
import { sendPasswordLink } from '../../lib/invitations.js';
import { ANYONE } from '../../lib/perform.js';
import { countUse } from '../../lib/rateLimit.js';
import { hashSecret } from '../../lib/secrets.js';
import { readEach } from '../../lib/store.js';
import { refuseFailedMail } from './invitations.js';

const FOR_ONE_MAILBOX = { count: 5, per: HOUR };
const FROM_ONE_NETWORK = { count: 30, per: HOUR };

const counterOf = (name) => db.doc(`signUpLimits/${hashSecret(name)}`);

export const signUp = {
    access: ANYONE,
    input: addressInput,
    run: async ({ input: { email }, address, now }) => {
        const [mailbox, network] = [counterOf(`to ${email}`), counterOf(`from ${address}`)];
        await db.runTransaction(async (tx) => {
            const [toMailbox, fromNetwork] = await readEach(tx, [mailbox, network]);
            const purgeAt = new Date(now + HOUR);
            tx.set(mailbox, { ...countUse(toMailbox, FOR_ONE_MAILBOX, now), purgeAt });
            tx.set(network, { ...countUse(fromNetwork, FROM_ONE_NETWORK, now), purgeAt });
        });
        await sendPasswordLink(email).catch(refuseFailedMail);
    },
};

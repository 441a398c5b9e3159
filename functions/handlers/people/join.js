// What an account without a session may do about its invitations: see them, and accept one.
import { noInput } from '../../domain/input.js';
import { acceptanceInput } from '../../domain/people/employee.js';
import { refuse } from '../../domain/refusal.js';
import { LEAVER } from '../../domain/roles.js';
import { hasSecondFactor } from '../../domain/security/factors.js';
import { invitationsTo } from '../../domain/sources/people.js';
import { db } from '../../lib/admin.js';
import { readFactorsOf } from '../../lib/factors.js';
import { PASSWORD } from '../../lib/perform.js';
import { endSessions, readLiveSessions, readMembership } from '../../lib/sessions.js';
import { accountRef, orgRefs, readEach, readList, readNamed, readOne } from '../../lib/store.js';
import { changeEmployees } from './changeEmployees.js';

/** Nothing is told to someone who has not shown that the address is theirs. */
export const listInvitations = {
    access: PASSWORD,
    input: noInput,
    run: async ({ user: { uid, email, emailVerified }, now }) => {
        const [account, membership, invited] = await Promise.all([
            readOne(db, accountRef(uid)),
            readMembership(db, uid, now),
            emailVerified ? readList(db, invitationsTo({ email })) : [],
        ]);
        const organizations = await readEach(
            db,
            invited.map(({ orgId }) => orgRefs(orgId).ref),
        );
        return {
            email,
            isVerified: emailVerified,
            wasMember: Boolean(account?.orgId),
            isLeaver: membership?.role === LEAVER,
            invitations: invited.map(({ orgId, id, fullName }, index) => ({
                orgId,
                employeeId: id,
                fullName,
                organizationName: organizations[index].name,
            })),
        };
    },
};

/**
 * Binds a verified account to the employee whose id `enter` gives, all in one transaction.
 * An account is active in one organization at a time.
 */
export const joinOrganization = async ({ user, now }, orgId, enter) => {
    if (!user.emailVerified) {
        refuse('people.unverified');
    }
    await db.runTransaction(async (tx) => {
        const membership = await readMembership(tx, user.uid, now);
        if (membership?.employee.status === 'active') {
            return membership.org.id === orgId || refuse('people.alreadyMember');
        }
        // A leaver's sessions could be neither seen nor ended from the new organization.
        const former = { tx, org: membership?.org, now };
        const sessions = membership ? await readLiveSessions(former, membership.employee.id) : [];
        const employeeId = await enter({ tx, org: orgRefs(orgId), now });
        tx.set(accountRef(user.uid), { orgId, employeeId }, { merge: true });
        endSessions(former, sessions);
    });
};

export const acceptInvitation = {
    access: PASSWORD,
    input: acceptanceInput,
    run: ({ user, input, now }) =>
        joinOrganization({ user, now }, input.orgId, async (context) => {
            const { tx, org } = context;
            const { before, organization, headcount } = await readNamed(tx, {
                before: org.employee(input.employeeId),
                organization: org.ref,
                headcount: org.catalog('headcount'),
            });
            if (before?.status !== 'invited' || before.email !== user.email) {
                refuse('people.invitationGone');
            }
            // Otherwise a password and a mailbox would get round the second factor, by way of a new account.
            if (before.authUserId !== user.uid && hasSecondFactor(await readFactorsOf(context, before))) {
                refuse('people.formerFactor');
            }
            const me = { ...before, authUserId: user.uid, status: 'active', acceptedAt: now };
            await changeEmployees({ ...context, organization, me }, headcount, [
                { before, after: me, kind: 'people.accepted' },
            ]);
            return me.id;
        }),
};

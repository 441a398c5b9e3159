// Takes someone through an invitation, as HR and the invitee would.
import { randomUUID } from 'node:crypto';
import { callAuth, mailsTo } from './http.mjs';
import { actAs, newEmail, passwordTokenOf } from './index.mjs';

export const invite = async (hr, fields, options) => {
    const invitee = { id: randomUUID(), fullName: 'Ivy Tan', email: newEmail(), role: 'employee', ...fields };
    await hr.act('addEmployee', invitee, options);
    return { ...invitee, orgId: hr.orgId };
};

/** Sets a password through the newest mail to the address, and gives the token that the password earns. */
export const followPasswordLink = async (email, password = 'amber meadow bicycle') => {
    const { oobCode } = (await mailsTo(email)).at(-1);
    await callAuth('resetPassword', { oobCode, newPassword: password });
    return passwordTokenOf((await callAuth('signInWithPassword', { email, password })).localId);
};

export const accept = (token, { orgId, id }) => actAs(token, 'acceptInvitation', { orgId, employeeId: id });

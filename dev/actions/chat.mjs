// Valid calls of the actions of chat and notifications.
import { randomUUID } from 'node:crypto';
import { db } from '../../functions/lib/admin.js';
import { notify } from '../../functions/lib/notify.js';
import { byEmployee, create, privately, unique } from './setUp.mjs';

const group = ({ manager }) => ({ title: unique('Night shift'), memberIds: [manager.id] });

const startGroup = (company) => create(company.employee, 'createChatGroup', group(company));

const inGroup = (inputFor) => byEmployee(async (company) => inputFor(await startGroup(company), company));

export const sendMessage = privately(
    inGroup((conversationId) => ({ id: randomUUID(), conversationId, body: unique('Hello') })),
);

export const createChatGroup = byEmployee((company) => ({ id: randomUUID(), ...group(company) }));

export const renameChatGroup = privately(inGroup((id) => ({ id, title: unique('Day shift') })));

export const addChatMembers = privately(inGroup((id, { colleague }) => ({ id, memberIds: [colleague.id] })));

export const removeChatMember = privately(inGroup((id, { manager }) => ({ id, memberId: manager.id })));

export const leaveChatGroup = inGroup((id) => ({ id }));

export const markAllNotificationsRead = byEmployee(async ({ org, employee }) => {
    const news = { kind: 'leave.adjusted', title: 'Your leave balance went up', targetRoute: 'Leave' };
    await notify({ tx: db.batch(), org, now: Date.now() }, employee.id, news).commit();
});

// The demo company's conversations. Each line of chat.json is `[minutes ago, first name, words]`.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { MINUTE } from '../../functions/domain/days.js';
import { db } from '../../functions/lib/admin.js';

const scripts = JSON.parse(readFileSync('dev/seed/chat.json'));

// Members write their own markers, so no action does this.
const markRead = (org, members, sent) => {
    const { conversationId, sentAt } = sent.at(-1);
    const batch = db.batch();
    for (const member of members) {
        const read = { [conversationId]: sent.filter(({ sender }) => sender !== member).length };
        batch.set(org.employee(member.id, 'markers', 'chat'), { read }, { merge: true });
        batch.set(org.doc('conversations', conversationId, 'readers', member.id), { readAt: sentAt });
    }
    return batch.commit();
};

export const seedChat = async ({ org, people }) => {
    const named = (firstName) => people.find(({ fullName }) => fullName.startsWith(`${firstName} `));
    const at = (minutesAgo) => ({ now: Date.now() - minutesAgo * MINUTE });

    for (const { title, members: firstNames, lines, unread = 0 } of scripts) {
        const members = firstNames.map(named);
        const groupId = title && randomUUID();
        if (groupId) {
            const group = { id: groupId, title, memberIds: members.map(({ id }) => id) };
            await members[0].act('createChatGroup', group, at(lines[0][0] + 1));
        }
        const sent = [];
        for (const [minutesAgo, firstName, body] of lines) {
            const sender = named(firstName);
            const to = groupId
                ? { conversationId: groupId }
                : { recipientId: members.find((member) => member !== sender).id };
            const answer = await sender.act('sendMessage', { id: randomUUID(), body, ...to }, at(minutesAgo));
            sent.push({ ...answer, sender });
        }
        await markRead(org, members, sent.slice(0, sent.length - unread));
    }
};

// Notifications. The phone marks a single one as read by itself.
import { MINUTE } from '../../domain/days.js';
import { noInput } from '../../domain/input.js';
import { STAFF } from '../../domain/roles.js';
import { notifications } from '../../domain/sources/notifications.js';
import { db } from '../../lib/admin.js';
import { readList } from '../../lib/store.js';

const BATCH_SIZE = 400;

export const markAllNotificationsRead = {
    access: STAFF,
    input: noInput,
    limit: { count: 20, per: MINUTE },
    transaction: false,
    run: async ({ org, me, now }) => {
        const source = notifications({ orgId: org.id, employeeId: me.id, onlyUnread: true });
        let unread;
        do {
            unread = await readList(db, { ...source, limit: BATCH_SIZE });
            const batch = db.batch();
            unread.forEach(({ id }) =>
                batch.update(org.employee(me.id, 'notifications', id), { readAt: now }),
            );
            await batch.commit();
        } while (unread.length === BATCH_SIZE);
    },
};

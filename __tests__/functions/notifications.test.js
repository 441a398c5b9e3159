import { createTeam } from '../../dev/company/index.mjs';
import { notifications } from '../../functions/domain/sources/notifications';
import { db } from '../../functions/lib/admin';
import { notify } from '../../functions/lib/notify';
import { readList } from '../../functions/lib/store';

test("marking all read reaches past one batch, and leaves other people's alone", async () => {
    const { org, employee, colleague } = await createTeam();
    const tx = db.batch();
    for (const { id } of [colleague, ...Array(401).fill(employee)]) {
        notify({ tx, org, now: Date.now() }, id, {
            kind: 'updates.published',
            title: 'News',
            targetRoute: 'Updates',
        });
    }
    await tx.commit();

    await employee.act('markAllNotificationsRead');
    await employee.act('markAllNotificationsRead');
    const unreadOf = ({ id }) =>
        readList(db, notifications({ orgId: org.id, employeeId: id, onlyUnread: true }));
    expect(await unreadOf(employee)).toEqual([]);
    expect(await unreadOf(colleague)).toHaveLength(1);
});

// Keeps announcements' audiences true when departments are added, moved or deleted.
import { departmentAnnouncements } from '../../domain/sources/updates.js';
import { audienceOf, reshapedDepartments } from '../../domain/updates/announcements.js';
import { db } from '../../lib/admin.js';
import { readList, readOne } from '../../lib/store.js';

export const realignAudiences = async (org, before, after) => {
    for (const departmentId of reshapedDepartments(before, after)) {
        await db.runTransaction(async (tx) => {
            // Changes may be reported out of order, so the catalog is read as it stands now.
            const [departments, announcements] = await Promise.all([
                readOne(tx, org.catalog('departments')),
                readList(tx, departmentAnnouncements({ orgId: org.id, departmentId })),
            ]);
            for (const { id, audienceDepartmentIds } of announcements) {
                tx.update(org.doc('announcements', id), {
                    audience: audienceOf(departments, audienceDepartmentIds),
                });
            }
        });
    }
};

// Brings everyone's notifications in line with an announcement, one shard of the directory at a time.
// A batch commits together with the fan-out's place, and that write sets off the next batch. So a batch
// that is cut short, or set off twice, tells nobody twice.
import { nextShard } from '../../domain/sources/directory.js';
import { isNewsTo, notificationIdOf } from '../../domain/updates/announcements.js';
import { db } from '../../lib/admin.js';
import { notify } from '../../lib/notify.js';
import { readEach, readList, readNamed } from '../../lib/store.js';

/** An announcement's first fan-out need not look for notifications left by an earlier one. */
export const startFanOut = ({ tx, org, now }, announcementId, { isFirst = false } = {}) =>
    tx.set(org.doc('fanOuts', announcementId), { isFirst, afterShardId: null, startedAt: now });

/** Sets an unfinished fan-out going again. */
export const resumeFanOut = ({ tx, org, now }, fanOut) =>
    fanOut && tx.update(org.doc('fanOuts', fanOut.id), { resumedAt: now });

const settleShard = async (context, { fanOut, announcement }, shard) => {
    const { tx, org } = context;
    const id = notificationIdOf(fanOut.id);
    const people = Object.entries(shard.people).map(([employeeId, entry]) => ({ id: employeeId, ...entry }));
    const refs = people.map((person) => org.employee(person.id, 'notifications', id));
    const earlier = fanOut.isFirst ? [] : await readEach(tx, refs);
    people.forEach((person, index) => {
        const title = announcement && isNewsTo(announcement, person) ? announcement.title : null;
        if (title === (earlier[index]?.title ?? null)) {
            return;
        }
        if (!title) {
            tx.delete(refs[index]);
        } else if (earlier[index]) {
            tx.update(refs[index], { title });
        } else {
            const target = { targetRoute: 'Announcement', targetId: announcement.id };
            notify(context, person.id, { id, kind: 'updates.published', title, ...target });
        }
    });
};

export const runNextBatch = (org, announcementId) =>
    db.runTransaction(async (tx) => {
        const ref = org.doc('fanOuts', announcementId);
        const docs = await readNamed(tx, {
            fanOut: ref,
            announcement: org.doc('announcements', announcementId),
        });
        if (!docs.fanOut) {
            return;
        }
        const [shard] = await readList(tx, nextShard({ orgId: org.id, afterId: docs.fanOut.afterShardId }));
        if (shard) {
            await settleShard({ tx, org, now: docs.fanOut.startedAt }, docs, shard);
            tx.update(ref, { afterShardId: shard.id });
        } else {
            tx.delete(ref);
        }
    });

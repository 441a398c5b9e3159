import { randomUUID } from 'node:crypto';
import { addCrowd } from '../../dev/company/crowd.mjs';
import { createCompany } from '../../dev/company/index.mjs';
import { db } from '../../functions/lib/admin';
import { readEach, readOne } from '../../functions/lib/store';

const DEPARTMENTS = { works: null, paint: 'works', sales: null, care: null };

let org, hr, crowd, works, paint, sales;

const saveDepartment = (id, parentId) => hr.act('saveDepartment', { id, name: id, parentId });

beforeAll(async () => {
    ({ org, hr } = await createCompany());
    for (const [id, parentId] of Object.entries(DEPARTMENTS)) {
        await saveDepartment(id, parentId);
    }
    // Enough for two shards, with people of each department in both.
    crowd = await addCrowd(org, 260, (number) => ({
        departmentId: Object.keys(DEPARTMENTS)[number % 50] ?? null,
    }));
    [works, paint, sales] = Object.keys(DEPARTMENTS).map((id) =>
        crowd.filter((each) => each.departmentId === id),
    );
});

const until = (ref, isReached) =>
    new Promise((resolve, reject) => {
        const stop = ref.onSnapshot((snapshot) => {
            if (isReached(snapshot.data())) {
                stop();
                resolve(snapshot.data());
            }
        }, reject);
    });

const fanOutEnd = ({ id }) => until(org.doc('fanOuts', id), (fanOut) => !fanOut);

const settle = async (action, input) => {
    await hr.act(action, input);
    await fanOutEnd(input);
    return input;
};

const draft = (fields) => ({ id: randomUUID(), title: 'Fire drill', body: 'At noon.', ...fields });
const publish = (audienceDepartmentIds) => settle('publishAnnouncement', draft({ audienceDepartmentIds }));
const noticeRef = (person, { id }) => org.employee(person.id, 'notifications', `announcement-${id}`);
const noticesOf = async (announcement) =>
    (
        await readEach(
            db,
            crowd.map((person) => noticeRef(person, announcement)),
        )
    ).filter(Boolean);
const toldOf = async (announcement) =>
    new Set((await noticesOf(announcement)).map((notice) => notice.employeeId));
const idsOf = (...groups) => new Set(groups.flat().map(({ id }) => id));

test('everyone but the author is told once, however often the call is repeated', async () => {
    const announcement = await publish([]);
    await noticeRef(crowd[0], announcement).update({ readAt: 1 });
    await settle('publishAnnouncement', announcement);

    const notices = await noticesOf(announcement);
    expect(notices).toHaveLength(crowd.length);
    expect(await readOne(db, noticeRef(hr, announcement))).toBeNull();
    expect(notices[0]).toMatchObject({
        title: 'Fire drill',
        targetRoute: 'Announcement',
        targetId: announcement.id,
        readAt: 1,
    });
});

test('an edit tells those added, takes it back from those dropped, and leaves the rest read', async () => {
    const announcement = await publish(['works']);
    expect(await toldOf(announcement)).toEqual(idsOf(works, paint));
    await noticeRef(paint[0], announcement).update({ readAt: 1 });

    await settle('changeAnnouncement', {
        ...announcement,
        title: 'Drill moved',
        audienceDepartmentIds: ['paint', 'sales'],
    });
    expect(await toldOf(announcement)).toEqual(idsOf(paint, sales));
    expect(await readOne(db, noticeRef(paint[0], announcement))).toMatchObject({
        title: 'Drill moved',
        readAt: 1,
    });
});

test('withdrawing removes it and its notifications, and can be repeated', async () => {
    const announcement = await publish(['sales']);
    await settle('withdrawAnnouncement', announcement);
    await settle('withdrawAnnouncement', announcement);
    expect(await noticesOf(announcement)).toEqual([]);
    await expect(hr.act('changeAnnouncement', announcement)).rejects.toMatchObject({ code: 'notFound' });
});

test('a fan-out that stopped after its first batch goes on from there', async () => {
    const announcement = await publish(['sales']);
    await noticeRef(sales[0], announcement).update({ readAt: 1 });
    await noticeRef(sales.at(-1), announcement).delete();
    await org.doc('fanOuts', announcement.id).set({ isFirst: true, afterShardId: '0', startedAt: 1 });
    await fanOutEnd(announcement);

    expect(await toldOf(announcement)).toEqual(idsOf(sales));
    expect(await readOne(db, noticeRef(sales[0], announcement))).toMatchObject({ readAt: 1 });
});

test('an audience follows a department that moves in, and out again', async () => {
    const ref = org.doc('announcements', (await publish(['works'])).id);
    const audienceOnce = async (hasCare) =>
        (await until(ref, ({ audience }) => audience.includes('care') === hasCare)).audience;
    await saveDepartment('care', 'paint');
    expect(await audienceOnce(true)).toEqual(['care', 'paint', 'works']);
    await saveDepartment('care', null);
    expect(await audienceOnce(false)).toEqual(['paint', 'works']);
});

test.each([
    [{ title: '  ' }, { field: 'title', code: 'required' }],
    [{ body: 'x'.repeat(8001) }, { field: 'body', code: 'tooLong' }],
    [
        { audienceDepartmentIds: ['everyone'] },
        { field: 'audienceDepartmentIds', code: 'updates.departmentGone' },
    ],
])('bad input %# is refused beside its field', async (fields, refusal) => {
    await expect(hr.act('publishAnnouncement', draft(fields))).rejects.toMatchObject(refusal);
});

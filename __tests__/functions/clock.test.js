import { Transaction } from 'firebase-admin/firestore';
import { db } from '../../functions/lib/admin';
import { readList, readOne } from '../../functions/lib/store';
import { SITE, createTeamWithSite } from './support/attendanceTeam';
import { team, worker } from './support/freshWorker';

afterEach(() => jest.restoreAllMocks());

test('the server stamps the event, finds its site and keeps the mark of a mocked position', async () => {
    await worker.clock('in', '2026-06-01 09:30', {
        at: team.at('2026-06-01 09:00').now,
        fix: { mocked: true },
    });
    expect(await worker.events()).toMatchObject([
        {
            employeeId: worker.id,
            type: 'in',
            at: Date.parse('2026-06-01T08:30Z'),
            utcOffset: 60,
            siteId: SITE.id,
            offsite: false,
            mocked: true,
            source: 'device',
        },
    ]);
});

test.each([
    ['out', {}, 'attendance.notIn'],
    ['toggle', {}, 'invalid'],
    ['in', { fix: { ageMs: 31_000 } }, 'attendance.staleFix'],
    ['in', { fix: { accuracyM: 101 } }, 'attendance.poorAccuracy'],
    ['in', { fix: { lat: 91 } }, 'tooLarge'],
    ['in', { fix: { lat: 52 }, note: '  ' }, 'attendance.noteRequired'],
])('%s with %j is refused as %s, and nothing is saved', async (type, fields, code) => {
    await expect(worker.clock(type, '2026-06-01 09:00', fields)).rejects.toMatchObject({ code });
    expect(await worker.events()).toEqual([]);
});

test('two simultaneous Clock In calls make one in and no out', async () => {
    const outcomes = await Promise.allSettled([1, 2].map(() => worker.clock('in', '2026-06-01 09:00')));
    expect(outcomes.map(({ reason }) => reason?.code).sort()).toEqual(['attendance.alreadyIn', undefined]);
    expect(await worker.events()).toMatchObject([{ type: 'in' }]);
});

test('a retry changes nothing, however late it comes', async () => {
    await worker.clock('in', '2026-06-01 09:00', { id: 'first' });
    const { clock } = await worker.clock('out', '2026-06-01 12:00');
    expect(await worker.clock('in', '2026-06-01 12:01', { id: 'first' })).toEqual({ clock });
    expect(await worker.events()).toHaveLength(2);
});

test("an event is one read and one commit, of the employee's own documents", async () => {
    const [get, getAll, commit, ...writes] = ['get', 'getAll', 'commit', 'create', 'set', 'update'].map(
        (name) => jest.spyOn(Transaction.prototype, name),
    );
    await worker.clock('in', '2026-06-01 09:00', { id: 'only' });
    expect([get, getAll, commit].map(({ mock }) => mock.calls.length)).toEqual([0, 1, 1]);
    const own = team.org.employee(worker.id).path;
    expect(writes.flatMap(({ mock }) => mock.calls.map(([ref]) => ref.path))).toEqual([
        `${own}/attendanceEvents/only`,
        `${own}/attendanceMonths/2026-06`,
        own,
    ]);
});

test("a day's hours are the sum of its pairs", async () => {
    await worker.work('2026-06-01 09:00', '2026-06-01 12:30');
    await worker.work('2026-06-01 13:15', '2026-06-01 17:00');
    await worker.work('2026-06-02 09:00', '2026-06-02 10:00');
    expect([await worker.hours('2026-06-01'), await worker.hours('2026-06-02')]).toEqual([7.25, 1]);
});

test.each([
    ['an ordinary night', '2026-03-01', '2026-03-02', 8],
    ['the night when clocks go forward', '2026-03-28', '2026-03-29', 7],
    ['the night when clocks go back', '2026-10-24', '2026-10-25', 9],
    ['the last night of a year', '2025-12-31', '2026-01-01', 8],
])(
    '22:00 to 06:00 on %s counts for the day it began, and is flagged only while open',
    async (_, day, next, hours) => {
        await worker.clock('in', `${day} 22:00`);
        expect([await worker.isListedAsMissing(day), await worker.isListedAsMissing(next)]).toEqual([
            false,
            true,
        ]);
        await worker.clock('out', `${next} 06:00`);
        expect([await worker.hours(day), await worker.hours(next)]).toEqual([hours, 0]);
        expect(await worker.isListedAsMissing(next)).toBe(false);
    },
);

test("the day is the organization's, and a change of time zone cannot turn it back", async () => {
    const auckland = await createTeamWithSite('Pacific/Auckland');
    const person = await auckland.addWorker();
    await person.work('2026-06-01 08:00', '2026-06-01 09:00');
    await auckland.org.ref.update({ timezone: 'America/Los_Angeles' });
    await person.work('2026-06-01 10:00', '2026-06-01 11:00');
    expect([await person.hours('2026-05-31'), await person.hours('2026-06-01')]).toEqual([0, 2]);
});

test('a clock-out is taken for 16 hours, and no longer', async () => {
    await worker.work('2026-06-01 09:00', '2026-06-02 01:00');
    expect(await worker.hours('2026-06-01')).toBe(16);
    await expect(worker.work('2026-06-02 09:00', '2026-06-03 01:01')).rejects.toMatchObject({
        code: 'attendance.leavingTimeNeeded',
    });
    expect(await worker.hours('2026-06-02')).toBe(0);
});

describe('sites', () => {
    const depot = { id: 'depot', name: 'Depot', lat: 52, lng: -0.1, radiusM: 50 };

    test.each([
        [{ radiusM: 49 }, 'radiusM'],
        [{ radiusM: 2001 }, 'radiusM'],
        [{ radiusM: 99.5 }, 'radiusM'],
        [{ name: 'office' }, 'name'],
    ])('%j is refused beside its field', async (change, field) => {
        await expect(team.hr.act('saveSite', { ...depot, ...change })).rejects.toMatchObject({ field });
    });

    test('each change is audited once, and a deleted site stays named in its events', async () => {
        for (const site of [depot, depot, { ...depot, radiusM: 2000 }]) {
            await team.hr.act('saveSite', site);
        }
        await worker.clock('in', '2026-06-01 09:00', { fix: { lat: depot.lat } });
        await team.hr.act('deleteSite', depot);
        await team.hr.act('deleteSite', depot);

        const entries = await readList(db, { collection: `${team.org.ref.path}/audit`, orderBy: [['at']] });
        expect(entries.filter(({ label }) => label === 'Depot')).toMatchObject([
            { kind: 'attendance.siteAdded' },
            { kind: 'attendance.siteChanged', before: { radiusM: 50 }, after: { radiusM: 2000 } },
            { kind: 'attendance.siteDeleted' },
        ]);
        expect(Object.keys((await readOne(db, team.org.catalog('sites'))).items)).toEqual([SITE.id]);
        expect(await worker.events()).toMatchObject([{ siteName: 'Depot' }]);
    });
});

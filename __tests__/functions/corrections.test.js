import { randomUUID } from 'node:crypto';
import { SITE, createTeamWithSite } from './support/attendanceTeam';
import { team, worker } from './support/freshWorker';

const MONDAY = '2026-06-01';
const TUESDAY = '2026-06-02';

const inputFor = async ({ day = MONDAY, ...fields } = {}) => ({
    id: randomUUID(),
    day,
    shiftId: (await worker.shifts(day))[0]?.id,
    inTime: '09:00',
    outTime: '17:00',
    reason: 'I forgot',
    ...fields,
});

const ask = async (fields) =>
    worker.act('requestCorrection', await inputFor(fields), team.at(`${TUESDAY} 09:00`));

const correctAsHr = async (fields) =>
    team.hr.act(
        'correctAttendance',
        await inputFor({ employeeId: worker.id, ...fields }),
        team.at(`${TUESDAY} 09:30`),
    );

const decide = ({ approvalId }, status = 'approved', comment = null) =>
    team.manager.act('decideApproval', { id: approvalId, status, comment }, team.at(`${TUESDAY} 09:30`));

describe('a forgotten clock-out', () => {
    beforeEach(() => worker.clock('in', `${MONDAY} 09:00`));

    test('earns nothing and stays flagged until it is approved, and lets the next day begin', async () => {
        const request = await ask({ id: 'forgot' });
        expect(await ask({ id: 'forgot' })).toEqual(request);
        await worker.clock('in', `${TUESDAY} 09:01`);
        expect((await worker.events()).map(({ type }) => type)).toEqual(['in', 'out', 'in']);
        expect([await worker.hours(MONDAY), await worker.isListedAsMissing(TUESDAY)]).toEqual([0, true]);

        await decide(request);
        expect([await worker.hours(MONDAY), await worker.isListedAsMissing(TUESDAY)]).toEqual([8, false]);
        expect(await worker.list('notifications')).toMatchObject([
            { targetRoute: 'AttendanceDay', targetId: MONDAY },
        ]);
        await worker.clock('out', `${TUESDAY} 10:01`);
        expect(await worker.hours(TUESDAY)).toBe(1);
    });

    test('stays flagged when rejected, and can be asked about again', async () => {
        await decide(await ask({ id: 'late', outTime: '23:00' }), 'rejected', 'We closed at six');
        expect(await worker.read('corrections', 'late')).toMatchObject({
            status: 'rejected',
            comment: 'We closed at six',
        });
        expect([await worker.hours(MONDAY), await worker.isListedAsMissing(TUESDAY)]).toEqual([0, true]);
        await decide(await ask({ outTime: '18:00' }));
        expect(await worker.hours(MONDAY)).toBe(9);
    });

    test('can be ended while a correction of its clock-in waits', async () => {
        const earlier = await ask({ inTime: '08:00', outTime: null });
        await decide(await ask());
        await decide(earlier);
        expect(await worker.hours(MONDAY)).toBe(9);
    });

    test('cannot be ended before the clock-in that stands', async () => {
        await expect(ask({ inTime: '07:00', outTime: '08:00' })).rejects.toMatchObject({
            code: 'attendance.outBeforeIn',
        });
    });

    test('is settled at once by HR, whose correction cancels the waiting request', async () => {
        const request = await ask({ id: 'overtaken' });
        await correctAsHr({ id: 'byHr', outTime: '16:00' });
        await correctAsHr({ id: 'byHr', outTime: '16:00' });
        await expect(decide(request)).rejects.toMatchObject({ name: 'Refusal' });
        expect(await worker.read('corrections', 'overtaken')).toMatchObject({ status: 'cancelled' });
        expect([await worker.hours(MONDAY), await worker.isListedAsMissing(TUESDAY)]).toEqual([7, false]);
    });
});

describe('a wrong time', () => {
    beforeEach(() => worker.work(`${MONDAY} 09:00`, `${MONDAY} 17:00`));

    test('is replaced on approval by an admin_edit event, and the original is kept', async () => {
        const request = await ask({ inTime: '08:30', reason: 'Queue at the gate' });
        expect(await worker.hours(MONDAY)).toBe(8);
        await decide(request);
        const events = await worker.events();
        expect(events).toMatchObject([
            {
                type: 'in',
                source: 'admin_edit',
                note: 'Queue at the gate',
                editorName: team.manager.fullName,
            },
            { type: 'in', source: 'device', replacedBy: events[0].id },
            { type: 'out', source: 'device', replacedBy: null },
        ]);
        expect(await worker.hours(MONDAY)).toBe(8.5);
    });

    test('has one waiting correction, which can be withdrawn until it is decided', async () => {
        const first = await ask({ id: 'first', inTime: '08:30' });
        await expect(ask({ inTime: '08:00' })).rejects.toMatchObject({ code: 'attendance.alreadyAsked' });
        await worker.act('withdrawCorrection', { id: 'first' });
        await expect(decide(first)).rejects.toMatchObject({ name: 'Refusal' });
        await decide(await ask({ id: 'second', inTime: '08:00' }));
        await expect(worker.act('withdrawCorrection', { id: 'second' })).rejects.toMatchObject({
            code: 'attendance.alreadyDecided',
        });
        expect(await worker.hours(MONDAY)).toBe(9);
    });

    test('cannot be corrected into something that breaks the order', async () => {
        const lastNightOfMay = { day: '2026-05-31', inTime: '22:00', outDay: MONDAY, outTime: '09:01' };
        for (const [fields, code, field] of [
            [{}, 'attendance.unchanged', null],
            [{ outTime: null }, 'required', 'outTime'],
            [{ outTime: '09:00' }, 'attendance.outBeforeIn', 'outTime'],
            [{ inTime: '18:00' }, 'attendance.outBeforeIn', 'inTime'],
            [{ outDay: TUESDAY, outTime: '09:01' }, 'attendance.future', 'outTime'],
            [{ outDay: '2026-06-03' }, 'attendance.outDay', 'outDay'],
            [{ shiftId: null, inTime: '16:00', outTime: '18:00' }, 'attendance.overlap', 'inTime'],
            [lastNightOfMay, 'attendance.overlap', 'outTime'],
            [{ shiftId: 'gone' }, 'notFound', null],
        ]) {
            await expect(ask(fields)).rejects.toMatchObject({ code, field });
        }
        expect(await worker.list('corrections')).toEqual([]);
    });

    test('is checked again on approval, against what has happened since', async () => {
        const request = await ask({ outTime: '20:00' });
        await correctAsHr({ shiftId: null, inTime: '19:00', outTime: '21:00' });
        await expect(decide(request)).rejects.toMatchObject({ code: 'attendance.overlap' });
        expect(await worker.hours(MONDAY)).toBe(10);
    });
});

describe('a shift clocked by mistake', () => {
    const removal = { removes: true, inTime: null, outTime: null };

    test('is removed on approval, and its events are kept as replaced', async () => {
        await worker.work(`${MONDAY} 07:00`, `${MONDAY} 08:00`);
        await worker.work(`${MONDAY} 09:00`, `${MONDAY} 17:00`);
        const request = await ask({ id: 'slip', ...removal });
        await expect(ask({ inTime: '06:00', outTime: '08:00' })).rejects.toMatchObject({
            code: 'attendance.alreadyAsked',
        });
        expect(await worker.hours(MONDAY)).toBe(9);
        await decide(request);
        expect(await worker.hours(MONDAY)).toBe(8);
        expect((await worker.events()).map(({ replacedBy }) => replacedBy)).toEqual([
            'slip',
            'slip',
            null,
            null,
        ]);
    });

    test('ends as soon as its removal is asked for, so that the next one can begin', async () => {
        await worker.clock('in', `${MONDAY} 09:00`);
        const request = await ask(removal);
        await worker.clock('in', `${TUESDAY} 09:01`);
        expect(await worker.isListedAsMissing(TUESDAY)).toBe(true);
        await decide(request);
        expect([await worker.shifts(MONDAY), await worker.isListedAsMissing(TUESDAY)]).toEqual([[], false]);
        await worker.clock('out', `${TUESDAY} 10:01`);
        expect(await worker.hours(TUESDAY)).toBe(1);
    });

    test('is removed at once by HR, open or not, along with the requests about it', async () => {
        await worker.clock('in', `${MONDAY} 09:00`);
        await ask({ id: 'earlier', inTime: '08:00', outTime: null });
        await expect(correctAsHr({ ...removal, shiftId: null })).rejects.toMatchObject({ code: 'notFound' });
        await correctAsHr(removal);
        expect(await worker.read('corrections', 'earlier')).toMatchObject({ status: 'cancelled' });
        expect([await worker.shifts(MONDAY), await worker.isListedAsMissing(TUESDAY)]).toEqual([[], false]);
        await worker.work(`${TUESDAY} 10:00`, `${TUESDAY} 11:00`);
        expect(await worker.hours(TUESDAY)).toBe(1);
    });
});

test('a shift can begin in the minute in which the last one ended', async () => {
    await worker.clock('in', `${MONDAY} 09:00`);
    const fix = { ...SITE, accuracyM: 10, ageMs: 0 };
    const now = team.at(`${MONDAY} 12:00`).now + 40_000;
    await worker.act('recordClockEvent', { id: 'slip', type: 'out', fix }, { now });
    await decide(await ask({ shiftId: null, inTime: '12:00' }));
    expect(await worker.hours(MONDAY)).toBe(8);
});

test('a missed shift is added once, in real elapsed time, and leaves the open shift open', async () => {
    await worker.clock('in', `${TUESDAY} 08:00`);
    const clocksGoForward = { day: '2026-03-28', inTime: '22:00', outDay: '2026-03-29', outTime: '06:00' };
    const request = await ask(clocksGoForward);
    await expect(ask(clocksGoForward)).rejects.toMatchObject({ code: 'attendance.overlap' });
    await decide(request);
    await worker.clock('out', `${TUESDAY} 12:00`);
    expect([await worker.hours('2026-03-28'), await worker.hours(TUESDAY)]).toEqual([7, 4]);
});

describe('a time on a night when the clocks change', () => {
    const back = { day: '2025-10-25', inTime: '22:00', outDay: '2025-10-26', outTime: '01:30' };
    const repeated = (field) => ({ code: 'attendance.repeatedTime', field });

    test.each([
        ['first', 3.5],
        ['second', 4.5],
    ])('that came twice is asked about, and the %s earns %d hours', async (outOccurrence, hours) => {
        await expect(ask(back)).rejects.toMatchObject(repeated('outOccurrence'));
        await decide(await ask({ ...back, outOccurrence }));
        expect(await worker.hours(back.day)).toBe(hours);
    });

    test('that came twice stays as it was recorded, until the other one is chosen', async () => {
        const early = { day: '2025-10-26', inTime: '01:45', outTime: '01:15' };
        await correctAsHr({ ...early, inOccurrence: 'first', outOccurrence: 'second' });
        expect(await worker.hours(early.day)).toBe(0.5);

        const longer = { ...early, outTime: '06:45' };
        await correctAsHr(longer);
        expect(await worker.hours(early.day)).toBe(6);
        await expect(correctAsHr(longer)).rejects.toMatchObject(repeated('inOccurrence'));
        await correctAsHr({ ...longer, inOccurrence: 'second' });
        expect(await worker.hours(early.day)).toBe(5);
    });

    test('that was skipped is refused', async () => {
        await expect(ask({ day: '2026-03-29', inTime: '01:30' })).rejects.toMatchObject({
            code: 'attendance.skippedTime',
            field: 'inTime',
        });
    });
});

test.each([
    ['a request', ask],
    ['a correction by HR', correctAsHr],
])('%s does not report success for what was changed after a lost reply', async (_, send) => {
    const sent = { id: 'lost', shiftId: null };
    await send(sent);
    for (const edit of [{ inTime: '08:00' }, { outTime: '18:00' }, { reason: 'No signal' }]) {
        await expect(send({ ...sent, ...edit })).rejects.toMatchObject({ code: 'attendance.alreadySent' });
    }
});

test('a shift is corrected on the clocks that recorded it, after the time zone has changed', async () => {
    const moved = await createTeamWithSite();
    const person = await moved.addWorker();
    await person.work(`${MONDAY} 09:00`, `${MONDAY} 17:00`);
    await moved.org.ref.update({ timezone: 'America/New_York' });

    const [{ id: shiftId }] = await person.shifts(MONDAY);
    await moved.hr.act(
        'correctAttendance',
        await inputFor({ employeeId: person.id, shiftId, outTime: '17:30' }),
    );
    expect(await person.hours(MONDAY)).toBe(8.5);
});

test('no shift is added after one that is still open, however long ago that began', async () => {
    await worker.clock('in', '2026-03-10 09:00');
    await expect(correctAsHr()).rejects.toMatchObject({
        code: 'attendance.overlapsOpen',
        params: { day: '2026-03-10' },
    });
});

test('a closed month neither gains nor loses hours', async () => {
    await worker.clock('in', '2026-01-31 22:00');
    const request = await ask({ day: '2026-01-31', inTime: '22:00', outDay: '2026-02-01', outTime: '06:00' });
    await team.org.ref.update({ closedMonths: ['2026-01'] });

    const closed = { code: 'monthClosed' };
    await expect(decide(request)).rejects.toMatchObject(closed);
    await expect(ask({ day: '2026-01-12' })).rejects.toMatchObject(closed);
    await expect(correctAsHr({ day: '2026-01-12' })).rejects.toMatchObject(closed);
    await expect(correctAsHr({ day: '2026-01-31', removes: true })).rejects.toMatchObject(closed);
    await worker.work(`${TUESDAY} 09:00`, `${TUESDAY} 10:00`);
    expect([await worker.hours('2026-01-31'), await worker.hours(TUESDAY)]).toEqual([0, 1]);
});

test('only HR corrects directly, and not their own attendance', async () => {
    await expect(correctAsHr({ employeeId: team.hr.id })).rejects.toMatchObject({
        code: 'attendance.ownRecord',
    });
    await expect(
        team.manager.act('correctAttendance', await inputFor({ employeeId: worker.id })),
    ).rejects.toMatchObject({
        code: 'notPermitted',
    });
});

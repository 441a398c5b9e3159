import fc from 'fast-check';
import { presenceOf, slotFor } from '../../functions/domain/attendance/clock';
import { coordinatesText, parseCoordinates } from '../../functions/domain/attendance/coordinates';
import { demandOrder } from '../../functions/domain/attendance/corrections';
import { placeForEvent } from '../../functions/domain/attendance/fix';
import { summarizeMonth } from '../../functions/domain/attendance/month';
import { flagsOf, withEvents } from '../../functions/domain/attendance/shifts';
import { metresBetween, nearestSite } from '../../functions/domain/attendance/sites';
import { HOUR, daysOfMonth } from '../../functions/domain/days';
import { Refusal } from '../../functions/domain/refusal';
import { kindOfDay } from '../../functions/domain/workdays';

const HERE = { lat: 51.5, lng: -0.1 };

const siteAway = (id, metres, radiusM) => ({
    id,
    name: id,
    lat: HERE.lat + (metres / 6_371_000) * (180 / Math.PI),
    lng: HERE.lng,
    radiusM,
});

const instant = (text) => Date.parse(`2027-${text}Z`);

const shift = (from, to) => ({ id: from, in: { at: instant(from) }, out: to ? { at: instant(to) } : null });

describe('the place of an event', () => {
    const place = (fix, sites, note = null) =>
        placeForEvent({ fix: { ...HERE, accuracyM: 10, ageMs: 0, ...fix }, note }, sites);

    test('distances follow the great circle, across the date line too', () => {
        expect(metresBetween({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 })).toBeCloseTo(
            343_556,
            -1,
        );
        expect(metresBetween({ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 })).toBeCloseTo(111.2, 1);
    });

    test('the limits on age, accuracy and radius are inclusive', () => {
        const sites = [siteAway('edge', 100, 100)];
        expect(place({ ageMs: 30_000, accuracyM: 100 }, sites)).toMatchObject({
            siteId: 'edge',
            offsite: false,
        });
        expect(() => place({ ageMs: 31_000 }, sites)).toThrow('attendance.staleFix');
        expect(() => place({ accuracyM: 101 }, sites)).toThrow('attendance.poorAccuracy');
    });

    test('outside every site it needs a note', () => {
        const sites = [siteAway('near', 100.1, 100)];
        expect(() => place({}, sites)).toThrow('attendance.noteRequired');
        expect(() => place({}, [])).toThrow('attendance.noteRequired');
        expect(place({}, sites, 'At a client')).toMatchObject({ siteId: null, offsite: true });
    });

    test('of the sites that contain the position, the nearest wins', () => {
        const sites = [
            siteAway('campus', 900, 2000),
            siteAway('first', 150, 100),
            siteAway('second', 400, 500),
        ];
        expect(nearestSite(sites, HERE)).toMatchObject({
            site: { id: 'second' },
            distanceM: 400,
            isInside: true,
        });
    });
});

describe('pasted coordinates', () => {
    test.each([
        '51.5, -2.25',
        '51.5,-2.25',
        '(51.5, −2.25)',
        '51.5 -2.25',
        '51,5; -2,25',
        '51,5, -2,25',
        '51.5° N, 2.25° W',
        `51°30'00.0"N 2°15'00.0"W`,
    ])('%s is read', (pasted) => {
        expect(coordinatesText(parseCoordinates(pasted))).toBe('51.5, -2.25');
    });

    test.each(['51.5', '51,5', '91, 0', '0, 181', 'Bristol', '1, 2, 3'])('%s is not a position', (pasted) => {
        expect(parseCoordinates(pasted)).toBeNull();
    });
});

describe('a night shift', () => {
    const open = { day: '2027-03-01', shifts: [shift('03-01T22:00')] };
    const at = (text) => ({ today: `2027-${text.slice(0, 5)}`, now: instant(text) });

    test('is flagged from midnight until its clock-out', () => {
        expect(flagsOf(open, at('03-01T23:59'))).toEqual([]);
        expect(flagsOf(open, at('03-02T00:00'))).toEqual(['missingOut']);
        expect(
            flagsOf({ ...open, shifts: [shift('03-01T22:00', '03-02T06:00')] }, at('03-02T06:00')),
        ).toEqual([]);
    });

    test('runs for 16 hours, and then shows none', () => {
        expect(presenceOf(open, at('03-02T14:00'))).toMatchObject({ status: 'in', worked: 16 * HOUR });
        expect(presenceOf(open, at('03-02T14:01'))).toMatchObject({ status: 'missingOut', worked: 0 });
    });
});

describe('the attendance rate', () => {
    const march = (date) => `2027-03-${String(date).padStart(2, '0')}`;

    const rateOn = (today, { attended = [], holidays = [], leave = {}, start = 1, added = 1 }) => {
        const schedule = {
            workWeek: [1, 2, 3, 4, 5],
            holidays: Object.fromEntries(holidays.map((date) => [march(date), 'Holiday'])),
        };
        const describeDay = (day, index) => [
            day,
            { kind: kindOfDay(schedule, day), leave: leave[index + 1] ?? 0 },
        ];
        const attend = (day) => [day, { shifts: [shift(`${day.slice(5)}T09:00`, `${day.slice(5)}T17:00`)] }];
        return summarizeMonth({
            month: '2027-03',
            attendanceMonth: { days: Object.fromEntries(attended.map(march).map(attend)) },
            calendar: Object.fromEntries(daysOfMonth('2027-03').map(describeDay)),
            employee: { startDate: march(start), createdAt: Date.parse(march(added)) },
            today: march(today),
            now: Date.parse(`${march(today)}T18:00Z`),
        }).rate;
    };

    test('is days attended over working days so far', () => {
        expect(rateOn(7, { attended: [1, 2, 4, 5] })).toBe(0.8);
    });

    test('leaves out holidays, whole days of leave and days before the start', () => {
        expect(rateOn(7, { attended: [5], start: 2, holidays: [2], leave: { 3: 1, 4: 0.5 } })).toBe(0.5);
    });

    test('leaves out the days before someone was added, unless they were filled in', () => {
        expect(rateOn(7, { attended: [5], added: 4 })).toBe(0.5);
        expect(rateOn(7, { attended: [1, 2, 5], added: 4 })).toBe(0.75);
    });

    test('is not raised by work on a rest day', () => {
        expect(rateOn(7, { attended: [1, 2, 3, 4, 6] })).toBe(0.8);
    });

    test('has no value before the first working day, which counts once attended or over', () => {
        expect(rateOn(7, { start: 6 })).toBeNull();
        expect(rateOn(1, {})).toBeNull();
        expect(rateOn(1, { attended: [1] })).toBe(1);
        expect(rateOn(2, {})).toBe(0);
    });
});

test('a day holds 24 shifts, and no more', () => {
    const today = '2027-03-01';
    const clockInAfter = (count) => () => {
        const clock = { day: today, shifts: Array(count).fill({ in: {}, out: {} }) };
        slotFor('in', { clock, organization: { closedMonths: [] }, today });
    };
    expect(clockInAfter(23)).not.toThrow();
    expect(clockInAfter(24)).toThrow('attendance.tooManyShifts');
});

test('no series of accepted corrections breaks the in/out order', () => {
    const moment = fc.option(fc.record({ at: fc.nat(40), utcOffset: fc.constant(0) }));
    const edits = fc.array(fc.record({ target: fc.nat(5), in: moment, out: moment }), {
        maxLength: 40,
        size: 'max',
    });
    const apply = (shifts, { target, ...changes }, index) => {
        const edited = shifts[target];
        if (!edited && !(changes.in && changes.out)) {
            return shifts;
        }
        try {
            demandOrder({
                changes,
                shift: edited,
                others: shifts.filter((each) => each !== edited),
                now: 35,
            });
        } catch (error) {
            expect(error).toBeInstanceOf(Refusal);
            return shifts;
        }
        const events = Object.entries(changes).filter(([, change]) => change);
        return withEvents(
            shifts,
            events.map(([type, change]) => ({ type, ...change, shiftId: edited?.id ?? `added${index}` })),
        );
    };
    fc.assert(
        fc.property(edits, (series) => {
            const shifts = series.reduce(apply, [{ id: 'open', in: { at: 30, utcOffset: 0 }, out: null }]);
            const times = shifts.flatMap((each) => [each.in.at, each.out?.at ?? 35]);
            expect(times).toEqual([...times].sort((a, b) => a - b));
            expect(times.at(-1)).toBeLessThanOrEqual(35);
        }),
        { seed: 20270301, numRuns: 200 },
    );
});

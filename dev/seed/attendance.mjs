// The sites, and everyone's attendance since the start of last month.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { placeForEvent } from '../../functions/domain/attendance/fix.js';
import { wallClockOf } from '../../functions/domain/attendance/shifts.js';
import {
    DAY,
    HOUR,
    MINUTE,
    addDays,
    addMonths,
    eachDay,
    firstDayOf,
    monthOf,
    yearOf,
} from '../../functions/domain/days.js';
import { approvedPortionOn } from '../../functions/domain/leave/days.js';
import { isWorkingDay, scheduleOf } from '../../functions/domain/workdays.js';
import { recordEvents } from '../../functions/handlers/attendance/record.js';
import { db } from '../../functions/lib/admin.js';
import { readNamed } from '../../functions/lib/store.js';
import { instantIn, utcOffsetAt } from '../../functions/lib/zone.js';

const sites = JSON.parse(readFileSync('dev/seed/sites.json'));

const WORKSHOP_DEPARTMENTS = ['operations', 'assembly', 'warehouse'];
const VISIT = { lat: 51.38107, lng: -2.35902, note: 'Visiting the dealer in Bath' };

// Minutes that look irregular, yet are the same on every run.
const scatter = (number, range) => ((number * number * 31 + number * 17) % 1009) % range;

const readDaysAtWork = async ({ org, today }, person) => {
    const days = eachDay(firstDayOf(addMonths(monthOf(today), -1)), today);
    const { organization, holidays, ...leaveYears } = await readNamed(db, {
        organization: org.ref,
        holidays: org.catalog('holidays'),
        ...Object.fromEntries(
            days.map(yearOf).map((year) => [year, org.employee(person.id, 'leaveYears', year)]),
        ),
    });
    const schedule = scheduleOf({ organization, employee: person, holidays });
    return days
        .map((day) => ({ day, portion: 1 - approvedPortionOn(leaveYears[yearOf(day)], day) }))
        .filter(({ day, portion }) => portion > 0 && isWorkingDay(schedule, day));
};

const planShift = ({ timezone }, { day, portion, spot, number }) => {
    const shiftId = randomUUID();
    const arrival = instantIn(timezone, day, '08:10') + scatter(number, 65) * MINUTE;
    const departure = arrival + portion * 7.5 * HOUR + scatter(number + 5, 80) * MINUTE;
    const fix = {
        lat: spot.lat + scatter(number, 40) / 100_000,
        lng: spot.lng,
        accuracyM: 6 + scatter(number, 20),
        ageMs: 0,
    };
    const place = placeForEvent({ fix, note: spot.note ?? null }, sites);
    const events = Object.entries({ in: arrival, out: departure })
        .filter(([, at]) => at < Date.now())
        .map(([type, at]) => ({
            id: randomUUID(),
            shiftId,
            type,
            at,
            utcOffset: utcOffsetAt(timezone, at),
            ...place,
        }));
    return { day, events };
};

// Thousands of transactions would take minutes, so the action's own writer fills one batch for each person.
const storeShifts = (org, person, shifts) => {
    const tx = db.batch();
    let { clock } = person;
    for (const shift of shifts.filter(({ events }) => events.length > 0)) {
        clock = recordEvents({ tx, org }, { employee: { id: person.id, clock }, shifts: [], ...shift });
    }
    return tx.commit();
};

const askForCorrection = (person, { day, events: [arrival, departure] }, fields) =>
    person.act(
        'requestCorrection',
        {
            id: randomUUID(),
            day,
            shiftId: arrival.shiftId,
            inTime: wallClockOf(arrival).time,
            outTime: wallClockOf(departure).time,
            ...fields,
        },
        { now: arrival.at + DAY - HOUR },
    );

const leftOpen = (shift) => ({ ...shift, events: shift.events.slice(0, 1) });

/** Each story gets a `recent` shift, two days old or more, with those `before` and `after` it. */
const STORIES = {
    'Callum Reid': ({ org }, person, { before, recent }) =>
        storeShifts(org, person, [...before, leftOpen(recent)]),

    'Yuki Tanabe': async ({ org }, person, { before, recent, after }) => {
        await storeShifts(org, person, [...before, leftOpen(recent)]);
        const { clock } = await askForCorrection(person, recent, {
            reason: 'My phone had run out of battery',
        });
        await storeShifts(org, { ...person, clock }, after);
    },

    'Amara Okafor': async ({ org, manager }, person, { before, recent, after }) => {
        await storeShifts(org, person, [...before, recent, ...after]);
        const fields = { inTime: '07:45', reason: 'Went straight to the test rig and clocked in late' };
        const { approvalId: id } = await askForCorrection(person, recent, fields);
        await manager.act('decideApproval', { id, status: 'approved' }, { now: recent.events[0].at + DAY });
    },
};

const seedPerson = async (demo, person, index) => {
    const { org, today, employee, manager, hr } = demo;
    // The test logins have yet to clock in, so that whoever tries the app can.
    const isLogin = [employee, manager, hr].includes(person);
    const days = (await readDaysAtWork(demo, person)).filter(({ day }) => !isLogin || day < today);
    const site = sites[WORKSHOP_DEPARTMENTS.includes(person.departmentId) ? 1 : 0];
    const travels = person === employee || person.departmentId === 'sales';
    const shifts = days.map((day, position) => {
        const spot = travels && (days.length - position) % 9 === 1 ? VISIT : site;
        return planShift(demo, { ...day, spot, number: index * 67 + position });
    });

    const tell = STORIES[person.fullName];
    const recent = shifts.findLastIndex(({ day }) => day < addDays(today, -1));
    await (tell
        ? tell(demo, person, {
              before: shifts.slice(0, recent),
              recent: shifts[recent],
              after: shifts.slice(recent + 1),
          })
        : storeShifts(org, person, shifts));
};

export const seedAttendance = async (demo) => {
    for (const site of sites) {
        await demo.hr.act('saveSite', site, { now: Date.now() - 399 * DAY });
    }
    for (const [index, person] of demo.people.entries()) {
        await seedPerson(demo, person, index);
    }
};

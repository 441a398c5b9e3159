// Everyone clocks in over HTTP, and every request is sent twice.
import '../stack/attach.mjs';
import { isDeepStrictEqual } from 'node:util';
import { stampOf } from '../../functions/domain/attendance/shifts.js';
import { db } from '../../functions/lib/admin.js';
import { chunksOf } from '../../functions/lib/chunks.js';
import { readList, readOne } from '../../functions/lib/store.js';
import { performCall, prepareCall, sendCall } from '../actions/index.mjs';
import { createTeam } from '../company/index.mjs';
import { inTurn, replyTo, shuffled, tally, times, unlessEqual } from './tools.mjs';

const PEOPLE_AT_ONCE = 50;

const readAttendance = async (org, { id }) => {
    const list = (name) => readList(db, { collection: `${org.employee(id).path}/${name}` });
    const [events, months, { clock }] = await Promise.all([
        list('attendanceEvents'),
        list('attendanceMonths'),
        readOne(db, org.employee(id)),
    ]);
    return { events, months, clock };
};

const summariesAgree = ({ events: [event], months, clock }) => {
    const shifts = [{ id: event.id, in: stampOf(event), out: null }];
    return isDeepStrictEqual(
        [months.map(({ days }) => days), clock?.shifts, clock?.version],
        [[{ [event.day]: { shifts } }], shifts, 1],
    );
};

const faultsOf = ({ caller }, attendance) =>
    attendance.events.length === 1
        ? unlessEqual(`${caller.fullName}'s summaries agree`, summariesAgree(attendance), true)
        : [`${caller.fullName} has ${attendance.events.length} events`];

export const provoke = async ({ people, seed }) => {
    const team = await createTeam();
    await performCall(await prepareCall('saveSite', team));
    const calls = await times(people, () => prepareCall('recordClockEvent', team));
    await inTurn(calls, ({ caller }) => caller.idToken());

    // Shuffled, some copies meet in the database and others arrive after the first has finished.
    const waves = await inTurn(chunksOf(calls, PEOPLE_AT_ONCE), (wave, index) =>
        Promise.all(shuffled([...wave, ...wave], seed + index).map((call) => replyTo(sendCall(call)))),
    );

    const replies = tally(waves.flat().map(({ status }) => status));
    const stored = await inTurn(calls, ({ caller }) => readAttendance(team.org, caller));
    return {
        figures: { people, replies, events: stored.flatMap(({ events }) => events).length },
        faults: [
            ...unlessEqual('Replies', replies, { 200: 2 * people }),
            ...calls.flatMap((call, index) => faultsOf(call, stored[index])),
        ],
    };
};

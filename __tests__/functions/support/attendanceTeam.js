// A team with one site, and shorthand for clocking and for reading what was stored.
import { randomUUID } from 'node:crypto';
import { createTeam } from '../../../dev/company/index.mjs';
import { shiftsOn, workedOn } from '../../../functions/domain/attendance/month';
import { HOUR, monthOf } from '../../../functions/domain/days';
import { peopleMissingClockOuts } from '../../../functions/domain/sources/attendance';
import { db } from '../../../functions/lib/admin';
import { readList, readOne } from '../../../functions/lib/store';
import { instantIn } from '../../../functions/lib/zone';

export const SITE = { id: 'office', name: 'Office', lat: 51.5, lng: -0.1, radiusM: 100 };

const clockInput = (type, { fix, ...fields } = {}) => ({
    id: randomUUID(),
    type,
    fix: { lat: SITE.lat, lng: SITE.lng, accuracyM: 10, ageMs: 5000, ...fix },
    ...fields,
});

export const createTeamWithSite = async (timezone = 'Europe/London') => {
    const team = await createTeam({ timezone });
    await team.hr.act('saveSite', SITE);

    /** Takes `YYYY-MM-DD HH:MM` on the organization's clocks. */
    const at = (moment) => ({ now: instantIn(timezone, ...moment.split(' ')) });

    const addWorker = async () => {
        const person = await team.addPerson({ managerId: team.manager.id });
        const read = (...path) => readOne(db, team.org.employee(person.id, ...path));
        const list = (name, orderBy) =>
            readList(db, { collection: `${team.org.employee(person.id).path}/${name}`, orderBy });
        const clock = (type, moment, fields) =>
            person.act('recordClockEvent', clockInput(type, fields), at(moment));
        return {
            ...person,
            read,
            list,
            clock,
            work: async (from, to) => {
                await clock('in', from);
                await clock('out', to);
            },
            events: () => list('attendanceEvents', [['at']]),
            shifts: async (day) => shiftsOn(await read('attendanceMonths', monthOf(day)), day),
            hours: async (day) => workedOn(await read('attendanceMonths', monthOf(day)), day) / HOUR,
            isListedAsMissing: async (today) =>
                (await readList(db, peopleMissingClockOuts({ orgId: team.org.id, today }))).some(
                    ({ id }) => id === person.id,
                ),
        };
    };
    return { ...team, at, addWorker };
};

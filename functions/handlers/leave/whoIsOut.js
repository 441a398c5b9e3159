// Who is away. It says when, and never the type or the reason; only those who oversee a person see their
// pending leave. At most a page of each group is read, however large the organization.
import * as v from 'valibot';
import { HOUR, firstDayOf, lastDayOf, yearOf } from '../../domain/days.js';
import { day, id, month, optional } from '../../domain/input.js';
import { absencesIn } from '../../domain/leave/absences.js';
import { yearsOf } from '../../domain/leave/books.js';
import { approvedPortionOn } from '../../domain/leave/days.js';
import { HR_ADMIN, STAFF } from '../../domain/roles.js';
import { leaveChargedOn, leaveTeam } from '../../domain/sources/leave.js';
import { db } from '../../lib/admin.js';
import { readEach, readList } from '../../lib/store.js';
import { leaveYearRef } from './books.js';

/** `cutAt` is the limit, if the group reached it. */
const readGroup = async (org, filter) => {
    const source = leaveTeam({ orgId: org.id, ...filter });
    const people = await readList(db, source);
    return { people, cutAt: people.length === source.limit ? source.limit : null };
};

/** A person's team: their manager, those who share that manager, and their own reports. */
export const readTeam = async (org, person) => {
    const [managers, peers, reports] = await Promise.all([
        readEach(db, person.managerId ? [org.employee(person.managerId)] : []),
        readGroup(org, { managerId: person.managerId }),
        readGroup(org, { managerId: person.id }),
    ]);
    const others = [...managers, ...peers.people, ...reports.people].filter(
        (other) => other?.status === 'active' && other.id !== person.id,
    );
    return { people: [person, ...others], cutAt: reports.cutAt ?? peers.cutAt };
};

/** Those of `people` who are away in the range, each with their `absences` in order of date. */
export const readAbsences = async ({ org, me, caller }, people, range) => {
    const showsPending = (person) =>
        caller.role === HR_ADMIN || [person.id, person.managerId].includes(me.id);
    const years = yearsOf(range);
    const records = await readEach(
        db,
        people.flatMap((person) => years.map((year) => leaveYearRef(org, person.id, year))),
    );
    return people
        .map((person) => {
            const leaveYears = Object.fromEntries(years.map((year) => [year, records.shift()]));
            const absences = absencesIn(leaveYears, range, showsPending(person));
            return { id: person.id, fullName: person.fullName, photoUrl: person.photoUrl, absences };
        })
        .filter(({ absences }) => absences.length > 0)
        .sort((a, b) => a.absences[0].dates[0].localeCompare(b.absences[0].dates[0]));
};

export const listWhoIsOut = {
    access: STAFF,
    input: v.object({ month, departmentId: optional(id) }),
    limit: { count: 600, per: HOUR },
    transaction: false,
    run: async (context) => {
        const { org, me, input } = context;
        const { people, cutAt } = await (input.departmentId ? readGroup(org, input) : readTeam(org, me));
        const range = { startDate: firstDayOf(input.month), endDate: lastDayOf(input.month) };
        return { away: await readAbsences(context, people, range), cutAt };
    },
};

// HR oversees everyone, so only those with leave on the day are looked at.
const readOverseenIds = async ({ org, me, caller, input }) => {
    if (caller.role !== HR_ADMIN) {
        return (await readGroup(org, { managerId: me.id })).people.map((person) => person.id);
    }
    const source = leaveChargedOn({ orgId: org.id, dates: [input.day] });
    return (await readList(db, { ...source, select: ['employeeId'] })).map(({ employeeId }) => employeeId);
};

/** Maps those of the caller's reports, or for HR of everyone, who have approved leave that day to its portion. */
export const listTeamOnLeave = {
    access: STAFF,
    input: v.object({ day }),
    limit: { count: 600, per: HOUR },
    transaction: false,
    run: async (context) => {
        const { org, input } = context;
        const refs = (await readOverseenIds(context)).map((each) =>
            leaveYearRef(org, each, yearOf(input.day)),
        );
        const portions = (await readEach(db, refs)).map((leaveYear) => [
            leaveYear?.employeeId,
            approvedPortionOn(leaveYear, input.day),
        ]);
        return Object.fromEntries(portions.filter(([, portion]) => portion > 0));
    },
};

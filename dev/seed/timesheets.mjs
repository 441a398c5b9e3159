// Three weeks of timesheets in the demo manager's team: two decided, and the last one waiting.
import { workedOn } from '../../functions/domain/attendance/month.js';
import { HOUR, MINUTE, monthOf } from '../../functions/domain/days.js';
import { addWeeks, daysOfWeek, weekStartOf } from '../../functions/domain/timesheets/week.js';
import { db } from '../../functions/lib/admin.js';
import { readEach } from '../../functions/lib/store.js';
import { instantIn } from '../../functions/lib/zone.js';

const WORK = [
    { project: 'Gravel frame', task: 'Prototyping' },
    { project: 'City e-bike', task: 'Testing' },
    { project: 'Spring range', task: null },
    { project: 'Warranty repairs', task: null },
];

/** The hours clocked on each day, to the nearest half, shared between two projects. */
const gridFor = async (org, person, { weekStart, offset }) => {
    const days = daysOfWeek(weekStart);
    const months = await readEach(
        db,
        days.map((day) => org.employee(person.id, 'attendanceMonths', monthOf(day))),
    );
    const clocked = days.map((day, column) => Math.round((2 * workedOn(months[column], day)) / HOUR) / 2);
    const main = clocked.map((hours, column) => Math.min(hours, 4 + ((column + offset) % 3)));
    const rows = [main, clocked.map((hours, column) => hours - main[column])].map((hours, index) => ({
        id: `row-${index}`,
        ...WORK[(offset + index) % WORK.length],
        hours: hours.map((each) => String(each || '')),
    }));
    return clocked.some(Boolean) ? { weekStart, rows } : null;
};

export const seedTimesheets = async ({ org, people, employee, manager, today, timezone }) => {
    const thisWeek = weekStartOf(today);
    const team = people.filter(({ managerId }) => managerId === manager.id).slice(0, 4);
    for (const [offset, person] of team.entries()) {
        for (const weeksAgo of [3, 2, 1]) {
            const weekStart = addWeeks(thisWeek, -weeksAgo);
            const grid = await gridFor(org, person, { weekStart, offset });
            if (!grid) {
                continue;
            }
            const now = instantIn(timezone, daysOfWeek(weekStart)[4], '18:00') + offset * 7 * MINUTE;
            const { approvalId: id } = await person.act('submitTimesheet', grid, { now });
            if (weeksAgo > 1) {
                const nextMonday = instantIn(timezone, addWeeks(weekStart, 1), '09:40') + offset * MINUTE;
                await manager.act('decideApproval', { id, status: 'approved' }, { now: nextMonday });
            }
        }
    }
    const offset = Math.max(0, team.indexOf(employee));
    const draft = await gridFor(org, employee, { weekStart: thisWeek, offset });
    if (draft) {
        await employee.act('saveTimesheet', draft);
    }
};

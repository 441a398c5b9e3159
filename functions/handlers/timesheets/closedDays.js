// A week may straddle a closed month. The closed days keep their hours; the others can still be filled in,
// and the week submitted and decided, or their hours would never be approved.
import { isDeepStrictEqual } from 'node:util';
import { demandOpenMonths } from '../../domain/closedMonths.js';
import { closedDaysOf } from '../../domain/timesheets/week.js';

export const demandAnOpenDay = (organization, weekStart) => {
    if (closedDaysOf(organization, weekStart).length === 7) {
        demandOpenMonths(organization, { from: weekStart });
    }
};

const entriesOn = (week, day) => new Set(week?.entries.filter(({ date }) => date === day));

export const demandClosedDaysKept = (organization, before, after) => {
    for (const day of closedDaysOf(organization, after.weekStart)) {
        if (!isDeepStrictEqual(entriesOn(before, day), entriesOn(after, day))) {
            demandOpenMonths(organization, { from: day });
        }
    }
};

// Leave types. A change of terms applies from the year in which it is made, and earlier years keep theirs.
import * as v from 'valibot';
import { itemOf, itemsOf } from '../catalog.js';
import { flag, id, optional, text } from '../input.js';
import { dayAmount } from './amounts.js';

export const MOST_LEAVE_TYPES = 40;

export const leaveTypeInput = v.pipe(
    v.object({
        id,
        name: text(60),
        annualDays: optional(dayAmount),
        carryOverCap: optional(dayAmount),
        uncapped: flag,
        requiresReason: flag,
        retired: flag,
    }),
    v.forward(
        v.check((type) => type.uncapped || type.annualDays !== null, 'required'),
        ['annualDays'],
    ),
    v.transform((type) =>
        type.uncapped
            ? { ...type, annualDays: 0, carryOverCap: 0 }
            : { ...type, carryOverCap: type.carryOverCap ?? 0 },
    ),
);

/** In the order in which HR added them, which puts the everyday one first. */
export const typesOf = (leaveTypes) => itemsOf(leaveTypes).sort((a, b) => a.order - b.order);

const TERMS = ['annualDays', 'carryOverCap', 'uncapped'];

/** The `annualDays`, `carryOverCap` and `uncapped` that held in that year. */
export const termsOf = (type, year) => type.pastTerms.find(({ lastYear }) => year <= lastYear) ?? type;

/** The type to store when `fields` are saved in `year`. */
export const revisedType = (leaveTypes, fields, year) => {
    const before = itemOf(leaveTypes, fields.id);
    if (!before) {
        return { ...fields, order: typesOf(leaveTypes).length, firstYear: year, pastTerms: [] };
    }
    const endsPastTerms =
        year > before.firstYear &&
        termsOf(before, year - 1) === before &&
        TERMS.some((term) => before[term] !== fields[term]);
    const ended = { ...Object.fromEntries(TERMS.map((term) => [term, before[term]])), lastYear: year - 1 };
    return { ...before, ...fields, pastTerms: [...before.pastTerms, ...(endsPastTerms ? [ended] : [])] };
};

// The numbers that leave is entered in.
import * as v from 'valibot';

const MOST_DAYS = 366;

/** Days to add or take away, as a number or as typed: `-2.5` or `2,5`. */
export const signedDayAmount = v.pipe(
    v.union([v.number(), v.string()]),
    v.transform((amount) => String(amount).trim()),
    v.nonEmpty(),
    v.regex(/^[+-]?(\d{1,6}([.,]\d{0,2})?|[.,]\d{1,2})$/, 'leave.dayAmount'),
    v.transform((typed) => Number(typed.replace(',', '.'))),
    v.minValue(-MOST_DAYS),
    v.maxValue(MOST_DAYS),
);

export const dayAmount = v.pipe(signedDayAmount, v.minValue(0));

export const year = v.pipe(v.number(), v.integer(), v.minValue(2000), v.maxValue(2099));

// HR's corrections to a balance.
import * as v from 'valibot';
import { id, text } from '../input.js';
import { refuse } from '../refusal.js';
import { signedDayAmount, year } from './amounts.js';
import { firstOverdraft, openYears } from './balance.js';
import { withAdjustment } from './ledger.js';
import { termsOf } from './types.js';

// They are kept in the ledger, which must stay small.
const MOST_ADJUSTMENTS = 500;

export const adjustmentInput = v.object({
    id,
    employeeId: id,
    leaveTypeId: id,
    year,
    days: v.pipe(signedDayAmount, v.notValue(0, 'leave.zeroDays')),
    reason: text(200),
});

/** An admin adjusts their own balance only while there is no other admin to ask. */
export const mayAdjust = (adminId, employeeId, { admins = {} }) =>
    employeeId !== adminId || Object.keys(admins).every((each) => each === adminId);

/** Gives the ledger with the adjustment in it, or refuses. */
export const adjustedLedger = ({ ledger, ...account }, adjustment) => {
    if (!openYears(account.today).includes(adjustment.year)) {
        refuse('leave.yearNotOpen', 'year');
    }
    if (termsOf(account.type, adjustment.year).uncapped) {
        refuse('leave.nothingToAdjust', 'leaveTypeId');
    }
    const adjusted = withAdjustment(ledger, adjustment);
    if (adjusted.adjustments.length > MOST_ADJUSTMENTS) {
        refuse('tooMany', null, { limit: MOST_ADJUSTMENTS });
    }
    const short = firstOverdraft(account, ledger, adjusted);
    return short ? refuse('leave.belowBooked', 'days', { year: short.year }) : adjusted;
};

// What the form says about a request before it is sent.
import { Refusal } from '../refusal.js';
import { scheduleOf } from '../workdays.js';
import { balanceOf } from './balance.js';
import { rebook, yearsOf } from './books.js';
import { countLeave, skippedDays } from './count.js';
import { bookingsOn } from './days.js';
import { demandBookable } from './request.js';

const balancesAfter = (situation, request) => {
    const { books, employee, type } = situation;
    // A draft whose reply is late or lost is in the books already, and must not clash with itself.
    const isStored = Object.values(books.leaveYears).some((leaveYear) =>
        bookingsOn(leaveYear, request.startDate).some(({ requestId }) => requestId === request.id),
    );
    if (!isStored) {
        demandBookable(situation, request);
    }
    const { ledger } = isStored ? books : rebook(books, null, request);
    return yearsOf(request).map((year) => balanceOf({ ledger, employee, type, year }));
};

/** Gives as much of `{ days, skipped, balances }` as can be worked out, and the `problem` that stopped it. */
export const previewLeave = (situation, draft) => {
    const preview = {};
    if (!draft.startDate || !draft.endDate || !situation.type) {
        return preview;
    }
    try {
        const schedule = scheduleOf(situation);
        const request = { ...draft, ...countLeave(schedule, draft), status: 'pending' };
        preview.days = request.days;
        preview.skipped = skippedDays(schedule, request);
        preview.balances = balancesAfter(situation, request);
    } catch (error) {
        if (!(error instanceof Refusal)) {
            throw error;
        }
        preview.problem = error;
    }
    return preview;
};

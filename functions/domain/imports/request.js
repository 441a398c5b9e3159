// What HR sends to import a file, and the limits on it.
import * as v from 'valibot';
import { checkInput, id, list, month, optional, text } from '../input.js';
import { dayAmount } from '../leave/amounts.js';
import { MOST_LEAVE_TYPES } from '../leave/types.js';
import { currency } from '../payslips/money.js';
import { reason } from '../payslips/payslip.js';

export const MOST_BYTES = 5 * 1024 * 1024;
export const MOST_ROWS = 20_000;
export const MOST_COLUMNS = 100;

export const IMPORT_KINDS = ['employees', 'payslips'];

/** The ways in which a whole file may write its dates and its numbers. */
const CONVENTIONS = { dateOrder: ['dayFirst', 'monthFirst', 'yearFirst'], decimalMark: ['point', 'comma'] };

/** What a file may leave unsaid, so that HR is asked. */
const answers = v.object({
    dateOrder: optional(v.picklist(CONVENTIONS.dateOrder)),
    decimalMark: optional(v.picklist(CONVENTIONS.decimalMark)),
    period: optional(month),
    currency: optional(currency),
    reason: optional(reason),
    allowances: optional(list(v.object({ name: text(60), days: optional(dayAmount) }), MOST_LEAVE_TYPES)),
});

export const allowanceFor = (name, allowances) =>
    allowances?.find((each) => each.name === name)?.days ?? null;

/** The names of the `questions` that have no usable answer yet. */
export const unanswered = (questions, given) =>
    Object.keys(questions).filter((question) => {
        const { value, problems } = checkInput(answers.entries[question], given[question]);
        const lacks = (name) => allowanceFor(name, value) === null;
        const { isOptional, leaveTypes } = questions[question];
        return problems.length > 0 || !(value || isOptional) || leaveTypes?.some(lacks);
    });

const kind = v.picklist(IMPORT_KINDS);

const base64 = v.pipe(v.string(), v.maxLength(Math.ceil(MOST_BYTES / 3) * 4, 'imports.tooLarge'));

/** `roles` says what each column holds. Without it, the server proposes a matching. */
export const previewInput = v.object({
    kind,
    file: v.object({ name: text(255), data: base64 }),
    roles: optional(list(optional(text(140)), MOST_COLUMNS)),
    answers: v.nullish(answers, {}),
});

export const startInput = v.object({ id, ...previewInput.entries });

export const continueInput = v.object({ id, kind });

// The parts that input schemas are made of, and the one check that forms and the server both run.
import * as v from 'valibot';
import { isDay } from './days.js';
import { Refusal } from './refusal.js';

// Ids become path segments and map keys, so they hold no slash or dot and name nothing on Object.prototype.
export const id = v.pipe(
    v.string(),
    v.nonEmpty(),
    v.regex(/^[A-Za-z0-9][\w-]{0,127}$/),
    v.check((value) => !(value in Object.prototype)),
);

// Half of a surrogate pair cannot be stored as UTF-8.
const isWellFormed = (value) => !/[\ud800-\udfff]/u.test(value);

const anyText = (max) => v.pipe(v.string(), v.trim(), v.maxLength(max), v.check(isWellFormed));

export const text = (max) => v.pipe(anyText(max), v.nonEmpty());

/** Missing, null and blank all become null: a form's empty box, and a callable's lost `undefined`. */
export const optional = (schema) =>
    v.pipe(
        v.optional(v.unknown(), null),
        v.transform((value) => (typeof value === 'string' && !value.trim() ? null : value)),
        v.nullable(schema),
    );

export const flag = v.nullish(v.boolean(), false);

export const safeInteger = v.pipe(v.number(), v.safeInteger());

export const email = v.pipe(text(254), v.toLowerCase(), v.rfcEmail('email'), v.regex(/@.+\..+$/, 'email'));

export const day = v.pipe(v.string(), v.nonEmpty(), v.check(isDay, 'day'));

export const month = v.pipe(
    v.string(),
    v.nonEmpty(),
    v.check((value) => isDay(`${value}-01`), 'month'),
);

// The length is checked first, so that an oversized list is refused without being walked.
export const list = (item, max) =>
    v.pipe(v.custom(Array.isArray), v.maxLength(max, 'tooMany'), v.array(item));

const CODES = {
    non_empty: 'required',
    max_length: 'tooLong',
    min_length: 'tooShort',
    max_value: 'tooLarge',
    min_value: 'tooSmall',
    integer: 'wholeNumber',
};

const defaultCode = (issue) =>
    issue.input === undefined || issue.input === null ? 'required' : (CODES[issue.type] ?? 'invalid');

const toProblem = (issue) => ({
    field: v.getDotPath(issue),
    code: issue.message,
    params: typeof issue.requirement === 'number' ? { limit: issue.requirement } : {},
});

/** Gives `{ value, problems }`. A message set in a schema is a refusal code. */
export const checkInput = (schema, input) => {
    const result = v.safeParse(schema, input, { abortPipeEarly: true, message: defaultCode });
    return { value: result.output, problems: result.issues?.map(toProblem) ?? [] };
};

export const parseInput = (schema, input) => {
    const { value, problems } = checkInput(schema, input);
    if (problems.length > 0) {
        throw new Refusal(problems[0].code, { ...problems[0], status: 'invalid-argument' });
    }
    return value;
};

export const noInput = v.object({});

export const idInput = v.object({ id });

// Ways to spoil one field of a valid input.
import fc from 'fast-check';
import { draw } from './tools.mjs';

const OF_EACH_TYPE = ['seven', 7, true, [['seven']], { toString: 7 }];

const UPLOAD_LENGTHS = { image: 21_000_000, data: 7_000_000 };

const ODD_VALUES = [
    ...[undefined, null, '', ' ', [], {}, true],
    ...[
        '__proto__',
        '__name__',
        'constructor',
        '.',
        'a.b',
        'a/b',
        '`*[~]',
        '\u0000',
        '\ud83d',
        '👩🏽‍🚀',
        'x'.repeat(128),
    ],
    ...['1900-01-01', '2099-12-28', '1900-01', '2099-12', '00:00', '24:00'],
    ...[0, -1, 0.001, 1e-300, 1900, 2099, 2 ** 53 - 1],
];

/** Every `[path, value]` inside a value, at any depth. */
const fieldsIn = (value, path = []) =>
    Object.entries(typeof value === 'object' ? (value ?? {}) : {}).flatMap(([key, inner]) => [
        [[...path, key], inner],
        ...fieldsIn(inner, [...path, key]),
    ]);

const fieldsOf = (input, schema) => {
    const leftOut = Object.fromEntries(Object.keys(schema.entries ?? {}).map((key) => [key, undefined]));
    return fieldsIn({ ...leftOut, ...input });
};

const wronglyTyped = (valid) =>
    valid === undefined ? [] : OF_EACH_TYPE.filter((each) => typeof each !== typeof valid);

const oversized = (valid, path) => {
    if (Array.isArray(valid)) {
        return Array(5000).fill(valid[0]);
    }
    return typeof valid === 'number' ? 1e308 : 'x'.repeat(UPLOAD_LENGTHS[path.at(-1)] ?? 100_000);
};

const withSlashes = (valid = 'a', path) => {
    const isId = typeof valid === 'string' && /(\bid|Id|[iI]ds\.\d+)$/.test(path.join('.'));
    return isId ? ['/', `${valid}/a`, `${valid}/limits/a`, `../${valid}`] : [];
};

/** Each `{ path, value }` that must be refused. An empty path stands for the whole input. */
export const malformationsOf = (input, schema) => [
    ...wronglyTyped(input).map((value) => ({ path: [], value })),
    ...fieldsOf(input, schema).flatMap(([path, valid]) =>
        [...wronglyTyped(valid), oversized(valid, path), ...withSlashes(valid, path)].map((value) => ({
            path,
            value,
        })),
    ),
];

/** Each `{ path, value }` that may be accepted or refused, but must break nothing. */
export const odditiesOf = (input, schema, seed) =>
    fieldsOf(input, schema).flatMap(([path], index) => {
        const random = draw(
            fc.tuple(fc.string({ unit: 'binary' }), fc.integer(), fc.jsonValue()),
            seed + index,
        );
        return [...ODD_VALUES, ...random].map((value) => ({ path, value }));
    });

export const mutated = (input, { path: [key, ...rest], value }) =>
    key === undefined
        ? value
        : Object.assign(Array.isArray(input) ? [...input] : { ...input }, {
              [key]: mutated(input[key], { path: rest, value }),
          });

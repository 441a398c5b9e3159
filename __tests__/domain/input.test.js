import * as v from 'valibot';
import { checkInput, email, id, list, optional, text } from '../../functions/domain/input';

const check = (schema, value) => checkInput(v.object({ value: schema }), { value });

test.each([
    [text(5), ' Zoë ', 'Zoë'],
    [text(5), '👍', '👍'],
    [email, " Tomas.O'Rourke@Example.com ", "tomas.o'rourke@example.com"],
    [optional(text(5)), '  ', null],
    [optional(text(5)), undefined, null],
])('input is tidied (%#)', (schema, typed, tidy) => {
    expect(check(schema, typed)).toEqual({ value: { value: tidy }, problems: [] });
});

test.each([
    [text(5), '   ', 'required'],
    [text(5), null, 'required'],
    [text(5), 'sixsix', 'tooLong'],
    [text(5), '\ud83d', 'invalid'],
    [email, 'name@company', 'email'],
    [id, 'a/b', 'invalid'],
    [id, 'a.b', 'invalid'],
    [id, '__proto__', 'invalid'],
    [id, 'constructor', 'invalid'],
    [list(id, 1), ['a', 'b'], 'tooMany'],
])('bad input is refused beside its field (%#)', (schema, typed, code) => {
    expect(check(schema, typed).problems).toMatchObject([{ field: 'value', code }]);
});

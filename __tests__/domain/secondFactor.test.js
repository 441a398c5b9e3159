import { challengeStatus, placeOfTimezone } from '../../functions/domain/security/challenge';
import { codeInput, keyInput, recoveryInput } from '../../functions/domain/security/input';
import { checkInput, parseInput } from '../../functions/domain/input';
import { newPassword } from '../../functions/domain/security/password';
import { codeAt, enrolmentLink, readEnrolmentLink, stepOfCode } from '../../functions/domain/security/totp';

const RFC_KEY = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';

const problemWith = (schema, input) => checkInput(schema, input).problems[0]?.code;

test.each([
    [59, '287082'],
    [1111111109, '081804'],
    [1111111111, '050471'],
    [1234567890, '005924'],
    [2000000000, '279037'],
    [20000000000, '353130'],
])("RFC 6238's vector at %d ends in %s", (seconds, code) => {
    expect(codeAt(RFC_KEY, seconds * 1000)).toBe(code);
});

test.each([
    ['969429', null],
    ['338314', 4],
    ['254676', 5],
    ['287922', 6],
    ['162583', null],
])('at 165 s, %s belongs to step %s', (code, step) => {
    expect(stepOfCode(RFC_KEY, code, 165_000)).toBe(step);
});

test('codes and keys are read as people type them, but never as numbers', () => {
    expect(parseInput(codeInput, { code: ' 081 804 ' })).toEqual({ code: '081804' });
    expect(parseInput(recoveryInput, { code: 'abcde-23456' })).toEqual({ code: 'ABCDE23456' });
    expect(parseInput(keyInput, { key: 'gezd gnbv gy3t qojq\ngezd gnbv gy3t qojq' })).toEqual({
        key: RFC_KEY,
    });
    expect(problemWith(codeInput, { code: 287082 })).toBe('invalid');
    expect(problemWith(codeInput, { code: '81804' })).toBe('security.sixDigits');
});

test('the enrolment link is a standard one, and only such a link is read back', () => {
    const link = enrolmentLink(RFC_KEY, 'ana+hr@example.com');
    expect(link).toBe(
        `otpauth://totp/Staffroom:ana%2Bhr%40example.com?issuer=Staffroom&secret=${RFC_KEY}&algorithm=SHA1&digits=6&period=30`,
    );
    expect(readEnrolmentLink(link)).toEqual({ key: RFC_KEY, email: 'ana+hr@example.com' });
    expect(readEnrolmentLink(link.replaceAll('Staffroom', 'Bank'))).toBeNull();
    expect(readEnrolmentLink('a lunch menu')).toBeNull();
});

test('only a waiting challenge expires, at its deadline', () => {
    expect(challengeStatus({ status: 'waiting', expiresAt: 120 }, 119)).toBe('waiting');
    expect(challengeStatus({ status: 'waiting', expiresAt: 120 }, 120)).toBe('expired');
    expect(challengeStatus({ status: 'denied', expiresAt: 120 }, 500)).toBe('denied');
});

test.each([
    ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
    ['Etc/GMT+5', null],
    ['UTC', null],
])('the place of %s is %s', (timezone, place) => {
    expect(placeOfTimezone(timezone)).toBe(place);
});

test('a new password needs length, and no mix of characters', () => {
    expect(problemWith(newPassword, 'Sh0rt!pw')).toBe('tooShort');
    expect(problemWith(newPassword, 'abcabcabcabc')).toBe('security.commonPassword');
    expect(parseInput(newPassword, ' plain lower case ')).toBe(' plain lower case ');
});

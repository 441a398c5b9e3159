// A phone's number pad types the digits of its region, and may offer no others.

// The zeros of Arabic, Persian, Devanagari, Bengali, Burmese and full-width digits.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040, 0xff10];

const LATIN = new Map([
    ...ZEROS.flatMap((zero) =>
        [...'0123456789'].map((digit, value) => [String.fromCharCode(zero + value), digit]),
    ),
    ['\u066b', '.'], // The Arabic decimal mark
]);

export const inLatinDigits = (typed) =>
    [...typed].map((character) => LATIN.get(character) ?? character).join('');

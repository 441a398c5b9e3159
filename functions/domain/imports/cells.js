// Reading a cell as people write it. A cell is text, or a number where a workbook stored one.
// A date or number may have two readings, so those readers give one for each convention, or null.
import { addDays, isDay, monthOf } from '../days.js';
import { CURRENCIES } from '../payslips/money.js';

/** Also drops the apostrophe with which an export keeps `=` or `+` from starting a formula. */
export const tidy = (text) =>
    text
        .normalize('NFC')
        .replace(/[\0\u200b\u200e\u200f\u202a-\u202e]/g, '')
        .replace(/\s+/g, ' ')
        .trim()
        .replace(/^'(?=[=+\-@])/, '');

/** A spreadsheet's error, or characters that are no text. */
export const isDamaged = (cell) => /^#(N\/A$|[A-Z/0]+[!?]$|#+$)|[\p{Cc}\ufffd]/u.test(cell);

/** What an export writes where it has no value. */
export const isPlaceholder = (cell) => /^([-–—]+|n\/a|N\/A|NULL)$/.test(cell);

/** A spreadsheet saves a long code as 1.23457E+11, and its last digits are gone. */
export const isShortened = (cell) => /^\d([.,]\d+)?E\+\d+$/i.test(cell);

const plain = (cell) =>
    String(cell)
        .normalize('NFKC')
        .replace(/[\u2010-\u2015\u2212]/g, '-');

const CURRENCY_MARK = new RegExp(
    ` ?(?:(${CURRENCIES.join('|')})|[A-Z]{0,2}(\\p{Sc})|(?:Rs|S?Fr|kr)\\.?|R[Mp]?|zł|Kč|Ft) ?`,
    'u',
);

const signs = new Map();

const signOf = (currency) => {
    if (!signs.has(currency)) {
        const options = { style: 'currency', currency, currencyDisplay: 'narrowSymbol' };
        signs.set(currency, (0).toLocaleString('en', options));
    }
    return signs.get(currency);
};

/** Whether an amount is written with the code or sign of a currency other than this one. */
export const showsOtherCurrency = (cell, currency) => {
    const [, code = currency, sign = ''] = CURRENCY_MARK.exec(plain(cell)) ?? [];
    return code !== currency || !signOf(currency).includes(sign);
};

// Thousands come in groups of three, or of two and then three as in India.
const numberPattern = (mark, group) =>
    new RegExp(
        `^(?=.*\\d)([-+]?(?:\\d*|[1-9]\\d{0,2}(?:[${group} '’]\\d{2,3})*[${group} '’]\\d{3}))` +
            `(?:[${mark}](\\d+))?(e[-+]?\\d{1,2})?$`,
        'i',
    );

const WITH_POINT = numberPattern('.', ',');
const WITH_COMMA = numberPattern(',', '.');

const numberBy = (pattern, text) => {
    const [match, whole, fraction = '0', exponent = ''] = pattern.exec(text) ?? [];
    return match ? Number(`${whole.replace(/[^-\d]/g, '')}.${fraction}${exponent}`) : null;
};

export const numberReadings = (cell) => {
    if (typeof cell === 'number') {
        return { point: cell, comma: cell };
    }
    // Accountants write a negative amount in brackets or with its minus last, and a dash for zero or no cents.
    const text = plain(cell)
        .replace(CURRENCY_MARK, '')
        .replace(/^\((.+)\)$/, '-$1')
        .replace(/[.,]-+$/, '')
        .replace(/^(.+)-$/, '-$1')
        .replace(/^-$/, '0');
    return { point: numberBy(WITH_POINT, text), comma: numberBy(WITH_COMMA, text) };
};

const MONTH_NAMES =
    'january february march april may june july august september october november december'.split(' ');

const SPREADSHEET_DAY_ZERO = '1899-12-30';

const monthNamed = (word) => word.length >= 3 && MONTH_NAMES.findIndex((name) => name.startsWith(word)) + 1;

const dayFrom = (year, month, date) => {
    const century = year.length === 2 ? String(year < '50' ? 20 : 19) : '';
    const parts = [century + year, monthNamed(month) || month, date];
    const day = parts.map((part) => String(part).padStart(2, '0')).join('-');
    return isDay(day) ? day : null;
};

// Leaves out a time of day, and the "th" of "15th".
const dateParts = (cell) =>
    plain(cell)
        .toLowerCase()
        .replace(/[t ]\d{1,2}:\d\d.*$/, '')
        .replace(/(\d)(st|nd|rd|th)\b/, '$1')
        .replace(/^(\d{4})(\d\d)(\d\d)?$/, '$1 $2 $3')
        .match(/\d+|[a-z]+/g) ?? [];

const eitherWay = (value) => ({ dayFirst: value, monthFirst: value });

export const dayReadings = (cell) => {
    if (/^[2-5]\d{4}([.,]\d+)?$/.test(cell)) {
        return eitherWay(addDays(SPREADSHEET_DAY_ZERO, parseInt(cell, 10)));
    }
    const parts = dateParts(cell);
    if (parts.length !== 3) {
        return eitherWay(null);
    }
    const [first, second, third] = parts;
    if (/^\d{4}$/.test(first)) {
        return eitherWay(dayFrom(first, second, third));
    }
    const dayFirst = dayFrom(third, second, first);
    const monthFirst = dayFrom(third, first, second);
    // Spreadsheets save 19/04/15 and 19.04.15 with the year last, but 19-04-15 may be a shortened 2019-04-15.
    const yearFirst = /^\d\d-\d\d?-\d\d(?!\d)/.test(plain(cell)) ? dayFrom(first, second, third) : null;
    return parts.some(monthNamed) ? eitherWay(dayFirst ?? monthFirst) : { dayFirst, monthFirst, yearFirst };
};

/** A spreadsheet turns a month into a date, so a whole date counts as its month. */
export const monthReadings = (cell) => {
    const parts = dateParts(cell);
    // A year of two digits is told from a day only by following the month's name, as in Apr-27.
    const year = monthNamed(parts[0] ?? '') ? 1 : parts.findIndex((part) => /^\d{4}$/.test(part));
    const readings =
        parts.length === 2 && year >= 0 && !/\.\d$/.test(cell)
            ? eitherWay(dayFrom(parts[year], parts[1 - year], '1'))
            : dayReadings(cell);
    return Object.fromEntries(Object.entries(readings).map(([way, day]) => [way, day && monthOf(day)]));
};

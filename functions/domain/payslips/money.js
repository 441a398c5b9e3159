// Currencies and amounts. An amount is stored as a decimal, and added or compared in whole thousandths,
// the finest unit of any currency, so that no sum drifts.
import * as v from 'valibot';

// ISO 4217, by number of decimals. Intl's own figures differ from one phone to the next.
const CODES_BY_DECIMALS = {
    0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF',
    2: `AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF
        CHF CNY COP CRC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD HKD HNL
        HTG HUF IDR ILS INR IRR JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA MKD MMK MNT MOP
        MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN PGK PHP PKR PLN QAR RON RSD RUB SAR SBD
        SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TOP TRY TTD TWD TZS UAH USD UYU UZS
        VES WST XCD XCG YER ZAR ZMW ZWG`,
    3: 'BHD IQD JOD KWD LYD OMR TND',
};

const DECIMALS = new Map(
    Object.entries(CODES_BY_DECIMALS).flatMap(([decimals, codes]) =>
        codes.split(/\s+/).map((code) => [code, Number(decimals)]),
    ),
);

const MOST_AMOUNT = 100_000_000_000;

export const CURRENCIES = [...DECIMALS.keys()].sort();

export const decimalsOf = (code) => DECIMALS.get(code);

const thousandthsOf = (value) => Math.round(value * 1000);

export const sumOf = (values) => values.reduce((total, value) => total + thousandthsOf(value), 0) / 1000;

export const minus = (value, taken) => sumOf([value, -taken]);

export const isWithinOneHundredth = (a, b) => Math.abs(thousandthsOf(a) - thousandthsOf(b)) <= 10;

export const fitsCurrency = (value, code) => Number(value.toFixed(decimalsOf(code))) === value;

export const currency = v.pipe(
    v.string(),
    v.nonEmpty(),
    v.toUpperCase(),
    v.check((code) => DECIMALS.has(code), 'payslips.currency'),
);

// A phone's keypad offers a point or a comma, by region, and no thousands separator.
const fromTyped = (value) => {
    if (typeof value !== 'string') {
        return value;
    }
    const typed = value.trim();
    return /^-?(\d+[.,]?|\d*[.,]\d+)$/.test(typed) ? Number(typed.replace(',', '.')) : typed || null;
};

/** A number, or what someone typed for one. */
export const amount = v.pipe(
    v.unknown(),
    v.transform(fromTyped),
    v.check((value) => typeof value !== 'string', 'payslips.amount'),
    v.number(),
    v.minValue(-MOST_AMOUNT),
    v.maxValue(MOST_AMOUNT),
);

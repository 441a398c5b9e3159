// Dates, times and numbers in the phone's locale.
import { MINUTE, firstDayOf, midnightOf, yearOf } from '@staffroom/functions/domain/days';
import { t } from 'i18next';

const DATE_STYLES = {
    full: { weekday: 'long', day: 'numeric', month: 'long' },
    medium: { day: 'numeric', month: 'short', year: 'numeric' },
    withWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
    short: { day: 'numeric', month: 'short' },
    weekday: { weekday: 'short' },
    weekdayLong: { weekday: 'long' },
    weekdayNarrow: { weekday: 'narrow' },
    month: { month: 'long', year: 'numeric' },
    time: { hour: 'numeric', minute: '2-digit' },
};

// Building a formatter is far slower than using one.
const formatters = new Map();

const formatterFor = (Format, options) => {
    const key = JSON.stringify(options);
    if (!formatters.has(key)) {
        formatters.set(key, new Format(undefined, options));
    }
    return formatters.get(key);
};

const formatUtc = (instant, style) =>
    formatterFor(Intl.DateTimeFormat, { ...DATE_STYLES[style], timeZone: 'UTC' }).format(instant);

export const phoneOffsetAt = (instant) => -new Date(instant).getTimezoneOffset();

export const formatDay = (day, style = 'medium') => formatUtc(midnightOf(day), style);

/** A year that both days share is written once. */
export const formatDayRange = (from, to, style = 'short') => {
    const fromStyle = style === 'medium' && yearOf(from) === yearOf(to) ? 'short' : style;
    return from === to ? formatDay(from, style) : `${formatDay(from, fromStyle)} – ${formatDay(to, style)}`;
};

export const formatMonth = (month) => formatDay(firstDayOf(month), 'month');

/** 0 is Sunday, as 1 January 2023 was. */
export const formatWeekday = (weekday, style = 'weekday') => formatDay(`2023-01-0${weekday + 1}`, style);

/** In the phone's time zone, unless a `utcOffset` in minutes is given. */
export const formatInstant = (instant, style, utcOffset = phoneOffsetAt(instant)) =>
    formatUtc(instant + utcOffset * MINUTE, style);

export const formatTime = (instant, utcOffset) => formatInstant(instant, 'time', utcOffset);

/** Takes `HH:MM`. */
export const formatTimeOfDay = (time) => formatTime(Date.parse(`1970-01-01T${time}:00Z`), 0);

export const formatMoment = (instant, utcOffset) =>
    `${formatInstant(instant, 'medium', utcOffset)}, ${formatTime(instant, utcOffset)}`;

export const formatNumber = (number, options = { maximumFractionDigits: 2 }) =>
    formatterFor(Intl.NumberFormat, options).format(number);

export const writesDecimalComma = () => formatNumber(0.5).includes(',');

/** A change, behind its plus or minus. `format` is given its size. */
export const formatSigned = (change, format = formatNumber) =>
    ['−', '', '+'][Math.sign(change) + 1] + format(Math.abs(change));

export const formatPercent = (fraction) => formatNumber(fraction, { style: 'percent' });

export const formatDuration = (milliseconds) => {
    const total = Math.floor(milliseconds / MINUTE);
    const parts = { hours: Math.floor(total / 60), minutes: total % 60 };
    if (parts.minutes === 0) {
        return t('common.duration.hours', parts);
    }
    return t(parts.hours === 0 ? 'common.duration.minutes' : 'common.duration.both', parts);
};

/** Stands where a figure would be. */
export const NO_VALUE = '–';

/** Keeps a time or a duration on one line. */
export const unbroken = (text) => text.replaceAll(' ', '\u00a0');

/** Joins the facts of a subtitle, leaving out those that are missing. */
export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');

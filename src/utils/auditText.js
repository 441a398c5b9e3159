// Audit entries in words. The kind `leave.approved` is the string `leave.audit.approved`.
import { wallClockText } from '@staffroom/functions/domain/attendance/shifts';
import { firstDayOf, isDay } from '@staffroom/functions/domain/days';
import { t } from 'i18next';
import {
    formatDay,
    formatDayRange,
    formatMonth,
    formatNumber,
    formatTimeOfDay,
    formatWeekday,
    joinFacts,
} from './format';

export const kindText = (kind) => t([kind.replace('.', '.audit.'), 'audit.otherKind']);

/** Every topic, and then every kind, as a filter's options. */
export const kindOptions = () => {
    const entriesOf = (key) => Object.entries(t(key, { returnObjects: true }));
    const topics = entriesOf('audit.topics');
    return [
        ...topics.map(([value, label]) => ({ value, label, detail: t('audit.filter.wholeTopic') })),
        ...topics.flatMap(([topic, detail]) =>
            entriesOf(`${topic}.audit`).map(([verb, label]) => ({
                value: `${topic}.${verb}`,
                label,
                detail,
            })),
        ),
    ];
};

/** A label is a name, a day or a month. */
const labelText = (label) => {
    if (isDay(label)) {
        return formatDay(label);
    }
    return isDay(firstDayOf(label)) ? formatMonth(label) : label;
};

/** What was changed, such as a site's name or a leave request's type and days. */
export const aboutText = ({ label, span }) =>
    joinFacts(labelText(label), span && formatDayRange(span.from, span.to, 'medium'));

const nameText = (name) => name || t('audit.deletedSince');

const VALUE_TEXTS = {
    text: (text) => text,
    number: (number) => formatNumber(number, { maximumFractionDigits: 6 }),
    day: (day) => formatDay(day),
    wallClock: (moment, label) => {
        const [day, time] = moment.split(' ');
        return day === label ? formatTimeOfDay(time) : `${formatDay(day)}, ${formatTimeOfDay(time)}`;
    },
    flag: (isOn) => t(isOn ? 'audit.yes' : 'audit.no'),
    status: (status) => t([`people.standing.${status}`, `approvals.status.${status}`]),
    role: (role) => t(`people.roles.${role}`),
    timezone: (name) => name.replaceAll('_', ' '),
    workWeek: (weekdays) => weekdays.map((weekday) => formatWeekday(weekday)).join(', '),
    employee: nameText,
    department: nameText,
    calendar: nameText,
};

/** Gives `{ name, before, after }` for each field of an edit, and `{ name, value }` for anything else. */
export const changeTexts = ({ topic, label, isEdit, changes }) =>
    changes.map(({ field, type, before, after }) => {
        const name = isDay(field) ? formatDay(field) : t(`audit.fields.${field}`, { context: topic });
        const textOf = (value) =>
            value === null ? t([`audit.unset.${field}`, 'common.none']) : VALUE_TEXTS[type](value, label);
        return isEdit
            ? { name, before: textOf(before), after: textOf(after) }
            : { name, value: textOf(after ?? before) };
    });

export const changesLine = (entry) =>
    changeTexts(entry)
        .map((change) => t(entry.isEdit ? 'audit.edit' : 'audit.fact', change))
        .join('; ');

/** The rows of the exported log, headers first. */
export const auditTableOf = (entries) => [
    ['at', 'kind', 'actor', 'subject', 'label', 'changes', 'reason'].map((part) => t(`audit.parts.${part}`)),
    ...entries.map((entry) => [
        wallClockText(entry),
        kindText(entry.kind),
        entry.actorName,
        entry.subjectName,
        aboutText(entry),
        changesLine(entry),
        entry.reason,
    ]),
];

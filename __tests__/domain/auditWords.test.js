import { readFileSync, readdirSync } from 'node:fs';

import { FIELD_TYPES, changesOf } from '../../functions/domain/audit';
import { exportPartInput } from '../../functions/domain/exports/request';
import { IMPORT_KINDS } from '../../functions/domain/imports/request';
import '../../src/i18n';
import * as strings from '../../src/i18n/en';
import { aboutText, changesLine, kindOptions } from '../../src/utils/auditText';

/** The source of a folder's handlers, without what they send as notifications, which have kinds too. */
const sourceOf = (folder) =>
    readdirSync(`functions/handlers/${folder}`, { recursive: true })
        .filter((file) => file.endsWith('.js'))
        .map((file) => readFileSync(`functions/handlers/${folder}/${file}`, 'utf8'))
        .join('')
        .replace(/kind: \S+\s+title\b/g, '');

const quotedIn = (folder, place) =>
    [...sourceOf(folder).matchAll(place)].flatMap(([text]) => text.match(/(?<=')[\w.]+(?=')/g) ?? []);

// The verbs of each topic that builds a kind from one.
const VERBS = {
    attendance: quotedIn('attendance', /auditCorrection\(context, '\w+'|verb: '\w+'/g),
    imports: IMPORT_KINDS,
    leave: [...quotedIn('leave', /event: '\w+'/g), 'approved', 'rejected'],
    monthEnd: exportPartInput.entries.kind.options,
    payslips: quotedIn('payslips', /(audit|announce)Payslip\(context, [^,]+/g),
    security: quotedIn('security', /announce\(\w+, [^,)]+|finishBy\(.*/g),
    timesheets: quotedIn('timesheets', /verb: '\w+'/g),
};

test('every kind that the server records has its words, and can be searched for', () => {
    const written = quotedIn('.', /(kind:|kind =|addingTo\().*/g).filter((kind) => kind.includes('.'));
    const built = [...sourceOf('.').matchAll(/kind(?::| =) `(\w+)\.\$\{[^}]+\}(\w*)`/g)].flatMap(
        ([, topic, ending]) => VERBS[topic].map((verb) => `${topic}.${verb}${ending}`),
    );
    const offered = kindOptions().flatMap(({ value }) => (value.includes('.') ? value : []));
    expect(offered.sort()).toEqual([...new Set([...written, ...built])].sort());
});

test('every field has its words', () => {
    expect(Object.keys(strings.audit.fields)).toEqual(expect.arrayContaining(Object.keys(FIELD_TYPES)));
});

test('an edit reads in plain words, and leaves out what is only bookkeeping', () => {
    const changes = changesOf({
        before: { id: 'a1', role: 'employee', status: 'invited', title: null, retired: false },
        after: { id: 'b2', role: 'hr_admin', status: 'active', title: 'Cook', retired: true },
    });
    expect(changesLine({ topic: 'people', isEdit: true, changes })).toBe(
        'Job title: None → Cook; Retired: No → Yes; Status: Invited → Active; Role: Employee → HR admin',
    );
});

test('an entry does not repeat its own day, or a year that its days share', () => {
    const yearsIn = (text) => text.match(/\d{4}/g);
    const changes = changesOf({
        before: { clockOut: '2026-12-31 23:00' },
        after: { clockOut: '2027-01-01 01:00' },
    });
    expect(yearsIn(changesLine({ label: '2026-12-31', isEdit: true, changes }))).toEqual(['2027']);
    expect(yearsIn(aboutText({ span: { from: '2027-01-28', to: '2027-02-01' } }))).toEqual(['2027']);
    expect(yearsIn(aboutText({ span: { from: '2026-12-28', to: '2027-01-04' } }))).toEqual(['2026', '2027']);
});

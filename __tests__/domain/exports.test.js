import Papa from 'papaparse';

import { verbatim } from '../../functions/domain/exports/columns';
import { csvOf } from '../../functions/domain/exports/csv';

test('a file starts with a byte order mark, and any text survives it', () => {
    const rows = [
        ['Name', 'Note'],
        ['Zoë "Zo" O’Neil, 李', 'two\nlines; and\ta tab'],
    ];
    const text = csvOf(rows);
    expect(text.startsWith('\ufeffName,Note\r\n')).toBe(true);
    expect(Papa.parse(text).data).toEqual(rows);
});

test.each(['=1+1', '+SUM(A1)', '-2+3', '@A1', '=A1\n+B1'])('%j stays text', (cell) => {
    expect(csvOf([[cell, -1.5]])).toBe(`\ufeff"'${cell}",-1.5`);
});

test('a formula cannot hide behind a delimiter of another locale', () => {
    expect(csvOf([['Ann;=1+1']])).toBe('\ufeff"Ann;=1+1"');
});

test('a locale with decimal commas gets semicolons, and its amounts stay numbers', () => {
    expect(csvOf([['v1.5', 7.5, -0.5, -3, null]], { hasDecimalComma: true })).toBe(
        '\ufeffv1.5;"7,5";"-0,5";-3;',
    );
});

test('only a code that Excel would rewrite gets a tab', () => {
    for (const code of ['007', '3-12', '1E5', '+44 117 496 0000', '07700900123', '447700900123']) {
        expect(verbatim(code)).toBe(`\t${code}`);
    }
    expect(['1042', 'E-007', null].map(verbatim)).toEqual(['1042', 'E-007', null]);
});

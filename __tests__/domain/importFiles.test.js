import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import writeExcelFile from 'write-excel-file/universal';
import { placesOf, read } from './readImport';

const asText = (rows, delimiter = ',') =>
    rows
        .map((cells) =>
            cells.map((cell) => (cell.includes(delimiter[0]) ? `"${cell}"` : cell)).join(delimiter),
        )
        .join('\n');

const asWorkbook = async (rows) => {
    const blob = await writeExcelFile(rows, { dateFormat: 'dd/mm/yyyy' }).toBlob();
    return Buffer.from(await blob.arrayBuffer());
};

const replaced = (rows, pattern, by) => rows.map((cells) => cells.map((cell) => cell.replace(pattern, by)));

const TABLES = {
    employees: [
        'Employee number|Full name|Work email|Phone|Title|Role|Start date|Annual leave',
        '007|Renée Müller|renee@example.com|+33 1 99 00 12 34|Buyer, café|HR admin|2020-03-25|27.5',
        '008|João Peña|joao@example.com||Gérant|employee|2024-02-05|25',
    ].map((line) => line.split('|')),
    payslips: [
        'Work email|Period|Currency|Salary|Bonus|Gross|Income tax|Café|Net',
        'renee@example.com|2027-02|EUR|4100.00|250.25|4350.25|1020.10|40.00|3290.15',
        'joao@example.com|2027-02|EUR|2800.00||2800.00|510.00|0|2290.00',
    ].map((line) => line.split('|')),
};

const WAYS_OF_SAVING = {
    'semicolons and decimal commas': (rows) => asText(replaced(rows, /^(\d+)\.(\d+)$/, '$1,$2'), ';'),
    tabs: (rows) => asText(rows, '\t'),
    'a space after each comma': (rows) => asText(rows, ', '),
    'a byte-order mark and mixed line ends': (rows) => `\ufeff${asText(rows).replace('\n', '\r\n')}\r`,
    'UTF-16': (rows) => iconv.encode(asText(rows, '\t'), 'utf-16'),
    'Windows-1252': (rows) => iconv.encode(asText(rows), 'windows-1252'),
    'a title, empty rows and totals': (rows) =>
        asText([['Alder Works, Ltd'], [], rows[0], ['', ''], ...rows.slice(1), ['Total', '9']], ';'),
    'the columns reversed': (rows) => asText(rows.map((cells) => [...cells].reverse())),
    'other headers': (rows) => asText(replaced(rows, 'Work email', ' E-MAIL ')),
    'thousands commas': (rows) => asText(replaced(rows, /^(\d)(\d{3})\./, '€$1,$2.')),
    'thousands points': (rows) => asText(replaced(rows, /^(\d)(\d{3})\./, '$1.$2,')),
    'dates day first': (rows) => asText(replaced(rows, /^(\d{4})-(\d\d)-(\d\d)$/, '$3/$2/$1')),
    'dates month first': (rows) => asText(replaced(rows, /^(\d{4})-0(\d)-(\d\d)$/, '$2/$3/$1')),
    'formulas escaped': (rows) => asText(replaced(rows, /^\+/, "'+")),
    'a cover sheet': (rows) =>
        asWorkbook([
            { sheet: 'About', data: [['Made by', 'Finance'], ['Draft']] },
            { sheet: 'Data', data: rows },
        ]),
    'a workbook with typed cells': (rows) => {
        const typed = (cell) => (/^\d+\.\d+$/.test(cell) ? Number(cell) * (1 + Number.EPSILON) : cell);
        return asWorkbook(
            rows.map((cells) => cells.map((cell) => (/^\d{4}-/.test(cell) ? new Date(cell) : typed(cell)))),
        );
    },
};

test('a clean file of employees is read, leading zeros included', async () => {
    expect((await read('employees', asText(TABLES.employees))).rows[0]).toEqual({
        employeeNumber: '007',
        fullName: 'Renée Müller',
        email: 'renee@example.com',
        phone: '+33 1 99 00 12 34',
        title: 'Buyer, café',
        department: null,
        manager: null,
        role: 'hr_admin',
        startDate: '2020-03-25',
        leave: [{ name: 'Annual leave', days: 27.5 }],
    });
});

test('amounts before Gross are earnings, those up to Net are deductions, and zeros make no line', async () => {
    const { rows } = await read('payslips', asText(TABLES.payslips));
    expect(rows[0]).toMatchObject({ period: '2027-02', currency: 'EUR', gross: 4350.25, net: 3290.15 });
    expect(rows.map(({ lines }) => lines.map((line) => Object.values(line).join(' ')))).toEqual([
        ['Salary earning 4100', 'Bonus earning 250.25', 'Income tax deduction 1020.1', 'Café deduction 40'],
        ['Salary earning 2800', 'Income tax deduction 510'],
    ]);
});

describe.each(Object.entries(TABLES))('a file of %s', (kind, table) => {
    test.each(Object.entries(WAYS_OF_SAVING))('reads the same with %s', async (_, save) => {
        const { rows, problems, questions } = await read(kind, await save(table));
        expect([problems, questions]).toEqual([[], {}]);
        expect(rows).toEqual((await read(kind, asText(table))).rows);
    });
});

test('leading zeros stay where a workbook only formats a number with them', async () => {
    const workbook = await asWorkbook([
        ['Name', 'Email', 'Staff number'],
        ['Ada', 'a@example.com', { value: 41, format: '0000' }],
    ]);
    expect((await read('employees', workbook)).rows[0].employeeNumber).toBe('0041');
});

test('amounts in any other order are told apart by name, and hours are no pay', async () => {
    const file = 'Net,Salary,Email,Overtime hours,Gross,Tax\n80,100,a@example.com,6,100,20';
    const { columns } = await read('payslips', file);
    expect(columns.map(({ role }) => role)).toEqual(['net', 'earning', 'email', null, 'gross', 'deduction']);
});

test('a date that can be read two ways is asked about', async () => {
    const file = 'Name,Email,Start date\nAda,a@example.com,03/04/2027';
    expect(await read('employees', file)).toMatchObject({
        rows: [],
        questions: { dateOrder: { row: 2, column: 'Start date', value: '03/04/2027' } },
    });
    expect((await read('employees', file, { dateOrder: 'dayFirst' })).rows[0].startDate).toBe('2027-04-03');
    expect((await read('employees', file, { dateOrder: 'monthFirst' })).rows[0].startDate).toBe('2027-03-04');
});

test('so is a dashed date whose year may come first, unless its column tells', async () => {
    const readDates = (dates, answers) => {
        const lines = dates.map((date, index) => `Ada,a${index}@example.com,${date}`);
        return read('employees', ['Name,Email,Start date', ...lines].join('\n'), answers);
    };
    const firstOf = async (...given) => (await readDates(...given)).rows[0].startDate;
    expect(await readDates(['19-04-15'])).toMatchObject({
        rows: [],
        questions: { dateOrder: { value: '19-04-15', ways: ['dayFirst', 'yearFirst'] } },
    });
    expect(await firstOf(['19-04-15'], { dateOrder: 'yearFirst' })).toBe('2019-04-15');
    expect(await firstOf(['19-04-15', '98-04-15'])).toBe('2019-04-15');
    for (const dates of [
        ['19-04-15', '19-04-98'],
        ['19/04/15'],
        ['19.04.15'],
        ['19-Apr-15'],
        ['19-04-2015'],
    ]) {
        expect(await firstOf(dates)).toBe('2015-04-19');
    }
    expect((await readDates(['19-04-15', '04-19-15'])).problems).toMatchObject([
        { row: 2, code: 'imports.notDay' },
    ]);
});

test('so are such a number, and a month or currency that no column holds', async () => {
    const file = 'Employee number;Gross;Net\n007;1.250;1.250';
    expect(Object.keys((await read('payslips', file)).questions)).toEqual([
        'period',
        'currency',
        'decimalMark',
    ]);
    const grossWith = async (decimalMark) =>
        (await read('payslips', file, { period: '2027-02', currency: 'KWD', decimalMark })).rows[0].gross;
    expect([await grossWith('point'), await grossWith('comma')]).toEqual([1.25, 1250]);
});

test('each problem names its row and column', async () => {
    const file = `Staff list

Name,Email,Role,Start date,Annual leave
Ada,not an address,boss,,400
Ben,b@example.com,,31/02/2024,n/a
#REF!,c@example.com,,,25
Doe, Dan,d@example.com,employee,2024-01-01,20`;
    expect(placesOf(await read('employees', file))).toEqual([
        [4, 'Email', 'email'],
        [4, 'Role', 'imports.role'],
        [4, 'Annual leave', 'tooLarge'],
        [5, 'Start date', 'imports.notDay'],
        [5, 'Annual leave', 'imports.notNumber'],
        [6, 'Name', 'imports.damaged'],
        [7, undefined, 'imports.extraCells'],
    ]);
    const mistyped = replaced(replaced(TABLES.payslips, '3290.15', '3290.17'), '510.00', '510.0001');
    expect(placesOf(await read('payslips', asText(mistyped)))).toEqual([
        [2, 'Net', 'imports.netOfColumns'],
        [3, 'Income tax', 'payslips.decimals'],
    ]);
});

describe('a whole file is refused', () => {
    const workbookWith = async (cellXml) => {
        const parts = unzipSync(await asWorkbook(TABLES.employees));
        const sheet = 'xl/worksheets/sheet1.xml';
        const xml = strFromU8(parts[sheet]).replace('</sheetData>', `<row>${cellXml}</row></sheetData>`);
        return zipSync({ ...parts, [sheet]: strToU8(xml) }, { level: 1 });
    };

    test.each([
        ['empty', () => ''],
        ['empty', () => 'Name,Email\n'],
        ['openQuote', () => 'Name,Email\n"Ada,a@example.com\nBen,b@example.com'],
        ['unreadable', () => 'PK\x03\x04 cut short'],
        ['tooManyCells', () => `Name,Email${'\nA,a'.repeat(20_001)}`],
        ['tooManyCells', () => workbookWith('<c r="XFD1048576"><v>1</v></c>')],
        ['errorCell', () => workbookWith('<c r="B4" t="e"><v>#REF!</v></c>')],
        ['unpacksTooLarge', () => workbookWith(' '.repeat(41 * 2 ** 20))],
    ])('as %s', async (name, make) => {
        await expect(read('employees', await make())).rejects.toMatchObject({ code: `imports.${name}` });
    });
});

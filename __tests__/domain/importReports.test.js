// Files as other HR and payroll systems write them.
import { placesOf, read } from './readImport';

describe('an HR system’s list', () => {
    test('is read from its surest columns', async () => {
        const file = `Employee #,Title,First Name,Last Name,Job Title,Email,Work Email,Team,Department,Salary,Age,Manager
12,Ms,Ada,Obi,Buyer,ada@home.example,ada@example.com,Blue,Sales,52000,34,N/A`;
        expect((await read('employees', file)).rows).toMatchObject([
            {
                employeeNumber: '12',
                fullName: 'Ada Obi',
                title: 'Buyer',
                email: 'ada@example.com',
                department: 'Sales',
                manager: null,
                leave: [],
            },
        ]);
    });

    test.each([
        'Name,Surname,Email\nAda,Obi,ada@example.com',
        'Employee,First name,Last name,Email\nE12,Ada,Obi,ada@example.com',
        'Title,Name,Email (personal),Email (work)\nMs,Ada Obi,ada@home.example,ada@example.com',
        'Name,Email,Email\nAda Obi,ada@example.com,ada@example.com\nTotal employees: 1',
    ])('names Ada Obi in %j', async (file) => {
        expect(await read('employees', file)).toMatchObject({
            rows: [{ fullName: 'Ada Obi', email: 'ada@example.com', title: null }],
            problems: [],
        });
    });

    test.each([
        ['Email', 'other@example.com', undefined, 'imports.columnRepeated'],
        ['Annual leave (days)', '3', undefined, 'imports.columnRepeated'],
        ['Staff ID', '1.23457E+11', 2, 'imports.shortened'],
    ])('is stopped by a further column %s holding %s', async (header, cell, row, code) => {
        const file = `Name,Email,Annual leave,${header}\nAda,ada@example.com,25,${cell}`;
        expect(placesOf(await read('employees', file))).toEqual([[row, header, code]]);
    });
});

describe('a payroll system’s report', () => {
    const readPay = (file) => read('payslips', file, { period: '2026-12', currency: 'GBP' });

    const linesIn = async (file) => {
        const { rows, problems } = await readPay(file);
        expect(problems).toEqual([]);
        return rows.map(({ lines }) => lines.map(({ label, amount }) => `${label} ${amount}`).join(', '));
    };

    test('may write deductions with a minus, and a refund without', async () => {
        const file = 'Emp no,Gross,Tax,Pension,Net\n1,£3000,-£500,(£100),£2400\n2,£3000,£20,100-,£2920';
        expect(await linesIn(file)).toEqual(['Tax 500, Pension 100', 'Tax -20, Pension 100']);
    });

    test('may hold figures that are no pay', async () => {
        const file = `Emp no,Age,Annual salary,Basic,Year end bonus,Gross,Taxable pay,Tax,Employers NI,Total deductions,Net
1,34,36000,3000,100,3100,2900,500,350,500,2600`;
        expect(await linesIn(file)).toEqual(['Basic 3000, Year end bonus 100, Tax 500']);
    });

    test('may give only the total of its deductions', async () => {
        expect(await linesIn('Emp no,Gross,Total deductions,Net\n1,100,10,90')).toEqual([
            'Total deductions 10',
        ]);
    });

    test('has subtotals whose head count is nobody’s number', async () => {
        const header = 'Department,Emp no,Gross,Tax,Net';
        const rows = [
            header,
            'Sales,7,100,10,90',
            'Sales total,1,100,10,90',
            header,
            'Total Rewards,8,200,20,180',
            'Grand total,2,300,30,270',
        ];
        expect(await linesIn(rows.join('\n'))).toEqual(['Tax 10', 'Tax 20']);
    });

    test('never passes the year’s figures off as the month’s', async () => {
        const row = '\n1,1200,1200,100,100';
        const { rows } = await readPay(`Emp no,Gross (year to date),Net (YTD),Gross (GBP),Net${row}`);
        expect(rows).toMatchObject([{ gross: 100, net: 100 }]);
        expect(
            placesOf(await readPay(`,Year to date,,This month,\nEmp no,Gross,Net,Gross,Net${row}`)),
        ).toEqual([
            [undefined, 'Gross', 'imports.columnRepeated'],
            [undefined, 'Net', 'imports.columnRepeated'],
        ]);
    });

    test('is stopped by an amount in another currency', async () => {
        expect(placesOf(await readPay('Emp no,Gross,Net\n1,€100,€100\n2,100,USD 100'))).toEqual([
            [2, 'Gross', 'imports.otherCurrency'],
            [3, 'Net', 'imports.otherCurrency'],
        ]);
    });

    test('is told which columns a wrong sum took in', async () => {
        const { problems } = await readPay('Emp no,Salary,Basic,Gross,Net\n1,36000,3000,3000,3000');
        expect(problems).toMatchObject([
            { row: 2, column: 'Gross', params: { columns: 'Salary, Basic', expected: 39_000 } },
        ]);
    });
});

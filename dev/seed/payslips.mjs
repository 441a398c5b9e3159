// Payslips from a payroll file, as HR would import them: a year for the test logins, the last two months
// for everyone, and this month's drafts waiting to be published.
import { addMonths, monthOf } from '../../functions/domain/days.js';
import { instantIn } from '../../functions/lib/zone.js';
import { csvFile } from '../company/files.mjs';
import { importFile, publishPayroll } from '../company/imports.mjs';

const HEADER = [
    'Work email',
    'Period',
    'Currency',
    'Basic pay',
    'Overtime',
    'Gross',
    'Income tax',
    'National Insurance',
    'Pension',
    'Net',
];

const TAX_FREE_PENCE = 104_750;

const rowFor = (person, period, monthsAgo) => {
    const number = Number(person.employeeNumber);
    const isSalaried = person.role !== 'employee';
    const basic = (isSalaried ? 420_000 : 255_000) + (number % 9) * 12_500 + (monthsAgo < 5 ? 9000 : 0);
    const overtime = isSalaried ? 0 : ((number + monthsAgo * 3) % 5) * 4825;
    const gross = basic + overtime;
    const taxable = gross - TAX_FREE_PENCE;
    const deductions = [taxable * 0.2, taxable * 0.08, basic * 0.05].map(Math.round);
    const net = deductions.reduce((left, taken) => left - taken, gross);
    return [
        person.email,
        period,
        'GBP',
        ...[basic, overtime, gross, ...deductions, net].map((pence) => pence / 100),
    ];
};

export const seedPayslips = async ({ people, employee, manager, hr, today, timezone }) => {
    for (let monthsAgo = 12; monthsAgo >= 0; monthsAgo--) {
        const period = addMonths(monthOf(today), -monthsAgo);
        const paid = monthsAgo <= 2 ? people : [employee, manager, hr];
        const file = csvFile(
            [HEADER, ...paid.map((person) => rowFor(person, period, monthsAgo))],
            `payroll-${period}.csv`,
        );
        const now = monthsAgo > 0 ? instantIn(timezone, `${period}-26`, '10:15') : Date.now();
        await importFile(hr, { kind: 'payslips', file }, { now });
        if (monthsAgo > 0) {
            await publishPayroll(hr, period, { now });
        }
    }
};

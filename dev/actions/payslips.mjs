// Valid calls of the payslips' actions.
import { randomUUID } from 'node:crypto';
import { payrollRefs } from '../../functions/lib/payroll.js';
import { publishPayroll as publish, readPayroll } from '../company/imports.mjs';
import { addReport, byHr, byNewcomer, create, privately, unique } from './setUp.mjs';

// A month that the company has no other payslips for.
const period = '2020-01';

const draftFor = (person) => ({
    employeeId: person.id,
    period,
    currency: 'GBP',
    gross: 3000.25,
    net: 2500.25,
    lines: [{ label: unique('Tax'), kind: 'deduction', amount: 500 }],
});

const addDraft = async (company) => {
    const person = await addReport(company);
    await create(company.hr, 'savePayslipDraft', draftFor(person));
    return { period, employeeId: person.id };
};

const reviewedPayroll = async (company) => {
    await addDraft(company);
    return { period, version: (await readPayroll(company.hr, period)).version };
};

export const savePayslipDraft = byHr(async (company) => ({
    id: randomUUID(),
    ...draftFor(await addReport(company)),
}));

export const discardPayslipDraft = byHr(addDraft);

export const publishPayroll = byHr(reviewedPayroll);

export const discardPayroll = byHr(reviewedPayroll);

export const withdrawPayslip = byHr(async (company) => {
    const drafted = await addDraft(company);
    await publish(company.hr, period);
    return { ...drafted, correction: 0, reason: 'Wrong person' };
});

export const getPayslip = privately(
    byNewcomer(async (person, { org, hr }) => {
        await create(hr, 'savePayslipDraft', draftFor(person));
        await publish(hr, period);
        return { id: payrollRefs(org, period).payslip(person.id).id };
    }, 'staffAndLeavers'),
);

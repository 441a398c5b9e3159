import { publishPayroll } from '../../dev/company/imports.mjs';
import { unlock } from '../../dev/drive/pay.mjs';
import { DAY } from '../../functions/domain/days.js';
import { button, choose, enterPassword, expect, field, row, sheet, test, text } from './fixtures.mjs';

const PAY_FIGURES = /4,?321\.87|876\.54|3,?445\.33/;

const publishFor = async (team, period, gross = 4321.87, net = 3445.33) => {
    const lines = [
        { label: 'Salary', kind: 'earning', amount: gross },
        { label: 'Income tax', kind: 'deduction', amount: 876.54 },
    ];
    await team.hr.act('savePayslipDraft', {
        id: period,
        employeeId: team.employee.id,
        period,
        currency: 'GBP',
        gross,
        net,
        lines,
    });
    await publishPayroll(team.hr, period);
};

const amount = (scope, name) => scope.getByRole('group', { name, exact: true });

const everythingStored = async (page) => {
    const kept = await page.context().storageState({ indexedDB: true });
    return JSON.stringify([kept, await page.evaluate(() => [{ ...sessionStorage }, history.state])]);
};

const setVisibility = (page, state) =>
    page.evaluate((value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
    }, state);

test('a payslip shows only after the re-check and in the foreground, and reaches no storage', async ({
    phone,
    team,
}) => {
    await publishFor(team, '2026-10', 4221.87, 3345.33);
    await publishFor(team, '2026-11');
    const page = await phone(team.employee);
    await button(page, 'Payslips').click();
    await row(page, /^November 2026/).click();
    await expect(button(page, 'Use device lock')).toBeVisible();
    expect(await page.content()).not.toMatch(PAY_FIGURES);

    await unlock(page);
    for (const line of [
        'Gross pay: £4,321.87',
        'Income tax: −£876.54',
        'Net pay: £3,445.33',
        'Salary went up: +£100.00',
        'Net pay: £6,790.66',
    ]) {
        await expect(amount(page, line)).toBeVisible();
    }

    await setVisibility(page, 'hidden');
    await expect(page.getByText(PAY_FIGURES)).toHaveCount(0);
    await setVisibility(page, 'visible');
    await expect(amount(page, 'Net pay: £3,445.33')).toBeVisible();

    const stored = await everythingStored(page);
    expect(stored).toContain('Emil Novak');
    expect(stored).not.toMatch(PAY_FIGURES);

    await page.clock.setFixedTime(Date.now() + 301_000);
    await expect(button(page, 'Use device lock')).toBeVisible();
    expect(await page.content()).not.toMatch(PAY_FIGURES);
});

test("Acceptance 9: asking for a colleague's payslip by its id gets a 403 and shows no data", async ({
    phone,
    team,
}) => {
    await publishFor(team, '2026-11');
    const id = `2026-11-${team.employee.id}`;
    expect(await team.employee.act('getPayslip', { id })).toMatchObject({ net: 3445.33 });

    const page = await phone(team.colleague);
    await page.goto(`/payslips/${id}`);
    const answer = page.waitForResponse((response) => response.request().postData()?.includes('getPayslip'));
    await unlock(page);
    expect((await answer).status()).toBe(403);
    await expect(text(page, 'Not permitted')).toBeVisible();
    expect(await page.content()).not.toMatch(PAY_FIGURES);
});

test('a leaver has only their payslips, and without a device lock is led to an authenticator', async ({
    phone,
    team,
}) => {
    await team.changePerson(team.employee, { status: 'disabled', payslipAccessUntil: Date.now() + DAY });
    await publishFor(team, '2026-11');
    const page = await phone(null);
    await page.evaluate(() => localStorage.setItem('dev:deviceLock', 'none'));
    await enterPassword(page, team.employee);
    await expect(button(page, 'Sign out')).toBeVisible();
    await expect(page.getByRole('tab')).toHaveCount(0);
    await row(page, /^November 2026/).click();
    await expect(button(page, 'Set up authenticator')).toBeVisible();
});

test('HR types a payslip, publishes it, corrects it and withdraws it', async ({ phone, team }) => {
    const page = await phone(team.hr);
    const fill = async (values) => {
        for (const [label, value] of Object.entries(values)) {
            await field(page, label).fill(value);
        }
        await button(page, 'Save draft').click();
    };
    const publish = async (total) => {
        await button(page, 'Publish 1 payslip').click();
        await expect(amount(sheet(page), `Net pay: ${total}`)).toBeVisible();
        await button(sheet(page), 'Publish 1 payslip').click();
        await expect(page.getByRole('dialog')).toHaveCount(0);
    };
    await button(page, 'Admin').click();
    await button(page, 'Payroll').click();
    await unlock(page);
    await button(page, 'Add payslip').click();
    await row(sheet(page), /Emil Novak/).click();
    await choose(page, 'Currency', 'AUD');
    await fill({ 'Earning 1 amount': '4,000', 'Gross pay': '4,000', 'Net pay': '4.000' });
    await expect(text(page, 'Leave out thousands separators')).toHaveCount(3);
    await button(page, 'Add deduction').click();
    await fill({
        'Earning 1 amount': '4321,87',
        'Gross pay': '4321.87',
        'Deduction 1 name': 'Tax',
        'Deduction 1 amount': '876.54',
        'Net pay': '3445.35',
    });
    await expect(text(page, /Net must be gross less deductions/)).toBeVisible();
    await setVisibility(page, 'hidden');
    await expect(field(page, 'Gross pay')).toHaveCount(0);
    await setVisibility(page, 'visible');
    await button(page, 'Back').click();
    await button(sheet(page), 'Keep editing').click();
    await fill({ 'Net pay': '3445.33' });
    await expect(row(page, /Emil Novak/)).toContainText('A$3,445.33');
    expect(await everythingStored(page)).not.toMatch(PAY_FIGURES);
    await publish('A$3,445.33');

    await row(page, /Emil Novak Published/).click();
    await expect(page.getByText(PAY_FIGURES)).toHaveCount(0);
    await button(page, 'Correct').click();
    await fill({
        'Reason for the correction': 'No tax was due',
        'Earning 1 amount': '4000',
        'Gross pay': '4000',
        'Net pay': '4000',
    });
    await publish('A$4,000.00');

    await row(page, /Emil Novak Correction 1/).click();
    await button(page, 'Withdraw').click();
    await field(page, 'Reason').fill('Paid in the wrong month');
    await button(sheet(page), 'Withdraw').click();
    await expect(text(page, /^Withdrawn$/)).toBeVisible();
});

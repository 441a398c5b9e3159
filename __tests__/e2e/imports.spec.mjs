import { csvFile } from '../../dev/company/files.mjs';
import { mailsTo } from '../../dev/company/http.mjs';
import { newEmail } from '../../dev/company/index.mjs';
import { chooseFile, unlock } from '../../dev/drive/pay.mjs';
import { button, choose, expect, field, sheet, test, text } from './fixtures.mjs';

test('HR imports employees past a problem, a question and an interruption, and then their payslips', async ({
    phone,
    team,
}) => {
    const [ada, ben] = [newEmail(), newEmail()];
    const staffWith = (bensEmail) =>
        csvFile([
            ['Name', 'Email', 'Section', 'Start date', 'Annual leave'],
            ['Ada Obi', ada, 'Workshop', '03/04/2021', 25],
            ['Ben Roth', bensEmail, 'Workshop', '05/06/2022', 28],
        ]);
    const page = await phone(team.hr);
    await button(page, 'Admin').click();
    await button(page, 'Import employees').click();
    await chooseFile(page, staffWith('ben at example.com'));
    await choose(page, 'How dates are written', 'Day first');
    await page.getByRole('button', { name: /^Section/ }).click();
    await sheet(page).getByRole('radio', { name: 'Department' }).click();
    await button(page, 'Preview').click();
    await expect(text(page, 'Row 3 · Email')).toBeVisible();

    await chooseFile(page, staffWith(ben));
    await choose(page, 'How dates are written', 'Day first');
    await button(page, 'Preview').click();
    await field(page, 'Annual leave: days in a full year').fill('26');
    await button(page, 'Preview').click();
    await expect(text(page, 'Later years give 26')).toBeVisible();
    await expect(text(page, '1 new department')).toBeVisible();
    await page.route('**/act', (route) =>
        route.request().postData()?.includes('continueImport') ? route.abort() : route.continue(),
    );
    await button(page, 'Import 2 employees').click();
    await expect(text(page, /only partly imported/)).toBeVisible();
    await page.unrouteAll();
    await page.reload();
    await button(page, 'Finish import').click();
    await expect(text(page, '2 invitations were sent.')).toBeVisible();
    expect(await mailsTo(ben)).toHaveLength(1);
    await button(page, 'See employees').click();
    await expect(text(page, 'Ada Obi')).toBeVisible();

    await page.goto('/admin/payroll');
    await unlock(page);
    await button(page, 'Import a file').click();
    await chooseFile(
        page,
        csvFile([
            ['Email', 'Period', 'Currency', 'Salary', 'Gross', 'Tax', 'Net'],
            [ada, '2026-11', 'EUR', 3000, 3000, 500.5, 2499.5],
            [ben, '2026-11', 'EUR', 2000, 2000, 300.25, 1699.75],
        ]),
    );
    await button(page, 'Preview').click();
    await button(page, 'Import 2 drafts').click();
    await button(page, 'Review and publish').click();
    await expect(page.getByRole('group', { name: 'Net pay: €4,199.25' })).toBeVisible();
    await button(page, 'Publish 2 payslips').click();
    await button(sheet(page), 'Publish 2 payslips').click();
    await expect(page.getByRole('tab', { name: 'Published (2)' })).toBeVisible();
});

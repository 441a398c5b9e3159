import { pickPhoto, plainPhoto } from '../../dev/drive/photos.mjs';
import { db } from '../../functions/lib/admin.js';
import { button, expect, field, openTab, row, sheet, test, text } from './fixtures.mjs';

test('a colleague is found, with their card and their place in the tree', async ({ phone, team }) => {
    const { hr, manager, employee, colleague } = team;
    await hr.act('saveDepartment', { id: 'works', name: 'Works', headEmployeeId: manager.id });
    await hr.act('saveDepartment', { id: 'paint', name: 'Paint Shop', parentId: 'works' });
    await hr.act('saveDepartment', { id: 'sales', name: 'Sales' });
    await team.changePerson(manager, { departmentId: 'works' });
    await team.changePerson(employee, {
        fullName: 'Émile Novák',
        departmentId: 'paint',
        phone: '0117 496 0001',
    });
    const page = await phone(colleague);

    await openTab(page, 'Directory');
    await expect(text(page, '4 people')).toBeVisible();
    await field(page, 'Search people').fill('novak PAINT');
    await expect(text(page, '1 person')).toBeVisible();
    await row(page, 'Émile Novák').click();
    for (const fact of ['Paint Shop', '0117 496 0001', employee.email, 'Message']) {
        await expect(row(page, fact)).toBeVisible();
    }

    await row(page, 'Mara Lindgren').click();
    await expect(text(page, '1 direct report')).toBeVisible();
    await row(page, 'Works').click();
    await expect(button(page, 'Works · Led by Mara Lindgren · 2 people')).toBeVisible();
    await expect(text(page, 'Sales')).toBeHidden();
    await button(page, 'See all').click();
    await expect(text(page, 'Sales')).toBeVisible();
    await button(page, 'Paint Shop · 1 person').click();
    await row(page, 'Émile Novák').click();

    await team.changePerson(employee, { status: 'disabled' });
    await expect(text(page, 'Not in the directory')).toBeVisible();
});

test("one's own photo and phone number reach the directory, where HR can remove the photo", async ({
    phone,
    team,
}) => {
    const page = await phone(team.employee);
    await openTab(page, 'Profile');
    await pickPhoto(page, 'Add photo', await plainPhoto('teal'));
    await expect(button(page, 'Change photo')).toBeVisible();

    await row(page, 'Add number').click();
    await field(page, 'Work phone').fill('+44 117 496 0042');
    await button(sheet(page), 'Save').click();

    await openTab(page, 'Directory');
    await expect(row(page, 'Emil Novak').locator('img')).toHaveAttribute('src', /^data:image\/jpeg/);
    await row(page, 'Emil Novak').click();
    await expect(row(page, '+44 117 496 0042')).toBeVisible();

    const hr = await phone(team.hr);
    await openTab(hr, 'Directory');
    await row(hr, 'Emil Novak').click();
    await button(hr, 'Remove photo').click();
    await button(sheet(hr), 'Remove').click();
    await button(page, 'Alert: HR removed your profile photo').click();
    await expect(button(page, 'Add photo')).toBeVisible();
});

/** Only the directory's shards, which is all that its screen reads. */
const addShards = (org, count) => {
    const batch = db.batch();
    for (let shard = 1; shard <= count; shard++) {
        const people = Array.from({ length: 250 }, (_, place) => [
            `p${shard}-${place}`,
            {
                fullName: `Worker ${10_000 + (shard - 1) * 250 + place}`,
                title: 'Fitter',
                email: 'fitter@example.com',
            },
        ]);
        batch.set(org.doc('directory', String(shard)), { version: 1, people: Object.fromEntries(people) });
    }
    return batch.commit();
};

test('10,000 people are drawn a few at a time, and only a changed shard is fetched again', async ({
    phone,
    team,
}) => {
    await addShards(team.org, 40);
    const page = await phone(team.employee);
    await openTab(page, 'Directory');
    await expect(text(page, '10,004 people')).toBeVisible();

    await row(page, 'Worker 10000').hover();
    await expect(async () => {
        await page.mouse.wheel(0, 3_000_000);
        await expect(row(page, 'Worker 19999')).toBeInViewport({ timeout: 500 });
    }).toPass();
    expect(await row(page, 'Worker').count()).toBeLessThan(50);
    await field(page, 'Search people').fill('worker 17');
    await expect(row(page, 'Worker 17000')).toBeInViewport();

    // Its version stays, so these people vanish only if the shard is needlessly fetched again.
    await team.org.doc('directory', '1').update({ people: {} });
    await team.changePerson(team.colleague, { title: 'Chief Analyst' });
    await page.reload();
    await expect(row(page, 'Chief Analyst')).toBeVisible();
    await expect(text(page, '10,004 people')).toBeVisible();
});

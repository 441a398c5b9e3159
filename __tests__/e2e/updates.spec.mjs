import { pickPhoto, plainPhoto } from '../../dev/drive/photos.mjs';
import { button, expect, field, row, sheet, test, text } from './fixtures.mjs';

test('HR publishes to a department, edits and withdraws, and its people follow', async ({ phone, team }) => {
    await team.hr.act('saveDepartment', { id: 'works', name: 'Works' });
    await team.hr.act('saveDepartment', { id: 'paint', name: 'Paint Shop', parentId: 'works' });
    await team.hr.act('saveDepartment', { id: 'sales', name: 'Sales' });
    await team.hr.act('publishAnnouncement', {
        id: 'a',
        title: 'Sales targets',
        body: 'Up.',
        audienceDepartmentIds: ['sales'],
    });
    await team.changePerson(team.employee, { departmentId: 'paint' });
    const [hr, employee] = await Promise.all([phone(team.hr), phone(team.employee)]);
    const dot = row(employee, /^Updates/).getByRole('img', { name: 'Unread' });
    await expect(text(employee, 'Announcements from HR will appear here.')).toBeVisible();

    await row(hr, /^Updates/).click();
    await button(hr, 'New announcement').click();
    await field(hr, 'Title').fill('Fire drill');
    await field(hr, 'Message').fill('Meet in the yard at noon.');
    await button(hr, 'Audience: Everyone').click();
    await sheet(hr)
        .getByRole('checkbox', { name: /^Works/ })
        .click();
    await button(sheet(hr), 'Done').click();
    await expect(text(hr, 'Reaches 1 person')).toBeVisible();
    await button(hr, 'Publish').click();

    await dot.click();
    await expect(employee.getByRole('img', { name: 'Paint Shop: 1 person' })).toBeVisible();
    await expect(text(employee, 'Your attendance rate')).toBeVisible();
    await expect(row(employee, /^Fire drill/)).toBeVisible();
    await expect(row(employee, 'Sales targets')).toBeHidden();
    await employee.goBack();
    await expect(button(employee, 'Updates')).toBeVisible();
    await expect(dot).toBeHidden();

    const unread = team.org
        .employee(team.employee.id)
        .collection('notifications')
        .where('readAt', '==', null);
    const countUnread = async () => (await unread.get()).size;
    await expect.poll(countUnread).toBe(1);
    await row(employee, /^Fire drill/).click();
    await expect.poll(countUnread).toBe(0);
    await row(hr, /^Fire drill/).click();
    await button(hr, 'Edit').click();
    await field(hr, 'Message').fill('Meet in the yard at one.');
    await button(hr, 'Save').click();
    await expect(text(employee, 'Meet in the yard at one.')).toBeVisible();

    await button(hr, 'Withdraw').click();
    await button(sheet(hr), 'Withdraw').click();
    await expect(text(employee, 'This announcement was withdrawn')).toBeVisible();
});

test('HR uploads, orders and switches off the photos of Home', async ({ phone, team }) => {
    const page = await phone(team.hr, { reducedMotion: 'reduce' });
    await button(page, 'Admin').click();
    await row(page, 'Banner').click();
    await pickPhoto(page, 'Add photo', Buffer.from('Minutes of the meeting'));
    await button(sheet(page), 'Upload').click();
    await expect(page.getByRole('alert')).toContainText('That file is not a photo.');
    await button(sheet(page), 'Close').click();

    for (const color of ['Teal', 'Navy', 'Plum']) {
        await pickPhoto(page, 'Add photo', await plainPhoto(color.toLowerCase()));
        await field(page, 'Caption').fill(color);
        await button(sheet(page), 'Upload').click();
    }
    await button(page, 'Move up: Navy').click();
    await expect(button(page, 'Move up: Navy')).toBeDisabled();
    await button(page, 'Plum').click();
    await sheet(page).getByRole('switch', { name: 'Show on Home' }).click();
    await button(sheet(page), 'Save').click();
    await expect(text(page, 'Switched off')).toBeVisible();

    await page.goto('/');
    const carousel = page.getByRole('group', { name: 'Welcome photos' });
    await expect(carousel.locator('img')).toHaveCount(2);
    await expect(text(page, 'Navy')).toBeVisible();
    await carousel.getByRole('img', { name: 'Teal' }).scrollIntoViewIfNeeded();
    await expect(text(page, 'Teal')).toBeVisible();
});

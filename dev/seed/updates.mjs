// The demo company's announcements and banner pictures.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { addDays } from '../../functions/domain/days.js';
import { db } from '../../functions/lib/admin.js';
import { instantIn } from '../../functions/lib/zone.js';
import { whenFanOutsEnd } from '../company/fanOuts.mjs';
import { gorge, harbour, tourer } from './art/pictures.mjs';

const announcements = JSON.parse(readFileSync('dev/seed/announcements.json'));

const BANNERS = [
    [gorge, 'Built in Bristol, ridden everywhere'],
    [tourer, 'The Mendip: Touring Bike of the Year'],
    [harbour, 'Our Harbourside showroom is open'],
];

const readUpTo = async (org, reader, readAt) => {
    const told = await org
        .employee(reader.id)
        .collection('notifications')
        .where('kind', '==', 'updates.published')
        .where('createdAt', '<', readAt)
        .get();
    const batch = db.batch().set(org.employee(reader.id, 'markers', 'updates'), { readAt });
    told.forEach(({ ref }) => batch.update(ref, { readAt }));
    await batch.commit();
};

export const seedUpdates = async ({ org, employee, manager, hr, today, timezone }) => {
    const morningOf = (daysAgo) => ({ now: instantIn(timezone, addDays(today, -daysAgo), '09:20') });
    for (const [svg, caption] of BANNERS) {
        const image = (await sharp(Buffer.from(svg)).png().toBuffer()).toString('base64');
        await hr.act('addBanner', { id: randomUUID(), image, caption }, morningOf(18));
    }
    for (const { daysAgo, ...announcement } of announcements) {
        const id = randomUUID();
        await hr.act('publishAnnouncement', { id, ...announcement }, morningOf(daysAgo));
        await whenFanOutsEnd(org);
    }
    await Promise.all([employee, manager].map((reader) => readUpTo(org, reader, morningOf(2).now)));
};

// The demo company's announcements and banner pictures.
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { addDays } from '../../functions/domain/days.js';
import { instantIn } from '../../functions/lib/zone.js';
import { gorge, harbour, tourer } from './art/pictures.mjs';

const announcements = JSON.parse(readFileSync('dev/seed/announcements.json'));

const BANNERS = [
    [gorge, 'Built in Bristol, ridden everywhere'],
    [tourer, 'The Mendip: Touring Bike of the Year'],
    [harbour, 'Our Harbourside showroom is open'],
];

export const seedUpdates = async ({ hr, today, timezone }) => {
    const morningOf = (daysAgo) => ({ now: instantIn(timezone, addDays(today, -daysAgo), '09:20') });
    for (const [svg, caption] of BANNERS) {
        const image = (await sharp(Buffer.from(svg)).png().toBuffer()).toString('base64');
        await hr.act('addBanner', { id: randomUUID(), image, caption }, morningOf(18));
    }
    for (const { daysAgo, ...announcement } of announcements) {
        await hr.act('publishAnnouncement', { id: randomUUID(), ...announcement }, morningOf(daysAgo));
    }
};

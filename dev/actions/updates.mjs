// Valid calls of the actions on announcements and banners.
import { randomUUID } from 'node:crypto';
import { bannersOf } from '../../functions/domain/updates/banners.js';
import { db } from '../../functions/lib/admin.js';
import { readOne } from '../../functions/lib/store.js';
import { actFreely, byHr, create, newPhoto, unique } from './setUp.mjs';

// Banners are few, so the same two are used each time.
const [FIRST, SECOND] = ['trial-banner', 'other-trial-banner'];

const announcement = () => ({ title: unique('Fire drill'), body: 'Meet in the yard at noon.' });

const announce = async ({ hr }) => ({ id: await create(hr, 'publishAnnouncement', announcement()) });

const newBanner = async ({ hr }, id = FIRST) => {
    await actFreely(hr, 'removeBanner', { id });
    return { id, caption: unique('Summer party'), active: false, image: await newPhoto() };
};

const putUp = async (company, id = FIRST) => {
    await actFreely(company.hr, 'addBanner', await newBanner(company, id));
    return { id };
};

export const publishAnnouncement = byHr(() => ({ id: randomUUID(), ...announcement() }));

export const changeAnnouncement = byHr(async (company) => ({
    ...(await announce(company)),
    ...announcement(),
}));

export const withdrawAnnouncement = byHr(announce);

export const addBanner = byHr(newBanner);

export const changeBanner = byHr(async (company) => ({
    ...(await putUp(company)),
    caption: unique('Open day'),
    active: false,
}));

export const moveBanner = byHr(async (company) => {
    await putUp(company);
    await putUp(company, SECOND);
    return { id: bannersOf(await readOne(db, company.org.catalog('banners'))).at(-1).id, order: 0 };
});

export const removeBanner = byHr(putUp);

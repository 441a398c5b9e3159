// HR's changes to the photos of the welcome banner.
import { itemOf } from '../../domain/catalog.js';
import { HOUR } from '../../domain/days.js';
import { idInput } from '../../domain/input.js';
import { found, refuse } from '../../domain/refusal.js';
import { HR } from '../../domain/roles.js';
import {
    BANNER_SIZE,
    MOST_BANNERS,
    bannerInput,
    bannerPlaceInput,
    bannersOf,
    newBannerInput,
} from '../../domain/updates/banners.js';
import { db } from '../../lib/admin.js';
import { audit } from '../../lib/audit.js';
import { putCatalogItem } from '../../lib/catalog.js';
import { preparePhoto, putPhoto, removePhoto } from '../../lib/photos.js';
import { isRetry } from '../../lib/retries.js';
import { readOne } from '../../lib/store.js';

const photoIdFor = (bannerId) => `banner-${bannerId}`;

const reads = ({ org }) => ({ banners: org.catalog('banners') });

const writeInOrder = ({ tx, org }, banners) =>
    tx.set(org.catalog('banners'), {
        items: Object.fromEntries(banners.map((banner, order) => [banner.id, { ...banner, order }])),
    });

const takeOut = (catalog, id) => ({
    banner: found(itemOf(catalog, id)),
    others: bannersOf(catalog).filter((other) => other.id !== id),
});

export const addBanner = {
    access: HR,
    input: newBannerInput,
    limit: { count: 30, per: HOUR },
    // Resizing takes too long to hold locks through.
    transaction: false,
    run: async ({ input: { id, image, ...details }, ...request }) => {
        const data = await preparePhoto(image, BANNER_SIZE);
        await db.runTransaction(async (tx) => {
            const context = { ...request, tx };
            const catalog = await readOne(tx, request.org.catalog('banners'));
            if (isRetry(itemOf(catalog, id), details)) {
                return;
            }
            const order = bannersOf(catalog).length;
            if (order >= MOST_BANNERS) {
                refuse('tooMany', null, { limit: MOST_BANNERS });
            }
            const imageUrl = putPhoto(context, photoIdFor(id), data);
            putCatalogItem(context, 'banners', { id, imageUrl, order, ...details });
            audit(context, { kind: 'updates.bannerAdded', label: details.caption, after: details });
        });
    },
};

export const changeBanner = {
    access: HR,
    input: bannerInput,
    reads,
    run: ({ input, docs, ...context }) => {
        const before = found(itemOf(docs.banners, input.id));
        const after = { ...before, ...input };
        if (after.caption !== before.caption || after.active !== before.active) {
            putCatalogItem(context, 'banners', after);
            audit(context, { kind: 'updates.bannerChanged', label: after.caption, before, after });
        }
    },
};

export const moveBanner = {
    access: HR,
    input: bannerPlaceInput,
    reads,
    run: ({ input, docs, ...context }) => {
        const { banner, others } = takeOut(docs.banners, input.id);
        if (Math.min(input.order, others.length) !== banner.order) {
            writeInOrder(context, others.toSpliced(input.order, 0, banner));
            audit(context, { kind: 'updates.bannerMoved', label: banner.caption });
        }
    },
};

export const removeBanner = {
    access: HR,
    input: idInput,
    reads,
    run: ({ input, docs, ...context }) => {
        if (itemOf(docs.banners, input.id)) {
            const { banner, others } = takeOut(docs.banners, input.id);
            writeInOrder(context, others);
            removePhoto(context, photoIdFor(banner.id));
            audit(context, { kind: 'updates.bannerRemoved', label: banner.caption });
        }
    },
};

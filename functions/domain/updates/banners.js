// The photos of Home's welcome banner.
import * as v from 'valibot';
import { id, optional, text } from '../input.js';
import { image } from '../photos.js';

export const MOST_BANNERS = 8;

export const BANNER_SIZE = { width: 1200, height: 660 };

const details = { id, caption: optional(text(80)), active: v.nullish(v.boolean(), true) };

export const bannerInput = v.object(details);

export const newBannerInput = v.object({ ...details, image });

export const bannerPlaceInput = v.object({
    id,
    order: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MOST_BANNERS - 1)),
});

export const bannersOf = (catalog) => Object.values(catalog?.items ?? {}).sort((a, b) => a.order - b.order);

// Sites, and where a position lies among them.
import * as v from 'valibot';
import { id, text } from '../input.js';

export const MOST_SITES = 500;
export const RADIUS = { least: 50, most: 2000 };

const EARTH_RADIUS_M = 6_371_000;

const degreesUpTo = (limit) => v.pipe(v.number(), v.minValue(-limit), v.maxValue(limit));

export const coordinates = { lat: degreesUpTo(90), lng: degreesUpTo(180) };

export const siteInput = v.object({
    id,
    name: text(80),
    ...coordinates,
    radiusM: v.pipe(v.number(), v.integer(), v.minValue(RADIUS.least), v.maxValue(RADIUS.most)),
});

const radians = (degrees) => (degrees * Math.PI) / 180;

const haversine = (degrees) => Math.sin(radians(degrees) / 2) ** 2;

/** To the millimetre, so that a rounding error cannot push a point on a site's edge outside. */
export const metresBetween = (from, to) => {
    const narrowing = Math.cos(radians(from.lat)) * Math.cos(radians(to.lat));
    const share = haversine(to.lat - from.lat) + narrowing * haversine(to.lng - from.lng);
    return Math.round(2000 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, share)))) / 1000;
};

/** Gives `{ site, distanceM, isInside }`: the nearest site that contains the position, else the nearest, else null. */
export const nearestSite = (sites, position) => {
    const byDistance = sites
        .map((site) => {
            const distanceM = metresBetween(site, position);
            return { site, distanceM, isInside: distanceM <= site.radiusM };
        })
        .sort((a, b) => a.distanceM - b.distanceM);
    return byDistance.find(({ isInside }) => isInside) ?? byDistance[0] ?? null;
};

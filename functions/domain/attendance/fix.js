// What a GPS fix must be to clock with, and the place that it gives an event.
import * as v from 'valibot';
import { flag } from '../input.js';
import { refuse } from '../refusal.js';
import { coordinates, nearestSite } from './sites.js';

export const WORST_ACCURACY_M = 100;
export const OLDEST_FIX = 30_000;

const measure = v.pipe(v.number(), v.finite(), v.minValue(0));

/** The phone sends its fix's age and not its time, so that its clock is never compared with the server's. */
export const fixInput = v.object({ ...coordinates, accuracyM: measure, ageMs: measure, mocked: flag });

export const isAccurate = (fix) => fix.accuracyM <= WORST_ACCURACY_M;

/** The fields that say where an event took place. Refuses a poor fix, and an offsite event without a note. */
export const placeForEvent = ({ fix: { ageMs, ...position }, note }, sites) => {
    if (ageMs > OLDEST_FIX) {
        refuse('attendance.staleFix');
    }
    if (!isAccurate(position)) {
        refuse('attendance.poorAccuracy', null, { limit: WORST_ACCURACY_M });
    }
    const nearest = nearestSite(sites, position);
    const site = nearest?.isInside ? nearest.site : null;
    if (!site && !note) {
        refuse('attendance.noteRequired', 'note');
    }
    return { ...position, siteId: site?.id ?? null, siteName: site?.name ?? null, offsite: !site, note };
};

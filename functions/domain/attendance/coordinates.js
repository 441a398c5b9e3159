// Reads a position as map apps copy it: `51.4493, -2.5979`, `51,4493; -2,5979` or `51°26'57.6"N 2°35'52.5"W`.
import * as v from 'valibot';
import { coordinates } from './sites.js';

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;

const angle = (sides) =>
    String.raw`([-−+])?${NUMBER}(?:° ?(?:${NUMBER}['′] ?(?:${NUMBER}["″])?)?)? ?([${sides}])?`;

const PAIR = new RegExp(String.raw`^\(?${angle('NS')}[,;\s]+${angle('EW')}\)?$`, 'i');
const LONE_NUMBER = new RegExp(`^-?${NUMBER}$`);

const toNumber = (digits = '0') => Number(digits.replace(',', '.'));

const toDegrees = ([sign = '', degrees, minutes, seconds, side = '']) =>
    (/[-−SW]/i.test(sign + side) ? -1 : 1) *
    (toNumber(degrees) + toNumber(minutes) / 60 + toNumber(seconds) / 3600);

/** Gives `{ lat, lng }`, or null. */
export const parseCoordinates = (pasted) => {
    const parts = !LONE_NUMBER.test(pasted) && PAIR.exec(pasted);
    const position = parts && { lat: toDegrees(parts.slice(1, 6)), lng: toDegrees(parts.slice(6)) };
    return v.is(v.object(coordinates), position) ? position : null;
};

/** Six decimals are about 10 cm. */
export const coordinatesText = ({ lat, lng }) =>
    [lat, lng].map((degrees) => Number(degrees.toFixed(6))).join(', ');

// What describes an organization.
import * as v from 'valibot';
import { id, list, text } from '../input.js';

/** The version of the stored data's format, kept on each organization. */
export const FORMAT_VERSION = 1;

export const workWeek = v.pipe(
    list(v.picklist([0, 1, 2, 3, 4, 5, 6]), 7),
    v.nonEmpty(),
    v.transform((days) => [...new Set(days)].sort()),
);

export const settingsInput = v.object({ name: text(120), timezone: text(64), workWeek });

export const newOrganizationInput = v.object({ id, fullName: text(120), ...settingsInput.entries });

export const settingsOf = (organization) =>
    Object.fromEntries(Object.keys(settingsInput.entries).map((field) => [field, organization[field]]));

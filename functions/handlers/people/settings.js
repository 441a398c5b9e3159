// The organization's name, time zone and work week.
import { isDeepStrictEqual } from 'node:util';
import { noInput } from '../../domain/input.js';
import { settingsInput, settingsOf } from '../../domain/people/organization.js';
import { refuse } from '../../domain/refusal.js';
import { HR } from '../../domain/roles.js';
import { audit } from '../../lib/audit.js';
import { ANYONE } from '../../lib/perform.js';
import { isTimezone } from '../../lib/zone.js';

export const demandTimezone = (timezone) => isTimezone(timezone) || refuse('invalid', 'timezone');

export const updateOrganization = {
    access: HR,
    input: settingsInput,
    run: (context) => {
        const { tx, org, organization, input: after } = context;
        const before = settingsOf(organization);
        demandTimezone(after.timezone);
        if (!isDeepStrictEqual(before, after)) {
            tx.update(org.ref, after);
            audit(context, { kind: 'people.organizationChanged', label: after.name, before, after });
        }
    },
};

const commonNameOf = (timeZone) =>
    new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longGeneric' })
        .formatToParts()
        .find(({ type }) => type === 'timeZoneName').value;

let timezones;

/** Gives `{ 'Europe/Paris': 'Central European Time', … }`, which Hermes cannot work out on the phone. */
export const listTimezones = {
    access: ANYONE,
    input: noInput,
    run: () => {
        timezones ??= Object.fromEntries(
            [...Intl.supportedValuesOf('timeZone'), 'UTC'].map((zone) => [zone, commonNameOf(zone)]),
        );
        return timezones;
    },
};

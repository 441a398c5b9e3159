// Founding an organization, whose founder becomes its first HR admin.
import { randomUUID } from 'node:crypto';
import { FORMAT_VERSION, newOrganizationInput } from '../../domain/people/organization.js';
import { refuse } from '../../domain/refusal.js';
import { HR_ADMIN } from '../../domain/roles.js';
import { audit } from '../../lib/audit.js';
import { newEmployee, writeEmployees } from '../../lib/employees.js';
import { PASSWORD } from '../../lib/perform.js';
import { readOne } from '../../lib/store.js';
import { joinOrganization } from './join.js';
import { demandTimezone } from './settings.js';

export const createOrganization = {
    access: PASSWORD,
    input: newOrganizationInput,
    run: ({ user, input: { id, fullName, ...settings }, now }) =>
        joinOrganization({ user, now }, id, async ({ tx, org }) => {
            demandTimezone(settings.timezone);
            if (await readOne(tx, org.ref)) {
                refuse('invalid', 'id');
            }
            const me = newEmployee({
                id: randomUUID(),
                authUserId: user.uid,
                email: user.email,
                fullName,
                role: HR_ADMIN,
                status: 'active',
            });
            const context = { tx, org, organization: settings, me, now };
            tx.create(org.ref, {
                ...settings,
                closedMonths: [],
                formatVersion: FORMAT_VERSION,
                createdAt: now,
            });
            writeEmployees(context, null, [{ before: null, after: me }]);
            audit(context, { kind: 'people.organizationCreated', label: settings.name, after: settings });
            return me.id;
        }),
};

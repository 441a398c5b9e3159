// Founding an organization, whose founder becomes its first HR admin.
import { randomUUID } from 'node:crypto';
import { FORMAT_VERSION, newOrganizationInput } from '../../domain/organization.js';
import { refuse } from '../../domain/refusal.js';
import { db } from '../../lib/admin.js';
import { audit } from '../../lib/audit.js';
import { newEmployee, writeEmployees } from '../../lib/employees.js';
import { PASSWORD } from '../../lib/perform.js';
import { readMembership } from '../../lib/sessions.js';
import { accountRef, orgRefs, readOne } from '../../lib/store.js';
import { isTimezone } from '../../lib/zone.js';

export const createOrganization = {
    access: PASSWORD,
    input: newOrganizationInput,
    run: async ({ user, input: { id, fullName, ...settings }, now }) => {
        if (!user.emailVerified) {
            refuse('people.unverified');
        }
        if (!isTimezone(settings.timezone)) {
            refuse('invalid', 'timezone');
        }
        const org = orgRefs(id);
        await db.runTransaction(async (tx) => {
            const membership = await readMembership(tx, user.uid, now);
            if (membership?.org.id === id) {
                return;
            }
            if (membership?.employee.status === 'active') {
                refuse('people.alreadyMember');
            }
            if (await readOne(tx, org.ref)) {
                refuse('invalid', 'id');
            }
            const me = newEmployee({
                id: randomUUID(),
                authUserId: user.uid,
                email: user.email,
                fullName,
                role: 'hr_admin',
                status: 'active',
            });
            const context = { tx, org, me, now };
            tx.create(org.ref, {
                ...settings,
                closedMonths: [],
                formatVersion: FORMAT_VERSION,
                createdAt: now,
            });
            tx.set(accountRef(user.uid), { orgId: id, employeeId: me.id }, { merge: true });
            writeEmployees(context, null, [{ before: null, after: me }]);
            audit(context, { kind: 'people.organizationCreated', label: settings.name, after: settings });
        });
    },
};

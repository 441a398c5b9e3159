// Valid calls of the actions on the organization, its departments and its employees.
import { randomUUID } from 'node:crypto';
import { HOUR, addDays } from '../../functions/domain/days.js';
import { settingsOf } from '../../functions/domain/people/organization.js';
import { db } from '../../functions/lib/admin.js';
import { hashSecret } from '../../functions/lib/secrets.js';
import { readOne } from '../../functions/lib/store.js';
import { newEmail } from '../company/index.mjs';
import { HOST } from '../stack/settings.mjs';
import {
    SIGNED_OUT,
    actFreely,
    addReport,
    byHr,
    choosePassword,
    create,
    newFounder,
    privately,
    today,
    unique,
} from './setUp.mjs';

const invitee = ({ manager }) => ({
    fullName: unique('Ivy'),
    email: newEmail(),
    role: 'employee',
    title: 'Fitter',
    phone: '+44 117 496 0123',
    employeeNumber: unique('E'),
    managerId: manager.id,
    startDate: today(),
    workWeek: [1, 2, 3],
});

const byInvitee = (inputFor) => ({
    who: 'password',
    prepare: async (company) => {
        const fields = invitee(company);
        const employeeId = await create(company.hr, 'addEmployee', fields);
        return { caller: await choosePassword(fields.email), input: inputFor?.(employeeId, company) };
    },
});

export const listTimezones = { who: 'anyone', prepare: () => ({ caller: SIGNED_OUT }) };

export const signUp = {
    who: 'anyone',
    prepare: async () => {
        // The Functions emulator does not pass a caller's address on.
        const counters = [HOST, null].map((address) =>
            db.doc(`signUpLimits/${hashSecret(`from ${address}`)}`),
        );
        await Promise.all(counters.map((counter) => counter.delete()));
        return { caller: SIGNED_OUT, input: { email: newEmail() } };
    },
};

export const createOrganization = {
    who: 'password',
    prepare: async () => ({
        caller: await newFounder(),
        input: {
            id: randomUUID(),
            name: unique('Birch'),
            fullName: 'Femi Oduya',
            timezone: 'Africa/Lagos',
            workWeek: [1, 2, 3, 4, 5],
        },
    }),
};

export const listInvitations = byInvitee();

export const acceptInvitation = privately(
    byInvitee((employeeId, { org }) => ({ orgId: org.id, employeeId })),
);

export const updateOrganization = byHr(async ({ org }) => ({
    ...settingsOf(await readOne(db, org.ref)),
    name: unique('Alder'),
}));

export const saveDepartment = byHr(({ manager }) => ({
    id: 'trial-department',
    name: unique('Stores'),
    headEmployeeId: manager.id,
}));

export const deleteDepartment = byHr(async ({ hr }) => ({
    id: await create(hr, 'saveDepartment', { name: unique('Yard') }),
}));

export const addEmployee = byHr((company) => ({ id: randomUUID(), ...invitee(company) }));

export const updateEmployee = byHr(({ colleague }) => ({ id: colleague.id, title: unique('Analyst') }));

export const resendInvitation = byHr(async (company) => ({
    id: await create(company.hr, 'addEmployee', invitee(company), { now: Date.now() - HOUR }),
}));

export const disableEmployee = byHr(async (company) => ({ id: (await addReport(company)).id }));

export const enableEmployee = byHr(async (company) => {
    const { id } = await addReport(company);
    await actFreely(company.hr, 'disableEmployee', { id });
    return { id };
});

export const markLeaver = byHr(async (company) => ({
    id: (await addReport(company)).id,
    leftOn: addDays(today(), -1),
    successorId: company.colleague.id,
    keepsPayslips: true,
}));

// Changing one's own phone number and photo, and HR's removal of an unsuitable photo.
import { HOUR } from '../../domain/days.js';
import { idInput, noInput } from '../../domain/input.js';
import { ownPhoneInput, ownPhotoInput } from '../../domain/people/profile.js';
import { found } from '../../domain/refusal.js';
import { HR, STAFF } from '../../domain/roles.js';
import { db } from '../../lib/admin.js';
import { prepareRerouting } from '../../lib/approvals/index.js';
import { audit } from '../../lib/audit.js';
import { writeEmployees } from '../../lib/employees.js';
import { notify } from '../../lib/notify.js';
import { preparePhoto, putPhoto, removePhoto, urlForPhoto } from '../../lib/photos.js';
import { readNamed } from '../../lib/store.js';

const PORTRAIT_SIZE = { width: 256, height: 256 };

// Each change sends a shard of the directory to every colleague again.
const limit = { count: 10, per: HOUR };

const reads = ({ org }) => ({ headcount: org.catalog('headcount') });

const photoIdFor = (employee) => `portrait-${employee.id}`;

/** It reads and then writes. */
const changeProfile = async (context, person, fields, entry) => {
    if (Object.entries(fields).some(([field, value]) => person[field] !== value)) {
        const changes = [{ before: person, after: { ...person, ...fields } }];
        const reroute = await prepareRerouting(context, changes);
        writeEmployees(context, context.docs.headcount, changes);
        reroute();
        audit(context, { subject: person, ...entry });
    }
};

const removePortrait = async (context, person) => {
    await changeProfile(context, person, { photoUrl: null }, { kind: 'profile.photoRemoved' });
    removePhoto(context, photoIdFor(person));
};

export const setOwnPhone = {
    access: STAFF,
    input: ownPhoneInput,
    limit,
    reads,
    run: ({ input, ...context }) =>
        changeProfile(context, context.me, input, {
            kind: 'profile.phoneChanged',
            before: { phone: context.me.phone },
            after: input,
        }),
};

export const setOwnPhoto = {
    access: STAFF,
    input: ownPhotoInput,
    limit,
    // Resizing takes too long to hold locks through.
    transaction: false,
    run: async ({ input, org, organization, caller, now }) => {
        const data = await preparePhoto(input.image, PORTRAIT_SIZE);
        await db.runTransaction(async (tx) => {
            const { me, ...docs } = await readNamed(tx, {
                me: org.employee(caller.employeeId),
                ...reads({ org }),
            });
            const context = { tx, org, organization, me, docs, now };
            const photoUrl = urlForPhoto(photoIdFor(me), data);
            await changeProfile(context, me, { photoUrl }, { kind: 'profile.photoChanged' });
            putPhoto(context, photoIdFor(me), data);
        });
    },
};

export const removeOwnPhoto = {
    access: STAFF,
    input: noInput,
    limit,
    reads,
    run: (context) => removePortrait(context, context.me),
};

export const removeEmployeePhoto = {
    access: HR,
    input: idInput,
    reads: ({ org, input }) => ({ ...reads({ org }), person: org.employee(input.id) }),
    run: async (context) => {
        const person = found(context.docs.person);
        if (person.photoUrl) {
            await removePortrait(context, person);
            notify(context, person.id, {
                kind: 'profile.photoRemoved',
                title: 'HR removed your profile photo',
                targetRoute: 'Profile',
            });
        }
    },
};

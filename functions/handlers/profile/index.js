// Changing one's own phone number and photo.
import { HOUR } from '../../domain/days.js';
import { noInput } from '../../domain/input.js';
import { ownPhoneInput, ownPhotoInput } from '../../domain/profile.js';
import { STAFF } from '../../domain/roles.js';
import { db } from '../../lib/admin.js';
import { audit } from '../../lib/audit.js';
import { writeEmployees } from '../../lib/employees.js';
import { preparePhoto, putPhoto, removePhoto } from '../../lib/photos.js';
import { readNamed } from '../../lib/store.js';

const PORTRAIT_SIZE = { width: 256, height: 256 };

// Each change sends a shard of the directory to every colleague again.
const limit = { count: 10, per: HOUR };

const reads = ({ org }) => ({ headcount: org.catalog('headcount') });

const photoIdFor = (employee) => `portrait-${employee.id}`;

const changeSelf = (context, fields, entry) => {
    const { me, docs } = context;
    if (Object.entries(fields).some(([field, value]) => me[field] !== value)) {
        writeEmployees(context, docs.headcount, [{ before: me, after: { ...me, ...fields } }]);
        audit(context, { subject: me, ...entry });
    }
};

export const setOwnPhone = {
    access: STAFF,
    input: ownPhoneInput,
    limit,
    reads,
    run: ({ input, ...context }) =>
        changeSelf(context, input, {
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
    run: async ({ input, org, caller, now }) => {
        const data = await preparePhoto(input.image, PORTRAIT_SIZE);
        await db.runTransaction(async (tx) => {
            const { me, ...docs } = await readNamed(tx, {
                me: org.employee(caller.employeeId),
                ...reads({ org }),
            });
            const context = { tx, org, me, docs, now };
            const photoUrl = putPhoto(context, photoIdFor(me), data);
            changeSelf(context, { photoUrl }, { kind: 'profile.photoChanged' });
        });
    },
};

export const removeOwnPhoto = {
    access: STAFF,
    input: noInput,
    limit,
    reads,
    run: (context) => {
        removePhoto(context, photoIdFor(context.me));
        changeSelf(context, { photoUrl: null }, { kind: 'profile.photoRemoved' });
    },
};

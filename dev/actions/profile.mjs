// Valid calls of the actions on one's own profile.
import { randomInt } from 'node:crypto';
import { actFreely, byEmployee, byHr, newPhoto } from './setUp.mjs';

export const setOwnPhone = byEmployee(() => ({ phone: `+44 7700 900${randomInt(100, 1000)}` }));

export const setOwnPhoto = byEmployee(async () => ({ image: await newPhoto() }));

export const removeOwnPhoto = byEmployee(async ({ employee }) => {
    await actFreely(employee, 'setOwnPhoto', { image: await newPhoto() });
});

export const removeEmployeePhoto = byHr(async (company) => ({
    id: (await removeOwnPhoto.prepare(company)).caller.id,
}));

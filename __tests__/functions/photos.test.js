import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { createCompany } from '../../dev/company/index.mjs';
import { weekOf } from '../../dev/company/timesheets.mjs';
import { BANNER_SIZE, MOST_BANNERS, bannersOf } from '../../functions/domain/updates/banners';
import { photoIdOf } from '../../functions/domain/photos';
import { notifications } from '../../functions/domain/sources/notifications';
import { db } from '../../functions/lib/admin';
import { readList, readOne } from '../../functions/lib/store';

let org, hr, addPerson;

beforeEach(async () => {
    ({ org, hr, addPerson } = await createCompany());
});

const plain = (width, height, background = 'red') =>
    sharp({ create: { width, height, channels: 3, background } });
const base64Of = async (picture) => (await picture.toBuffer()).toString('base64');
const smallPhoto = (color) => base64Of(plain(40, 30, color).png());
const readBanners = async () => bannersOf(await readOne(db, org.catalog('banners')));
const readPhoto = (url) => readOne(db, org.doc('photos', photoIdOf(url)));
const openPhoto = async (url) => sharp(Buffer.from((await readPhoto(url)).data, 'base64'));

describe('banner photos', () => {
    test('a 12-megapixel photo is turned upright, resized and stripped of its location', async () => {
        // Red on the left and blue on the right, marked to be turned so that left is up.
        const sideways = plain(2000, 3000)
            .extend({ right: 2000, background: 'blue' })
            .withMetadata({ orientation: 6 })
            .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 27/1 0/1' } });
        await hr.act('addBanner', { id: 'a', image: await base64Of(sideways.jpeg()) });

        const stored = await openPhoto((await readBanners())[0].imageUrl);
        const { width, height, exif } = await stored.metadata();
        expect({ width, height, exif }).toEqual(BANNER_SIZE);
        const [red, , blue] = await stored
            .extract({ left: width - 1, top: 0, width: 1, height: 1 })
            .raw()
            .toBuffer();
        expect(red - blue).toBeGreaterThan(200);
    });

    test('even pure noise fits in a document', async () => {
        const pixels = randomBytes(BANNER_SIZE.width * BANNER_SIZE.height * 3).map((value) =>
            value < 128 ? 0 : 255,
        );
        const noise = sharp(pixels, { raw: { ...BANNER_SIZE, channels: 3 } });
        await hr.act('addBanner', { id: 'a', image: await base64Of(noise.png()) });
        expect((await readPhoto((await readBanners())[0].imageUrl)).data.length).toBeLessThan(1_000_000);
    });

    test('a file that is no photo, is cut short or is too large is refused, and nothing is kept', async () => {
        const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
        const cutShort = (await smallPhoto()).slice(0, 100);
        for (const image of ['', '!', btoa('%PDF-1.7'), btoa(svg), cutShort]) {
            await expect(hr.act('addBanner', { id: 'a', image })).rejects.toMatchObject({
                code: 'updates.notAPhoto',
            });
        }
        await expect(hr.act('addBanner', { id: 'a', image: 'A'.repeat(21_000_000) })).rejects.toMatchObject({
            code: 'updates.photoTooLarge',
        });
        expect(await readBanners()).toEqual([]);
    });

    test('they are captioned, ordered, switched off and deleted, and a retry changes nothing', async () => {
        const image = await smallPhoto();
        const steps = [
            ...['a', 'b', 'c'].map((id) => ['addBanner', { id, image }]),
            ['moveBanner', { id: 'c', order: 0 }],
            ['changeBanner', { id: 'b', caption: ' Summer party ', active: false }],
            ['removeBanner', { id: 'a' }],
        ];
        for (const step of steps) {
            await hr.act(...step);
            await hr.act(...step);
        }
        expect(await readBanners()).toMatchObject([
            { id: 'c', order: 0, caption: null, active: true },
            { id: 'b', order: 1, caption: 'Summer party', active: false },
        ]);
        expect((await org.ref.collection('photos').get()).size).toBe(2);
        expect((await org.ref.collection('audit').where('topic', '==', 'updates').get()).size).toBe(
            steps.length,
        );
    });

    test('their number is bounded', async () => {
        const image = await smallPhoto();
        for (let number = 0; number < MOST_BANNERS; number++) {
            await hr.act('addBanner', { id: `b${number}`, image });
        }
        await expect(hr.act('addBanner', { id: 'more', image })).rejects.toMatchObject({ code: 'tooMany' });
    });
});

describe('profiles', () => {
    const entryOf = async (person) => (await readOne(db, org.doc('directory', '0'))).people[person.id];

    test('a new photo gets a new URL in the directory, and a removed one is deleted', async () => {
        const person = await addPerson();
        await person.act('setOwnPhoto', { image: await smallPhoto('red') });
        const first = (await entryOf(person)).photoUrl;
        await person.act('setOwnPhoto', { image: await smallPhoto('blue') });
        const second = (await entryOf(person)).photoUrl;
        expect(second).not.toBe(first);
        expect(await (await openPhoto(second)).metadata()).toMatchObject({ width: 256, height: 256 });

        await person.act('removeOwnPhoto');
        expect((await entryOf(person)).photoUrl).toBeNull();
        expect(await readPhoto(second)).toBeNull();
    });

    test("only HR removes someone else's photo, and they are told once", async () => {
        const [person, colleague] = [await addPerson(), await addPerson()];
        await person.act('setOwnPhoto', { image: await smallPhoto() });
        const { photoUrl } = await entryOf(person);
        const removeAs = (caller) => caller.act('removeEmployeePhoto', { id: person.id });
        await expect(removeAs(colleague)).rejects.toMatchObject({ code: 'notPermitted' });

        await removeAs(hr);
        await removeAs(hr);
        expect((await entryOf(person)).photoUrl).toBeNull();
        expect(await readPhoto(photoUrl)).toBeNull();
        expect(await readList(db, notifications({ orgId: org.id, employeeId: person.id }))).toMatchObject([
            { kind: 'profile.photoRemoved', targetRoute: 'Profile' },
        ]);
    });

    test('a waiting request shows the photo that its sender has now', async () => {
        const person = await addPerson();
        const { approvalId } = await person.act('submitTimesheet', weekOf('2024-03-04', { Atlas: ['8'] }));
        const shown = async () => (await readOne(db, org.doc('approvals', approvalId))).photoUrl;

        await person.act('setOwnPhoto', { image: await smallPhoto() });
        expect(await shown()).toBe((await entryOf(person)).photoUrl);
        await hr.act('removeEmployeePhoto', { id: person.id });
        expect(await shown()).toBeNull();
    });

    test('the phone number changes, and nothing else does', async () => {
        const person = await addPerson();
        await person.act('setOwnPhone', { phone: '+44 117 496 0000', role: 'hr_admin', id: hr.id });
        expect(await readOne(db, org.employee(person.id))).toMatchObject({
            phone: '+44 117 496 0000',
            role: 'employee',
        });
        expect((await entryOf(hr)).phone).toBeNull();

        await expect(person.act('setOwnPhone', { phone: 'ring me' })).rejects.toMatchObject({
            field: 'phone',
        });
        await person.act('setOwnPhone', { phone: '' });
        expect((await entryOf(person)).phone).toBeNull();
    });
});

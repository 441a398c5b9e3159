// Turns an upload into a stored photo: upright, cropped to size, and without location or other metadata.
import { hash } from 'node:crypto';
import { photoUrlOf } from '../domain/photos.js';
import { refuse } from '../domain/refusal.js';

// sharp would also draw an SVG, which can be made to take minutes.
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
const MOST_PIXELS = 64_000_000;

const refuseFile = () => refuse('updates.notAPhoto', 'image');

/** Takes and gives base64. `size` is `{ width, height }`. */
export const preparePhoto = async (image, size) => {
    const { default: sharp } = await import('sharp');
    const bytes = Buffer.from(image, 'base64');
    const upload = bytes.length > 0 ? sharp(bytes, { autoOrient: true, failOn: 'error' }) : refuseFile();
    const { format, width, height } = await upload.metadata().catch(refuseFile);
    if (!FORMATS.includes(format)) {
        refuseFile();
    }
    if (width * height > MOST_PIXELS) {
        refuse('updates.photoTooLarge', 'image');
    }
    const jpeg = upload.resize(size).flatten({ background: 'white' }).jpeg({ quality: 82, mozjpeg: true });
    return (await jpeg.toBuffer().catch(refuseFile)).toString('base64');
};

export const urlForPhoto = (id, data) => photoUrlOf(id, hash('sha256', data).slice(0, 8));

/** Adds a prepared photo to the context's transaction, and gives its URL. */
export const putPhoto = ({ tx, org }, id, data) => {
    tx.set(org.doc('photos', id), { data });
    return urlForPhoto(id, data);
};

export const removePhoto = ({ tx, org }, id) => tx.delete(org.doc('photos', id));

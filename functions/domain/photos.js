// A photo is a document of its own. Its URL, `photos/{id}?v={version}`, changes whenever its content does.
import * as v from 'valibot';

const MOST_BYTES = 15 * 1024 * 1024;

/** A picked file, in base64. */
export const image = v.pipe(
    v.string(),
    v.nonEmpty('updates.notAPhoto'),
    v.maxLength((MOST_BYTES * 4) / 3, 'updates.photoTooLarge'),
);

export const photoUrlOf = (id, version) => `photos/${id}?v=${version}`;

export const photoIdOf = (url) => url.split(/[/?]/)[1];

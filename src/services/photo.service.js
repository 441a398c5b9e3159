// Photos, each read from the server once and then kept on the phone until its URL changes.
import { photoIdOf } from '@staffroom/functions/domain/photos';
import { photo } from '@staffroom/functions/domain/sources/updates';
import { readStored, writeStored } from './accountStorage.service';
import { act } from './action.service';
import { readSource } from './store.service';

// Megabytes take a while over a weak signal.
const UPLOAD_PATIENCE = 90_000;

export const uploadPhoto = (action, input) => act(action, input, { timeout: UPLOAD_PATIENCE });

const nameOf = (url) => `photo:${photoIdOf(url)}`;

/** Gives base64, or null if this version is not on the phone. */
export const readKeptPhoto = async (url) => {
    const kept = await readStored(nameOf(url));
    return kept?.url === url ? kept.data : null;
};

/** Gives base64, or null if the photo was removed. */
export const fetchPhoto = async (orgId, url) => {
    const data = (await readSource(photo({ orgId, id: photoIdOf(url) })))?.data ?? null;
    // A full disk costs only the offline copy.
    writeStored(nameOf(url), { url, data }).catch(() => {});
    return data;
};

// Getting a file from the phone to the server.
import { MOST_BYTES } from '@staffroom/functions/domain/imports/request';
import { refuse } from '@staffroom/functions/domain/refusal';
import { device } from '../context/handedIn';
import { newId } from '../utils/newId';
import { act } from './action.service';
import { PATIENT } from './batches.service';

/** Gives the server's `preview`, and the `request` that would carry out just that. */
export const previewImport = async (request) => {
    const preview = await act('previewImport', request, PATIENT);
    return { preview, request: { ...request, id: newId(), roles: preview.columns.map(({ role }) => role) } };
};

const headersOf = ({ preview }) => JSON.stringify(preview?.columns.map(({ header }) => header));

/**
 * Gives the same for a file that HR picks, or null if they pick none. A mended file keeps the matching
 * of the `earlier` one, so that it need not be done again.
 */
export const pickAndPreview = async (kind, earlier) => {
    const file = await device.files.pick({ mostBytes: MOST_BYTES }).catch(() => refuse('imports.notOpened'));
    if (file?.data === null) {
        refuse('imports.tooLarge');
    }
    if (!file) {
        return null;
    }
    const picked = await previewImport({ kind, file, answers: {} });
    return headersOf(picked) === headersOf(earlier)
        ? { ...picked, request: { ...picked.request, roles: earlier.request.roles }, isEdited: true }
        : picked;
};

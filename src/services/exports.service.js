// Fetching an export a part at a time, and handing the file to the phone's save sheet.
import { csvOf } from '@staffroom/functions/domain/exports/csv';
import { refuse } from '@staffroom/functions/domain/refusal';
import { t } from 'i18next';
import { device } from '../context/handedIn';
import { auditTableOf } from '../utils/auditText';
import { writesDecimalComma } from '../utils/format';
import { newId } from '../utils/newId';
import { act } from './action.service';
import { PATIENT } from './batches.service';

const fetchItems = async (request, onProgress) => {
    const id = newId();
    await act('startExport', { id, ...request });
    let items = [];
    let after = null;
    do {
        const part = await act('readExportPart', { id, kind: request.kind, after }, PATIENT);
        items = items.concat(part.items);
        after = part.next;
        onProgress(items.length);
    } while (after);
    return items;
};

/** Gives the file's name, or null when the save sheet was cancelled. */
export const saveExport = async (request, onProgress) => {
    const items = await fetchItems(request, onProgress);
    const rows = request.kind === 'audit' ? auditTableOf(items) : items;
    const file = {
        name: `${t(`monthEnd.exports.${request.kind}.file`, request)}.csv`,
        mimeType: 'text/csv',
        text: csvOf(rows, { hasDecimalComma: writesDecimalComma() }),
    };
    const isSaved = await device.files.save(file).catch(() => refuse('monthEnd.notSaved'));
    return isSaved ? file.name : null;
};

// Exports a file through the server's actions, as the app does.
import { randomUUID } from 'node:crypto';

/** `request` is `{ kind, month?, year?, filter? }`. Gives the rows, headers first, or the audit entries. */
export const exportItems = async (hr, request, options) => {
    const id = randomUUID();
    await hr.act('startExport', { id, ...request }, options);
    const readFrom = async (after) => {
        const { items, next } = await hr.act('readExportPart', { id, kind: request.kind, after }, options);
        return next ? items.concat(await readFrom(next)) : items;
    };
    return readFrom(null);
};

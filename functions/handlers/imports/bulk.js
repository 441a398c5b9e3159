// Working through thousands of records in little memory.
import { everyEmployee } from '../../domain/sources/imports.js';
import { db } from '../../lib/admin.js';
import { chunksOf } from '../../lib/chunks.js';
import { readList } from '../../lib/store.js';

const ROWS_PER_BATCH = 100;
const ROWS_PER_READ = 500;

/** A batch is what one transaction hands to the named step. */
export const batchesOf = (step, items, size = ROWS_PER_BATCH) =>
    chunksOf(items, size).map((chunk) => ({ step, items: chunk }));

/** Joins what `read` gives for one chunk of the items after another. */
export const readInChunks = async (items, read) => {
    const results = [];
    for (const chunk of chunksOf(items, ROWS_PER_READ)) {
        results.push(...(await read(chunk)));
    }
    return results;
};

export const readEveryEmployee = (org, fields) =>
    readList(db, { ...everyEmployee({ orgId: org.id }), select: fields });

// Reading a long list a page at a time.
import { db } from './admin.js';
import { readList } from './store.js';

/** Gives the source's `items` that follow the cursor `after`, and the `next` cursor, which is null at the end. */
export const readPage = async (source, after) => {
    const items = await readList(db, { ...source, after });
    const last = items[source.limit - 1];
    const next = last ? source.orderBy.map(([field]) => last[field === '__name__' ? 'id' : field]) : null;
    return { items, next };
};

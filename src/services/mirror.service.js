// Keeps a copy of each query marked `meta.mirror` on the phone, so that lists stay readable offline.
import { queryClient } from '../context/queryClient';
import { readAllStored, removeStored, writeStored } from './accountStorage.service';

const NAME = 'mirror:';
const MOST_ENTRIES = 400;

// Android cannot read back an entry of over about 2 MB, and a character takes up to 3 bytes.
const MOST_CHARACTERS = 600_000;

const save = ({ queryHash, queryKey, state: { data, dataUpdatedAt } }) =>
    JSON.stringify(data).length > MOST_CHARACTERS
        ? removeStored(NAME + queryHash)
        : writeStored(NAME + queryHash, { queryKey, data, dataUpdatedAt });

export const keepMirror = () => {
    const saved = new WeakMap();
    return queryClient.getQueryCache().subscribe(({ type, action, query }) => {
        if (type !== 'updated' || !query.meta?.mirror) {
            return;
        }
        if (action.type === 'success' && saved.get(query) !== query.state.data) {
            saved.set(query, query.state.data);
            // A full disk costs only the offline copy.
            save(query).catch(() => saved.delete(query));
        } else if (action.type === 'error' && action.error.code === 'notPermitted') {
            saved.delete(query);
            removeStored(NAME + query.queryHash);
        }
    });
};

export const restoreMirror = async () => {
    const entries = await readAllStored(NAME);
    entries.sort(([, a], [, b]) => b.dataUpdatedAt - a.dataUpdatedAt);
    removeStored(...entries.splice(MOST_ENTRIES).map(([name]) => name));
    for (const [, { queryKey, data, dataUpdatedAt }] of entries) {
        queryClient.getQueryCache().build(queryClient, {
            queryKey,
            gcTime: Infinity,
            initialData: data,
            initialDataUpdatedAt: dataUpdatedAt,
        });
    }
};

/** Forgets every list, and loads those on screen again. */
export const resetMirror = async () => {
    await removeStored(...(await readAllStored(NAME)).map(([name]) => name));
    await queryClient.resetQueries();
};

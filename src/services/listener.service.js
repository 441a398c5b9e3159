// Feeds the server cache from Firestore listeners: one for each query, for as long as a screen shows it.
import { hashKey } from '@tanstack/react-query';
import { queryClient } from '../context/queryClient';
import { onSignOut } from '../context/sessionStore';
import { request } from './failure.service';
import { ensureAccess, renewAccess } from './session.service';
import { watchSource } from './store.service';

// Coming straight back to a screen then costs no reads.
const LINGER = 30_000;

const listeners = new Map();

const close = (hash) => {
    clearTimeout(listeners.get(hash)?.closing);
    // A source that the SDK rejects outright, such as an id with a slash, never got a `stop`.
    listeners.get(hash)?.stop?.();
    listeners.delete(hash);
};

const open = (hash, queryKey, source) => {
    const listener = { latest: undefined };
    listener.ready = new Promise((resolve, reject) => {
        const onData = (data) => {
            listener.latest = data;
            queryClient.setQueryData(queryKey, data);
            resolve();
        };
        // A refused listener is dead for good. Renewing finds out whether the token expired or the session
        // ended, and fetching again opens another.
        const onFailure = async (refusal) => {
            close(hash);
            reject(refusal);
            if (listener.latest !== undefined) {
                await renewAccess().catch(() => {});
                queryClient.invalidateQueries({ queryKey, exact: true });
            }
        };
        listener.stop = watchSource(source, onData, onFailure);
    });
    listeners.set(hash, listener);
    return listener;
};

/** A query function: gives the source's data now, and keeps `queryKey` up to date afterwards. */
export const listen = async (queryKey, source) => {
    await ensureAccess();
    const hash = hashKey(queryKey);
    const listener = listeners.get(hash) ?? open(hash, queryKey, source);
    await request(() => listener.ready);
    return listener.latest;
};

/** A phone counts as online on a network that leads nowhere, so no event tells when the server is back. */
export const reopenFailedListeners = () =>
    queryClient.refetchQueries({
        queryKey: ['live'],
        type: 'active',
        fetchStatus: 'idle',
        predicate: ({ state }) => state.error?.status === 'unavailable',
    });

export const closeUnwatchedListeners = () => {
    const closeAll = () => [...listeners.keys()].forEach(close);
    const stopSession = onSignOut(closeAll);
    const stopCache = queryClient.getQueryCache().subscribe(({ type, query }) => {
        const listener = listeners.get(query.queryHash);
        if (type === 'removed') {
            close(query.queryHash);
        } else if (listener && query.isActive()) {
            clearTimeout(listener.closing);
            listener.closing = null;
        } else if (listener) {
            listener.closing ??= setTimeout(() => close(query.queryHash), LINGER);
        }
    });
    return () => [stopSession, stopCache, closeAll].forEach((stop) => stop());
};

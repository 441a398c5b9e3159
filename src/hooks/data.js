// The ways in which screens read, and the one in which they write.
import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { queryClient } from '../context/queryClient';
import { useSessionStore } from '../context/sessionStore';
import { act } from '../services/action.service';
import { listen } from '../services/listener.service';
import { readSource } from '../services/store.service';
import { showToast } from '../utils/toast';

/** Query options that allow, or forbid, a copy on the phone. */
export const mirrored = (mirror) => (mirror ? { meta: { mirror }, gcTime: Infinity } : {});

// A source gets the account's `orgId`, `employeeId` and so on, unless `params` names others.
const useSource = (declare, params) => declare({ ...useSessionStore((state) => state.account), ...params });

const liveQuery = (source) => ({
    queryKey: ['live', source],
    queryFn: ({ queryKey }) => listen(queryKey, source),
    ...mirrored(source.mirror),
});

/** A document (null when missing) or a bounded list, kept up to date by a listener. */
export const useLive = (declare, params, options) =>
    useQuery({ ...liveQuery(useSource(declare, params)), ...options });

/** A live list whose window grows by the source's `limit` with each `fetchNextPage`. */
export const useLivePages = (declare, params, options) => {
    const source = useSource(declare, params);
    const name = JSON.stringify(source);
    const [grown, setGrown] = useState({});
    const { limit = source.limit, shorter } = grown.name === name ? grown : {};
    const query = useQuery({
        ...liveQuery({ ...source, limit }),
        placeholderData: limit > source.limit ? keepPreviousData : undefined,
        ...options,
    });
    // A window that failed to grow has no data of its own.
    if (query.isLoadingError && shorter) {
        return {
            ...query,
            data: shorter,
            hasNextPage: true,
            isFetchNextPageError: true,
            fetchNextPage: query.refetch,
        };
    }
    return {
        ...query,
        hasNextPage: query.data?.length === limit,
        isFetchingNextPage: query.isPlaceholderData && query.isFetching,
        fetchNextPage: () => setGrown({ name, limit: limit + source.limit, shorter: query.data }),
    };
};

const flatten = ({ pages }) => pages.flat();

/** A long list, read a page at a time. End its `orderBy` with `__name__`, so that ties are not skipped. */
export const usePages = (declare, params, options) => {
    const source = useSource(declare, params);
    const cursorOf = (record) => source.orderBy.map(([field]) => record[field === '__name__' ? 'id' : field]);
    return useInfiniteQuery({
        queryKey: ['pages', source],
        queryFn: ({ pageParam }) => readSource({ ...source, after: pageParam }),
        initialPageParam: null,
        getNextPageParam: (page) => (page.length < source.limit ? null : cursorOf(page.at(-1))),
        select: flatten,
        ...mirrored(source.mirror),
        ...options,
    });
};

/** What a read-only server action answers. */
export const useAnswer = (action, input = {}, { mirror, ...options } = {}) =>
    useQuery({
        queryKey: ['answer', action, input],
        queryFn: () => act(action, input),
        ...mirrored(mirror),
        ...options,
    });

const allItems = ({ pages }) => pages.flatMap(({ items }) => items);

/** A long list that a read-only server action answers a page at a time, as `{ items, next }`. */
export const useAnswerPages = (action, input = {}, options) =>
    useInfiniteQuery({
        queryKey: ['answer', action, input],
        queryFn: ({ pageParam }) => act(action, { ...input, after: pageParam }),
        initialPageParam: null,
        getNextPageParam: ({ next }) => next,
        select: allItems,
        ...options,
    });

/** Fetches page after page of any paged query for as long as `areWanted`, and stops at one that fails. */
export const useMorePages = (query, areWanted) =>
    useEffect(() => {
        if (areWanted && query.hasNextPage && !query.isFetchNextPageError) {
            query.fetchNextPage({ cancelRefetch: false });
        }
    });

// Changes come in bursts, as when several requests are approved.
const SETTLING_TIME = 300;

/** Fetches the queries under `queryKey` again when `sign`, some live data that moves with them, changes. */
export const useOutdatedBy = (sign, queryKey) => {
    const seen = useRef(sign);
    const refresh = useEffectEvent(() => queryClient.invalidateQueries({ queryKey }));
    useEffect(() => {
        const hasChanged = seen.current && seen.current !== sign;
        seen.current = sign;
        const timer = hasChanged ? setTimeout(() => refresh(), SETTLING_TIME) : undefined;
        return () => clearTimeout(timer);
    }, [sign]);
};

/**
 * A change. `success` is its toast. `outdates` lists the query keys to fetch again, such as `['pages']`
 * or `['answer', action]`; live queries follow by themselves.
 */
export const useAction = (send, { success, outdates = [] } = {}) =>
    useMutation({
        mutationFn: (input) => send(input),
        onSuccess: () => {
            outdates.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
            if (success) {
                showToast(success);
            }
        },
    });

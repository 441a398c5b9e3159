// Several queries as one, for a screen that needs them all before it can draw.

/** `queries` is `{ name: query }`. Once all have answered, the data is `derive({ name: data })`. */
export const combined = (queries, derive = (data) => data) => {
    const named = Object.entries(queries);
    const all = Object.values(queries);
    const isReady = all.every((query) => query.data !== undefined);
    return {
        data: isReady ? derive(Object.fromEntries(named.map(([name, { data }]) => [name, data]))) : undefined,
        error: all.find((query) => query.error)?.error ?? null,
        isFetching: all.some((query) => query.isFetching),
        isPaused: all.some((query) => query.isPaused),
        refetch: () => Promise.all(all.map((query) => query.refetch())),
    };
};

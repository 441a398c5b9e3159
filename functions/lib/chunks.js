// Cutting a long list into pieces that one query or one commit can take.

/** Firestore's limit for an `in` or `array-contains-any` filter. */
export const MOST_VALUES_IN_A_FILTER = 30;

export const chunksOf = (items, size) =>
    Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
        items.slice(index * size, (index + 1) * size),
    );

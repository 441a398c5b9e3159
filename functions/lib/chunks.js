// Cutting a long list into pieces that one query or one commit can take.

export const chunksOf = (items, size) =>
    Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
        items.slice(index * size, (index + 1) * size),
    );

// Chains of parents: departments above a department, managers above a person.

/** The ids above `id`, nearest first. `parentOf` gives an id's parent, or nothing at the top. */
export const ancestorsOf = (id, parentOf) => {
    const ancestors = new Set();
    for (let above = parentOf(id); above && !ancestors.has(above); above = parentOf(above)) {
        ancestors.add(above);
    }
    return [...ancestors];
};

export const isOwnAncestor = (id, parentOf) => ancestorsOf(id, parentOf).includes(id);

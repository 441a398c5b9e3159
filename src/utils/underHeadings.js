// Groups a sorted list for the kit's lists, which start a new panel at each `{ id, heading }`.

/** Puts a heading before each run of items that share `groupOf(item)`. `headingOf` words that group. */
export const underHeadings = (items, groupOf, headingOf) =>
    items.flatMap((item, index) => {
        const group = groupOf(item);
        const startsGroup = index === 0 || group !== groupOf(items[index - 1]);
        return startsGroup ? [{ id: String(group), heading: headingOf(group) }, item] : item;
    });

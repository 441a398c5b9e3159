// A catalog is one document that holds a whole small list (sites, departments, leave types, holiday
// calendars) as `items`, keyed by id, so that the list costs one read.

export const itemsOf = (catalog) =>
    Object.values(catalog?.items ?? {}).sort((a, b) => a.name.localeCompare(b.name));

export const itemOf = (catalog, id) => catalog?.items?.[id] ?? null;

// Telling who a row is about.

export const IDENTITY_HEADERS = {
    email: 'work email, email, email address, work email address, employee email',
    employeeNumber:
        'employee number, employee no, employee id, emp no, staff number, staff id, payroll number',
};

/** Gives a function that finds the people with a value of `field`, whatever its case. */
export const finderBy = (people, field) => {
    const holders = new Map();
    for (const person of people.filter((each) => each[field])) {
        const key = person[field].toLowerCase();
        // Two are enough to show that a value is shared.
        holders.set(key, [...(holders.get(key) ?? []), person].slice(0, 2));
    }
    return (value) => holders.get(value?.toLowerCase()) ?? [];
};

/** A problem for each row whose key an earlier row has too. */
export const repeatsAmong = (rows, field, keyOf = (row) => row[field]?.toLowerCase()) => {
    const firstRows = new Map();
    return rows.filter(keyOf).flatMap((each) => {
        const first = firstRows.get(keyOf(each));
        firstRows.set(keyOf(each), first ?? each.row);
        return first ? { row: each.row, field, code: 'imports.repeated', params: { first } } : [];
    });
};

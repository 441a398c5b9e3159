// Telling who a row is about.

export const IDENTITY_HEADERS = {
    email: 'work email, email (work), work email address, business email, company email, employee email, email, email address, email id',
    employeeNumber: `employee number, employee no, employee id, employee code, emp no, emp id, emp code,
        staff number, staff no, staff id, personnel number, payroll number, payroll no, payroll id`,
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

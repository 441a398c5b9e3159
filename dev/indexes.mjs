// Derives Firestore's indexes from the declared sources. The emulator never misses one; production does.

// Large maps and texts that no query filters on. Indexing them would slow every write, and a document
// may have only 40,000 index entries.
const UNINDEXED = {
    announcements: ['body'],
    approvalQueues: ['asked'],
    approvals: ['summary'],
    attendanceMonths: ['days'],
    audit: ['before', 'after'],
    batches: ['rows'],
    catalog: ['items'],
    closings: ['holidays'],
    conversations: ['lastMessage', 'names', 'uncounted'],
    corrections: ['before', 'changes'],
    counts: ['received'],
    directory: ['people'],
    drafts: ['lines'],
    employees: ['clock.shifts', 'clock.unsettledDays', 'clock.day', 'clock.version', 'employmentHistory'],
    exports: ['closing'],
    leaveBalances: ['years', 'adjustments'],
    leaveRequests: ['portions', 'history'],
    leaveYears: ['days'],
    markers: ['read', 'muted'],
    messages: ['body'],
    payslips: ['lines'],
    photos: ['data'],
    timesheets: ['rows', 'entries', 'dayTotals'],
};

// Firestore deletes these documents by itself, some time after their `purgeAt`.
const PURGED = ['challenges', 'challengeSecrets', 'signUpLimits'];

const EQUALITIES = ['==', 'in', 'array-contains', 'array-contains-any'];

/** A source may add a filter only when a parameter is given, so it is tried with every mix of them. */
const shapesOf = (declare) => {
    const names = new Set();
    declare(new Proxy({}, { get: (_, name) => names.add(name) && ['sample'] }));
    const mixes = [...names].reduce(
        (all, name) => all.flatMap((mix) => [mix, { ...mix, [name]: ['sample'] }]),
        [{}],
    );
    return mixes.map(declare);
};

const ordered = (fieldPath, direction) => ({
    fieldPath,
    order: direction === 'desc' ? 'DESCENDING' : 'ASCENDING',
});

const indexOf = ({ collection, group, where = [], orderBy = [] }) => {
    const equalities = where.filter(([, operator]) => EQUALITIES.includes(operator));
    const ranges = where.filter((filter) => !equalities.includes(filter)).map(([field]) => [field]);
    const sorts = [...orderBy, ...ranges].filter(
        ([field], position, all) =>
            field !== '__name__' && all.findIndex(([other]) => other === field) === position,
    );
    return {
        collectionGroup: group ?? collection.split('/').at(-1),
        queryScope: group ? 'COLLECTION_GROUP' : 'COLLECTION',
        fields: [
            ...equalities.map(([fieldPath, operator]) =>
                operator.startsWith('array') ? { fieldPath, arrayConfig: 'CONTAINS' } : ordered(fieldPath),
            ),
            ...sorts.map((sort) => ordered(...sort)),
        ],
    };
};

// An override replaces a field's automatic indexes, so it repeats them.
const groupOverrideOf = ({ collectionGroup, queryScope, fields: [{ fieldPath, ...kind }] }) => ({
    collectionGroup,
    fieldPath,
    indexes: [
        { queryScope: 'COLLECTION', order: 'ASCENDING' },
        { queryScope: 'COLLECTION', order: 'DESCENDING' },
        { queryScope: 'COLLECTION', arrayConfig: 'CONTAINS' },
        { queryScope, ...kind },
    ],
});

/** `modules` are those of functions/domain/sources. Gives the content of firestore.indexes.json. */
export const indexesFor = (modules) => {
    const queries = modules
        .flatMap(Object.values)
        .flatMap(shapesOf)
        .filter((source) => !source.doc);
    const all = [...new Set(queries.map((query) => JSON.stringify(indexOf(query))))]
        .sort()
        .map((json) => JSON.parse(json));
    return {
        indexes: all.filter(({ fields }) => fields.length > 1),
        fieldOverrides: [
            ...all
                .filter(({ fields, queryScope }) => fields.length === 1 && queryScope === 'COLLECTION_GROUP')
                .map(groupOverrideOf),
            ...PURGED.map((collectionGroup) => ({
                collectionGroup,
                fieldPath: 'purgeAt',
                ttl: true,
                indexes: [],
            })),
            ...Object.entries(UNINDEXED).flatMap(([collectionGroup, fields]) =>
                fields.map((fieldPath) => ({ collectionGroup, fieldPath, indexes: [] })),
            ),
        ],
    };
};

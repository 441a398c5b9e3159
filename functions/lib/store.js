// Where documents live, and reading them as plain records that carry their id.
import { db } from './admin.js';

export const accountRef = (authUserId) => db.doc(`accounts/${authUserId}`);

/** References inside one organization. */
export const orgRefs = (orgId) => {
    const doc = (...segments) => db.doc(['orgs', orgId, ...segments].join('/'));
    return {
        id: orgId,
        ref: doc(),
        doc,
        catalog: (name) => doc('catalog', name),
        employee: (employeeId, ...segments) => doc('employees', employeeId, ...segments),
    };
};

const recordOf = (snapshot) => (snapshot.exists ? { id: snapshot.id, ...snapshot.data() } : null);

/** One round trip. `reader` is a transaction or `db`; a missing document gives null. */
export const readEach = async (reader, refs) =>
    refs.length > 0 ? (await reader.getAll(...refs)).map(recordOf) : [];

export const readOne = async (reader, ref) => (await readEach(reader, [ref]))[0];

/** Turns `{ name: ref }` into `{ name: record }` in one round trip. A falsy ref gives null. */
export const readNamed = async (reader, refs) => {
    const records = await readEach(reader, Object.values(refs).filter(Boolean));
    return Object.fromEntries(
        Object.entries(refs).map(([name, ref]) => [name, ref ? records.shift() : null]),
    );
};

/** Builds the query that a source declares. `after` holds the `orderBy` values of the last record seen. */
const queryOf = ({ collection, group, where = [], orderBy = [], after, limit, select }) => {
    let query = group ? db.collectionGroup(group) : db.collection(collection);
    query = where.reduce((built, filter) => built.where(...filter), query);
    query = orderBy.reduce((built, order) => built.orderBy(...order), query);
    query = select ? query.select(...select) : query;
    query = after ? query.startAfter(...after) : query;
    return limit ? query.limit(limit) : query;
};

export const readList = async (reader, source) => {
    const query = queryOf(source);
    const snapshot = await (reader === db ? query.get() : reader.get(query));
    return snapshot.docs.map(recordOf);
};

// Runs the sources of functions/domain/sources against Firestore.
import {
    collection,
    disableNetwork,
    doc,
    enableNetwork,
    getDocFromServer,
    getDocsFromServer,
    limit,
    onSnapshot,
    orderBy,
    query,
    setDoc,
    startAfter,
    where,
} from 'firebase/firestore';
import { firebase } from '../context/handedIn';
import { request, toRefusal } from './failure.service';
import { withAccess } from './session.service';

const targetOf = (source) =>
    source.doc
        ? doc(firebase.db, source.doc)
        : query(
              collection(firebase.db, source.collection),
              ...(source.where ?? []).map((filter) => where(...filter)),
              ...(source.orderBy ?? []).map((order) => orderBy(...order)),
              ...(source.after ? [startAfter(...source.after)] : []),
              ...(source.limit ? [limit(source.limit)] : []),
          );

const recordOf = (snapshot) => (snapshot.exists() ? { id: snapshot.id, ...snapshot.data() } : null);

const dataOf = (snapshot) => snapshot.docs?.map(recordOf) ?? recordOf(snapshot);

// Offline, the SDK would answer from its empty cache, and that answer would replace the mirrored list.
export const readSource = (source) => {
    const read = source.doc ? getDocFromServer : getDocsFromServer;
    return withAccess(() => request(async () => dataOf(await read(targetOf(source)))));
};

/** Reports only what the server has confirmed. Gives the function that stops watching. */
export const watchSource = (source, onData, onFailure) =>
    onSnapshot(
        targetOf(source),
        { includeMetadataChanges: true },
        (snapshot) => snapshot.metadata.fromCache || onData(dataOf(snapshot)),
        (error) => onFailure(toRefusal(error)),
    );

/** On a phone the SDK cannot see a connection return, and would wait up to a minute before trying again. */
export const setStoreOnline = (isOnline) => (isOnline ? enableNetwork : disableNetwork)(firebase.db);

/** Writes fields of a document that the signed-in person owns. */
export const writeOwn = (path, fields) =>
    withAccess(() => request(() => setDoc(doc(firebase.db, path), fields, { merge: true })));

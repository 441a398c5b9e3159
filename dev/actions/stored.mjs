// All that is stored about a company, to tell whether a call changed any of it.
import '../stack/attach.mjs';
import { db } from '../../functions/lib/admin.js';
import { chunksOf } from '../../functions/lib/chunks.js';
import { factorsRef } from '../../functions/lib/factors.js';
import { accountRef } from '../../functions/lib/store.js';
import { PROJECT_ID } from '../stack/settings.mjs';

// Only the REST API can ask for a document's descendants without naming their collections.
const readDescendants = async (ref) => {
    const root = `projects/${PROJECT_ID}/databases/(default)/documents/`;
    const response = await fetch(
        `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/${root}${ref.path}:runQuery`,
        {
            method: 'POST',
            headers: { authorization: 'Bearer owner' },
            body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
        },
    );
    return (await response.json()).map(({ document }) => ({
        ...document,
        path: document.name.slice(root.length),
    }));
};

/** Maps each document's path to its content and time of writing, as text. Rate counters are left out. */
export const readStored = async (org) => {
    const inside = (await readDescendants(org.ref)).filter(({ path }) => !path.includes('/limits/'));
    const userIds = [...new Set(inside.flatMap(({ fields }) => fields?.authUserId?.stringValue ?? []))];
    const [owned, ...challenges] = await Promise.all([
        db.getAll(org.ref, ...userIds.map(accountRef), ...userIds.map(factorsRef)),
        ...chunksOf(userIds, 30).map((ids) =>
            db.collection('challenges').where('authUserId', 'in', ids).get(),
        ),
    ]);
    const outside = [...owned, ...challenges.flatMap(({ docs }) => docs)];
    return new Map([
        ...inside.map(({ path, fields, updateTime }) => [path, JSON.stringify([fields, updateTime])]),
        ...outside.map((doc) => [doc.ref.path, JSON.stringify([doc.data(), doc.updateTime])]),
    ]);
};

/** The paths that were written or deleted since `before` was read. */
export const writtenSince = async (org, before) => {
    const after = await readStored(org);
    return [...new Set([...before.keys(), ...after.keys()])].filter(
        (path) => before.get(path) !== after.get(path),
    );
};

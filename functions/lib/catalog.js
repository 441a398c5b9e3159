// Writing one item of a catalog, leaving the others as they are.
import { FieldPath, FieldValue } from 'firebase-admin/firestore';

export const putCatalogItem = ({ tx, org }, name, item) =>
    tx.set(
        org.catalog(name),
        { items: { [item.id]: { ...item, orgId: org.id } } },
        { mergeFields: [new FieldPath('items', item.id)] },
    );

export const removeCatalogItem = ({ tx, org }, name, id) =>
    tx.set(org.catalog(name), { items: { [id]: FieldValue.delete() } }, { merge: true });

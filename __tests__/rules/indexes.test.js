import { readdirSync } from 'node:fs';
import { indexesFor } from '../../dev/indexes.mjs';
import declared from '../../firestore.indexes.json';

test('every query has its index (`npm run indexes` adds a missing one)', () => {
    const folder = 'functions/domain/sources';
    const modules = readdirSync(folder).map((file) => require(`../../${folder}/${file}`));
    expect(declared).toEqual(indexesFor(modules));
});

test('an optional filter gets its own index, with equalities before the order', () => {
    const source = ({ kind }) => ({
        collection: 'orgs/one/things',
        where: [['at', '>', 0], ...(kind ? [['kind', '==', kind]] : [])],
        orderBy: [['at', 'desc']],
    });
    expect(indexesFor([{ source }]).indexes.map(({ fields }) => fields)).toEqual([
        [
            { fieldPath: 'kind', order: 'ASCENDING' },
            { fieldPath: 'at', order: 'DESCENDING' },
        ],
    ]);
});

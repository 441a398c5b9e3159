import fc from 'fast-check';
import {
    audienceOf,
    isUnread,
    reachOf,
    reshapedDepartments,
} from '../../functions/domain/updates/announcements';
import { EMPTY_DIRECTORY, searchOver, versionOf, withShards } from '../../functions/domain/people/directory';
import { branchesOf, headcountByDepartment, treeRows } from '../../functions/domain/people/orgTree';

const catalogOf = (departments) => ({
    items: Object.fromEntries(
        departments.map((each) => [each.id, { name: each.id, parentId: null, ...each }]),
    ),
});

const departments = catalogOf([
    { id: 'works', name: 'Works', headEmployeeId: 'zed' },
    { id: 'paint', name: 'Paint Shop', parentId: 'works' },
    { id: 'sales', name: 'Sales' },
]);

const { people } = withShards(EMPTY_DIRECTORY, [
    {
        id: '0',
        version: 1,
        people: {
            zed: { fullName: 'Zed Anders', title: 'Foreman', departmentId: 'works' },
            bo: { fullName: 'Bo Li', title: 'Mechanic', departmentId: 'works' },
            emile: { fullName: 'Émile Roux', title: 'Sprayer', departmentId: 'paint' },
            fay: { fullName: 'fay Wu', title: null, departmentId: null },
        },
    },
]);

const idsOf = (records) => records.map(({ id }) => id);

describe('search', () => {
    test.each([
        ['José García', 'GARCIA jose'],
        ['Jose Garcia', 'garcía, josé'],
        ['Søren Łukasz Weiß', 'soren lukasz weiss'],
        ['İpek Işık', 'ipek isik'],
        ['Nguyễn Đức', 'nguyen duc'],
        ['Siobhán O’Neill', "o'neill"],
        ['Mary-Jane Holt', 'jane'],
        ['Οδυσσέας Παππάς', 'ΟΔΥΣ παππας'],
        ['Алёна Иванова', 'АЛЕНА'],
        ['مُحَمَّد أحمد', 'محمد احمد'],
        ['שָׂרָה', 'שרה'],
        ['山田太郎', '太郎'],
        ['김민준', '민준'],
        ['प्रिया शर्मा', 'शर्मा'],
    ])('finds %s by "%s"', (fullName, query) => {
        const shard = {
            id: '0',
            version: 1,
            people: { wanted: { fullName }, other: { fullName: 'Tom Fry' } },
        };
        expect(idsOf(searchOver(withShards(EMPTY_DIRECTORY, [shard]).people, null)(query))).toEqual([
            'wanted',
        ]);
    });

    test.each([
        ['', ['bo', 'emile', 'fay', 'zed']],
        ['spray', ['emile']],
        ['works', ['bo', 'zed']],
        ['works mech', ['bo']],
        ['an', ['zed', 'bo']],
        ['null', []],
        ['.*', []],
    ])('"%s" gives %j, matches by name first', (query, ids) => {
        expect(idsOf(searchOver(people, departments)(query))).toEqual(ids);
    });
});

test('a changed shard replaces its people, and leaves the others as they are', () => {
    const before = withShards(EMPTY_DIRECTORY, [
        { id: '0', version: 4, people: { left: { fullName: 'Al' }, renamed: { fullName: 'Bea' } } },
        { id: '1', version: 5, people: { same: { fullName: 'Cy' } } },
    ]);
    const after = withShards(before, [{ id: '0', version: 7, people: { renamed: { fullName: 'Dee' } } }]);
    expect(idsOf(after.people)).toEqual(['same', 'renamed']);
    expect(after.byId.same).toBe(before.byId.same);
    expect(after.byId.left).toBeUndefined();
    expect([EMPTY_DIRECTORY, before, after].map(versionOf)).toEqual([0, 5, 7]);
});

test('the tree counts those under a department, and lists its head first', () => {
    const branches = branchesOf(departments, people);
    expect(branches.map(({ name, depth, headcount }) => [name, depth, headcount])).toEqual([
        ['Sales', 0, 0],
        ['Works', 0, 3],
        ['Paint Shop', 1, 1],
        [null, 0, 1],
    ]);
    const rows = treeRows(branches, ['works']);
    expect(idsOf(rows.map(({ branch, person }) => branch ?? person))).toEqual([
        'sales',
        'works',
        'zed',
        'bo',
        'paint',
        'none',
    ]);
});

const headcount = { byStatus: { active: 9 }, byDepartment: { works: 2, paint: 6, sales: 0, none: 1 } };

test('the chart counts each person once, largest department first', () => {
    expect(headcountByDepartment({ departments, headcount }).map(({ name, count }) => [name, count])).toEqual(
        [
            ['Paint Shop', 6],
            ['Works', 2],
            [null, 1],
        ],
    );
});

describe('announcements', () => {
    test('reach everyone, or each person under the chosen departments once', () => {
        const reach = (ids) => reachOf(ids, { departments, headcount });
        expect([[], ['works'], ['works', 'paint'], ['sales'], ['deleted']].map(reach)).toEqual([
            9, 8, 8, 0, 0,
        ]);
    });

    test('are unread when newer than the marker, except to their author', () => {
        const announcement = { authorId: 'hr', publishedAt: 10 };
        expect(isUnread(announcement, { employeeId: 'bo', readAt: 9 })).toBe(true);
        expect(isUnread(announcement, { employeeId: 'bo', readAt: 10 })).toBe(false);
        expect(isUnread(announcement, { employeeId: 'hr', readAt: 0 })).toBe(false);
    });

    test('no change to the tree alters an audience unnoticed', () => {
        // A parent always comes earlier in the list, so there are no loops.
        const tree = fc.array(fc.nat(6), { minLength: 1, maxLength: 8 }).map((parents) =>
            catalogOf(
                parents.map((parent, index) => ({
                    id: `d${index}`,
                    parentId: parent < index ? `d${parent}` : null,
                })),
            ),
        );
        fc.assert(
            fc.property(tree, tree, (before, after) => {
                const altered = Object.keys(before.items).filter(
                    (id) =>
                        after.items[id] &&
                        String(audienceOf(before, [id])) !== String(audienceOf(after, [id])),
                );
                expect(reshapedDepartments(before, after)).toEqual(expect.arrayContaining(altered));
            }),
            { seed: 5 },
        );
    });
});

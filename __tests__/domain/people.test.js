import fc from 'fast-check';
import {
    demandPlaceInTree,
    departmentTree,
    withDescendants,
} from '../../functions/domain/people/departments';
import { employeeChangeInput, employeeFields } from '../../functions/domain/people/employee';
import { matchesSearch, searchFieldsOf, searchKeyOf } from '../../functions/domain/people/employeeSearch';
import { ancestorsOf, isOwnAncestor } from '../../functions/domain/people/hierarchy';
import { checkInput, parseInput } from '../../functions/domain/input';

const department = (name, parentId = null) => ({ id: name.toLowerCase(), name, parentId });
const catalogOf = (...items) => ({ items: Object.fromEntries(items.map((item) => [item.id, item])) });

describe('departments', () => {
    const catalog = catalogOf(
        department('Sales'),
        department('Paint', 'workshop'),
        department('Workshop', 'operations'),
        department('Operations'),
        department('Dispatch', 'operations'),
    );

    test('the tree lists each department before those under it, by name', () => {
        expect(departmentTree(catalog).map(({ name, depth }) => '-'.repeat(depth) + name)).toEqual([
            'Operations',
            '-Dispatch',
            '-Workshop',
            '--Paint',
            'Sales',
        ]);
        expect(departmentTree(null)).toEqual([]);
    });

    test('descendants are found at any depth', () => {
        expect(withDescendants(catalog, ['operations']).sort()).toEqual([
            'dispatch',
            'operations',
            'paint',
            'workshop',
        ]);
    });

    test.each([
        ['under itself', department('Sales', 'sales'), 'people.departmentLoop'],
        ['under its own grandchild', department('Operations', 'paint'), 'people.departmentLoop'],
        ['under one that is gone', department('Sales', 'legal'), 'notFound'],
        ['with a name in use', { id: 'new', name: 'SALÉS', parentId: null }, 'people.departmentTaken'],
    ])('a department %s is refused', (_, changed, code) => {
        expect(() => demandPlaceInTree(catalog, changed)).toThrow(code);
    });

    test('a move is refused exactly when it would cut a department off from the tree', () => {
        const anyId = fc.constantFrom(...Object.keys(catalog.items));
        const property = fc.property(fc.array(fc.tuple(anyId, fc.option(anyId))), (moves) => {
            moves.reduce((current, [id, parentId]) => {
                const moved = { ...current.items[id], parentId };
                const next = { items: { ...current.items, [id]: moved } };
                const cutsOff = departmentTree(next).length < 5;
                const check = expect(() => demandPlaceInTree(current, moved));
                (cutsOff ? check : check.not).toThrow();
                return cutsOff ? current : next;
            }, catalog);
        });
        fc.assert(property, { seed: 1, numRuns: 40 });
    });
});

test('someone who merely reports into a loop is not part of it', () => {
    const managerOf = (id) => ({ ann: 'bo', bo: 'cy', cy: 'bo' })[id];
    expect(ancestorsOf('ann', managerOf)).toEqual(['bo', 'cy']);
    expect(['ann', 'bo'].map((id) => isOwnAncestor(id, managerOf))).toEqual([false, true]);
});

describe("an employee's details", () => {
    test('a change holds only the fields given, and never a status', () => {
        expect(parseInput(employeeChangeInput, { id: 'a', title: ' ', status: 'active' })).toStrictEqual({
            id: 'a',
            title: null,
        });
    });

    test.each([
        ['+44 (0)117 496-0100', true],
        ['(555) 010.0100 ext. 12', true],
        ['030/1234567', true],
        ['call me', false],
    ])('the phone number %s passes: %s', (phone, passes) => {
        expect(checkInput(employeeFields.phone, phone).problems.length === 0).toBe(passes);
    });
});

describe("HR's search", () => {
    const finds = (employee, search) =>
        searchFieldsOf(employee).searchKeys.includes(searchKeyOf(search)) && matchesSearch(employee, search);
    const anne = {
        fullName: "Anne-Zoë O'Brien Wolfeschlegelsteinhausen",
        email: 'a.wolf@mill.example',
        employeeNumber: 'E-0042',
    };

    test.each(['ZOE', 'obri ann', 'anne-z', 'wolfeschlegelsteinh', 'a.wolf@mill.example', 'e-0042', '004'])(
        'finds her by "%s"',
        (search) => expect(finds(anne, search)).toBe(true),
    );

    test.each(['anne smith', 'wolfeschlegelsteinx', 'a.wolf@other.example'])(
        'does not find her by "%s"',
        (search) => expect(finds(anne, search)).toBe(false),
    );

    test.each([
        ['Łukasz Wójcik', 'lukasz'],
        ['Ελένη Παππά', 'ελενη'],
        ['𠮷田 花子', '𠮷'],
    ])('finds %s by "%s"', (fullName, search) => expect(finds({ ...anne, fullName }, search)).toBe(true));
});

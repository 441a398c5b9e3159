import {
    collection,
    collectionGroup,
    deleteDoc,
    doc,
    getDoc,
    getDocs,
    query,
    setDoc,
    updateDoc,
    where,
} from 'firebase/firestore';
import { RULES_PROJECT, openOrganization } from './callers';
import { DOCUMENTS, ORG, OWN } from './expected';

let whoMay;
let close;

beforeAll(async () => {
    ({ whoMay, close } = await openOrganization({
        ...Object.fromEntries(Object.entries(DOCUMENTS).map(([path, { data = {} }]) => [path, data])),
        [`${ORG}/employees/colleague`]: { managerId: null, departmentId: 'care' },
        [`${ORG}/employees/manager`]: { managerId: null, departmentId: null },
        [`${ORG}/employees/hr`]: { managerId: null, departmentId: null },
    }));
});

afterAll(() => close());

const parentOf = (path) => path.slice(0, path.lastIndexOf('/'));

test.each(Object.entries(DOCUMENTS))('%s', async (path, { data = { any: 1 }, filter, ...allowed }) => {
    const filters = filter ? [where(...filter)] : [];
    expect({
        get: await whoMay((db) => getDoc(doc(db, path))),
        list: await whoMay((db) => getDocs(query(collection(db, parentOf(path)), ...filters))),
        create: await whoMay((db) => setDoc(doc(db, `${path}-new`), data)),
        update: await whoMay((db) => updateDoc(doc(db, path), data)),
        delete: await whoMay((db) => deleteDoc(doc(db, path))),
    }).toEqual({ get: [], list: [], create: [], update: [], delete: [], ...allowed });
});

test.each([
    ['announcements', ['hr']],
    ['approvalQueues', ['hr']],
    ['audit', ['hr']],
    ['employees', ['hr']],
    ['conversations', []],
    ['sessions', []],
])('all %s, unfiltered, are listed by %j', async (name, allowed) => {
    expect(await whoMay((db) => getDocs(collection(db, `${ORG}/${name}`)))).toEqual(allowed);
});

test.each(['payslips', 'messages', 'employees'])('nobody lists %s across their parents', async (name) => {
    expect(await whoMay((db) => getDocs(collectionGroup(db, name)))).toEqual([]);
});

test('staff may learn that an announcement is gone', async () => {
    expect(await whoMay((db) => getDoc(doc(db, `${ORG}/announcements/withdrawn`)))).toEqual([
        'owner',
        'colleague',
        'manager',
        'hr',
    ]);
});

test.each([
    ['employees/colleague/markers/updates', { readAt: 1 }],
    ['employees/colleague/markers/chat', { muted: {} }],
    ['conversations/one/readers/colleague', { readAt: 1 }],
])('only its owner creates %s', async (path, data) => {
    expect(await whoMay((db) => setDoc(doc(db, `${ORG}/${path}`), data))).toEqual(['colleague']);
});

test.each([
    [OWN, { role: 'hr_admin' }],
    [`${ORG}/sessions/owner`, { role: 'hr_admin' }],
    [`${ORG}/conversations/one`, { memberIds: ['owner', 'colleague', 'hr'] }],
    [`${ORG}/conversations/one/readers/hr`, { readAt: 1 }],
    [`${OWN}/notifications/one`, { title: 'Changed' }],
    [`${OWN}/notifications/one`, { readAt: 'now' }],
    [`${OWN}/markers/updates`, { readAt: 'now' }],
    [`${OWN}/markers/updates`, { other: 1 }],
    [`${OWN}/markers/chat`, { read: 1 }],
    [`${OWN}/markers/chat`, { muted: 1 }],
    [`${OWN}/markers/chat`, { other: 1 }],
])('nobody gives %s the fields %j', async (path, fields) => {
    expect(await whoMay((db) => setDoc(doc(db, path), fields, { merge: true }))).toEqual([]);
});

test("the tests above make every `allow` both grant and deny, by the emulator's coverage report", async () => {
    const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${RULES_PROJECT}:ruleCoverage`;
    const { rules, report } = await (await fetch(url)).json();
    const hasGiven = (line, outcome) =>
        report
            .find(({ sourcePosition }) => sourcePosition.line === line)
            ?.values?.some(({ value }) => value.boolValue === outcome);
    const allows = rules.files[0].content
        .split('\n')
        .flatMap((text, index) => (text.trim().startsWith('allow ') ? [index + 1] : []));
    expect(allows).not.toEqual([]);
    expect(allows.filter((line) => hasGiven(line, true) && hasGiven(line, false))).toEqual(allows);
});

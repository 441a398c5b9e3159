import { exportItems } from '../../dev/company/exports.mjs';
import { csvFile } from '../../dev/company/files.mjs';
import { importFile } from '../../dev/company/imports.mjs';
import { createTeam, newEmail } from '../../dev/company/index.mjs';

let team;

const kindsFound = async (filter) =>
    (await team.hr.act('searchAuditLog', filter)).items.map(({ kind }) => kind);

beforeAll(async () => {
    team = await createTeam({ timezone: 'Asia/Tokyo' });
    const { hr, employee, colleague } = team;
    const at = (moment) => ({ now: Date.parse(`${moment}+09:00`) });
    await hr.act('saveDepartment', { id: 'lab', name: 'Lab' }, at('2020-05-01T23:59'));
    const move = { id: employee.id, departmentId: 'lab', managerId: colleague.id };
    await hr.act('updateEmployee', move, at('2020-05-02T00:00'));
    await employee.act('setOwnPhone', { phone: '0117 496 0000' }, at('2020-05-02T23:59'));
    await colleague.act('setOwnPhone', { phone: '0117 496 0001' }, at('2020-05-03T00:00'));
});

test("the log is searched by the organization's days, by topic or kind, and by either person", async () => {
    const may = { from: '2020-05-01', to: '2020-05-31' };
    const employees = ['profile.phoneChanged', 'people.changed'];
    const hrs = ['people.changed', 'people.departmentAdded'];
    expect(await kindsFound({ from: '2020-05-02', to: '2020-05-02' })).toEqual(employees);
    expect(await kindsFound({ personId: team.employee.id })).toEqual(employees);
    expect(await kindsFound({ ...may, personId: team.hr.id })).toEqual(hrs);
    expect(await kindsFound({ ...may, kind: 'people' })).toEqual(hrs);
    expect(await kindsFound({ kind: 'people.changed' })).toEqual(['people.changed']);
});

test('an employee sees who changed their own records, with names in place of ids', async () => {
    const { items } = await team.employee.act('listOwnChanges', { personId: team.colleague.id });
    expect(items).toMatchObject([
        { actorName: 'Emil Novak', changes: [{ field: 'phone', before: null, after: '0117 496 0000' }] },
        {
            actorName: 'Hana Reyes',
            changes: [
                { field: 'managerId', before: 'Mara Lindgren', after: 'Cleo Abara' },
                { field: 'departmentId', before: null, after: 'Lab' },
            ],
        },
    ]);
});

test('pages lose none of the entries made at one instant, and the export holds the same', async () => {
    const people = Array.from({ length: 35 }, (_, number) => [`Person ${number}`, newEmail()]);
    await importFile(team.hr, { kind: 'employees', file: csvFile([['Name', 'Email'], ...people]) });
    const filter = { kind: 'people.added' };
    const first = await team.hr.act('searchAuditLog', filter);
    const second = await team.hr.act('searchAuditLog', { ...filter, after: first.next });
    const entries = [...first.items, ...second.items];

    expect(second.next).toBeNull();
    expect(entries.map(({ subjectName }) => subjectName).sort()).toEqual(people.map(([name]) => name).sort());
    expect(await exportItems(team.hr, { kind: 'audit', filter })).toEqual(entries);
});

// The demo company, its departments and its people. The first person of a department heads it.
import { readFileSync } from 'node:fs';
import { DAY, addDays, midnightOf } from '../../functions/domain/days.js';
import { foldText } from '../../functions/domain/search.js';
import { createCompany } from '../company/index.mjs';
import { invite } from '../company/invitations.mjs';
import { logins } from './logins.mjs';

const roster = JSON.parse(readFileSync('dev/seed/roster.json'));

const FOUNDER = 'Priya Raman';
const HR_ADMINS = [FOUNDER, 'Niamh Gallagher'];
const NEWCOMERS = [
    { fullName: 'Isla Thornton', title: 'Graduate Engineer', departmentId: 'engineering' },
    { fullName: 'Kofi Mensah', title: 'Picker', departmentId: 'warehouse' },
];

const loginOf = (fullName) => ({
    email: `${foldText(fullName).replaceAll(' ', '.')}@fernhill.example`,
    password: logins[0].password,
});

const inviteNewcomers = async (hr, heads, today) => {
    for (const newcomer of NEWCOMERS) {
        const { email } = loginOf(newcomer.fullName);
        const placement = { managerId: heads[newcomer.departmentId], startDate: addDays(today, 14) };
        await invite(hr, { ...newcomer, email, ...placement }, { now: Date.now() - 2 * DAY });
    }
};

export const seedPeople = async ({ timezone, today }) => {
    const foundedAt = midnightOf(addDays(today, -400));
    const company = await createCompany({
        name: 'Fernhill Cycles',
        timezone,
        founder: { fullName: FOUNDER, ...loginOf(FOUNDER) },
        now: foundedAt,
    });
    const people = [];
    const heads = {};
    for (const { people: members, ...department } of roster) {
        for (const [fullName, title] of members) {
            const number = people.length + 1;
            const head = heads[department.id];
            const fields = {
                title,
                departmentId: department.id,
                managerId: head ?? heads[department.parentId] ?? null,
                role: (HR_ADMINS.includes(fullName) && 'hr_admin') || (head ? 'employee' : 'manager'),
                employeeNumber: String(100 + number).padStart(4, '0'),
                phone: `+44 117 496 0${100 + number}`,
                startDate: addDays(today, -420 - ((number * 137) % 1800)),
                createdAt: foundedAt,
            };
            people.push(
                fullName === FOUNDER
                    ? { ...(await company.changePerson(company.hr, fields)), ...company.hr }
                    : await company.addPerson({ fullName, ...loginOf(fullName), ...fields }),
            );
            heads[department.id] ??= people.at(-1).id;
        }
        await company.hr.act(
            'saveDepartment',
            { ...department, headEmployeeId: heads[department.id] },
            { now: foundedAt },
        );
    }
    await inviteNewcomers(company.hr, heads, today);

    const [employee, manager, hr] = logins.map(({ email }) =>
        people.find((person) => person.email === email),
    );
    return { ...company, people, employee, manager, hr };
};

// Leave types, England's holidays, and leave that is past, under way, coming and waiting for a decision.
import { randomUUID } from 'node:crypto';
import { addDays, eachDay, yearOf } from '../../functions/domain/days.js';
import { openYears } from '../../functions/domain/leave/balance.js';
import { isWorkingDay } from '../../functions/domain/workdays.js';
import { instantIn } from '../../functions/lib/zone.js';

const TYPES = [
    { id: 'annual', name: 'Annual leave', annualDays: 25, carryOverCap: 5 },
    { id: 'sick', name: 'Sick leave', uncapped: true },
    { id: 'volunteering', name: 'Volunteering', annualDays: 2, requiresReason: true },
    { id: 'unpaid', name: 'Unpaid leave', uncapped: true, requiresReason: true },
];

// Leave begins `from` that many days after today, and lasts `length` working days.
const STORIES = {
    'Amara Okafor': [
        { from: -75, length: 5, reason: 'Walking in the Lake District' },
        { from: -16, length: 1, leaveTypeId: 'sick' },
        {
            from: 12,
            length: 2,
            status: 'rejected',
            comment: 'That is the week of the frame tests. Any later week is fine.',
        },
        { from: 26, length: 3, endHalf: true, reason: 'My sister’s wedding', comment: 'Enjoy it!' },
        { from: 60, length: 5, status: 'pending' },
    ],
    'Daniel Whitlock': [
        { from: -50, length: 4 },
        { from: 40, length: 5 },
    ],
    'Priya Raman': [
        { from: -64, length: 3 },
        { from: 33, length: 2 },
    ],
    'Mateo Fernández': [{ from: 17, length: 4, status: 'pending', reason: 'Visiting family in Valencia' }],
    'Yuki Tanabe': [{ from: -2, length: 5 }],
    'Łukasz Wójcik': [{ from: 15, length: 5 }],
    'Sana Qureshi': [
        {
            from: 9,
            length: 1,
            leaveTypeId: 'volunteering',
            status: 'pending',
            reason: 'Repair day at the community bike shop',
        },
    ],
    'Callum Reid': [{ from: 4, length: 1, startHalf: true }],
    'Oskar Lindqvist': [{ from: 21, length: 3, status: 'pending' }],
};

const seedHolidays = async ({ hr, today }, setUp) => {
    const years = openYears(today).map((year) => hr.act('listPublicHolidays', { region: 'GB.ENG', year }));
    const holidays = (await Promise.all(years)).flat();
    await hr.act('saveHolidayCalendar', { id: 'england', name: 'England' }, setUp);
    await hr.act('saveHolidays', { calendarId: 'england', holidays }, setUp);
    return Object.fromEntries(holidays.map(({ date, name }) => [date, name]));
};

export const seedLeave = async (demo) => {
    const { people, employee, hr, today, timezone } = demo;
    const at = (offset, time) => ({ now: instantIn(timezone, addDays(today, offset), time) });
    const setUp = at(-399, '10:00');
    for (const type of TYPES) {
        await hr.act('saveLeaveType', type, setUp);
    }
    const schedule = { workWeek: [1, 2, 3, 4, 5], holidays: await seedHolidays(demo, setUp) };

    const book = async (person, { from, length, status = 'approved', comment, ...fields }) => {
        const dates = eachDay(addDays(today, from), addDays(today, from + 14))
            .filter((date) => isWorkingDay(schedule, date))
            .slice(0, length);
        const request = {
            id: randomUUID(),
            leaveTypeId: 'annual',
            startDate: dates[0],
            endDate: dates.at(-1),
            ...fields,
        };
        const notice = request.leaveTypeId === 'sick' ? -5 : 30;
        const askedOn = status === 'pending' ? -1 : Math.min(from - notice, -4);
        const { approvalId } = await person.act('applyForLeave', request, at(askedOn, '09:40'));
        if (status !== 'pending') {
            const approver = people.find(({ id }) => id === person.managerId) ?? hr;
            await approver.act('decideApproval', { id: approvalId, status, comment }, at(askedOn, '14:15'));
        }
    };
    await Promise.all(
        people.map(async (person, index) => {
            const ordinary = [{ from: ((index * 17) % 70) - 30, length: 1 + (index % 5) }];
            for (const story of STORIES[person.fullName] ?? ordinary) {
                await book(person, story);
            }
        }),
    );

    await hr.act(
        'adjustLeaveBalance',
        {
            id: randomUUID(),
            employeeId: employee.id,
            leaveTypeId: 'annual',
            year: yearOf(today),
            days: 1,
            reason: 'Worked the Saturday of the trade show',
        },
        at(-3, '11:20'),
    );
};

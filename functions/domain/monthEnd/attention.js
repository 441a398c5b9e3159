// What needs HR's attention. A concern is `{ kind }` with whatever its words and its fix need.
import { itemsOf } from '../catalog.js';
import { addMonths, monthOf, yearOf } from '../days.js';
import { holidaysIn } from '../leave/holidays.js';

const setUpConcerns = ({ headcount, sites, leaveTypes, holidays }) => [
    headcount.everAdded < 2 && { kind: 'noEmployees' },
    itemsOf(sites).length === 0 && { kind: 'noSites' },
    itemsOf(leaveTypes).every(({ retired }) => retired) && { kind: 'noLeaveTypes' },
    itemsOf(holidays).length === 0 && { kind: 'noHolidays' },
];

const adminConcerns = ({ admins, callerId }) => [
    ...admins.flatMap(({ id, fullName: name, hasApprover, hasSecondFactor }) => [
        !hasApprover && { kind: 'noApprover', id, name },
        !hasSecondFactor && { kind: id === callerId ? 'noOwnFactor' : 'noFactor', id, name },
    ]),
    admins.length === 1 && { kind: 'singleAdmin' },
];

// Leave can be booked into next year at any time, and is charged for a holiday that is not there yet.
const holidayConcerns = ({ holidays, today }) =>
    itemsOf(holidays).map(({ id, name, days }) => {
        const year = [yearOf(today), yearOf(today) + 1].find((each) => holidaysIn(days, each).length === 0);
        return year && { kind: 'missingHolidays', id, name, year };
    });

const closingConcern = ({ closedMonths, foundedOn, today }) => {
    const month = addMonths(monthOf(today), -1);
    return month >= monthOf(foundedOn) && !closedMonths.includes(month) && { kind: 'monthOpen', month };
};

export const concernsOf = (state) => {
    const { invited } = state.headcount.byStatus;
    return [
        ...setUpConcerns(state),
        closingConcern(state),
        invited > 0 && { kind: 'invited', count: invited },
        ...adminConcerns(state),
        ...holidayConcerns(state),
    ].filter(Boolean);
};

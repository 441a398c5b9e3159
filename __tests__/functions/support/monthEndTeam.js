// A team whose March 2027 has just ended, with shorthand for its timesheets and leave.
import { weekOf } from '../../../dev/company/timesheets.mjs';
import { createTeamWithSite } from './attendanceTeam';
import { leaveOn } from './leaveCompany';

export const month = '2027-03';

export const createMonthEndTeam = async (timezone) => {
    const team = await createTeamWithSite(timezone);
    const april = team.at('2027-04-05 12:00');
    const byHr = (action, input) => team.hr.act(action, input, april);
    await byHr('saveLeaveType', { id: 'annual', name: 'Annual leave', annualDays: 20 });
    await byHr('saveLeaveType', { id: 'sick', name: 'Sick leave', uncapped: true });
    return {
        ...team,
        april,
        byHr,
        handIn: (person, weekStart, hours) =>
            person.act('submitTimesheet', weekOf(weekStart, { Atlas: hours }), april),
        applyFor: (person, ...range) => person.act('applyForLeave', leaveOn(...range), april),
        approve: ({ approvalId }) =>
            team.manager.act('decideApproval', { id: approvalId, status: 'approved' }, april),
    };
};

// Other people's attendance, for managers and HR.
import { matchesSearch, searchKeyOf } from '@staffroom/functions/domain/people/employeeSearch';
import { peopleMissingClockOuts, teamClocks } from '@staffroom/functions/domain/sources/attendance';
import { currentReports } from '@staffroom/functions/domain/sources/people';
import { mirrored, useAnswer, useLive, useLivePages, useMorePages } from './data';
import { useAccount, useIsHr, useToday } from './session';

/** Anyone can be named as someone's manager, whatever their role. */
export const useHasTeam = () => {
    const { employeeId: managerId, role } = useAccount();
    const isEmployee = role === 'employee';
    const reports = useLive(
        currentReports,
        { managerId, limit: 1 },
        { enabled: isEmployee, ...mirrored(true) },
    );
    return !isEmployee || reports.data?.length > 0;
};

/**
 * A manager's reports or, for HR, everyone, each with their `clock`. `whole` is the team once all of it has
 * loaded; until then the server narrows a search, so that nobody on a later page is missed.
 */
export const useTeamClocks = (search) => {
    const { employeeId } = useAccount();
    const managerId = useIsHr() ? null : employeeId;
    const team = useLivePages(teamClocks, { managerId });
    const whole = team.hasNextPage || team.isPlaceholderData ? undefined : team.data;
    const searchKey = whole ? null : searchKeyOf(search);
    const narrowed = useLivePages(teamClocks, { managerId, searchKey }, { enabled: Boolean(searchKey) });

    const query = searchKey ? narrowed : team;
    const matches = search ? query.data?.filter((person) => matchesSearch(person, search)) : query.data;
    useMorePages(query, matches?.length === 0);
    return { query, matches, whole };
};

/** How much of today each of the team who is on approved leave has off, by id. */
export const useTeamOnLeave = () =>
    useAnswer('listTeamOnLeave', { day: useToday() }, { mirror: true }).data ?? {};

export const usePeopleMissingClockOuts = () => useLivePages(peopleMissingClockOuts, { today: useToday() });

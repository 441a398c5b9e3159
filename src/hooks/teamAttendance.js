// Other people's attendance, for managers and HR.
import { matchesSearch, searchKeyOf } from '@staffroom/functions/domain/employeeSearch';
import { peopleMissingClockOuts, teamClocks } from '@staffroom/functions/domain/sources/attendance';
import { useEffect } from 'react';
import { useLivePages } from './data';
import { useAccount, useIsHr, useToday } from './session';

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
    useEffect(() => {
        if (matches?.length === 0 && query.hasNextPage) {
            query.fetchNextPage();
        }
    });
    return { query, matches, whole };
};

export const usePeopleMissingClockOuts = () => useLivePages(peopleMissingClockOuts, { today: useToday() });

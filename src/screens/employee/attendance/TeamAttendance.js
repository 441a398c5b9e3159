// Who is in today: a manager's reports or, for HR, everyone.
import { useNavigation } from '@react-navigation/native';
import { presenceOf } from '@staffroom/functions/domain/attendance/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import TeamRow from '../../../components/attendance/TeamRow';
import { FigureStrip, ListPage, ListRow, Panel, SearchBox, noMatches } from '../../../components/kit';
import { usePresent } from '../../../hooks/attendance';
import { useIsHr } from '../../../hooks/session';
import { useTeamClocks, useTeamOnLeave } from '../../../hooks/teamAttendance';

const Headcount = ({ people, present, onLeave }) => {
    const { t } = useTranslation();
    const statuses = people.map(({ id, clock }) => presenceOf(clock, present, onLeave[id]).status);
    const figureOf = (...counted) => ({
        label: t(`attendance.team.${counted[0]}`),
        value: statuses.filter((status) => counted.includes(status)).length,
    });
    const figures = [
        figureOf('in'),
        figureOf('out'),
        figureOf('onLeave', 'onHalfLeave'),
        figureOf('notIn', 'missingOut'),
    ];
    return <FigureStrip figures={figures} />;
};

const TeamAttendance = ({ toolbar, ...page }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isHr = useIsHr();
    const present = usePresent();
    const [search, setSearch] = useState('');
    const { query, matches, whole } = useTeamClocks(search);
    const onLeave = useTeamOnLeave();

    const overview = (
        <Panel>
            {whole ? <Headcount people={whole} present={present} onLeave={onLeave} /> : null}
            <ListRow
                icon="beach"
                title={t('leave.out.title')}
                onPress={() => navigation.navigate('WhoIsOut')}
            />
            {isHr ? (
                <ListRow
                    icon="clock-alert-outline"
                    title={t('attendance.missing.title')}
                    onPress={() => navigation.navigate('MissingClockOuts')}
                />
            ) : null}
        </Panel>
    );

    return (
        <ListPage
            {...page}
            toolbar={
                <>
                    {toolbar}
                    <SearchBox label={t('attendance.team.find')} onSearch={setSearch} />
                </>
            }
            query={query}
            items={matches}
            header={!search && matches?.length > 0 ? overview : null}
            renderRow={(person) => (
                <TeamRow
                    person={person}
                    present={present}
                    leave={onLeave[person.id]}
                    onPress={() => navigation.navigate('EmployeeAttendance', { id: person.id })}
                />
            )}
            empty={
                search
                    ? noMatches(t)
                    : {
                          icon: 'account-group-outline',
                          title: t('attendance.team.empty'),
                          message: t('attendance.team.emptyHint'),
                      }
            }
        />
    );
};

export default TeamAttendance;

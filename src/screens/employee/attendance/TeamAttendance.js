// Who is in today: a manager's reports or, for HR, everyone.
import { useNavigation } from '@react-navigation/native';
import { presenceOf } from '@staffroom/functions/domain/attendance/clock';
import { foldText, matcherFor } from '@staffroom/functions/domain/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import TeamRow from '../../../components/attendance/TeamRow';
import { FigureStrip, ListPage, ListRow, Panel, SearchBox } from '../../../components/kit';
import PersonBox from '../../../components/people/PersonBox';
import { usePresent, useTeamClocks } from '../../../hooks/attendance';
import { useIsHr } from '../../../hooks/session';

const FITS_A_SCREEN = 8;

const Headcount = ({ people }) => {
    const { t } = useTranslation();
    const figureOf = (...statuses) => ({
        label: t(`attendance.team.${statuses[0]}`),
        value: people.filter(({ presence }) => statuses.includes(presence.status)).length,
    });
    return <FigureStrip figures={[figureOf('in'), figureOf('out'), figureOf('notIn', 'missingOut')]} />;
};

const TeamAttendance = (page) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const isHr = useIsHr();
    const present = usePresent();
    const team = useTeamClocks();
    const [search, setSearch] = useState('');

    const people = (team.data ?? []).map((person) => ({
        ...person,
        presence: presenceOf(person.clock, present),
    }));
    const matches = matcherFor(search);
    const open = (id) => navigation.navigate('EmployeeAttendance', { id });

    // Counting or filtering part of a list would mislead, so a longer one is searched through the directory.
    const isPartial = team.hasNextPage || team.isPlaceholderData;
    const isCounted = !isPartial && people.length > 0;
    const header = (
        <>
            {isCounted || isHr ? (
                <Panel>
                    {isCounted ? <Headcount people={people} /> : null}
                    {isHr ? (
                        <ListRow
                            icon="clock-alert-outline"
                            title={t('attendance.missing.title')}
                            onPress={() => navigation.navigate('MissingClockOuts')}
                        />
                    ) : null}
                </Panel>
            ) : null}
            {isPartial ? <PersonBox label={t('attendance.team.find')} onChange={open} /> : null}
            {!isPartial && people.length > FITS_A_SCREEN ? (
                <SearchBox label={t('attendance.team.find')} onSearch={setSearch} />
            ) : null}
        </>
    );

    return (
        <ListPage
            {...page}
            query={team}
            items={people.filter(({ fullName }) => matches(foldText(fullName)))}
            header={header}
            renderRow={(person) => (
                <TeamRow person={person} present={present} onPress={() => open(person.id)} />
            )}
            empty={
                search
                    ? { icon: 'magnify', title: t('common.noMatches'), message: t('common.noMatchesHint') }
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

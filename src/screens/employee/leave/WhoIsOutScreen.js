// Who is away this month, in one's team or in a department.
import { firstDayOf, lastDayOf, monthOf } from '@staffroom/functions/domain/days';
import { awayOn } from '@staffroom/functions/domain/leave/absences';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipBar, MonthStepper, Page, Panel, Placeholder, QueryState } from '../../../components/kit';
import AwayCalendar from '../../../components/leave/AwayCalendar';
import AwayRow from '../../../components/leave/AwayRow';
import { useWhoIsOut } from '../../../hooks/leave';
import { useAccount, useCatalogItems, useToday } from '../../../hooks/session';
import { useWorkCalendar } from '../../../hooks/workCalendar';
import { formatDay, joinFacts } from '../../../utils/format';
import { formatCut } from '../../../utils/leaveText';

const AwayMonth = ({ month, team: { away, cutAt }, workdays }) => {
    const { t } = useTranslation();
    const [picked, setPicked] = useState(null);
    const listed = picked ? awayOn(away, picked) : away;
    return (
        <>
            <Panel note={formatCut(cutAt)}>
                <AwayCalendar
                    month={month}
                    away={away}
                    workdays={workdays}
                    picked={picked}
                    onPick={setPicked}
                />
            </Panel>
            <Panel
                title={
                    picked
                        ? joinFacts(formatDay(picked, 'full'), workdays[picked].holiday)
                        : t('leave.out.inMonth', { month })
                }
                action={picked ? { label: t('leave.out.wholeMonth'), onPress: () => setPicked(null) } : null}
            >
                {listed.map((person) => (
                    <AwayRow key={person.id} person={person} />
                ))}
                {listed.length === 0 ? <Placeholder compact title={t('leave.out.nobody')} /> : null}
            </Panel>
        </>
    );
};

const WhoIsOutScreen = () => {
    const { t } = useTranslation();
    const { employeeId } = useAccount();
    const [month, setMonth] = useState(monthOf(useToday()));
    const [departmentId, setDepartmentId] = useState(null);
    const departments = useCatalogItems('departments').data ?? [];
    const queries = [
        useWhoIsOut(month, departmentId),
        useWorkCalendar({ employeeId, from: firstDayOf(month), to: lastDayOf(month) }),
    ];
    const groups = [
        { value: null, label: t('leave.out.myTeam') },
        ...departments.map(({ id, name }) => ({ value: id, label: name })),
    ];
    return (
        <Page
            title={t('leave.out.title')}
            refreshes={queries}
            toolbar={
                <>
                    {departments.length > 0 ? (
                        <ChipBar
                            label={t('leave.out.group')}
                            options={groups}
                            value={departmentId}
                            onChange={setDepartmentId}
                        />
                    ) : null}
                    <MonthStepper month={month} onChange={setMonth} />
                </>
            }
        >
            <QueryState query={queries}>
                {(team, workdays) => <AwayMonth key={month} month={month} team={team} workdays={workdays} />}
            </QueryState>
        </Page>
    );
};

export default WhoIsOutScreen;

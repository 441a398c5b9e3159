// One day of a person's attendance: its events and corrections, and the way to correct it.
import { closedMonthIn } from '@staffroom/functions/domain/closedMonths';
import { useTranslation } from 'react-i18next';
import AttendeeGate from '../../../components/attendance/AttendeeGate';
import CorrectionsPanel from '../../../components/attendance/CorrectionsPanel';
import ShiftPanels from '../../../components/attendance/ShiftPanels';
import { Button, Callout, ListRow, Page, Panel, Placeholder, QueryState } from '../../../components/kit';
import { useAttendanceDay } from '../../../hooks/attendance';
import { useAccount, useIsHr, useOrganization, useToday } from '../../../hooks/session';
import { occasionText } from '../../../utils/attendanceText';
import { formatDay, formatDuration } from '../../../utils/format';

const Overview = ({ entry }) => {
    const { t } = useTranslation();
    if (entry.shifts.length === 0 && entry.corrections.length === 0) {
        return (
            <Placeholder
                icon="clock-outline"
                title={t('attendance.day.noEvents')}
                message={occasionText(entry)}
            />
        );
    }
    const isWaiting = entry.corrections.some(({ status }) => status === 'pending');
    return (
        <>
            <Panel>
                <ListRow
                    title={t('attendance.worked')}
                    subtitle={occasionText(entry)}
                    value={formatDuration(entry.worked + entry.running)}
                    valueTone="text"
                />
            </Panel>
            {entry.flags.includes('missingOut') ? (
                <Callout
                    tone="warning"
                    title={t(isWaiting ? 'attendance.day.waiting' : 'attendance.flags.missingOut')}
                    message={t('attendance.day.missingOutHint')}
                />
            ) : null}
        </>
    );
};

const Day = ({ employee, day, navigation }) => {
    const { t } = useTranslation();
    const query = useAttendanceDay({ employeeId: employee.id, day });
    const organization = useOrganization().data;
    const isOwn = useAccount().employeeId === employee.id;
    const isHr = useIsHr();
    const today = useToday();

    const closedMonth = organization && closedMonthIn(organization, day);
    const mayCorrect = (isOwn || isHr) && day <= today && !closedMonth;
    const correct = (shiftId) => navigation.navigate('Correction', { day, shiftId, employeeId: employee.id });
    const addShift = (
        <Button variant="secondary" icon="plus" label={t('attendance.correction.add')} onPress={correct} />
    );

    return (
        <Page
            title={formatDay(day, 'full')}
            subtitle={isOwn ? null : employee.fullName}
            refreshes={query}
            footer={mayCorrect ? addShift : null}
        >
            <QueryState query={query}>
                {(entry) => (
                    <>
                        <Overview entry={entry} />
                        <ShiftPanels
                            shifts={entry.shifts}
                            events={entry.events}
                            onCorrect={mayCorrect ? correct : null}
                        />
                        {entry.corrections.length > 0 ? (
                            <CorrectionsPanel corrections={entry.corrections} isOwn={isOwn} />
                        ) : null}
                    </>
                )}
            </QueryState>
            {closedMonth ? (
                <Callout
                    icon="lock-outline"
                    message={t('common.refusals.monthClosed', { month: closedMonth })}
                />
            ) : null}
        </Page>
    );
};

const AttendanceDayScreen = ({ navigation, route: { params } }) => (
    <AttendeeGate employeeId={params.employeeId} day={params.id}>
        {(employee) => <Day employee={employee} day={params.id} navigation={navigation} />}
    </AttendeeGate>
);

export default AttendanceDayScreen;

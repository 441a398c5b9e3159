// The Attendance tab: one's own, with a toggle to the team's for whoever has reports, and for HR.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentBar } from '../../../components/kit';
import { useHasTeam } from '../../../hooks/teamAttendance';
import OwnAttendance from './OwnAttendance';
import TeamAttendance from './TeamAttendance';

const VIEWS = { own: OwnAttendance, team: TeamAttendance };

const AttendanceScreen = () => {
    const { t } = useTranslation();
    const [view, setView] = useState('own');
    const hasTeam = useHasTeam();
    const Shown = VIEWS[hasTeam ? view : 'own'];
    const toggle = (
        <SegmentBar
            label={t('attendance.views.label')}
            options={Object.keys(VIEWS).map((value) => ({ value, label: t(`attendance.views.${value}`) }))}
            value={view}
            onChange={setView}
        />
    );
    return <Shown title={t('common.tabs.Attendance')} toolbar={hasTeam ? toggle : null} />;
};

export default AttendanceScreen;

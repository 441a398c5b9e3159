// One's own attendance: today, the position and the month, over the clock button.
import { useTranslation } from 'react-i18next';
import ClockButton from '../../../components/attendance/ClockButton';
import MonthView from '../../../components/attendance/MonthView';
import PositionPanel from '../../../components/attendance/PositionPanel';
import TodaySummary from '../../../components/attendance/TodaySummary';
import { Page, Panel } from '../../../components/kit';
import { useMonthBrowser } from '../../../hooks/attendance';
import { useAccount, useMe } from '../../../hooks/session';

const OwnAttendance = (page) => {
    const { t } = useTranslation();
    const me = useMe().data;
    const browser = useMonthBrowser(useAccount().employeeId);
    return (
        <Page {...page} refreshes={browser.query} footer={me ? <ClockButton clock={me.clock} /> : null}>
            {me ? (
                <Panel padded title={t('attendance.today.title')}>
                    <TodaySummary clock={me.clock} />
                </Panel>
            ) : null}
            <PositionPanel />
            <MonthView {...browser} />
        </Page>
    );
};

export default OwnAttendance;

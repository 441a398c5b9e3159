// Today's status and the clock button. The position is found ahead, so that a tap need not wait for it.
import { useTranslation } from 'react-i18next';
import ClockButton from '../../../components/attendance/ClockButton';
import TodaySummary from '../../../components/attendance/TodaySummary';
import { Panel } from '../../../components/kit';
import { useLocating } from '../../../hooks/position';
import { useMe } from '../../../hooks/session';

const AttendanceCard = () => {
    const { t } = useTranslation();
    const me = useMe().data;
    useLocating({ ask: false });
    return me ? (
        <Panel padded title={t('attendance.today.title')}>
            <TodaySummary clock={me.clock} />
            <ClockButton clock={me.clock} />
        </Panel>
    ) : null;
};

export default AttendanceCard;

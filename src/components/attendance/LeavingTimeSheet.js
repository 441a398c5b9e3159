// Asks when someone left a shift that they never clocked out of.
import { openShiftOf } from '@staffroom/functions/domain/attendance/clock';
import { useTranslation } from 'react-i18next';
import { useLeavingTimeForm } from '../../hooks/clock';
import { stampTime } from '../../utils/attendanceText';
import { formatDay } from '../../utils/format';
import ApproverNote from '../approvals/ApproverNote';
import { FormSheet, FormText, Text } from '../kit';
import ClockOutFields from './ClockOutFields';

const LeavingTimeSheet = ({ clock, onClose }) => {
    const { t } = useTranslation();
    const form = useLeavingTimeForm(clock);
    const began = { day: formatDay(clock.day, 'full'), time: stampTime(openShiftOf(clock).in) };
    return (
        <FormSheet
            form={form}
            title={t('attendance.leaving.title')}
            submitLabel={t('attendance.correction.send')}
            onClose={onClose}
        >
            <Text tone="muted">{t('attendance.leaving.message', began)}</Text>
            <ClockOutFields form={form} day={clock.day} />
            <FormText last form={form} name="reason" label={t('attendance.correction.reason')} />
            <ApproverNote />
        </FormSheet>
    );
};

export default LeavingTimeSheet;

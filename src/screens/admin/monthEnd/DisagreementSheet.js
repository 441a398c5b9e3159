// The days on which a timesheet and the clock differ. Either may be the wrong one, so it leads to both.
import { useNavigation } from '@react-navigation/native';
import { DAILY_TOLERANCE } from '@staffroom/functions/domain/monthEnd/closing';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, ListRow, Panel } from '../../../components/kit';
import { formatDay, formatDuration } from '../../../utils/format';

const DisagreementSheet = ({ week: { fullName, employeeId, approvalId, days }, onClose }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const leaveFor = (route, params) => {
        onClose();
        navigation.navigate(route, params);
    };
    return (
        <BottomSheet
            title={fullName}
            onClose={onClose}
            footer={
                <Button
                    variant="secondary"
                    label={t('monthEnd.disagreement.open')}
                    onPress={() => leaveFor('Approval', { id: approvalId })}
                />
            }
        >
            <Panel note={t('monthEnd.disagreement.note', { tolerance: formatDuration(DAILY_TOLERANCE) })}>
                {days.map(({ day, entered, clocked }) => (
                    <ListRow
                        key={day}
                        title={formatDay(day, 'full')}
                        subtitle={t('monthEnd.disagreement.hours', {
                            entered: formatDuration(entered),
                            clocked: formatDuration(clocked),
                        })}
                        onPress={() => leaveFor('AttendanceDay', { id: day, employeeId })}
                    />
                ))}
            </Panel>
        </BottomSheet>
    );
};

export default DisagreementSheet;

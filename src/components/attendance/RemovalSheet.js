// Asks why a shift should be removed. With someone else's `employeeId`, it is HR's and applies at once.
import { useTranslation } from 'react-i18next';
import { useRemovalForm } from '../../hooks/corrections';
import { FormSheet, FormText, Text } from '../kit';

const RemovalSheet = ({ onClose, ...removal }) => {
    const { t } = useTranslation();
    const form = useRemovalForm(removal);
    const isDirect = Boolean(removal.employeeId);
    return (
        <FormSheet
            form={form}
            destructive={isDirect}
            title={t('attendance.removal.question')}
            submitLabel={t(isDirect ? 'common.remove' : 'attendance.correction.send')}
            onClose={onClose}
        >
            <Text tone="muted">{t(isDirect ? 'attendance.removal.direct' : 'attendance.removal.asked')}</Text>
            <FormText last form={form} name="reason" label={t('attendance.correction.reason')} />
        </FormSheet>
    );
};

export default RemovalSheet;

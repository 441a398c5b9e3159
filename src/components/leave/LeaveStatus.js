// A request's status.
import { useTranslation } from 'react-i18next';
import { StatusLabel } from '../kit';

const TONES = { pending: 'warning', approved: 'success', rejected: 'danger', cancelled: 'neutral' };

const LeaveStatus = ({ status }) => {
    const { t } = useTranslation();
    return <StatusLabel label={t(`leave.status.${status}`)} tone={TONES[status]} />;
};

export default LeaveStatus;

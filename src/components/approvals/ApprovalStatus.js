// How a request stands. A `label` replaces the status's own word.
import { useTranslation } from 'react-i18next';
import { StatusLabel } from '../kit';

const TONES = { pending: 'warning', approved: 'success', rejected: 'danger', cancelled: 'neutral' };

const ApprovalStatus = ({ status, label }) => {
    const { t } = useTranslation();
    return <StatusLabel label={label ?? t(`approvals.status.${status}`)} tone={TONES[status]} />;
};

export default ApprovalStatus;

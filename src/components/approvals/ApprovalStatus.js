// How a request stands.
import { useTranslation } from 'react-i18next';
import { StatusLabel } from '../kit';

const TONES = { pending: 'warning', approved: 'success', rejected: 'danger', cancelled: 'neutral' };

const ApprovalStatus = ({ status }) => (
    <StatusLabel label={useTranslation().t(`approvals.status.${status}`)} tone={TONES[status]} />
);

export default ApprovalStatus;

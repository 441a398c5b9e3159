// Whether someone is clocked in.
import { useTranslation } from 'react-i18next';
import { StatusLabel } from '../kit';

const TONES = {
    in: 'success',
    out: 'accent',
    notIn: 'neutral',
    onLeave: 'accent',
    onHalfLeave: 'accent',
    missingOut: 'warning',
};

const PresenceLabel = ({ status }) => {
    const { t } = useTranslation();
    return <StatusLabel label={t(`attendance.presence.${status}`)} tone={TONES[status]} />;
};

export default PresenceLabel;

// Where a week stands: draft, returned, submitted or approved.
import { weekStageOf } from '@staffroom/functions/domain/timesheets/week';
import { useTranslation } from 'react-i18next';
import { StatusLabel } from '../kit';

const TONES = { draft: 'neutral', returned: 'danger', submitted: 'warning', approved: 'success' };

const StageLabel = ({ week }) => {
    const { t } = useTranslation();
    const stage = weekStageOf(week);
    return <StatusLabel label={t(`timesheets.stages.${stage}`)} tone={TONES[stage]} />;
};

export default StageLabel;

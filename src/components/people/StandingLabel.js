// Whether an employee is active, invited, disabled or has left.
import { standingOf } from '@staffroom/functions/domain/people/employee';
import { useTranslation } from 'react-i18next';
import { StatusLabel } from '../kit';

const TONES = { active: 'success', invited: 'warning', disabled: 'danger', left: 'neutral' };

const StandingLabel = ({ employee }) => {
    const { t } = useTranslation();
    const standing = standingOf(employee);
    return <StatusLabel label={t(`people.standing.${standing}`)} tone={TONES[standing]} />;
};

export default StandingLabel;

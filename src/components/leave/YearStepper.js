// Steps through last year, this year and next.
import { openYears } from '@staffroom/functions/domain/leave/balance';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/session';
import { PeriodStepper } from '../kit';

const YearStepper = ({ year, onChange }) => {
    const { t } = useTranslation();
    const years = openYears(useToday());
    const stepTo = (other, label) => ({
        label,
        disabled: !years.includes(other),
        onPress: () => onChange(other),
    });
    return (
        <PeriodStepper
            title={String(year)}
            previous={stepTo(year - 1, t('leave.previousYear'))}
            next={stepTo(year + 1, t('leave.nextYear'))}
        />
    );
};

export default YearStepper;

// Steps through months, up to `last` if one is given.
import { addMonths } from '@staffroom/functions/domain/days';
import { useTranslation } from 'react-i18next';
import { formatMonth } from '../../utils/format';
import PeriodStepper from './PeriodStepper';

const MonthStepper = ({ month, last, onChange }) => {
    const { t } = useTranslation();
    return (
        <PeriodStepper
            title={formatMonth(month)}
            previous={{ label: t('common.previousMonth'), onPress: () => onChange(addMonths(month, -1)) }}
            next={{
                label: t('common.nextMonth'),
                disabled: month >= last,
                onPress: () => onChange(addMonths(month, 1)),
            }}
        />
    );
};

export default MonthStepper;

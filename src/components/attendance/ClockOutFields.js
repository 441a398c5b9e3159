// When a shift that began on `day` ended: the time, and whether on that day or the next.
import { lastOutDayOf } from '@staffroom/functions/domain/attendance/corrections';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/session';
import { formatDay } from '../../utils/format';
import { FormField } from '../kit';
import LabelledChips from './LabelledChips';
import ShiftTimeField, { forgetOccurrence } from './ShiftTimeField';

const ClockOutFields = ({ form, day, ...timeBox }) => {
    const { t } = useTranslation();
    const options = [day, lastOutDayOf(day)].map((value) => ({
        value,
        label: formatDay(value, 'withWeekday'),
    }));
    const reconsiderTime = () => {
        form.clearErrors('outTime');
        forgetOccurrence(form, 'out');
    };
    return (
        <>
            <ShiftTimeField form={form} type="out" {...timeBox} />
            {day < useToday() ? (
                <FormField
                    as={LabelledChips}
                    form={form}
                    name="outDay"
                    label={t('attendance.correction.outDay')}
                    options={options}
                    onChange={reconsiderTime}
                />
            ) : null}
        </>
    );
};

export default ClockOutFields;

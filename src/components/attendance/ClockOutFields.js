// When a shift that began on `day` ended: the time, and whether on that day or the next.
import { lastOutDayOf } from '@staffroom/functions/domain/attendance/corrections';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/session';
import { formatDay } from '../../utils/format';
import { ChipBar, DateBox, FormField, Labelled } from '../kit';

const USUAL_END = '17:00';

const DayChips = ({ label, error, ...chips }) => (
    <Labelled label={label} error={error}>
        <ChipBar label={label} {...chips} />
    </Labelled>
);

const ClockOutFields = ({ form, day, ...timeBox }) => {
    const { t } = useTranslation();
    const options = [day, lastOutDayOf(day)].map((value) => ({
        value,
        label: formatDay(value, 'withWeekday'),
    }));
    return (
        <>
            <FormField
                as={DateBox}
                mode="time"
                form={form}
                name="outTime"
                label={t('attendance.correction.outTime')}
                startAt={USUAL_END}
                {...timeBox}
            />
            {day < useToday() ? (
                <FormField
                    as={DayChips}
                    form={form}
                    name="outDay"
                    label={t('attendance.correction.outDay')}
                    options={options}
                    onChange={() => form.clearErrors('outTime')}
                />
            ) : null}
        </>
    );
};

export default ClockOutFields;

// Which of the picked dates cost nothing, and why.
import { weekdayOf } from '@staffroom/functions/domain/days';
import { useTranslation } from 'react-i18next';
import { formatDay, formatWeekday } from '../../utils/format';
import { ListRow, Panel } from '../kit';

const SkippedDays = ({ skipped: { restDays, holidays } }) => {
    const { t } = useTranslation();
    if (restDays.length + holidays.length === 0) {
        return null;
    }
    const weekdays = [...new Set(restDays.map(weekdayOf))].map((weekday) => formatWeekday(weekday));
    return (
        <Panel title={t('leave.form.skipped')}>
            {restDays.length > 0 ? (
                <ListRow
                    title={t('leave.form.restDays', { count: restDays.length })}
                    value={weekdays.join(', ')}
                />
            ) : null}
            {holidays.map(({ date, name }) => (
                <ListRow key={date} title={name} value={formatDay(date, 'withWeekday')} />
            ))}
        </Panel>
    );
};

export default SkippedDays;

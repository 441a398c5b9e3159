// The week's holidays and approved leave, which explain the marks in the grid's header.
import { t } from 'i18next';
import { occasionText } from '../../utils/attendanceText';
import { formatDay } from '../../utils/format';
import { ListRow, Panel } from '../kit';

/** Gives `{ icon, name }`, or null for an ordinary day. */
export const timeOffOn = (facts) => {
    const name = occasionText(facts);
    return name && { icon: facts.holiday ? 'flag-outline' : 'beach', name };
};

const DaysOff = ({ days }) => {
    const daysOff = days.filter(timeOffOn).map((facts) => ({ day: facts.day, ...timeOffOn(facts) }));
    return daysOff.length > 0 ? (
        <Panel title={t('timesheets.daysOff')}>
            {daysOff.map(({ day, icon, name }) => (
                <ListRow key={day} icon={icon} title={name} value={formatDay(day, 'withWeekday')} />
            ))}
        </Panel>
    ) : null;
};

export default DaysOff;

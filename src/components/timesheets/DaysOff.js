// The week's holidays and approved leave, which explain the marks in the grid's header.
import { t } from 'i18next';
import { formatDay } from '../../utils/format';
import { ListRow, Panel } from '../kit';

/** Gives `{ icon, name }`, or null for an ordinary day. */
export const timeOffOn = ({ holiday, leave }) => {
    if (holiday) {
        return { icon: 'flag-outline', name: holiday };
    }
    return leave > 0
        ? { icon: 'beach', name: t(leave < 1 ? 'timesheets.halfLeave' : 'timesheets.leave') }
        : null;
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

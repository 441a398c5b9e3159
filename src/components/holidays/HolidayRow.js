// A holiday and its date. One that has passed is greyed.
import { useToday } from '../../hooks/session';
import { formatDay } from '../../utils/format';
import { ListRow } from '../kit';

const HolidayRow = ({ holiday: { date, name }, onPress }) => (
    <ListRow
        title={name}
        tone={date < useToday() ? 'faint' : 'text'}
        value={formatDay(date, 'withWeekday')}
        onPress={onPress}
    />
);

export default HolidayRow;

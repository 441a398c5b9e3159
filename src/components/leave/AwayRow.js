// Someone who is away, and when.
import { useTranslation } from 'react-i18next';
import { formatDayRange, joinFacts } from '../../utils/format';
import { ListRow } from '../kit';
import PersonPortrait from '../people/PersonPortrait';

const AwayRow = ({ person }) => {
    const { t } = useTranslation();
    const stretches = person.absences.map(({ dates, half, isPending }) =>
        joinFacts(
            formatDayRange(dates[0], dates.at(-1), 'withWeekday'),
            half && t(`leave.half.${half}`),
            isPending && t('approvals.status.pending'),
        ),
    );
    return (
        <ListRow
            leading={<PersonPortrait person={person} />}
            title={person.fullName}
            subtitle={stretches.join('\n')}
            lines={0}
        />
    );
};

export default AwayRow;

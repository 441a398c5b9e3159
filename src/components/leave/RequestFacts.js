// What a request asks for.
import { useTranslation } from 'react-i18next';
import { formatDay, joinFacts } from '../../utils/format';
import { formatDayCount } from '../../utils/leaveText';
import { ListRow, Panel } from '../kit';

const dateText = (date) => `${formatDay(date, 'weekday')} ${formatDay(date)}`;

const RequestFacts = ({ request, typeName, trailing }) => {
    const { t } = useTranslation();
    const { startDate, endDate, startHalf, endHalf, days, reason } = request;
    const afternoon = startHalf && t('leave.half.afternoon');
    const morning = endHalf && t('leave.half.morning');
    const isOneDate = startDate === endDate;
    return (
        <Panel>
            <ListRow title={typeName} subtitle={formatDayCount(days)} trailing={trailing} />
            <ListRow
                title={t(isOneDate ? 'leave.date' : 'leave.request.from')}
                subtitle={joinFacts(afternoon, isOneDate && morning)}
                value={dateText(startDate)}
            />
            {isOneDate ? null : (
                <ListRow title={t('leave.request.to')} subtitle={morning} value={dateText(endDate)} />
            )}
            {reason ? <ListRow title={t('leave.reason')} subtitle={reason} lines={0} /> : null}
        </Panel>
    );
};

export default RequestFacts;

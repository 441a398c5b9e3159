// What has happened to a request, oldest first.
import { useTranslation } from 'react-i18next';
import { formatMoment, joinFacts } from '../../utils/format';
import { formatDateList } from '../../utils/leaveText';
import { ListRow, Panel, Text } from '../kit';

const ICONS = {
    submitted: 'send-outline',
    recorded: 'calendar-edit-outline',
    approved: 'check-circle-outline',
    rejected: 'close-circle-outline',
    cancelled: 'cancel',
    refunded: 'calendar-star-outline',
    charged: 'calendar-plus-outline',
    released: 'calendar-remove-outline',
};

const RequestHistory = ({ history }) => {
    const { t } = useTranslation();
    return (
        <Panel title={t('leave.history.title')}>
            {history.map(({ event, at, byName, comment, dates, days }, index) => {
                const note = dates
                    ? t(`leave.history.causes.${event}`, { dates: formatDateList(dates) })
                    : comment;
                return (
                    <ListRow
                        key={index}
                        icon={ICONS[event]}
                        title={t(`leave.history.events.${event}`, { count: days })}
                        subtitle={joinFacts(byName, formatMoment(at))}
                        below={
                            note ? (
                                <Text variant="detail" tone="text">
                                    {note}
                                </Text>
                            ) : null
                        }
                    />
                );
            })}
        </Panel>
    );
};

export default RequestHistory;

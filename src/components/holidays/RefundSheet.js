// Shows whose booked leave new holidays fall on, and asks before the days go back.
import { useTranslation } from 'react-i18next';
import { formatDateList, formatDayCount } from '../../utils/leaveText';
import { ConfirmSheet, ListRow, Panel } from '../kit';
import PersonPortrait from '../people/PersonPortrait';

const RefundSheet = ({ question: { affected, confirm, dismiss } }) => {
    const { t } = useTranslation();
    const unlisted = affected.total - affected.people.length;
    return (
        <ConfirmSheet
            title={t('leave.refund.title', { count: affected.total })}
            message={t('leave.refund.message')}
            confirmLabel={t('leave.refund.confirm')}
            onConfirm={confirm}
            onClose={dismiss}
        >
            <Panel note={unlisted > 0 ? t('leave.refund.unlisted', { count: unlisted }) : null}>
                {affected.people.map((person) => (
                    <ListRow
                        key={person.id}
                        leading={<PersonPortrait person={person} />}
                        title={person.fullName}
                        subtitle={formatDateList(person.dates)}
                        value={formatDayCount(person.days)}
                    />
                ))}
            </Panel>
        </ConfirmSheet>
    );
};

export default RefundSheet;

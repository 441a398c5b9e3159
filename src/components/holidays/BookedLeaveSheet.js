// Shows whose booked leave a change of holidays falls on, and asks before their balances change.
import { useTranslation } from 'react-i18next';
import { formatSigned } from '../../utils/format';
import { formatDateList, formatDayCount } from '../../utils/leaveText';
import { ConfirmSheet, ListRow, Panel } from '../kit';
import PersonPortrait from '../people/PersonPortrait';

const BookedLeaveSheet = ({ question: { affected, confirm, dismiss } }) => {
    const { t } = useTranslation();
    const unlisted = affected.total - affected.people.length;
    const context = affected.hasCharges ? 'charges' : undefined;
    return (
        <ConfirmSheet
            title={t('leave.booked.title', { count: affected.total })}
            message={t('leave.booked.message', { context })}
            confirmLabel={t('leave.booked.confirm', { context })}
            onConfirm={confirm}
            onClose={dismiss}
        >
            <Panel note={unlisted > 0 ? t('leave.booked.unlisted', { count: unlisted }) : null}>
                {affected.people.map((person) => (
                    <ListRow
                        key={person.id}
                        leading={<PersonPortrait person={person} />}
                        title={person.fullName}
                        subtitle={formatDateList(person.dates)}
                        value={formatSigned(person.days, formatDayCount)}
                    />
                ))}
            </Panel>
        </ConfirmSheet>
    );
};

export default BookedLeaveSheet;

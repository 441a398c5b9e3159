// One type's balance, in a row.
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../utils/format';
import { formatDaysLeft } from '../../utils/leaveText';
import { ListRow } from '../kit';

const BalanceRow = ({ balance, onPress }) => {
    const { t } = useTranslation();
    const { name, uncapped, left, pending } = balance;
    return (
        <ListRow
            title={name}
            subtitle={joinFacts(
                t(uncapped ? 'leave.balance.usedOnly' : 'leave.balance.usedOf', balance),
                pending > 0 && t('leave.balance.pendingDays', balance),
            )}
            value={formatDaysLeft(balance)}
            valueTone={left < 0 ? 'danger' : 'text'}
            onPress={onPress}
        />
    );
};

export default BalanceRow;

// Home's summary of this year's leave balances.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../../components/kit';
import BalanceList from '../../../components/leave/BalanceList';
import { useLeaveBalances, useThisYear } from '../../../hooks/leave';
import { useAccount } from '../../../hooks/session';

const MOST_SHOWN = 2;

const LeaveCard = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const balances = useLeaveBalances(useAccount().employeeId, useThisYear());
    const openLeave = () => navigation.navigate('Leave');
    return (
        <Panel
            title={t('leave.balance.homeTitle')}
            action={
                balances.data?.length > MOST_SHOWN ? { label: t('common.seeAll'), onPress: openLeave } : null
            }
        >
            <BalanceList query={balances} most={MOST_SHOWN} onOpen={openLeave} />
        </Panel>
    );
};

export default LeaveCard;

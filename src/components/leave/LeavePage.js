// A person's leave: their balances, any `children`, and their requests with the latest dates first.
import { useNavigation } from '@react-navigation/native';
import { itemOf } from '@staffroom/functions/domain/catalog';
import { useTranslation } from 'react-i18next';
import { useLeaveRequests } from '../../hooks/leave';
import { useCatalog } from '../../hooks/session';
import { joinFacts } from '../../utils/format';
import { formatDayCount, formatLeaveDates } from '../../utils/leaveText';
import ApprovalStatus from '../approvals/ApprovalStatus';
import { ListPage, ListRow } from '../kit';
import BalancePanel from './BalancePanel';

const LeavePage = ({ employeeId, emptyHint, children, ...page }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const requests = useLeaveRequests(employeeId);
    const leaveTypes = useCatalog('leaveTypes');
    const heading = { id: 'heading', heading: t('leave.requests.title') };
    return (
        <ListPage
            query={[requests, leaveTypes]}
            items={requests.data?.length ? [heading, ...requests.data] : []}
            header={
                <>
                    <BalancePanel employeeId={employeeId} />
                    {children}
                </>
            }
            empty={{ icon: 'calendar-heart-outline', title: t('leave.requests.empty'), message: emptyHint }}
            renderRow={(request) => (
                <ListRow
                    title={formatLeaveDates(request)}
                    subtitle={joinFacts(
                        itemOf(leaveTypes.data, request.leaveTypeId)?.name,
                        formatDayCount(request.days),
                    )}
                    trailing={<ApprovalStatus status={request.status} />}
                    onPress={() => navigation.navigate('LeaveRequest', { id: request.id, employeeId })}
                />
            )}
            {...page}
        />
    );
};

export default LeavePage;

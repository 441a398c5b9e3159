// One request with its history: one's own, or for HR that of the `employeeId` given.
import { itemOf } from '@staffroom/functions/domain/catalog';
import { holdsDays } from '@staffroom/functions/domain/leave/books';
import { mayCancel } from '@staffroom/functions/domain/leave/request';
import { useTranslation } from 'react-i18next';
import ApprovalStatus from '../../../components/approvals/ApprovalStatus';
import ApproverNote from '../../../components/approvals/ApproverNote';
import { MissingPage, Page, QueryState, Text } from '../../../components/kit';
import CancelLeaveButton from '../../../components/leave/CancelLeaveButton';
import RequestFacts from '../../../components/leave/RequestFacts';
import RequestHistory from '../../../components/leave/RequestHistory';
import { useLeaveRequest } from '../../../hooks/leave';
import { useAccount, useCatalog, useEmployee, useIsHr, useToday } from '../../../hooks/session';

const useFooter = (request, isOwn) => {
    const { t } = useTranslation();
    const today = useToday();
    const isHr = useIsHr();
    if (!holdsDays(request)) {
        return null;
    }
    if (isOwn ? mayCancel(request, today) : isHr) {
        return <CancelLeaveButton request={request} isOwn={isOwn} />;
    }
    return isOwn ? (
        <Text variant="detail" centered>
            {t('leave.refusals.alreadyBegun')}
        </Text>
    ) : null;
};

const LeaveRequestScreen = ({ route }) => {
    const { t } = useTranslation();
    const myId = useAccount().employeeId;
    const { id, employeeId = myId } = route.params;
    const isOwn = employeeId === myId;
    const employee = useEmployee(employeeId);
    const queries = [useLeaveRequest(employeeId, id), useCatalog('leaveTypes')];
    const footer = useFooter(queries[0].data, isOwn);
    if (queries[0].data === null) {
        return <MissingPage title={t('leave.request.title')} query={queries} />;
    }
    return (
        <Page
            title={t('leave.request.title')}
            subtitle={isOwn ? null : employee.data?.fullName}
            refreshes={queries}
            footer={footer}
        >
            <QueryState query={queries}>
                {(request, leaveTypes) => (
                    <>
                        <RequestFacts
                            request={request}
                            typeName={itemOf(leaveTypes, request.leaveTypeId)?.name}
                            trailing={<ApprovalStatus status={request.status} />}
                        />
                        {request.status === 'pending' ? (
                            <ApproverNote approvalId={request.approvalId} />
                        ) : null}
                        <RequestHistory history={request.history} />
                    </>
                )}
            </QueryState>
        </Page>
    );
};

export default LeaveRequestScreen;

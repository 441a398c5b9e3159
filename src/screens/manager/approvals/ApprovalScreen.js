// One request, with what its decision needs.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ApprovalStatus from '../../../components/approvals/ApprovalStatus';
import ApproverNote from '../../../components/approvals/ApproverNote';
import { KINDS } from '../../../components/approvals/kinds';
import { Button, ListRow, Page, Panel, QueryState, Text, hasData } from '../../../components/kit';
import PersonPortrait from '../../../components/people/PersonPortrait';
import { useApproval } from '../../../hooks/approvals';
import { useAccount, useIsHr } from '../../../hooks/session';
import { formatInstant, formatMoment, joinFacts } from '../../../utils/format';
import DecisionButtons from './DecisionButtons';
import ReassignSheet from './ReassignSheet';

const Request = ({ approval, requester, canDecide, details }) => {
    const { t } = useTranslation();
    const { id, kind, status, submittedAt, decidedAt, deciderName, comment } = approval;
    const { Details } = KINDS[kind];
    return (
        <>
            <Panel>
                <ListRow
                    leading={<PersonPortrait person={requester} size={48} />}
                    title={requester.fullName}
                    subtitle={joinFacts(
                        requester.title,
                        t('approvals.sent', { when: formatInstant(submittedAt, 'short') }),
                    )}
                    below={<ApprovalStatus status={status} />}
                />
                {decidedAt ? (
                    <ListRow
                        title={t(`approvals.decidedBy.${status}`, { name: deciderName })}
                        subtitle={formatMoment(decidedAt)}
                        below={comment ? <Text>{comment}</Text> : null}
                    />
                ) : null}
            </Panel>
            {status === 'pending' && !canDecide ? <ApproverNote approvalId={id} /> : null}
            <Details approval={approval} details={details} />
        </>
    );
};

const ApprovalScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const query = useApproval(route.params.id);
    const [isReassigning, setIsReassigning] = useState(false);
    const { employeeId } = useAccount();
    const { approval, canDecide } = hasData(query) ? query.data : {};
    const canReassign = useIsHr() && approval?.status === 'pending' && approval.employeeId !== employeeId;
    const reassign = (
        <Button
            compact
            variant="quiet"
            label={t('approvals.reassignment.open')}
            onPress={() => setIsReassigning(true)}
        />
    );
    return (
        <Page
            title={t(approval ? `approvals.kinds.${approval.kind}.name` : 'approvals.request')}
            actions={canReassign ? reassign : null}
            footer={
                canDecide ? (
                    <DecisionButtons
                        approval={approval}
                        onDecided={() => navigation.isFocused() && navigation.goBack()}
                    />
                ) : null
            }
            refreshes={query}
        >
            <QueryState query={query}>{(data) => <Request {...data} />}</QueryState>
            {canReassign && isReassigning ? (
                <ReassignSheet approval={approval} onClose={() => setIsReassigning(false)} />
            ) : null}
        </Page>
    );
};

export default ApprovalScreen;

// A day's corrections, latest first. Their owner can take back one that is still waiting.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWithdrawCorrection } from '../../hooks/corrections';
import { changesText } from '../../utils/attendanceText';
import ApprovalStatus from '../approvals/ApprovalStatus';
import ApproverNote from '../approvals/ApproverNote';
import { Button, ConfirmSheet, ListRow, Panel, Text } from '../kit';

const CorrectionRow = ({ correction, onWithdraw }) => {
    const { t } = useTranslation();
    const { day, changes, reason, status, approvalId, approverName: name, comment } = correction;
    const label = t(approvalId ? `attendance.correction.status.${status}` : 'attendance.event.correctedBy', {
        name,
    });
    return (
        <ListRow
            title={changesText(changes, day)}
            below={
                <>
                    <Text variant="detail">{reason}</Text>
                    <ApprovalStatus status={status} label={label} />
                    {comment ? (
                        <Text variant="detail">{t('attendance.quoted', { text: comment })}</Text>
                    ) : null}
                </>
            }
            trailing={
                onWithdraw ? (
                    <Button
                        compact
                        variant="secondary"
                        label={t('attendance.correction.withdraw')}
                        onPress={onWithdraw}
                    />
                ) : null
            }
        />
    );
};

const CorrectionsPanel = ({ corrections, isOwn }) => {
    const { t } = useTranslation();
    const withdraw = useWithdrawCorrection();
    const [withdrawnId, setWithdrawnId] = useState(null);
    const latestFirst = [...corrections].sort((a, b) => b.createdAt - a.createdAt);
    const waiting = latestFirst.filter(({ status }) => isOwn && status === 'pending');
    return (
        <>
            <Panel title={t('attendance.correction.list')}>
                {latestFirst.map((correction) => (
                    <CorrectionRow
                        key={correction.id}
                        correction={correction}
                        onWithdraw={waiting.includes(correction) ? () => setWithdrawnId(correction.id) : null}
                    />
                ))}
            </Panel>
            {waiting.length > 0 ? <ApproverNote approvalId={waiting[0].approvalId} /> : null}
            <ConfirmSheet
                destructive
                visible={Boolean(withdrawnId)}
                title={t('attendance.correction.withdrawTitle')}
                message={t('attendance.correction.withdrawMessage')}
                confirmLabel={t('attendance.correction.withdraw')}
                onConfirm={() => withdraw.mutateAsync(withdrawnId)}
                onClose={() => setWithdrawnId(null)}
            />
        </>
    );
};

export default CorrectionsPanel;

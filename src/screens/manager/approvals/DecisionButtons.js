// Approve, and Reject with the comment that it needs.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, FailureNote, FormSheet, FormText } from '../../../components/kit';
import { useApprove, useRejectionForm } from '../../../hooks/approvals';

const RejectionSheet = ({ approval, onDecided, onClose }) => {
    const { t } = useTranslation();
    const form = useRejectionForm(approval.id, () => {
        onClose();
        onDecided();
    });
    return (
        <FormSheet
            form={form}
            destructive
            title={t('approvals.rejection.title')}
            submitLabel={t('approvals.reject')}
            onClose={onClose}
        >
            <FormText
                form={form}
                name="comment"
                multiline
                label={t('approvals.rejection.comment')}
                hint={t('approvals.rejection.hint', { name: approval.fullName })}
            />
        </FormSheet>
    );
};

const DecisionButtons = ({ approval, onDecided }) => {
    const { t } = useTranslation();
    const [isRejecting, setIsRejecting] = useState(false);
    const { mutate: approve, isPending, error } = useApprove(approval.id, onDecided);
    return (
        <>
            <FailureNote failure={error} onRetry={approve} />
            <ButtonRow>
                <Button
                    variant="dangerOutline"
                    label={t('approvals.reject')}
                    disabled={isPending}
                    onPress={() => setIsRejecting(true)}
                />
                <Button label={t('approvals.approve')} busy={isPending} onPress={approve} />
            </ButtonRow>
            {isRejecting ? (
                <RejectionSheet
                    approval={approval}
                    onDecided={onDecided}
                    onClose={() => setIsRejecting(false)}
                />
            ) : null}
        </>
    );
};

export default DecisionButtons;

// Cancels a request after asking. HR, cancelling someone else's, must say why.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelLeave, useRevokeLeaveForm } from '../../hooks/leave';
import { Button, ConfirmSheet, FormSheet, FormText, Text } from '../kit';

const OwnSheet = ({ request, onClose }) => {
    const { t } = useTranslation();
    const cancel = useCancelLeave();
    return (
        <ConfirmSheet
            destructive
            title={t('leave.cancel.question')}
            message={t('leave.cancel.effect', { count: request.days })}
            confirmLabel={t('leave.cancel.action')}
            cancelLabel={t('leave.cancel.keep')}
            onConfirm={() => cancel.mutateAsync(request.id)}
            onClose={onClose}
        />
    );
};

const HrSheet = ({ request, onClose }) => {
    const { t } = useTranslation();
    const form = useRevokeLeaveForm(request, onClose);
    return (
        <FormSheet
            destructive
            form={form}
            title={t('leave.cancel.question')}
            submitLabel={t('leave.cancel.action')}
            onClose={onClose}
        >
            <Text tone="muted">{t('leave.cancel.effect', { count: request.days })}</Text>
            <FormText
                form={form}
                name="comment"
                label={t('leave.reason')}
                hint={t('leave.seenByEmployee')}
                multiline
            />
        </FormSheet>
    );
};

const CancelLeaveButton = ({ request, isOwn }) => {
    const { t } = useTranslation();
    const [isAsking, setIsAsking] = useState(false);
    const Sheet = isOwn ? OwnSheet : HrSheet;
    return (
        <>
            <Button
                variant="dangerOutline"
                label={t('leave.cancel.action')}
                onPress={() => setIsAsking(true)}
            />
            {isAsking ? <Sheet request={request} onClose={() => setIsAsking(false)} /> : null}
        </>
    );
};

export default CancelLeaveButton;

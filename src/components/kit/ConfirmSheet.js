// Asks before an action. It stays open while `onConfirm` runs, shows its failure, and closes on success.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import BottomSheet from './BottomSheet';
import Button from './Button';
import FailureNote from './FailureNote';
import Text from './Text';

const OpenSheet = ({
    title,
    message,
    confirmLabel,
    cancelLabel,
    destructive,
    onConfirm,
    onClose,
    children,
}) => {
    const { t } = useTranslation();
    const [{ isBusy, failure }, setProgress] = useState({});
    const confirm = async () => {
        setProgress({ isBusy: true });
        try {
            await onConfirm();
            onClose();
        } catch (refusal) {
            setProgress({ failure: refusal });
        }
    };
    return (
        <BottomSheet
            title={title}
            onClose={() => isBusy || onClose()}
            footer={
                <>
                    <FailureNote failure={failure} />
                    <Button
                        label={confirmLabel}
                        variant={destructive ? 'danger' : 'primary'}
                        busy={isBusy}
                        onPress={confirm}
                    />
                    <Button
                        label={cancelLabel ?? t('common.cancel')}
                        variant="secondary"
                        disabled={isBusy}
                        onPress={onClose}
                    />
                </>
            }
        >
            {message ? <Text tone="muted">{message}</Text> : null}
            {children}
        </BottomSheet>
    );
};

const ConfirmSheet = ({ visible = true, ...props }) => (visible ? <OpenSheet {...props} /> : null);

export default ConfirmSheet;

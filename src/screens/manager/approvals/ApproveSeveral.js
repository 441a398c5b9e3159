// Approves the ticked requests. `onDone` gets a sentence for each one that was refused.
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../../../components/kit';
import { useApproveSeveral } from '../../../hooks/approvals';
import { refusalText } from '../../../i18n/refusalText';
import { showToast } from '../../../utils/toast';

const ApproveSeveral = ({ approvals, onDone }) => {
    const { t } = useTranslation();
    const approveSeveral = useApproveSeveral();
    const count = approvals.length;

    const explain = (refusal) => {
        const { fullName } = approvals.find(({ id }) => id === refusal.id);
        return t('approvals.several.reason', { name: fullName, reason: refusalText(refusal) });
    };
    const approve = async () => {
        const { refused } = await approveSeveral.mutateAsync(approvals.map(({ id }) => id));
        if (refused.length < count) {
            showToast(t('approvals.approved', { count: count - refused.length }));
        }
        onDone(refused.map(explain));
    };

    return (
        <ConfirmButton
            label={t('approvals.several.approve', { count })}
            question={{
                title: t('approvals.several.question', { count }),
                message: t('approvals.several.consequence'),
                confirmLabel: t('approvals.approve'),
            }}
            onConfirm={approve}
        />
    );
};

export default ApproveSeveral;

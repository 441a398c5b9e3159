// Asks before a month's drafts are published or discarded, showing the totals that this applies to.
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Meter } from '../../../components/kit';
import DraftTotals from '../../../components/payslips/DraftTotals';
import { useSettlePayroll } from '../../../hooks/payroll';

const SettleSheet = ({ action, reviewed, remaining, onPublished, onClose }) => {
    const { t } = useTranslation();
    const settle = useSettlePayroll(action);
    const isPublishing = action === 'publishPayroll';
    const { period, draftCount: count } = reviewed;
    const confirm = async () => {
        await settle.mutateAsync(reviewed);
        if (isPublishing) {
            onPublished();
        }
    };
    return (
        <ConfirmSheet
            destructive={!isPublishing}
            title={t(`payslips.${action}.title`, { period })}
            message={t(`payslips.${action}.message`)}
            confirmLabel={t(`payslips.${action}.confirm`, { count })}
            onConfirm={confirm}
            onClose={onClose}
        >
            {settle.isIdle ? null : (
                <Meter label={t('payslips.payroll.progress')} fraction={1 - remaining / count} />
            )}
            <DraftTotals summary={reviewed} />
        </ConfirmSheet>
    );
};

export default SettleSheet;

// Asks why a published payslip is withdrawn.
import { useTranslation } from 'react-i18next';
import { FormSheet, FormText, Text } from '../../../components/kit';
import { useWithdrawalForm } from '../../../hooks/payroll';

const WithdrawSheet = ({ issued, onClose }) => {
    const { t } = useTranslation();
    const form = useWithdrawalForm(issued, onClose);
    return (
        <FormSheet
            destructive
            form={form}
            title={t('payslips.withdraw.title')}
            submitLabel={t('payslips.withdraw.action')}
            onClose={onClose}
        >
            <Text tone="muted">{t('payslips.withdraw.message', { name: issued.fullName })}</Text>
            <FormText
                last
                form={form}
                name="reason"
                label={t('payslips.reason')}
                hint={t('payslips.reasonHint')}
            />
        </FormSheet>
    );
};

export default WithdrawSheet;

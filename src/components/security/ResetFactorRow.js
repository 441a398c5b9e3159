// HR's row for resetting someone else's second factor.
import { useTranslation } from 'react-i18next';
import { useFactorReset } from '../../hooks/security';
import { ConfirmButton, ListRow } from '../kit';

const ResetFactorRow = ({ employee }) => {
    const { t } = useTranslation();
    const reset = useFactorReset();
    return (
        <ConfirmButton
            destructive
            as={ListRow}
            icon="lock-reset"
            title={t('security.reset.row')}
            chevron={false}
            question={{
                title: t('security.reset.title'),
                message: t('security.reset.message', { name: employee.fullName }),
                confirmLabel: t('security.reset.confirm'),
            }}
            onConfirm={() => reset.mutateAsync(employee.id)}
        />
    );
};

export default ResetFactorRow;

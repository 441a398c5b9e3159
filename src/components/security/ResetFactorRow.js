// HR's row for resetting someone else's second factor.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFactorReset } from '../../hooks/security';
import { ConfirmSheet, ListRow } from '../kit';

const ResetFactorRow = ({ employee }) => {
    const { t } = useTranslation();
    const reset = useFactorReset();
    const [isAsking, setIsAsking] = useState(false);
    return (
        <>
            <ListRow
                icon="lock-reset"
                title={t('security.reset.row')}
                chevron={false}
                onPress={() => setIsAsking(true)}
            />
            <ConfirmSheet
                destructive
                visible={isAsking}
                title={t('security.reset.title')}
                message={t('security.reset.message', { name: employee.fullName })}
                confirmLabel={t('security.reset.confirm')}
                onConfirm={() => reset.mutateAsync(employee.id)}
                onClose={() => setIsAsking(false)}
            />
        </>
    );
};

export default ResetFactorRow;

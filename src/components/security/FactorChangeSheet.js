// Asks before a `change` to one's factors, with a proof of identity when that is due.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFactorChangeForm } from '../../hooks/security';
import { FormSheet, Text } from '../kit';
import ProofFields from './ProofFields';

const FactorChangeSheet = ({ security, change, phone, destructive, onClose }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const form = useFactorChangeForm(security, {
        change,
        id: phone?.id,
        onDone: (hasNewCodes) => {
            onClose();
            if (hasNewCodes) {
                navigation.navigate('RecoveryCodes');
            }
        },
    });
    const words = (part) => t(`security.changes.${change}.${part}`, { name: phone?.deviceName });
    return (
        <FormSheet
            form={form}
            title={words('title')}
            submitLabel={words('confirm')}
            destructive={destructive}
            onClose={onClose}
        >
            <Text tone="muted">{words('message')}</Text>
            <ProofFields form={form} security={security} />
        </FormSheet>
    );
};

export default FactorChangeSheet;

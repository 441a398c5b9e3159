// Changes one's own work phone.
import { useTranslation } from 'react-i18next';
import { useOwnPhoneForm } from '../../hooks/profile';
import { FormSheet, FormText } from '../kit';

const PhoneSheet = ({ phone, onClose }) => {
    const { t } = useTranslation();
    const form = useOwnPhoneForm(phone, onClose);
    return (
        <FormSheet form={form} title={t('profile.phone.title')} onClose={onClose}>
            <FormText
                last
                autoFocus
                form={form}
                name="phone"
                label={t('directory.person.phone')}
                hint={t('profile.phone.hint')}
                inputMode="tel"
                autoComplete="tel"
            />
        </FormSheet>
    );
};

export default PhoneSheet;

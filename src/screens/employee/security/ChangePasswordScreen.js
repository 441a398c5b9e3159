// Changing the password, which signs every other device out.
import { useTranslation } from 'react-i18next';
import { Callout, FormPage, FormText } from '../../../components/kit';
import NewPasswordField from '../../../components/security/NewPasswordField';
import { useChangePasswordForm } from '../../../hooks/password';

const ChangePasswordScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const form = useChangePasswordForm(() => navigation.goBack());
    return (
        <FormPage form={form} title={t('security.password.change')} submitLabel={t('security.password.save')}>
            <FormText
                secret
                form={form}
                name="currentPassword"
                next="password"
                label={t('security.password.current')}
                autoComplete="current-password"
            />
            <NewPasswordField form={form} />
            <Callout message={t('security.password.endsOthers')} />
        </FormPage>
    );
};

export default ChangePasswordScreen;

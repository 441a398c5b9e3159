// Where a mailed link leads: an invitation, a new organization's founder, or a forgotten password.
import { useTranslation } from 'react-i18next';
import { Button, QueryState, SubmitButton, TextBox, WelcomePage } from '../../components/kit';
import NewPasswordField from '../../components/security/NewPasswordField';
import { usePasswordLink, useSetPasswordForm } from '../../hooks/password';

const PasswordForm = ({ email, oobCode }) => {
    const { t } = useTranslation();
    const form = useSetPasswordForm({ email, oobCode });
    return (
        <>
            <TextBox disabled label={t('security.signIn.email')} value={email} autoComplete="username" />
            <NewPasswordField form={form} />
            <SubmitButton form={form} label={t('security.password.set')} />
        </>
    );
};

const SetPasswordScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const oobCode = route.params?.oobCode;
    const link = usePasswordLink(oobCode);
    if (link.data === null) {
        return (
            <WelcomePage
                title={t('security.password.deadLink')}
                message={t('security.password.deadLinkHint')}
            >
                <Button
                    label={t('security.password.newLink')}
                    onPress={() => navigation.replace('ForgotPassword')}
                />
            </WelcomePage>
        );
    }
    return (
        <WelcomePage title={t('security.password.choose')}>
            <QueryState query={link}>
                {({ email }) => <PasswordForm key={oobCode} email={email} oobCode={oobCode} />}
            </QueryState>
        </WelcomePage>
    );
};

export default SetPasswordScreen;

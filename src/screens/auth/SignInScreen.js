// The password step.
import { useTranslation } from 'react-i18next';
import { Button, Callout, FormEmail, FormText, SubmitButton, WelcomePage } from '../../components/kit';
import { useHeldLink } from '../../hooks/password';
import { useSignInForm, useWasRevoked } from '../../hooks/signIn';

const SignInScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const form = useSignInForm();
    const wasRevoked = useWasRevoked();
    useHeldLink();
    return (
        <WelcomePage
            title={t('security.signIn.title')}
            message={t('security.signIn.message')}
            footer={
                <Button
                    variant="quiet"
                    label={t('security.signIn.newHere')}
                    onPress={() => navigation.navigate('GetStarted')}
                />
            }
        >
            {wasRevoked ? (
                <Callout title={t('security.signIn.revoked')} message={t('security.signIn.revokedHint')} />
            ) : null}
            <FormEmail
                form={form}
                label={t('security.signIn.email')}
                autoComplete="username"
                next="password"
            />
            <FormText
                secret
                last
                form={form}
                name="password"
                label={t('security.signIn.password')}
                autoComplete="current-password"
            />
            <SubmitButton form={form} label={t('security.signIn.submit')} />
            <Button
                compact
                variant="quiet"
                label={t('security.signIn.forgot')}
                onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
            />
        </WelcomePage>
    );
};

export default SignInScreen;

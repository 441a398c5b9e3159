// Where a mailed link leads: an invitation, a new organization's founder, or a forgotten password.
import { useTranslation } from 'react-i18next';
import { Button, Callout, QueryState, SubmitButton, TextBox, WelcomePage } from '../../components/kit';
import NewPasswordField from '../../components/security/NewPasswordField';
import { usePasswordLink, useSetPasswordForm, useSignOutForLink } from '../../hooks/password';
import { useIsSignedIn } from '../../hooks/signIn';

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

const SignOutFirst = ({ email, oobCode }) => {
    const { t } = useTranslation();
    const signOut = useSignOutForLink(oobCode);
    return (
        <>
            <Callout
                title={t('security.password.signedIn')}
                message={t('security.password.signedInHint', { email })}
            />
            <Button
                label={t('security.password.signOutFirst')}
                busy={signOut.isPending}
                onPress={signOut.mutate}
            />
        </>
    );
};

const SetPasswordScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const oobCode = route.params?.oobCode;
    const link = usePasswordLink(oobCode);
    const isSignedIn = useIsSignedIn();
    const Step = isSignedIn ? SignOutFirst : PasswordForm;
    if (link.data === null) {
        return (
            <WelcomePage
                title={t('security.password.deadLink')}
                message={t('security.password.deadLinkHint')}
            >
                <Button
                    label={t(isSignedIn ? 'security.password.change' : 'security.password.newLink')}
                    onPress={() => navigation.replace(isSignedIn ? 'ChangePassword' : 'ForgotPassword')}
                />
            </WelcomePage>
        );
    }
    return (
        <WelcomePage title={t('security.password.choose')}>
            <QueryState query={link}>
                {({ email }) => <Step key={oobCode} email={email} oobCode={oobCode} />}
            </QueryState>
        </WelcomePage>
    );
};

export default SetPasswordScreen;

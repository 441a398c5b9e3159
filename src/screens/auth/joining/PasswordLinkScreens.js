// Asks for an address and mails it a set-password link. `purpose` is `forgot`, `invited` or `founder`.
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FormEmail, SubmitButton, WelcomePage } from '../../../components/kit';
import { usePasswordLinkForm } from '../../../hooks/joining';

const PasswordLinkPage = ({ purpose }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [isSent, setIsSent] = useState(false);
    const form = usePasswordLinkForm({
        purpose,
        email: useRoute().params?.email,
        onDone: () => setIsSent(true),
    });
    return isSent ? (
        <WelcomePage
            title={t('people.link.sentTitle')}
            message={t(`people.link.${purpose}.sent`, { email: form.getValues('email').trim() })}
        >
            <Button label={t('people.link.backToSignIn')} onPress={navigation.popToTop} />
            <Button variant="quiet" label={t('people.link.tryAgain')} onPress={() => setIsSent(false)} />
        </WelcomePage>
    ) : (
        <WelcomePage title={t(`people.link.${purpose}.title`)} message={t(`people.link.${purpose}.message`)}>
            <FormEmail last form={form} label={t('people.fields.email')} />
            <SubmitButton form={form} label={t('people.link.send')} />
        </WelcomePage>
    );
};

export const ForgotPasswordScreen = () => <PasswordLinkPage purpose="forgot" />;

export const InvitationLinkScreen = () => <PasswordLinkPage purpose="invited" />;

export const SignUpScreen = () => <PasswordLinkPage purpose="founder" />;

// Signs out, after asking.
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../hooks/session';
import { ConfirmButton } from '../kit';

const SignOutButton = () => {
    const { t } = useTranslation();
    const signOut = useSignOut();
    return (
        <ConfirmButton
            destructive
            variant="dangerOutline"
            icon="logout"
            label={t('profile.signOut.action')}
            question={{
                title: t('profile.signOut.title'),
                message: t('profile.signOut.message'),
                confirmLabel: t('profile.signOut.action'),
            }}
            onConfirm={signOut.mutateAsync}
        />
    );
};

export default SignOutButton;

// Signs out, after asking.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../../hooks/session';
import { Button, ConfirmSheet } from '../kit';

const SignOutButton = () => {
    const { t } = useTranslation();
    const signOut = useSignOut();
    const [isAsking, setIsAsking] = useState(false);
    return (
        <>
            <Button
                variant="dangerOutline"
                icon="logout"
                label={t('profile.signOut.action')}
                onPress={() => setIsAsking(true)}
            />
            <ConfirmSheet
                destructive
                visible={isAsking}
                title={t('profile.signOut.title')}
                message={t('profile.signOut.message')}
                confirmLabel={t('profile.signOut.action')}
                onConfirm={signOut.mutateAsync}
                onClose={() => setIsAsking(false)}
            />
        </>
    );
};

export default SignOutButton;

// Choosing a password: in a session, or from a mailed link.
import { useNavigation } from '@react-navigation/native';
import { changePasswordInput, setPasswordInput } from '@staffroom/functions/domain/security/password';
import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect } from 'react';
import { useSecurityStore } from '../context/securityStore';
import { act } from '../services/action.service';
import { callAction } from '../services/call.service';
import { signOut } from '../services/session.service';
import { setPasswordAndSignIn } from '../services/signIn.service';
import { useAction } from './data';
import { useActionForm } from './form';
import { OVERVIEW } from './security';
import { useFollowSignIn } from './signIn';

export const useChangePasswordForm = (onDone) =>
    useActionForm({
        schema: changePasswordInput,
        defaults: { currentPassword: '', password: '' },
        send: (input) => act('changePassword', input),
        success: t('security.password.changed'),
        outdates: [OVERVIEW],
        onDone,
    });

const nullIfDead = (refusal) =>
    refusal.code === 'security.deadLink' || refusal.field === 'oobCode' ? null : Promise.reject(refusal);

/** A query of `{ email }`, or of null for a link that is used up, expired or cut short. */
export const usePasswordLink = (oobCode) =>
    useQuery({
        queryKey: ['passwordLink', oobCode],
        queryFn: () => callAction('checkPasswordLink', { oobCode }).catch(nullIfDead),
        staleTime: Infinity,
        gcTime: 0,
    });

export const useSetPasswordForm = ({ email, oobCode }) =>
    useActionForm({
        schema: setPasswordInput,
        defaults: { oobCode, password: '' },
        send: (input) => setPasswordAndSignIn({ ...input, email }),
        onDone: useFollowSignIn(),
    });

export const useSignOutForLink = (oobCode) =>
    useAction(() => signOut().then(() => useSecurityStore.setState({ heldOobCode: oobCode })));

/** Signing out closes every screen, so Sign-in opens the link again. */
export const useHeldLink = () => {
    const navigation = useNavigation();
    const oobCode = useSecurityStore((state) => state.heldOobCode);
    useEffect(() => {
        if (oobCode) {
            useSecurityStore.setState({ heldOobCode: null });
            navigation.navigate('SetPassword', { oobCode });
        }
    }, [navigation, oobCode]);
};

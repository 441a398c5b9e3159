// The password step of signing in.
import { useNavigation } from '@react-navigation/native';
import { email } from '@staffroom/functions/domain/input';
import { knownPassword } from '@staffroom/functions/domain/security/password';
import * as v from 'valibot';
import { useSessionStore } from '../context/sessionStore';
import { signIn } from '../services/signIn.service';
import { useActionForm } from './form';

const credentials = v.object({ email, password: knownPassword });

const ROUTE_OF_STEP = { join: 'Join', secondFactor: 'SecondFactor' };

/** Gives a function that opens whatever `continueSignIn` answered with, leaving only Sign-in under it. */
export const useFollowSignIn = () => {
    const navigation = useNavigation();
    return ({ step }) => {
        if (step !== 'done') {
            navigation.reset({ index: 1, routes: [{ name: 'SignIn' }, { name: ROUTE_OF_STEP[step] }] });
        }
    };
};

export const useSignInForm = () =>
    useActionForm({
        schema: credentials,
        defaults: { email: '', password: '' },
        send: signIn,
        onDone: useFollowSignIn(),
    });

export const useWasRevoked = () => useSessionStore((state) => state.wasRevoked);

export const useIsSignedIn = () => useSessionStore((state) => state.status === 'signedIn');

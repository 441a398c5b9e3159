// Signing in: the password, and then whatever the server asks for next.
import { refuse } from '@staffroom/functions/domain/refusal';
import { signInWithEmailAndPassword, signOut as dropToken } from 'firebase/auth';
import { device, firebase } from '../context/handedIn';
import { useSecurityStore } from '../context/securityStore';
import { useSessionStore } from '../context/sessionStore';
import { callAction, callFunction } from './call.service';
import { request } from './failure.service';
import { beginSession } from './session.service';
import { approvalCredential, describeThisPhone } from './thisPhone.service';

const WRONG_PASSWORD = [
    'auth/invalid-credential',
    'auth/invalid-email',
    'auth/user-disabled',
    'auth/user-not-found',
    'auth/wrong-password',
];

const provePassword = ({ email, password }) =>
    request(() =>
        signInWithEmailAndPassword(firebase.auth, email, password).catch((error) =>
            WRONG_PASSWORD.includes(error.code)
                ? refuse('security.wrongPassword', 'password')
                : Promise.reject(error),
        ),
    );

/** Call once the password is proven. Gives `{ step }`: `done`, `join` or `secondFactor`. */
export const continueSignIn = async ({ silent, asLeaver } = {}) => {
    const phone = await approvalCredential.read();
    const answer = await callFunction('startChallenge', {
        ...device.identity.describe(),
        phone,
        silent,
        asLeaver,
    });
    if (answer.step === 'done') {
        await beginSession(answer.grant);
    } else if (answer.step === 'secondFactor') {
        useSessionStore.setState({ clockSkew: answer.issuedAt - Date.now() });
        useSecurityStore.setState({ attempt: { ...answer, thisPhone: await describeThisPhone() } });
    }
    return answer;
};

export const signIn = async (credentials) => {
    await provePassword(credentials);
    return continueSignIn();
};

export const abandonSignIn = () => {
    useSecurityStore.setState({ attempt: null });
    return dropToken(firebase.auth);
};

/** Finishes a mailed link, and signs in with the new password. */
export const setPasswordAndSignIn = async ({ email, oobCode, password }) => {
    // A retry finds the link used up, although the password was set.
    const deadLink = await callAction('setPassword', { oobCode, password }).catch((refusal) =>
        refusal.code === 'security.deadLink' ? refusal : Promise.reject(refusal),
    );
    return signIn({ email, password }).catch((refusal) => Promise.reject(deadLink ?? refusal));
};

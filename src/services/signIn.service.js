// The password step of signing in.
import { refuse } from '@staffroom/functions/domain/refusal';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { device, firebase } from '../context/handedIn';
import { callFunction } from './call.service';
import { request } from './failure.service';
import { beginSession } from './session.service';

const WRONG_PASSWORD = [
    'auth/invalid-credential',
    'auth/invalid-email',
    'auth/user-disabled',
    'auth/user-not-found',
    'auth/wrong-password',
];

export const provePassword = ({ email, password }) =>
    request(() =>
        signInWithEmailAndPassword(firebase.auth, email, password).catch((error) =>
            WRONG_PASSWORD.includes(error.code)
                ? refuse('security.wrongPassword', 'password')
                : Promise.reject(error),
        ),
    );

/** Call once the password is proven. Gives `{ step }`: `done`, or what the server wants first. */
export const continueSignIn = async () => {
    const answer = await callFunction('startChallenge', device.identity.describe());
    if (answer.step === 'done') {
        await beginSession(answer.grant);
    }
    return answer;
};

export const signIn = async (credentials) => {
    await provePassword(credentials);
    return continueSignIn();
};

// What happens before someone has a session: getting a password link, and joining an organization.
import { demandSignIn } from '@staffroom/functions/domain/refusal';
import { sendPasswordResetEmail } from 'firebase/auth';
import { firebase } from '../context/handedIn';
import { callAction } from './call.service';
import { request } from './failure.service';
import { continueSignIn } from './signIn.service';

export const signUp = (input) => callAction('signUp', input);

/** An unknown address looks like a success, so that nobody learns who has an account. */
export const requestPasswordLink = ({ email }) =>
    request(() =>
        sendPasswordResetEmail(firebase.auth, email).catch(
            (error) => error.code === 'auth/user-not-found' || Promise.reject(error),
        ),
    );

export const listInvitations = async () =>
    firebase.auth.currentUser ? callAction('listInvitations') : demandSignIn();

export const acceptInvitation = (input) => callAction('acceptInvitation', input).then(() => continueSignIn());

export const createOrganization = (input) =>
    callAction('createOrganization', input).then(() => continueSignIn());

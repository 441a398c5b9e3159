// Whether a password is the caller's own, and whether a new one is too common.
import { MINUTE } from '../../domain/days.js';
import { demandSignIn, refuse } from '../../domain/refusal.js';
import { callAuthApi } from '../../lib/authApi.js';
import { findAuthUser } from '../../lib/caller.js';

/** For an action without a transaction, whose refusals count too. */
export const PASSWORD_GUESSES = { count: 10, per: 15 * MINUTE };

/** `field` names the input that holds the password. Gives the Auth user. */
export const demandOwnPassword = async ({ caller, input }, field) => {
    const user = (await findAuthUser(caller.authUserId)) ?? demandSignIn();
    const wrong = () => refuse('security.notYourPassword', field);
    await callAuthApi(
        'signInWithPassword',
        { email: user.email, password: input[field] },
        { INVALID_LOGIN_CREDENTIALS: wrong, INVALID_PASSWORD: wrong, USER_DISABLED: demandSignIn },
    );
    return user;
};

/** A common password or the person's own address, also with digits or marks tacked on. */
export const demandUncommon = async (password, email) => {
    const { dictionary } = await import('@zxcvbn-ts/language-common');
    const guessed = [...dictionary['passwords-common'], 'staffroom', email, email.split('@')[0]];
    const lowered = password.toLowerCase();
    if (guessed.includes(lowered) || guessed.includes(lowered.replace(/\P{L}{1,5}$/u, ''))) {
        refuse('security.commonPassword', 'password');
    }
};

// Finishing the sign-in that waits for its second factor.
import { isAuthenticatorCode } from '@staffroom/functions/domain/security/input';
import { codeAt } from '@staffroom/functions/domain/security/totp';
import { useSecurityStore } from '../context/securityStore';
import { serverNow } from '../context/sessionStore';
import { callAction, callFunction } from './call.service';
import { beginSession } from './session.service';
import { continueSignIn } from './signIn.service';
import { authenticatorKey, passDeviceLock, readBehindLock } from './thisPhone.service';

// A leaver who has reached the second factor has already chosen their payslips over any invitation.
export const restartChallenge = (options) => continueSignIn({ ...options, asLeaver: true });

const finish = async (send) => {
    const { challengeId, secret } = useSecurityStore.getState().attempt;
    await beginSession((await send({ challengeId, secret })).grant);
};

// Finding a code may take longer than a challenge lasts, and should not cost the password again.
const finishAtLeisure = async (send) => {
    try {
        await finish(send);
    } catch (refusal) {
        if (refusal.code !== 'security.expired') {
            throw refusal;
        }
        if ((await restartChallenge({ silent: true })).step !== 'done') {
            await finish(send);
        }
    }
};

export const claimApproval = () => finish((claim) => callAction('claimChallenge', claim));

export const signInByCode = ({ code }) =>
    finishAtLeisure((claim) =>
        callFunction(isAuthenticatorCode(code) ? 'verifyTotp' : 'verifyRecovery', { ...claim, code }),
    );

export const signInByKeptKey = async () => {
    const key = await readBehindLock(authenticatorKey);
    if (key) {
        await signInByCode({ code: codeAt(key, serverNow()) });
    }
};

export const approveOwnSignIn = async () => {
    if (await passDeviceLock()) {
        await finishAtLeisure((claim) => callAction('approveOwnSignIn', claim));
    }
};

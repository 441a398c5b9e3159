// The signed-in person's own factors and sessions.
import { refuse } from '@staffroom/functions/domain/refusal';
import { device } from '../context/handedIn';
import { useSecurityStore } from '../context/securityStore';
import { serverNow } from '../context/sessionStore';
import { act } from './action.service';
import { callFunction } from './call.service';
import { withAccess } from './session.service';
import { approvalCredential, passDeviceLock, readBehindLock } from './thisPhone.service';

const callNamed = (name, input) => withAccess(() => callFunction(name, input));

const noteCheck = () => useSecurityStore.setState({ checkedAt: serverNow() });

/** Gives whether there are new recovery codes to show. */
const holdCodes = ({ recoveryCodes }) => {
    useSecurityStore.setState({ recoveryCodes });
    return Boolean(recoveryCodes);
};

export const confirmIdentity = (proof) => act('confirmIdentity', proof);

export const confirmIdentityByPhone = async ({ password }) => {
    const phone = (await readBehindLock(approvalCredential)) ?? refuse('security.unlockOrCode', 'code');
    await confirmIdentity({ password, phone });
};

export const beginEnrolment = () => callNamed('enrollTotp');

// A retry after a lost reply finds the authenticator in place, with recovery codes that nobody has seen.
const finishIfEnrolled = async (refusal) => {
    const overview = refusal.code === 'security.enrolmentExpired' ? await act('describeSecurity') : null;
    if (!overview?.authenticatorAddedAt || overview.provenUntil < serverNow()) {
        throw refusal;
    }
    return overview.phones.length > 0 ? { recoveryCodes: null } : callNamed('regenerateRecovery');
};

export const confirmEnrolment = async ({ code }) => {
    const answer = await callNamed('enrollTotp', { code }).catch(finishIfEnrolled);
    noteCheck();
    return holdCodes(answer);
};

export const regenerateRecovery = async () => holdCodes(await callNamed('regenerateRecovery'));

export const registerThisPhone = async (id) => {
    const { deviceName } = device.identity.describe();
    const pushToken = await device.pushGateway.register();
    const answer = await act('registerApprovalPhone', { id, deviceName, pushToken });
    await approvalCredential.write(answer.credential);
    return holdCodes(answer);
};

export const answerChallenge = async (decision) =>
    callNamed('approveChallenge', { ...decision, phone: await approvalCredential.read() });

export const revokeSession = (which) => callNamed('revokeSession', which);

export const recheckByLock = async () => {
    if (await passDeviceLock()) {
        noteCheck();
    }
};

export const recheckByCode = async (input) => {
    await act('recheckByCode', input);
    noteCheck();
};

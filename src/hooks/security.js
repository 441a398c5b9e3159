// The Security screen's data, and the changes that need fresh proof of identity.
import { noInput } from '@staffroom/functions/domain/input';
import { codeInput, proofInput } from '@staffroom/functions/domain/security/input';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { device } from '../context/handedIn';
import { queryClient } from '../context/queryClient';
import { useSecurityStore } from '../context/securityStore';
import { act } from '../services/action.service';
import {
    beginEnrolment,
    confirmEnrolment,
    confirmIdentity,
    confirmIdentityByPhone,
    regenerateRecovery,
    registerThisPhone,
    revokeSession,
} from '../services/security.service';
import { newId } from '../utils/newId';
import { combined } from './combined';
import { useAction, useAnswer } from './data';
import { useActionForm } from './form';
import { THIS_PHONE, useThisPhone } from './thisPhone';
import { useClock } from './time';

export const OVERVIEW = ['answer', 'describeSecurity'];

export const useSecurityOverview = (options) =>
    useAnswer('describeSecurity', {}, { mirror: true, ...options });

/** The overview with `thisPhone`, and its `ownPhone` entry if it is an approval phone. */
export const useSecurity = (options) =>
    combined(
        { overview: useSecurityOverview(options), thisPhone: useThisPhone(options) },
        ({ overview, thisPhone }) => ({
            ...overview,
            thisPhone,
            ownPhone: overview.phones.find(({ id }) => id === thisPhone.phoneId),
        }),
    );

export const canApprove = (security) => security?.ownPhone?.isSuspended === false;

/** A form for `ProofFields`. It proves who the person is, if that is due, and then runs `send`. */
const useProvenForm = (security, { send, ...options }) => {
    const isProofDue = useClock((now) => now >= security.provenUntil);
    const canUsePhone = canApprove(security) && security.thisPhone.hasLock;
    const proveAndSend = async (proof) => {
        try {
            if (proof.password) {
                await (canUsePhone && !proof.code ? confirmIdentityByPhone : confirmIdentity)(proof);
            }
            return await send();
        } finally {
            // After a failure too: the proof may have passed, or turned out to be due.
            [OVERVIEW, THIS_PHONE].forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
        }
    };
    const form = useActionForm({
        schema: isProofDue ? proofInput : noInput,
        defaults: { password: '', code: '' },
        send: proveAndSend,
        ...options,
    });
    return { ...form, isProofDue, canUsePhone };
};

const CHANGES = {
    registerPhone: registerThisPhone,
    removePhone: (id) => act('removeApprovalPhone', { id }),
    removeAuthenticator: () => act('removeAuthenticator'),
    regenerateRecovery,
};

/** `id` names the phone to remove. `onDone` is told whether there are new recovery codes to show. */
export const useFactorChangeForm = (security, { change, id, onDone }) => {
    const [targetId] = useState(() => id ?? newId());
    return useProvenForm(security, {
        send: () => CHANGES[change](targetId),
        success: t(`security.changes.${change}.done`),
        onDone,
    });
};

/** `onDone` gets the new `{ key, link }`. With no proof due, the form sends itself. */
export const useEnrolmentStart = (security, onDone) => {
    const form = useProvenForm(security, { send: beginEnrolment, onDone });
    const [sendAtOnce] = useState(() => (form.isProofDue ? null : form.submit));
    useEffect(() => {
        sendAtOnce?.();
    }, [sendAtOnce]);
    return form;
};

export const useEnrolmentForm = (onDone) =>
    useActionForm({
        schema: codeInput,
        defaults: { code: '' },
        send: confirmEnrolment,
        success: t('security.setup.done'),
        outdates: [OVERVIEW],
        onDone,
    });

/** Recovery codes that were just issued, or null. They are forgotten when the screen closes. */
export const useNewRecoveryCodes = () => {
    useEffect(() => () => useSecurityStore.setState({ recoveryCodes: null }), []);
    return useSecurityStore((state) => state.recoveryCodes);
};

export const useCopy = () =>
    useAction((text) => device.clipboard.copy(text), { success: t('security.copied') });

export const useRevokeSession = () =>
    useAction(revokeSession, { success: t('security.sessions.done'), outdates: [OVERVIEW] });

export const useFactorReset = () =>
    useAction((id) => act('resetSecondFactor', { id }), { success: t('security.reset.done') });

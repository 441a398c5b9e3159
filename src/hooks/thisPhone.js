// This phone as an authenticator. None of it needs a connection.
import { refuse } from '@staffroom/functions/domain/refusal';
import { keyInput } from '@staffroom/functions/domain/security/input';
import { readEnrolmentLink } from '@staffroom/functions/domain/security/totp';
import { focusManager, useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect } from 'react';
import { authenticatorKey, describeThisPhone, readBehindLock } from '../services/thisPhone.service';
import { useAction } from './data';
import { useActionForm } from './form';

export const THIS_PHONE = ['thisPhone'];

/** A query of `{ hasLock, phoneId, hasKey }`. */
export const useThisPhone = (options) =>
    useQuery({ queryKey: THIS_PHONE, queryFn: describeThisPhone, networkMode: 'always', ...options });

const onceKept = () => ({ success: t('security.onPhone.added'), outdates: [THIS_PHONE] });

export const useKeyForm = () =>
    useActionForm({
        schema: keyInput,
        defaults: { key: '' },
        send: ({ key }) => authenticatorKey.write(key),
        ...onceKept(),
    });

/** Takes the text of a QR code, and keeps its key if it was made for this `email`. */
export const useKeepScannedKey = (email) =>
    useAction(async (link) => {
        const scanned = readEnrolmentLink(link) ?? refuse('security.foreignQr');
        await authenticatorKey.write(scanned.email === email ? scanned.key : refuse('security.othersQr'));
    }, onceKept());

export const useForgetKey = () =>
    useAction(authenticatorKey.remove, { success: t('security.onPhone.removed'), outdates: [THIS_PHONE] });

/** An action whose `data` is the key, from passing the device lock until the app leaves the foreground. */
export const useUnlockKey = () => {
    const unlock = useAction(() => readBehindLock(authenticatorKey));
    const { data: key, reset } = unlock;
    useEffect(
        () => (key ? focusManager.subscribe((isInFront) => isInFront || reset()) : undefined),
        [key, reset],
    );
    return unlock;
};

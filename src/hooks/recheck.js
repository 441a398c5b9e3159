// The check that private figures wait behind: the device lock, or an authenticator code.
import { PROOF_LIFETIME } from '@staffroom/functions/domain/security/factors';
import { codeInput } from '@staffroom/functions/domain/security/input';
import { useSecurityStore } from '../context/securityStore';
import { recheckByCode, recheckByLock } from '../services/security.service';
import { useAction } from './data';
import { useActionForm } from './form';
import { useClock } from './time';

export const useIsRechecked = () => {
    const checkedAt = useSecurityStore((state) => state.checkedAt);
    // The gap counts either way, so that setting the phone's clock back does not keep a check fresh.
    return useClock((now) => Math.abs(now - checkedAt) <= PROOF_LIFETIME);
};

export const useRecheckByLock = () => useAction(recheckByLock);

export const useRecheckForm = () =>
    useActionForm({ schema: codeInput, defaults: { code: '' }, send: recheckByCode });

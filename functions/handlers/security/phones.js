// Registering and removing approval phones.
import { idInput } from '../../domain/input.js';
import { found, refuse } from '../../domain/refusal.js';
import {
    MOST_PHONES,
    hasSecondFactor,
    registeredPhones,
    removePhones,
} from '../../domain/security/factors.js';
import { newPhoneInput } from '../../domain/security/input.js';
import { hashSecret, newSecret } from '../../lib/secrets.js';
import { announce } from './announce.js';
import { demandFreshProof, factorAction, saveAddition, saveChange } from './factorChange.js';

const REMOVED_PHONES_KEPT = 10;

/** Gives the `credential` that the phone keeps, and any new `recoveryCodes`. */
export const registerApprovalPhone = factorAction(newPhoneInput, async (context) => {
    const { session, input, now } = context;
    demandFreshProof(context);
    // After a lost reply, the same phone needs its secrets again, not a second entry.
    const others = registeredPhones(context.factors).filter(
        ({ id, sessionId }) => id !== input.id && sessionId !== session.id,
    );
    if (others.length >= MOST_PHONES) {
        refuse('security.tooManyPhones', null, { limit: MOST_PHONES });
    }
    const removed = context.factors.phones.filter(({ id, removedAt }) => removedAt && id !== input.id);
    const factors = { ...context.factors, phones: [...removed.slice(-REMOVED_PHONES_KEPT), ...others] };
    const secret = newSecret();
    const phone = {
        ...input,
        authUserId: factors.id,
        addedAt: now,
        removedAt: null,
        secretHash: hashSecret(secret),
        sessionId: session.id,
        isSuspended: false,
    };
    const isRetry = registeredPhones(context.factors).some(
        ({ id, sessionId }) => id === input.id && sessionId === session.id,
    );
    if (!isRetry) {
        announce(context, 'phoneAdded', { label: phone.deviceName });
    }
    const issued = await saveAddition(
        { ...context, factors },
        { ...factors, phones: [...factors.phones, phone] },
    );
    return { ...issued, credential: { id: phone.id, secret } };
});

export const removeApprovalPhone = factorAction(idInput, async (context) => {
    const { factors, input, now } = context;
    const isMeant = ({ id }) => id === input.id;
    demandFreshProof(context);
    const phone = found(factors.phones.find(isMeant));
    if (phone.removedAt) {
        return;
    }
    const changed = removePhones(factors, isMeant, now);
    if (!hasSecondFactor(changed)) {
        refuse('security.lastPhone');
    }
    saveChange(context, changed);
    announce(context, 'phoneRemoved', { label: phone.deviceName });
});

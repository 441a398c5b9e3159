// Turns whatever the SDKs throw into a refusal that the screens can put into words.
import { Refusal } from '@staffroom/functions/domain/refusal';
import { onlineManager } from '@tanstack/react-query';

const PATIENCE = 20_000;

const noAnswer = () =>
    new Refusal(onlineManager.isOnline() ? 'serverFailed' : 'offline', { status: 'unavailable' });

export const toRefusal = (error) => {
    if (error instanceof Refusal) {
        return error;
    }
    const status = String(error.code).replace('functions/', '');
    if (error.details?.code) {
        return new Refusal(error.details.code, { ...error.details, status });
    }
    if (status === 'permission-denied') {
        return new Refusal('notPermitted', { status });
    }
    if (status === 'unauthenticated') {
        return new Refusal('signedOut', { status });
    }
    if (status === 'auth/too-many-requests') {
        return new Refusal('tooManyAttempts', { status: 'resource-exhausted' });
    }
    return Object.assign(noAnswer(), { cause: error });
};

/** Runs a request that needs a connection. It fails as soon as there is none, and gives up after `timeout`. */
export const request = async (send, timeout = PATIENCE) => {
    if (!onlineManager.isOnline()) {
        throw noAnswer();
    }
    let timer, stopWatching;
    const givingUp = new Promise((_, reject) => {
        timer = setTimeout(() => reject(noAnswer()), timeout);
        stopWatching = onlineManager.subscribe((isOnline) => isOnline || reject(noAnswer()));
    });
    try {
        return await Promise.race([send(), givingUp]);
    } catch (error) {
        throw toRefusal(error);
    } finally {
        clearTimeout(timer);
        stopWatching();
    }
};

// The app's own outbox on a phone where every send meets the next of a list of fates.
import '../stack/attach.mjs';
import { createOutbox } from '../../functions/domain/chat/outbox.js';
import { refuse } from '../../functions/domain/refusal.js';
import { ACCESS_LIFETIME } from '../../functions/domain/security/session.js';
import { callAction, callAuth } from '../company/http.mjs';

const MOST_RETRIES = 30;

/** Sends over HTTP, and renews its access when the server refuses it, as the app does. */
const connectionOf = async (person) => {
    let refreshToken, idToken;
    const accept = async (grant) => {
        ({ refreshToken } = grant);
        ({ idToken } = await callAuth('signInWithCustomToken', { token: grant.customToken }));
    };
    const renew = () => callAction('refreshSession', refreshToken);
    const post = ({ id, body, recipientId }) => callAction('sendMessage', { id, body, recipientId }, idToken);
    await accept(person.grant);
    return {
        renew,
        expire: async () =>
            accept(await person.act('refreshSession', refreshToken, { now: Date.now() - ACCESS_LIFETIME })),
        deliver: (message) =>
            post(message).catch(async (error) => {
                if (error.code !== 'signedOut') {
                    throw error;
                }
                await accept(await renew());
                return post(message);
            }),
    };
};

const noAnswer = () => refuse('serverFailed');

export const FATES = {
    delivered: (phone, message) => phone.deliver(message),
    requestDropped: noAnswer,
    replyDropped: (phone, message) => phone.deliver(message).then(noAnswer),
    requestDelayed: (phone, message) => {
        phone.delayed.push(message);
        noAnswer();
    },
    signalLost: (phone) => {
        phone.isOnline = false;
        refuse('offline');
    },
    restartBeforeRequest: (phone) => phone.restart(),
    restartBeforeReply: (phone, message) => phone.deliver(message).then(phone.restart),
    tokenExpired: (phone, message) => phone.expire().then(() => phone.deliver(message)),
    renewalDropped: (phone) => phone.expire().then(phone.renew).then(noAnswer),
};

/** Gives `{ write, met }`, where `met` lists the fates so far. Once they run out, sends are delivered. */
export const openLossyPhone = async (person, fates) => {
    const met = [];
    let disk = [];
    let outbox;

    const phone = {
        ...(await connectionOf(person)),
        isOnline: true,
        delayed: [],
        restart: () => {
            outbox.close();
            outbox = null;
            noAnswer();
        },
    };

    const launch = () =>
        (outbox ??= createOutbox({
            saved: disk,
            save: (queue) => (disk = queue),
            send: (message) => {
                met.push(fates[met.length] ?? 'delivered');
                return FATES[met.at(-1)](phone, message);
            },
            isOnline: () => phone.isOnline,
            wait: () => {},
            onChange: () => {},
        }));

    /** Queues the messages, then reopens the app, finds a signal and taps Retry until none is left. */
    const write = async (messages) => {
        await Promise.all(messages.map(launch().add));
        for (let retries = 0; disk.length > 0 && retries < MOST_RETRIES; retries++) {
            phone.isOnline = true;
            await launch().retry(disk[0].conversationId);
        }
        for (const message of phone.delayed.splice(0)) {
            await phone.deliver(message);
        }
    };

    return { write, met };
};

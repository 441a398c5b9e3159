// The queue of messages on their way out: saved first, then sent one at a time, in order.

const MOST_ATTEMPTS = 3;
const PAUSE_PER_ATTEMPT = 1000;
const RATE_LIMIT_PAUSE = 10_000;

const FRESH = { status: 'sending', attempts: 0, failure: null };

/**
 * A message's `status` is `sending`, `failed` or `sent`; a sent one stays until it is removed, but is no
 * longer saved. `saved` is the queue that `save` was last given, and `send` throws refusals.
 */
export const createOutbox = ({ saved, save, send, isOnline, wait, onChange }) => {
    let queue = saved;
    let saving = Promise.resolve();
    let flushing = Promise.resolve();
    let isClosed = false;

    const replaceQueue = (next) => {
        if (!isClosed) {
            queue = next;
            onChange(next);
            // With a full disk, sending from memory is still better than not sending.
            saving = saving.then(() => save(next.filter(({ status }) => status !== 'sent'))).catch(() => {});
        }
    };

    const change = (isMeant, fields) =>
        replaceQueue(queue.map((message) => (isMeant(message) ? { ...message, ...fields } : message)));

    const inThread = (conversationId, status) => (message) =>
        message.conversationId === conversationId && message.status === status;

    const attempt = async (message) => {
        const isIt = ({ id }) => id === message.id;
        const attempts = message.attempts + 1;
        try {
            const { sentAt } = await send(message);
            change(isIt, { status: 'sent', sentAt });
        } catch ({ code }) {
            if (code === 'rateLimited') {
                await wait(RATE_LIMIT_PAUSE);
            } else if (code === 'serverFailed' && attempts < MOST_ATTEMPTS) {
                change(isIt, { attempts });
                await wait(attempts * PAUSE_PER_ATTEMPT);
            } else if (code !== 'offline' && queue.some(isIt)) {
                // Those queued behind it fail with it, or they would overtake it.
                change(inThread(message.conversationId, 'sending'), { status: 'failed', failure: code });
            }
        }
    };

    const nextToSend = async () => {
        const beingSaved = queue;
        await saving;
        if (queue !== beingSaved) {
            return nextToSend();
        }
        return !isClosed && isOnline() && queue.find(({ status }) => status === 'sending');
    };

    const sendAll = async () => {
        for (let message = await nextToSend(); message; message = await nextToSend()) {
            await attempt(message);
        }
    };

    /** Resolves once nothing more can be sent for now. Call it on reconnecting. */
    const flush = () => (flushing = flushing.then(sendAll));

    const retry = (conversationId) => {
        change(inThread(conversationId, 'failed'), FRESH);
        return flush();
    };

    return {
        flush,
        retry,
        /** Any that failed in its thread go again ahead of it, so that it cannot overtake them. */
        add: (message) => {
            queue = [...queue, { ...message, ...FRESH }];
            return retry(message.conversationId);
        },
        remove: (ids) => replaceQueue(queue.filter(({ id }) => !ids.includes(id))),
        close: () => {
            isClosed = true;
        },
    };
};

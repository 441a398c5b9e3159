// Runs the outbox on this phone's storage and connection.
import { createOutbox } from '@staffroom/functions/domain/chat/outbox';
import { onlineManager } from '@tanstack/react-query';
import { useChatStore } from '../context/chatStore';
import { readStored, writeStored } from './accountStorage.service';
import { act } from './action.service';

const ENTRY = 'chat:queue';

let opening = null;

const send = ({ id, body, recipientId, conversationId }) =>
    act('sendMessage', recipientId ? { id, body, recipientId } : { id, body, conversationId });

const open = async () => {
    const saved = (await readStored(ENTRY)) ?? [];
    useChatStore.setState({ queue: saved });
    return createOutbox({
        saved,
        send,
        save: (queue) => writeStored(ENTRY, queue),
        isOnline: () => onlineManager.isOnline(),
        wait: (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds)),
        onChange: (queue) => useChatStore.setState({ queue }),
    });
};

/** Sends what an earlier run left queued, and again on each reconnection. Gives the function that stops. */
export const runOutbox = () => {
    const opened = open();
    const flush = async () => (await opened).flush();
    const stopWatching = onlineManager.subscribe(flush);
    opening = opened;
    flush();
    return () => {
        stopWatching();
        opened.then((outbox) => outbox.close());
        useChatStore.setState({ queue: [] });
    };
};

export const queueMessage = async (message) => (await opening).add(message);

export const retryMessages = async (conversationId) => (await opening).retry(conversationId);

export const unqueueMessages = async (ids) => (await opening).remove(ids);

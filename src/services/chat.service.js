// Drafts, read markers and muting. Reading works offline: it is noted on the phone and reported later.
import { chatMarker, readers } from '@staffroom/functions/domain/sources/chat';
import { onlineManager } from '@tanstack/react-query';
import { maximum } from 'firebase/firestore';
import debounce from 'lodash.debounce';
import { useChatStore } from '../context/chatStore';
import { useSessionStore } from '../context/sessionStore';
import { readStored, writeStored } from './accountStorage.service';
import { writeOwn } from './store.service';

// A document takes about one sustained write a second.
const REPORT_INTERVAL = 1000;

const account = () => useSessionStore.getState().account;

/** Sets one conversation's entry in a part of the store, or clears it, and saves that part. */
const keep = (part, conversationId, value) => {
    const { [conversationId]: replaced, ...others } = useChatStore.getState()[part];
    const entries = value ? { ...others, [conversationId]: value } : others;
    useChatStore.setState({ [part]: entries });
    writeStored(`chat:${part}`, entries).catch(() => {});
};

const restore = async (part) => {
    const saved = await readStored(`chat:${part}`);
    useChatStore.setState((state) => ({ [part]: { ...saved, ...state[part] } }));
};

// Another phone may have read further while this one was offline, so a marker only ever moves on.
const report = async ([conversationId, reading]) => {
    const { collection } = readers({ ...account(), conversationId });
    const writes = await Promise.allSettled([
        writeOwn(chatMarker(account()).doc, { read: { [conversationId]: maximum(reading.count) } }),
        writeOwn(`${collection}/${account().employeeId}`, { readAt: maximum(reading.readAt) }),
    ]);
    const wasAnswered = writes.every(({ reason }) => reason?.status !== 'unavailable');
    if (wasAnswered && useChatStore.getState().unreported[conversationId] === reading) {
        keep('unreported', conversationId, null);
    }
};

const reportReading = debounce(
    () => Object.entries(useChatStore.getState().unreported).forEach(report),
    REPORT_INTERVAL,
    { leading: true, maxWait: REPORT_INTERVAL },
);

/** Restores the drafts, and reports offline reading on reconnecting. Gives the function that stops. */
export const resumeChat = () => {
    restore('drafts');
    restore('unreported').then(reportReading);
    const stopWatching = onlineManager.subscribe(reportReading);
    return () => {
        stopWatching();
        useChatStore.setState({ drafts: {}, unreported: {} });
    };
};

export const keepDraft = (conversationId, text) => keep('drafts', conversationId, text);

/** `reading` is `{ count, readAt }`: how many messages were received in all, and when the last was sent. */
export const markThreadRead = (conversationId, reading) => {
    keep('unreported', conversationId, reading);
    reportReading();
};

export const setMuted = (conversationId, isMuted) =>
    writeOwn(chatMarker(account()).doc, { muted: { [conversationId]: isMuted } });

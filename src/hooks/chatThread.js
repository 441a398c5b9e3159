// An open thread: its messages, marking them read, and writing in it.
import { useIsFocused } from '@react-navigation/native';
import { receivedCountOf } from '@staffroom/functions/domain/chat/conversation';
import { messageBody } from '@staffroom/functions/domain/chat/input';
import { isStored, joinNewest, threadRows } from '@staffroom/functions/domain/chat/thread';
import { checkInput } from '@staffroom/functions/domain/input';
import * as sources from '@staffroom/functions/domain/sources/chat';
import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useChatStore } from '../context/chatStore';
import { useIsAppInFront } from '../context/foreground';
import { device } from '../context/handedIn';
import { serverNow } from '../context/sessionStore';
import { keepDraft, markThreadRead } from '../services/chat.service';
import { queueMessage, retryMessages, unqueueMessages } from '../services/outbox.service';
import { newId } from '../utils/newId';
import { phoneDayAt } from '../utils/recentDays';
import { useLive, usePages } from './data';
import { useAccount } from './session';

const NONE = [];

// With more unread than this, a thread opens at its newest message.
const MOST_UNREAD_LOADED = 500;

/** A listener follows the newest page. Older pages never change, so each is read once, when asked for. */
const useMessages = ({ id: conversationId, lastMessage }) => {
    const live = useLive(sources.messages, { conversationId }, { enabled: Boolean(lastMessage) });
    const newest = live.data ?? NONE;
    const [held, setHeld] = useState({ newest, all: newest });
    if (held.newest !== newest) {
        setHeld({ newest, all: joinNewest(held.all, newest) });
    }
    const older = usePages(
        sources.messages,
        { conversationId, before: held.all.at(-1)?.sentAt },
        { enabled: false },
    );
    const hasOlder = older.data ? older.hasNextPage : newest.length === sources.messages({}).limit;
    return {
        live,
        messages: useMemo(() => held.all.concat(older.data ?? NONE), [held.all, older.data]),
        older: hasOlder ? { ...older, load: () => older.fetchNextPage({ cancelRefetch: false }) } : null,
    };
};

/** Loads older pages until one holds the first unread message, and says whether it is still at it. */
const useLoadingUnread = ({ rows, older, unreadCount }) => {
    const isMissing =
        unreadCount > 0 && unreadCount <= MOST_UNREAD_LOADED && !rows.some((row) => row.unreadCount > 0);
    const isLoading = isMissing && older !== null && !older.isError && !older.isPaused;
    useEffect(() => {
        if (isLoading && !older.isFetching) {
            older.load();
        }
    }, [isLoading, older]);
    return isLoading;
};

const useReading = (conversation, isUpToDate) => {
    const { id, unreadCount, updatedAt } = conversation;
    const count = receivedCountOf(conversation, useAccount().employeeId);
    const isAppInFront = useIsAppInFront();
    const isReading = useIsFocused() && isAppInFront && isUpToDate && unreadCount > 0;
    useEffect(() => {
        if (isReading) {
            markThreadRead(id, { count, readAt: updatedAt });
            device.alerts.dismiss(id);
        }
    }, [isReading, id, count, updatedAt]);
};

const useQueued = (conversationId, messages) => {
    const queued = useChatStore(
        useShallow(({ queue }) => queue.filter((message) => message.conversationId === conversationId)),
    );
    useEffect(() => {
        const arrived = queued.filter((message) => isStored(message, messages));
        if (arrived.length > 0) {
            unqueueMessages(arrived.map(({ id }) => id));
        }
    }, [queued, messages]);
    return queued;
};

/** `isRefreshing` says that the conversation may still be the phone's old copy. */
export const useThread = (conversation, { isRefreshing }) => {
    const { id, lastMessage, memberIds, unreadCount, updatedAt } = conversation;
    const myId = useAccount().employeeId;
    const { live, messages, older } = useMessages(conversation);
    const queued = useQueued(id, messages);
    const readers = useLive(sources.readers, { conversationId: id }, { enabled: Boolean(lastMessage) }).data;

    // The unread separator stays where it was on opening, while the messages under it become read.
    const isUpToDate = (messages[0]?.sentAt ?? 0) >= updatedAt;
    const [unread, setUnread] = useState(null);
    if (!unread && isUpToDate && !isRefreshing) {
        setUnread({ count: unreadCount, upTo: updatedAt });
    }
    useReading(conversation, isUpToDate && Boolean(unread));

    const rows = useMemo(
        () => threadRows({ messages, queued, myId, unread, dayOf: phoneDayAt }),
        [messages, queued, myId, unread],
    );
    const isLoadingUnread = useLoadingUnread({ rows, older, unreadCount: unread?.count });

    return {
        query: lastMessage ? live : { data: NONE },
        rows,
        older,
        isLoadingUnread,
        openedUnread: unread?.count > 0,
        readers: useMemo(
            () => (readers ?? NONE).filter((each) => memberIds.includes(each.id)),
            [readers, memberIds],
        ),
        retry: () => retryMessages(id),
        discard: (messageId) => unqueueMessages([messageId]),
    };
};

export const useDraft = (conversationId) => useChatStore((state) => state.drafts[conversationId] ?? '');

export const useComposer = ({ id: conversationId, peer }) => {
    const senderId = useAccount().employeeId;
    const draft = useDraft(conversationId);
    const { value: body, problems } = checkInput(messageBody, draft);
    const send = () => {
        const recipientId = peer?.id ?? null;
        queueMessage({ id: newId(), conversationId, recipientId, senderId, body, sentAt: serverNow() });
        keepDraft(conversationId, '');
    };
    return { draft, problem: problems[0], send, setDraft: (text) => keepDraft(conversationId, text) };
};

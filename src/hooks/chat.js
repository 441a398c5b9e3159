// Conversations: the list, one of them, and what is unread.
import { useNavigation } from '@react-navigation/native';
import {
    directIdOf,
    newDirectConversation,
    peerIdOf,
    unreadCountOf,
} from '@staffroom/functions/domain/chat/conversation';
import { foldText, matcherFor } from '@staffroom/functions/domain/search';
import * as sources from '@staffroom/functions/domain/sources/chat';
import { useEffect } from 'react';
import { useChatStore } from '../context/chatStore';
import { resumeChat, setMuted } from '../services/chat.service';
import { runOutbox } from '../services/outbox.service';
import { combined } from './combined';
import { useAction, useLive, useLivePages, useMorePages } from './data';
import { useDirectory } from './directory';
import { useAccount } from './session';

/** Gives a function that opens the direct thread with an employee. It needs no connection. */
export const useMessagePerson = ({ replacesScreen } = {}) => {
    const navigation = useNavigation();
    const { employeeId } = useAccount();
    const open = replacesScreen ? navigation.replace : navigation.navigate;
    return (personId) => open('Conversation', { id: directIdOf(employeeId, personId), personId });
};

export const useChatUpkeep = () => {
    useEffect(runOutbox, []);
    useEffect(resumeChat, []);
};

export const useChatMarker = () => useLive(sources.chatMarker);

export const useMuting = (conversationId) => useAction((isMuted) => setMuted(conversationId, isMuted));

/** Read counts and muting by conversation. The counts include reading that the server has not heard of yet. */
const useMarks = () => {
    const marker = useChatMarker();
    const unreported = useChatStore((state) => state.unreported);
    return {
        marker,
        readCountOf: (id) => Math.max(marker.data?.read?.[id] ?? 0, unreported[id]?.count ?? 0),
        isMuted: (id) => Boolean(marker.data?.muted?.[id]),
    };
};

/** `describe` adds a conversation's `name`, `unreadCount` and `isMuted`, and the `peer` of a direct one. */
const useDescriptions = () => {
    const { employeeId } = useAccount();
    const { marker, readCountOf, isMuted } = useMarks();
    const people = useDirectory().data?.byId;
    const describe = (conversation) => {
        const peerId = peerIdOf(conversation, employeeId);
        const unlisted = { id: peerId, fullName: conversation.names[peerId] ?? '', hasLeft: Boolean(people) };
        const peer = peerId && (people?.[peerId] ?? unlisted);
        return {
            ...conversation,
            unreadCount: unreadCountOf(conversation, employeeId, readCountOf(conversation.id)),
            isMuted: isMuted(conversation.id),
            peer,
            name: conversation.title ?? peer.fullName,
        };
    };
    return { marker, describe };
};

// What the Chat tab last showed, at the cost of no read.
const useKnownConversations = () => useLive(sources.conversations, {}, { enabled: false }).data ?? [];

const withoutRepeats = (conversations) =>
    conversations.filter(({ id }, index) => conversations.findIndex((other) => other.id === id) === index);

/**
 * The conversations whose name matches `search`, newest first, each with its last `queued` message, if any.
 * A thread begun offline is listed too, though the server does not have it yet.
 */
export const useConversations = (search) => {
    const pages = useLivePages(sources.conversations);
    // A search covers the pages that have not been scrolled to as well.
    useMorePages(pages, Boolean(search));
    const matches = matcherFor(search);
    const { marker, describe } = useDescriptions();
    const unsent = useChatStore((state) => state.queue).filter(({ status }) => status !== 'sent');
    const begun = unsent
        .filter(({ recipientId }) => recipientId)
        .map(({ senderId, recipientId }) => newDirectConversation(senderId, recipientId));
    const withQueued = (conversation) => {
        const queued = unsent.filter(({ conversationId }) => conversationId === conversation.id).at(-1);
        return {
            ...describe(conversation),
            queued,
            at: Math.max(conversation.updatedAt, queued?.sentAt ?? 0),
        };
    };
    const listOf = ({ stored }) =>
        withoutRepeats([...stored, ...begun])
            .map(withQueued)
            .filter(({ name }) => matches(foldText(name)))
            .sort((a, b) => b.at - a.at);
    return { ...pages, ...combined({ stored: pages, marker }, listOf) };
};

/** Its data is null unless this person is a member. With `personId`, a direct thread opens before it is stored. */
export const useConversation = ({ id, personId }) => {
    const { employeeId } = useAccount();
    const { marker, describe } = useDescriptions();
    const live = useLive(sources.conversation, { conversationId: id });
    const known = useKnownConversations().find((each) => each.id === id);
    const unwritten =
        personId && personId !== employeeId ? newDirectConversation(employeeId, personId) : null;
    const meanwhile = known ?? (live.isPaused && unwritten ? unwritten : undefined);
    // The phone's copy may date from before the first message, so its "none" waits for the server's.
    const none = live.isFetching ? undefined : null;
    const data = live.data ? (live.data[0] ?? unwritten ?? none) : meanwhile;
    return combined({ found: { ...live, data }, marker }, ({ found }) => found && describe(found));
};

/** How many unmuted conversations hold unread messages. */
export const useUnreadConversationCount = () => {
    const { marker, readCountOf, isMuted } = useMarks();
    const received = useLive(sources.chatCounts).data?.received ?? {};
    const unread = Object.keys(received).filter((id) => received[id] > readCountOf(id) && !isMuted(id));
    return marker.data === undefined ? 0 : unread.length;
};

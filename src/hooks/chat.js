// Conversations: the list, one of them, and what is unread.
import { useNavigation } from '@react-navigation/native';
import {
    directIdOf,
    newDirectConversation,
    peerIdOf,
    unreadCountOf,
} from '@staffroom/functions/domain/chat/conversation';
import * as sources from '@staffroom/functions/domain/sources/chat';
import { useEffect } from 'react';
import { useChatStore } from '../context/chatStore';
import { resumeChat, setMuted } from '../services/chat.service';
import { runOutbox } from '../services/outbox.service';
import { combined } from './combined';
import { useAction, useLive, useLivePages } from './data';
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

/** The marker's query, and a function that gives how a conversation stands for this person. */
const useStanding = () => {
    const { employeeId } = useAccount();
    const marker = useChatMarker();
    const unreported = useChatStore((state) => state.unreported);
    const standingOf = (conversation) => {
        const { id } = conversation;
        const readCount = Math.max(marker.data?.read?.[id] ?? 0, unreported[id]?.count ?? 0);
        return {
            unreadCount: unreadCountOf(conversation, employeeId, readCount),
            isMuted: Boolean(marker.data?.muted?.[id]),
        };
    };
    return { marker, standingOf };
};

/** As `useStanding`, with a function that also adds a conversation's `name`, and the `peer` of a direct one. */
const useDescriptions = () => {
    const { employeeId } = useAccount();
    const { marker, standingOf } = useStanding();
    const people = useDirectory().data?.byId;
    const describe = (conversation) => {
        const peerId = peerIdOf(conversation, employeeId);
        const unlisted = { id: peerId, fullName: conversation.names[peerId] ?? '', hasLeft: Boolean(people) };
        const peer = peerId && (people?.[peerId] ?? unlisted);
        return {
            ...conversation,
            ...standingOf(conversation),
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

/** Newest first. Each has its last `queued` message, if any; a thread begun offline has nothing else. */
export const useConversations = () => {
    const pages = useLivePages(sources.conversations);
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
            .sort((a, b) => b.at - a.at);
    return { ...pages, ...combined({ stored: pages, marker }, listOf) };
};

/** Its data is null unless this person is a member. `personId` names the other of a pair that has yet to write. */
export const useConversation = ({ id, personId }) => {
    const { employeeId } = useAccount();
    const { marker, describe } = useDescriptions();
    const live = useLive(sources.conversation, { conversationId: id });
    const known = useKnownConversations().find((each) => each.id === id);
    const unwritten =
        personId && personId !== employeeId ? newDirectConversation(employeeId, personId) : null;
    const meanwhile = known ?? (live.isPaused && unwritten ? unwritten : undefined);
    const data = live.data ? (live.data[0] ?? unwritten) : meanwhile;
    return combined({ found: { ...live, data }, marker }, ({ found }) => found && describe(found));
};

/** How many unmuted conversations hold unread messages, as the tab's badge: `3`, `4+` or undefined. */
export const useChatBadge = () => {
    const { marker, standingOf } = useStanding();
    const newest = useLive(sources.newestConversations).data ?? [];
    const known = useKnownConversations();
    const count = withoutRepeats([...newest, ...known])
        .map(standingOf)
        .filter(({ unreadCount, isMuted }) => unreadCount > 0 && !isMuted).length;
    if (count === 0 || marker.data === undefined) {
        return undefined;
    }
    // Others may lie unseen between the few that are watched and those that the tab last showed.
    const mayBeMore =
        newest[sources.newestConversations({}).limit - 1]?.updatedAt > (known[0]?.updatedAt ?? 0);
    return mayBeMore ? `${count}+` : count;
};

// A PushGateway that needs no vendor: Firestore listeners stand in for pushes while the app is running.
//
// A push is `{ id, kind, title, body, targetRoute, targetId }`. Its `kind` is `approval`, `notification`
// or `message`, and its `id` is that of the stored notification or message.
import { MINUTE } from '@staffroom/functions/domain/days';
import { conversationsChanged } from '@staffroom/functions/domain/sources/chat';
import { notificationsArrived } from '@staffroom/functions/domain/sources/notifications';
import { QueryObserver } from '@tanstack/react-query';
import { device } from '../context/handedIn';
import { queryClient } from '../context/queryClient';
import { serverNow, useSessionStore } from '../context/sessionStore';
import { previewOf } from '../utils/chatText';
import { newId } from '../utils/newId';
import { listen } from './listener.service';

const TOKEN_ENTRY = 'pushToken';

// On returning to an app that was suspended for days, the badge and the bell tell of what came meanwhile.
const isRecent = (instant) => serverNow() - instant < 10 * MINUTE;

const notificationPushes = (notifications) =>
    notifications
        .filter(({ createdAt }) => isRecent(createdAt))
        .map(({ id, kind, title, targetRoute, targetId }) => ({
            id,
            kind: kind === 'security.challenge' ? 'approval' : 'notification',
            title,
            targetRoute,
            targetId,
        }));

const messagePushes = (conversations, { employeeId }) =>
    conversations
        .filter(
            ({ lastMessage: last }) => isRecent(last.sentAt) && last.senderId !== employeeId && !last.event,
        )
        .map((conversation) => ({
            id: conversation.lastMessage.id,
            kind: 'message',
            title: conversation.title ?? conversation.lastMessage.senderName,
            body: previewOf(conversation, employeeId),
            targetRoute: 'Conversation',
            targetId: conversation.id,
        }));

/** Each source, with what turns its data into pushes. */
const FEEDS = [
    [notificationsArrived, notificationPushes],
    [conversationsChanged, messagePushes],
];

const watch = (source, onData) =>
    new QueryObserver(queryClient, {
        queryKey: ['push', source],
        queryFn: ({ queryKey }) => listen(queryKey, source),
    }).subscribe(({ data }) => data && onData(data));

const register = async () => {
    const token = (await device.storage.getItem(TOKEN_ENTRY)) ?? newId();
    await device.storage.setItem(TOKEN_ENTRY, token);
    return token;
};

const onMessage = (handler) => {
    const receiver = { ...useSessionStore.getState().account, since: serverNow() };
    const delivered = new Set();
    const deliver = (push) => {
        if (!delivered.has(push.id)) {
            delivered.add(push.id);
            handler(push);
        }
    };
    // The oldest goes first, so that the newest alert ends up on top.
    const stops = FEEDS.map(([declare, pushesOf]) =>
        watch(declare(receiver), (data) => pushesOf(data, receiver).reverse().forEach(deliver)),
    );
    return () => stops.forEach((stop) => stop());
};

/** `register` gives this installation's token. The other two give the function that stops their handler. */
export const listenerGateway = { register, onMessage, onOpen: (handler) => device.alerts.onPress(handler) };

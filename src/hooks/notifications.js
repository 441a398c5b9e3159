// Notifications, and the alerts that pushes raise.
import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import * as sources from '@staffroom/functions/domain/sources/notifications';
import { focusManager, useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { useContext, useEffect, useEffectEvent } from 'react';
import { device } from '../context/handedIn';
import { onSignOut, serverNow } from '../context/sessionStore';
import { act } from '../services/action.service';
import { writeOwn } from '../services/store.service';
import { showToast } from '../utils/toast';
import { useChatMarker } from './chat';
import { useAction, useLive, useLivePages } from './data';
import { useAccount } from './session';

export const useNotifications = ({ onlyUnread }) => useLivePages(sources.notifications, { onlyUnread });

export const useHasUnreadNotifications = () => useLive(sources.newestUnreadNotification).data?.length > 0;

export const useMarkAllRead = () =>
    useAction(() => act('markAllNotificationsRead'), { success: t('notifications.allMarked') });

// Offline, the notification just stays unread.
const useMarkRead = () => {
    const { collection } = sources.notifications(useAccount());
    return (id) => {
        writeOwn(`${collection}/${id}`, { readAt: serverNow() }).catch(() => {});
        device.alerts.dismiss(id);
    };
};

/** For a screen that shows what this notification tells of, however the reader came to it. */
export const useReadNotification = (id) => {
    const markRead = useEffectEvent(useMarkRead());
    const isUnread = useLive(sources.notification, { id }).data?.readAt === null;
    useEffect(() => {
        if (isUnread) {
            markRead(id);
        }
    }, [id, isUnread]);
};

/** Works on anything that has a `targetRoute` and a `targetId`. */
const useTargets = () => {
    const navigation = useContext(NavigationContainerRefContext);
    const isOpen = ({ targetRoute, targetId }) => {
        const { name, params } = navigation.getCurrentRoute();
        return name === targetRoute && (params?.id ?? null) === targetId;
    };
    const open = (target) => {
        const { routeNames, routes } = navigation.getRootState();
        const params = target.targetId ? { id: target.targetId } : {};
        if (routes[0].state?.routeNames.includes(target.targetRoute)) {
            navigation.dispatch(StackActions.popTo('Tabs', { screen: target.targetRoute, params }));
        } else if (!routeNames.includes(target.targetRoute)) {
            showToast(t('notifications.unavailable'), 'warning');
        } else if (!isOpen(target)) {
            navigation.dispatch(StackActions.push(target.targetRoute, params));
        }
    };
    return { isOpen, open };
};

export const useOpenNotification = () => {
    const targets = useTargets();
    const markRead = useMarkRead();
    return (notification) => {
        if (!notification.readAt) {
            markRead(notification.id);
        }
        targets.open(notification);
    };
};

/** Shows each push as an alert, and opens the target of one that is pressed. */
export const useAlerts = () => {
    const targets = useTargets();
    const markRead = useMarkRead();
    const muted = useChatMarker().data?.muted;

    const show = useEffectEvent((push) => {
        if (push.kind !== 'message') {
            device.alerts.show(push.id, push);
        } else if (!muted?.[push.targetId] && !(targets.isOpen(push) && focusManager.isFocused())) {
            device.alerts.show(push.targetId, push);
        }
    });

    const open = useEffectEvent((push) => {
        if (push.kind !== 'message') {
            markRead(push.id);
        }
        targets.open(push);
    });

    useEffect(() => {
        device.alerts.askOnce();
        const stops = [
            device.pushGateway.onMessage(show),
            device.pushGateway.onOpen(open),
            onSignOut(device.alerts.dismissAll),
        ];
        return () => stops.forEach((stop) => stop());
    }, []);
};

/** Whether the phone's settings block alerts, and the way to those settings. */
export const useAlertSettings = () => {
    const { areBlocked } = device.alerts;
    const { data } = useQuery({ queryKey: ['alertsBlocked'], queryFn: areBlocked, networkMode: 'always' });
    return { areBlocked: data, openSettings: device.openSettings };
};

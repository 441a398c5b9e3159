// Shows pushes as the phone's own alerts.
import notifee, { AndroidImportance, AuthorizationStatus, EventType } from '@notifee/react-native';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { storage } from './storage';

const ASKED = 'alertsAsked';

let pressHandler = null;

// An alert that launches the app is pressed before anything listens.
let earlyPress = null;

const reportPress = ({ notification }) => {
    const push = JSON.parse(notification.data.push);
    earlyPress = pressHandler ? null : push;
    pressHandler?.(push);
};

const onEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS) {
        reportPress(detail);
    }
};

notifee.onForegroundEvent(onEvent);
notifee.onBackgroundEvent(onEvent);

// iOS reports the launching press as an event, too.
if (Platform.OS === 'android') {
    notifee.getInitialNotification().then((launch) => launch && reportPress(launch));
}

// Android reads an alert's words as HTML.
const asPlainText = (text) =>
    Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;

export const alerts = {
    // Android says "denied" before anyone was asked, so only our own flag can tell.
    askOnce: async () => {
        if (!(await storage.getItem(ASKED))) {
            await notifee.requestPermission();
            await storage.setItem(ASKED, 'yes');
        }
    },

    areBlocked: async () =>
        (await notifee.getNotificationSettings()).authorizationStatus === AuthorizationStatus.DENIED,

    /** An alert replaces any other with the same `tag`. */
    show: async (tag, push) => {
        const channelId = await notifee.createChannel({
            id: push.kind,
            name: t(`notifications.channels.${push.kind}`),
            importance: AndroidImportance.HIGH,
            sound: 'default',
        });
        await notifee.displayNotification({
            id: tag,
            title: asPlainText(push.title),
            ...(push.body && { body: asPlainText(push.body) }),
            data: { push: JSON.stringify(push) },
            android: { channelId, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
            ios: { sound: 'default' },
        });
    },

    dismiss: (tag) => notifee.cancelDisplayedNotification(tag),

    dismissAll: () => notifee.cancelDisplayedNotifications(),

    onPress: (handler) => {
        pressHandler = handler;
        if (earlyPress) {
            handler(earlyPress);
            earlyPress = null;
        }
        return () => {
            pressHandler = null;
        };
    },
};

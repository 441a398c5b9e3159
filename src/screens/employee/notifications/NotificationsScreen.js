// This person's notifications by day, each leading to what it is about.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, FailureNote, ListPage, SegmentBar } from '../../../components/kit';
import NotificationRow from '../../../components/notifications/NotificationRow';
import {
    useAlertSettings,
    useHasUnreadNotifications,
    useMarkAllRead,
    useNotifications,
    useOpenNotification,
} from '../../../hooks/notifications';
import { usePhoneDay } from '../../../hooks/time';
import { phoneDayAt, recentDayName } from '../../../utils/recentDays';
import { underHeadings } from '../../../utils/underHeadings';

const VIEWS = ['all', 'unread'];

const dayOf = ({ createdAt }) => phoneDayAt(createdAt);

const NotificationsScreen = () => {
    const { t } = useTranslation();
    const today = usePhoneDay();
    const [view, setView] = useState('all');
    const notifications = useNotifications({ onlyUnread: view === 'unread' });
    const hasUnread = useHasUnreadNotifications();
    const marking = useMarkAllRead();
    const open = useOpenNotification();
    const alerts = useAlertSettings();
    return (
        <ListPage
            title={t('notifications.title')}
            actions={
                hasUnread ? (
                    <Button
                        compact
                        variant="quiet"
                        label={t('notifications.markAll')}
                        busy={marking.isPending}
                        onPress={marking.mutate}
                    />
                ) : null
            }
            toolbar={
                <>
                    <SegmentBar
                        label={t('notifications.title')}
                        options={VIEWS.map((value) => ({ value, label: t(`notifications.${value}.label`) }))}
                        value={view}
                        onChange={setView}
                    />
                    <FailureNote failure={marking.error} onRetry={marking.mutate} />
                </>
            }
            header={
                alerts.areBlocked ? (
                    <Callout
                        icon="bell-off-outline"
                        message={t('notifications.blocked')}
                        action={{ label: t('common.openSettings'), onPress: alerts.openSettings }}
                    />
                ) : null
            }
            query={notifications}
            items={underHeadings(notifications.data ?? [], dayOf, (day) => recentDayName(day, today))}
            scrollsToTopOn={view}
            renderRow={(each) => <NotificationRow notification={each} onPress={() => open(each)} />}
            empty={{
                icon: 'bell-outline',
                title: t(`notifications.${view}.empty`),
                message: t(`notifications.${view}.emptyHint`),
            }}
        />
    );
};

export default NotificationsScreen;

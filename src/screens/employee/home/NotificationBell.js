// The way from Home to the notifications, dotted while one is unread.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/kit';
import { useHasUnreadNotifications } from '../../../hooks/notifications';

const NotificationBell = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const hasUnread = useHasUnreadNotifications();
    return (
        <IconButton
            icon="bell-outline"
            dotted={hasUnread}
            label={t(hasUnread ? 'notifications.bellUnread' : 'notifications.title')}
            onPress={() => navigation.navigate('Notifications')}
        />
    );
};

export default NotificationBell;

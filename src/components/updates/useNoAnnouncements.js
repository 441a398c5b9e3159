// What a list of announcements shows while it is empty. Only HR gets its `action`.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsHr } from '../../hooks/session';

export const useNoAnnouncements = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const write = { label: t('updates.write'), onPress: () => navigation.navigate('AnnouncementForm') };
    return {
        icon: 'bullhorn-outline',
        title: t('common.nothingYet'),
        message: t('updates.empty'),
        action: useIsHr() ? write : null,
    };
};

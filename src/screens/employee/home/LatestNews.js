// The three latest announcements.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Panel, QueryState } from '../../../components/kit';
import AnnouncementRow from '../../../components/updates/AnnouncementRow';
import { useNoAnnouncements } from '../../../components/updates/useNoAnnouncements';
import { useLatestAnnouncements, useUnreadAnnouncements } from '../../../hooks/announcements';

const LatestNews = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const latest = useLatestAnnouncements();
    const unread = useUnreadAnnouncements();
    const empty = useNoAnnouncements();
    const hasAny = latest.data?.length > 0;
    const seeAll = { label: t('common.seeAll'), onPress: () => navigation.navigate('Updates') };
    return (
        <Panel title={t('updates.announcements')} action={hasAny ? seeAll : null}>
            {hasAny ? (
                latest.data.map((each) => (
                    <AnnouncementRow key={each.id} announcement={each} isUnread={unread.includes(each)} />
                ))
            ) : (
                <QueryState compact query={latest} empty={empty} />
            )}
        </Panel>
    );
};

export default LatestNews;

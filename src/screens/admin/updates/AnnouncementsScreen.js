// Every announcement, whoever it was for.
import { useTranslation } from 'react-i18next';
import { Button, ListPage } from '../../../components/kit';
import AnnouncementRow from '../../../components/updates/AnnouncementRow';
import { useNoAnnouncements } from '../../../components/updates/useNoAnnouncements';
import { useAnnouncements } from '../../../hooks/announcements';

const AnnouncementsScreen = () => {
    const { t } = useTranslation();
    const { action, ...empty } = useNoAnnouncements();
    return (
        <ListPage
            title={t('updates.announcements')}
            query={useAnnouncements()}
            renderRow={(announcement) => <AnnouncementRow announcement={announcement} />}
            empty={empty}
            footer={<Button icon="plus" {...action} />}
        />
    );
};

export default AnnouncementsScreen;

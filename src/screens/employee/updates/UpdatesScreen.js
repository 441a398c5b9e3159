// The feed: insights, then announcements. Opening it marks them all as read.
import { useIsFocused } from '@react-navigation/native';
import { isUnread } from '@staffroom/functions/domain/updates/announcements';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListPage } from '../../../components/kit';
import AnnouncementRow from '../../../components/updates/AnnouncementRow';
import AttendanceInsight from '../../../components/updates/AttendanceInsight';
import HeadcountChart from '../../../components/updates/HeadcountChart';
import { useNoAnnouncements } from '../../../components/updates/useNoAnnouncements';
import { useAnnouncements, useMarkReadUpTo, useReader } from '../../../hooks/announcements';

// What was new on arriving keeps its dot for the whole visit.
const useReaderOnArrival = () => {
    const reader = useReader();
    const [onArrival, setOnArrival] = useState(reader);
    if (onArrival.readAt === undefined && reader.readAt !== undefined) {
        setOnArrival(reader);
    }
    return onArrival;
};

const UpdatesScreen = () => {
    const { t } = useTranslation();
    const feed = useAnnouncements();
    const reader = useReaderOnArrival();
    const empty = useNoAnnouncements();
    const newest = feed.data?.[0];
    useMarkReadUpTo(useIsFocused() ? newest?.publishedAt : undefined);
    return (
        <ListPage
            title={t('updates.title')}
            actions={empty.action && newest ? <IconButton icon="plus" {...empty.action} /> : null}
            query={feed}
            header={
                <>
                    <AttendanceInsight />
                    <HeadcountChart />
                </>
            }
            items={newest ? [{ id: 'heading', heading: t('updates.announcements') }, ...feed.data] : []}
            renderRow={(each) => <AnnouncementRow announcement={each} isUnread={isUnread(each, reader)} />}
            empty={empty}
        />
    );
};

export default UpdatesScreen;

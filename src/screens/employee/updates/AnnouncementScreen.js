// One announcement in full, which HR may edit or withdraw.
import { notificationIdOf } from '@staffroom/functions/domain/updates/announcements';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, ConfirmSheet, Page, QueryState } from '../../../components/kit';
import AnnouncementText from '../../../components/updates/AnnouncementText';
import {
    useAnnouncement,
    useMarkReadUpTo,
    useUnreadAnnouncements,
    useWithdrawAnnouncement,
} from '../../../hooks/announcements';
import { useReadNotification } from '../../../hooks/notifications';
import { useIsHr } from '../../../hooks/session';

const AnnouncementScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { id } = route.params;
    const query = useAnnouncement(id);
    const withdraw = useWithdrawAnnouncement();
    const isHr = useIsHr();
    const [isWithdrawing, setIsWithdrawing] = useState(false);

    // The marker covers all that came before, so it moves only when nothing else is unread.
    const unread = useUnreadAnnouncements();
    useMarkReadUpTo(unread.every((each) => each.id === id) ? unread[0]?.publishedAt : undefined);
    useReadNotification(notificationIdOf(id));

    const changes = (
        <ButtonRow>
            <Button
                variant="dangerOutline"
                label={t('updates.withdraw.action')}
                onPress={() => setIsWithdrawing(true)}
            />
            <Button
                label={t('common.edit')}
                onPress={() => navigation.navigate('AnnouncementForm', { id })}
            />
        </ButtonRow>
    );
    return (
        <Page
            title={t('updates.announcement')}
            refreshes={query}
            footer={isHr && query.data ? changes : null}
        >
            <QueryState query={query} empty={{ icon: 'bullhorn-outline', title: t('updates.gone') }}>
                {(announcement) => <AnnouncementText announcement={announcement} />}
            </QueryState>
            <ConfirmSheet
                destructive
                visible={isWithdrawing}
                title={t('updates.withdraw.title')}
                message={t('updates.withdraw.message')}
                confirmLabel={t('updates.withdraw.action')}
                onConfirm={() => withdraw.mutateAsync(id).then(() => navigation.goBack())}
                onClose={() => setIsWithdrawing(false)}
            />
        </Page>
    );
};

export default AnnouncementScreen;

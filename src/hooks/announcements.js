// Announcements: the feed, what is unread in it, and HR's changes.
import { announcement, announcements, updatesMarker } from '@staffroom/functions/domain/sources/updates';
import {
    announcementInput,
    audiencesWith,
    isUnread,
} from '@staffroom/functions/domain/updates/announcements';
import { t } from 'i18next';
import { useEffect } from 'react';
import { useIsOnline } from '../context/connection';
import { queryClient } from '../context/queryClient';
import { act } from '../services/action.service';
import { writeOwn } from '../services/store.service';
import { newId } from '../utils/newId';
import { useAction, useLive, useLivePages } from './data';
import { useActionForm } from './form';
import { useAccount, useIsHr, useMe } from './session';

const LATEST = 3;

/** The announcements addressed to the reader, newest first. HR sees them all. */
export const useAnnouncements = (limit) => {
    const me = useMe({ select: audiencesWith });
    const audiences = useIsHr() ? null : me.data;
    const feed = useLivePages(announcements, { audiences, limit }, { enabled: Boolean(me.data) });
    return me.data ? feed : me;
};

export const useLatestAnnouncements = () => useAnnouncements(LATEST);

/** An announcement that a list has already loaded opens at once, offline too. */
export const useAnnouncement = (id) => {
    const { collection } = announcements(useAccount());
    const findInLists = () =>
        queryClient
            .getQueriesData({ queryKey: ['live', { collection }] })
            .flatMap(([, list]) => list ?? [])
            .find((each) => each.id === id);
    return useLive(announcement, { id }, { placeholderData: findInLists });
};

const readAtOf = (marker) => marker?.readAt ?? 0;

/** What `isUnread` needs to know of the reader. `readAt` is missing until it has loaded. */
export const useReader = () => ({
    employeeId: useAccount().employeeId,
    readAt: useLive(updatesMarker, {}, { select: readAtOf }).data,
});

/** Looks only among the latest few, which Home has already loaded. */
export const useUnreadAnnouncements = () => {
    const reader = useReader();
    return (useLatestAnnouncements().data ?? []).filter((each) => isUnread(each, reader));
};

/** Marks everything published up to that instant as read. */
export const useMarkReadUpTo = (publishedAt) => {
    const { doc } = updatesMarker(useAccount());
    const isBehind = publishedAt > useReader().readAt;
    const isOnline = useIsOnline();
    useEffect(() => {
        if (isBehind && isOnline) {
            // A failure only leaves the dot on until the next visit.
            writeOwn(doc, { readAt: publishedAt }).catch(() => {});
        }
    }, [doc, publishedAt, isBehind, isOnline]);
};

/** For a new announcement, or to edit an `existing` one. */
export const useAnnouncementForm = (existing, onDone) =>
    useActionForm({
        schema: announcementInput,
        defaults: {
            id: existing?.id ?? newId(),
            title: existing?.title ?? '',
            body: existing?.body ?? '',
            audienceDepartmentIds: existing?.audienceDepartmentIds ?? [],
        },
        isLive: Boolean(existing),
        send: (input) => act(existing ? 'changeAnnouncement' : 'publishAnnouncement', input),
        success: t(existing ? 'updates.form.saved' : 'updates.form.published'),
        onDone,
    });

export const useWithdrawAnnouncement = () =>
    useAction((id) => act('withdrawAnnouncement', { id }), { success: t('updates.withdraw.done') });

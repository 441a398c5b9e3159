// A conversation's messages, stored and queued.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useThread } from '../../hooks/chatThread';
import { useDirectory } from '../../hooks/directory';
import { usePhoneDay } from '../../hooks/time';
import { ConfirmSheet, Placeholder, QueryState, Spinner } from '../kit';
import FailedActions from './FailedActions';
import MessageList from './MessageList';
import MessageRow from './MessageRow';

const Thread = ({ conversation, isRefreshing }) => {
    const { t } = useTranslation();
    const today = usePhoneDay();
    const people = useDirectory().data?.byId;
    const thread = useThread(conversation, { isRefreshing });
    const { query, rows, older, readers, retry, discard } = thread;
    const [deletingId, setDeletingId] = useState(null);

    const renderRow = (row) => (
        <MessageRow row={row} today={today} conversation={conversation} readers={readers} people={people}>
            {row.status === 'failed' ? (
                <FailedActions failure={row.failure} onRetry={retry} onDelete={() => setDeletingId(row.id)} />
            ) : null}
        </MessageRow>
    );

    if (thread.isLoadingUnread) {
        return <Spinner style={styles.wait} />;
    }
    if (rows.length === 0) {
        const empty = { title: t('chat.noMessages'), message: t('chat.noMessagesHint') };
        return (
            <QueryState query={query}>{() => <Placeholder icon="hand-wave-outline" {...empty} />}</QueryState>
        );
    }
    return (
        <>
            <MessageList key={thread.openedUnread} rows={rows} older={older} renderRow={renderRow} />
            <ConfirmSheet
                destructive
                visible={Boolean(deletingId)}
                title={t('chat.deleteQuestion')}
                message={t('chat.deleteHint')}
                confirmLabel={t('common.delete')}
                onConfirm={() => discard(deletingId)}
                onClose={() => setDeletingId(null)}
            />
        </>
    );
};

const styles = StyleSheet.create({
    wait: { padding: 64 },
});

export default Thread;

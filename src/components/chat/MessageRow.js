// One row of a thread: any separators, then a message or a change to the group.
import { isReadByAll, readByOf } from '@staffroom/functions/domain/chat/thread';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/session';
import { spacing } from '../../theme';
import { eventText, receiptText } from '../../utils/chatText';
import { recentDayName } from '../../utils/recentDays';
import { Text } from '../kit';
import PersonPortrait from '../people/PersonPortrait';
import MessageBubble from './MessageBubble';
import ThreadSeparator from './ThreadSeparator';

const PORTRAIT_SIZE = 28;

const Message = ({ row, conversation, readers, people }) => {
    const sender = people?.[row.senderId];
    const isFromMember = conversation.kind === 'group' && !row.isMine;
    const author = isFromMember && row.startsRun ? (sender ?? { fullName: row.senderName }) : null;
    const readBy = row.isMine && row.status === 'sent' ? readByOf(row, readers) : [];
    const isRead = isReadByAll(row, readBy, { memberIds: conversation.memberIds, people });
    return (
        <>
            <View style={[styles.message, row.isMine && styles.mine, row.startsRun && styles.apart]}>
                {isFromMember ? (
                    <View style={styles.portrait}>
                        {author ? <PersonPortrait person={author} size={PORTRAIT_SIZE} /> : null}
                    </View>
                ) : null}
                <MessageBubble message={row} author={author?.fullName} isRead={isRead} />
            </View>
            {row.isLast && readBy.length > 0 ? (
                <Text variant="caption" tone="muted" style={styles.receipt}>
                    {receiptText(conversation, readBy, isRead)}
                </Text>
            ) : null}
        </>
    );
};

const MessageRow = ({ row, today, children, ...message }) => {
    const { t } = useTranslation();
    const { employeeId } = useAccount();
    return (
        <View role="article" style={styles.row}>
            {row.day ? <ThreadSeparator label={recentDayName(row.day, today)} /> : null}
            {row.unreadCount > 0 ? (
                <ThreadSeparator accented label={t('chat.unread', { count: row.unreadCount })} />
            ) : null}
            {row.event ? (
                <Text variant="caption" tone="muted" centered numberOfLines={4} style={styles.event}>
                    {eventText(row, employeeId)}
                </Text>
            ) : (
                <Message row={row} {...message} />
            )}
            {children}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { paddingHorizontal: spacing.md, paddingTop: 3 },
    message: { flexDirection: 'row', gap: 6 },
    mine: { justifyContent: 'flex-end' },
    apart: { marginTop: 7 },
    portrait: { width: PORTRAIT_SIZE },
    receipt: { marginTop: spacing.xs, marginRight: spacing.xs, textAlign: 'right' },
    event: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
});

export default MessageRow;

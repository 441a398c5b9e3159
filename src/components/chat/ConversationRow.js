// A conversation in the list: who, when, its last words and how many are unread.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDraft } from '../../hooks/chatThread';
import { useAccount } from '../../hooks/session';
import { spacing } from '../../theme';
import { previewOf } from '../../utils/chatText';
import { formatTime } from '../../utils/format';
import { phoneDayAt, recentDayName } from '../../utils/recentDays';
import { CountBadge, Icon, Tappable, Text } from '../kit';
import ConversationPortrait from './ConversationPortrait';

const STATE_TONES = { failed: 'danger', sending: 'faint', draft: 'accent' };

const useLastWords = (conversation) => {
    const { id, queued, unreadCount } = conversation;
    const { employeeId } = useAccount();
    const draft = useDraft(id).trim();
    if (queued) {
        return { state: queued.status, words: queued.body };
    }
    return draft && unreadCount === 0
        ? { state: 'draft', words: draft }
        : { words: previewOf(conversation, employeeId) };
};

const ConversationRow = ({ conversation, today, onPress }) => {
    const { t } = useTranslation();
    const { name, peer, at, unreadCount, isMuted } = conversation;
    const { state, words } = useLastWords(conversation);
    const stateWord = state && t(`chat.states.${state}`);
    const day = phoneDayAt(at);
    const when = day === today ? formatTime(at) : recentDayName(day, today, 'short');
    const isUnread = unreadCount > 0;
    const marks = [isUnread && t('chat.unread', { count: unreadCount }), isMuted && t('chat.muted')];
    return (
        <Tappable
            aria-label={[name, ...marks, stateWord, words, when].filter(Boolean).join(', ')}
            onPress={onPress}
            style={styles.row}
        >
            <ConversationPortrait peer={peer} size={44} />
            <View style={styles.fill}>
                <View style={styles.line}>
                    <Text variant="strong" numberOfLines={1} style={[styles.fill, isUnread && styles.unread]}>
                        {name}
                    </Text>
                    <Text variant="caption" tone={isUnread ? 'accent' : 'faint'} tabular>
                        {when}
                    </Text>
                </View>
                <View style={styles.line}>
                    {state ? (
                        <Text variant="label" tone={STATE_TONES[state]}>
                            {stateWord}
                        </Text>
                    ) : null}
                    <Text
                        variant="detail"
                        tone={isUnread ? 'text' : 'muted'}
                        numberOfLines={1}
                        style={styles.fill}
                    >
                        {words}
                    </Text>
                    {isMuted ? <Icon name="bell-off-outline" size={16} tone="faint" /> : null}
                    <CountBadge count={unreadCount} />
                </View>
            </View>
        </Tappable>
    );
};

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
    },
    line: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: 6 },
    fill: { flex: 1 },
    unread: { fontWeight: '700' },
});

export default ConversationRow;

// A message's words and time, and for one's own how far it has got.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { corners, spacing, usePalette } from '../../theme';
import { formatTime } from '../../utils/format';
import { Icon, LinkedText, Text } from '../kit';

const MARKS = { sending: 'clock-outline', failed: 'alert-circle-outline', sent: 'check', read: 'check-all' };

const LOOKS = {
    theirs: { ground: 'surface', edge: 'border', ink: 'text', aside: 'faint' },
    sending: { ground: 'accentSoft', edge: 'accent', ink: 'text', aside: 'muted' },
    failed: { ground: 'dangerSoft', edge: 'danger', ink: 'text', aside: 'danger' },
    sent: { ground: 'brand', edge: 'brand', ink: 'onBrand', aside: 'onBrand' },
};

const MessageBubble = ({ message, author, isRead }) => {
    const { t } = useTranslation();
    const palette = usePalette();
    const { body, sentAt, status, isMine, startsRun } = message;
    const { ground, edge, ink, aside } = LOOKS[isMine ? status : 'theirs'];
    const state = isRead ? 'read' : status;
    const stateWord = t(`chat.states.${state}`);
    const tail = isMine ? styles.rightTail : styles.leftTail;
    const colors = { backgroundColor: palette[ground], borderColor: palette[edge] };
    return (
        <View style={[styles.bubble, startsRun && tail, colors]}>
            {author ? (
                <Text variant="label" tone="accent" numberOfLines={1}>
                    {author}
                </Text>
            ) : null}
            <View style={styles.content}>
                <LinkedText body={body} tone={ink} style={styles.body} />
                <View style={styles.aside}>
                    <Text variant="caption" tone={aside} tabular>
                        {status === 'sent' ? formatTime(sentAt) : stateWord}
                    </Text>
                    {isMine ? (
                        <View accessible role="img" aria-label={stateWord} aria-hidden={status !== 'sent'}>
                            <Icon name={MARKS[state]} size={15} tone={aside} />
                        </View>
                    ) : null}
                </View>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    bubble: {
        maxWidth: '82%',
        paddingHorizontal: spacing.md,
        paddingVertical: 7,
        borderRadius: corners.xl,
        borderWidth: StyleSheet.hairlineWidth,
    },
    leftTail: { borderTopLeftRadius: corners.sm },
    rightTail: { borderTopRightRadius: corners.sm },
    // The time sits beside a short message and under a long one.
    content: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: spacing.sm },
    body: { maxWidth: '100%' },
    aside: { flexDirection: 'row', alignItems: 'center', gap: 3, marginLeft: 'auto' },
});

export default MessageBubble;

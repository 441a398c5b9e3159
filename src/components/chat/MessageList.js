// The scrolling part of a thread. It opens at the first unread message, or else at the newest.
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { column, spacing, usePalette } from '../../theme';
import { IconButton, LongList, QueryState } from '../kit';

const FOLLOW_THE_END = {
    startRenderingFromBottom: true,
    autoscrollToBottomThreshold: 0.2,
    animateAutoScrollToBottom: false,
};

// iOS has no key that puts the keyboard away.
const DISMISS_KEYBOARD = Platform.select({ ios: 'on-drag', default: 'none' });

const keyOf = (row) => row.id;
const typeOf = (row) => (row.event ? 'event' : String(row.isMine));

const isFarFromEnd = ({ contentOffset, contentSize, layoutMeasurement }) =>
    contentSize.height - contentOffset.y > 1.5 * layoutMeasurement.height;

// The next page is drawn as a query that has no data yet: loading, offline or failed.
const OlderPage = ({ older }) => (
    <QueryState compact query={{ ...older, data: undefined, refetch: older.load }} />
);

/** `older` is the query for the pages above, or null at the thread's beginning. */
const MessageList = ({ rows, older, renderRow }) => {
    const { t } = useTranslation();
    const palette = usePalette();
    const list = useRef(null);
    const [firstUnread] = useState(() => rows.findIndex((row) => row.unreadCount > 0));
    const [isScrolledUp, setIsScrolledUp] = useState(false);

    const justSent = rows.at(-1).status === 'sending' ? rows.at(-1).id : null;
    useEffect(() => {
        if (justSent) {
            list.current.scrollToEnd({ animated: false });
        }
    }, [justSent]);

    return (
        <View style={styles.column}>
            <LongList
                ref={list}
                tabIndex={0}
                role="log"
                aria-label={t('chat.messages')}
                data={rows}
                renderItem={({ item }) => renderRow(item)}
                keyExtractor={keyOf}
                getItemType={typeOf}
                initialScrollIndex={firstUnread < 0 ? undefined : firstUnread}
                maintainVisibleContentPosition={FOLLOW_THE_END}
                keyboardDismissMode={DISMISS_KEYBOARD}
                contentContainerStyle={styles.content}
                onScroll={({ nativeEvent }) => setIsScrolledUp(isFarFromEnd(nativeEvent))}
                onStartReached={older?.load}
                onStartReachedThreshold={1}
                ListHeaderComponent={older ? <OlderPage older={older} /> : null}
            />
            {isScrolledUp ? (
                <IconButton
                    icon="chevron-double-down"
                    label={t('chat.toNewest')}
                    onPress={() => list.current.scrollToEnd({ animated: false })}
                    style={[
                        styles.toNewest,
                        { backgroundColor: palette.raised, borderColor: palette.inputBorder },
                    ]}
                />
            ) : null}
        </View>
    );
};

const styles = StyleSheet.create({
    column: { ...column, flex: 1 },
    content: { paddingBottom: spacing.md },
    toNewest: { position: 'absolute', right: spacing.md, bottom: spacing.md, borderWidth: 1 },
});

export default MessageList;

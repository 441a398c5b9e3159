// A sheet over the screen. Its content scrolls, unless it is `tall` and brings a list of its own.
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, corners, spacing, usePalette } from '../../theme';
import IconButton from './IconButton';
import Overlay from './Overlay';
import Scroller from './Scroller';
import Text from './Text';

const Sheet = ({ title, footer, tall, onClose, children }) => {
    const { t } = useTranslation();
    const palette = usePalette();
    const insets = useSafeAreaInsets();
    const surface = { backgroundColor: palette.surface, paddingBottom: insets.bottom };
    return (
        <View onAccessibilityEscape={onClose} style={[styles.fill, { backgroundColor: palette.scrim }]}>
            <Pressable
                aria-hidden
                tabIndex={-1}
                onPress={onClose}
                style={[styles.scrim, { minHeight: insets.top + spacing.xxl }]}
            />
            <View style={[styles.sheet, tall && styles.tall, surface]}>
                <View style={styles.heading}>
                    <Text role="heading" aria-level={2} variant="title" style={styles.title}>
                        {title}
                    </Text>
                    <IconButton icon="close" tone="muted" label={t('common.close')} onPress={onClose} />
                </View>
                {tall ? children : <Scroller contentContainerStyle={styles.content}>{children}</Scroller>}
                {footer ? <View style={styles.footer}>{footer}</View> : null}
            </View>
        </View>
    );
};

const BottomSheet = (sheet) => (
    <Overlay label={sheet.title} onClose={sheet.onClose}>
        <Sheet {...sheet} />
    </Overlay>
);

const styles = StyleSheet.create({
    fill: { flex: 1 },
    scrim: { flexGrow: 1 },
    sheet: { ...column, flexShrink: 1, borderTopLeftRadius: corners.xl, borderTopRightRadius: corners.xl },
    tall: { flexGrow: 20 },
    heading: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingLeft: spacing.lg },
    title: { flex: 1, paddingVertical: spacing.sm },
    content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
    footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
});

export default BottomSheet;

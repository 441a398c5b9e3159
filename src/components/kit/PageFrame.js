// What every screen has around its content: safe areas, the bar, the offline banner, a pinned `toolbar`
// above and a pinned `footer` below. `plain` makes it one white sheet.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, spacing, usePalette } from '../../theme';
import OfflineBanner from './OfflineBanner';
import TopBar from './TopBar';

const PageFrame = ({ toolbar, footer, children, ...bar }) => {
    const palette = usePalette();
    const insets = useSafeAreaInsets();
    const isAboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
    const bottom = { paddingBottom: isAboveTabs ? 0 : insets.bottom };
    const edges = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
    return (
        <View style={[styles.fill, edges, { backgroundColor: palette.surface }]}>
            <TopBar {...bar} />
            <OfflineBanner />
            <View style={[styles.fill, !bar.plain && { backgroundColor: palette.page }, !footer && bottom]}>
                {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
                {children}
            </View>
            {footer ? (
                <View style={[!bar.plain && styles.ruled, { borderColor: palette.border }, bottom]}>
                    <View style={styles.footer}>{footer}</View>
                </View>
            ) : null}
        </View>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
    toolbar: {
        ...column,
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.md,
        paddingBottom: spacing.xs,
    },
    ruled: { borderTopWidth: StyleSheet.hairlineWidth },
    footer: { ...column, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

export default PageFrame;

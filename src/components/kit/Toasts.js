// Draws what `showToast` is given, clear of the tab bar and of a pinned button.
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { corners, spacing, usePalette } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import { useSpoken } from './useSpoken';

const Note = ({ text, tone }) => {
    useSpoken(text);
    return (
        <View role="status" style={[styles.note, { backgroundColor: usePalette().text }]}>
            <Icon name={tone === 'success' ? 'check-circle' : 'alert-circle'} size={18} tone="surface" />
            <Text variant="label" tone="surface" style={styles.text}>
                {text}
            </Text>
        </View>
    );
};

const config = {
    note: ({ text1, props, isVisible }) => (isVisible ? <Note text={text1} tone={props.tone} /> : null),
};

const Toasts = () => (
    <View style={styles.layer}>
        <Toast
            config={config}
            type="note"
            position="bottom"
            avoidKeyboard={false}
            visibilityTime={3000}
            bottomOffset={useSafeAreaInsets().bottom + 148}
        />
    </View>
);

const styles = StyleSheet.create({
    // A toast never takes a tap that was meant for what lies under it.
    layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
    note: {
        maxWidth: '90%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderRadius: corners.lg,
        pointerEvents: 'none',
    },
    text: { flexShrink: 1 },
});

export default Toasts;

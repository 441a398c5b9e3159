// Draws what `showToast` is given: clear of the tab bar and of a pinned button or, `overSheet`, at the top.
// A Modal covers all that is outside it, so each has its own Toasts, and a toast moves to the newest.
import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';
import { corners, spacing, usePalette } from '../../theme';
import { resumeToast } from '../../utils/toast';
import Icon from './Icon';
import Text from './Text';

const useLayers = create(() => ({ ids: [] }));

const useIsTopmost = () => {
    const id = useId();
    useEffect(() => {
        useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
        return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((each) => each !== id) }));
    }, [id]);
    return useLayers(({ ids }) => ids.at(-1) === id);
};

const Note = ({ text, tone }) => (
    <View role="status" style={[styles.note, { backgroundColor: usePalette().text }]}>
        <Icon name={tone === 'success' ? 'check-circle' : 'alert-circle'} size={18} tone="surface" />
        <Text variant="label" tone="surface" style={styles.text}>
            {text}
        </Text>
    </View>
);

const config = {
    note: ({ text1, props, isVisible }) => (isVisible ? <Note text={text1} tone={props.tone} /> : null),
};

const Layer = ({ overSheet }) => {
    const insets = useSafeAreaInsets();
    useEffect(resumeToast, []);
    return (
        <View style={styles.layer}>
            <Toast
                config={config}
                type="note"
                position={overSheet ? 'top' : 'bottom'}
                avoidKeyboard={false}
                topOffset={insets.top + spacing.sm}
                bottomOffset={insets.bottom + 148}
            />
        </View>
    );
};

const Toasts = (props) => (useIsTopmost() ? <Layer {...props} /> : null);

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

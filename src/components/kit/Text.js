// Text in one of the type scale's variants. `tone` is a palette colour's name.
import { memo } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { MOST_TEXT_SCALE, typeScale, usePalette } from '../../theme';

const DEFAULT_TONES = { label: 'muted', detail: 'muted', caption: 'faint' };

const Text = ({ variant = 'body', tone, centered, tabular, style, ...props }) => {
    const color = usePalette()[tone ?? DEFAULT_TONES[variant] ?? 'text'];
    return (
        <NativeText
            maxFontSizeMultiplier={MOST_TEXT_SCALE}
            style={[
                styles[variant],
                { color },
                centered && styles.centered,
                tabular && styles.tabular,
                style,
            ]}
            {...props}
        />
    );
};

const styles = StyleSheet.create({
    ...typeScale,
    centered: { textAlign: 'center' },
    tabular: { fontVariant: ['tabular-nums'] },
});

export default memo(Text);

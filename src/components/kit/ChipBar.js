// A scrolling row of `{ value, label }` chips, of which one is on: a filter, or suggestions.
import { ScrollView, StyleSheet, View } from 'react-native';
import { corners, sizes, spacing, usePalette } from '../../theme';
import Tappable from './Tappable';
import Text from './Text';

const ChipBar = ({ label, options, value, onChange }) => {
    const palette = usePalette();
    const on = { backgroundColor: palette.accentSoft, borderColor: palette.accent };
    const off = { backgroundColor: palette.surface, borderColor: palette.border };
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
        >
            <View role="radiogroup" aria-label={label} style={styles.chips}>
                {options.map((option) => {
                    const isOn = option.value === value;
                    return (
                        <Tappable
                            key={String(option.value)}
                            role="radio"
                            aria-checked={isOn}
                            onPress={() => onChange(option.value)}
                            style={styles.target}
                        >
                            <View style={[styles.chip, isOn ? on : off]}>
                                <Text variant="label" tone={isOn ? 'accent' : 'muted'}>
                                    {option.label}
                                </Text>
                            </View>
                        </Tappable>
                    );
                })}
            </View>
        </ScrollView>
    );
};

const styles = StyleSheet.create({
    scroller: { flexGrow: 0 },
    chips: { flexDirection: 'row', gap: spacing.sm },
    target: { minHeight: sizes.target, justifyContent: 'center', borderRadius: corners.xl },
    chip: {
        minWidth: sizes.target,
        alignItems: 'center',
        paddingHorizontal: spacing.md,
        paddingVertical: 7,
        borderRadius: 999,
        borderWidth: 1,
    },
});

export default ChipBar;

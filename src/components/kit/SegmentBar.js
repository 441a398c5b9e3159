// Switches between a few `{ value, label }` views of one screen.
import { StyleSheet, View } from 'react-native';
import { corners, sizes, spacing, usePalette } from '../../theme';
import Tappable from './Tappable';
import Text from './Text';

const SegmentBar = ({ label, options, value, onChange }) => {
    const palette = usePalette();
    return (
        <View role="tablist" aria-label={label} style={[styles.bar, { backgroundColor: palette.sunken }]}>
            {options.map((option) => {
                const isOn = option.value === value;
                return (
                    <Tappable
                        key={option.value}
                        role="tab"
                        aria-selected={isOn}
                        onPress={() => onChange(option.value)}
                        style={[
                            styles.segment,
                            { borderColor: palette.sunken },
                            isOn && { backgroundColor: palette.raised },
                        ]}
                    >
                        <Text variant="label" tone={isOn ? 'text' : 'muted'} centered>
                            {option.label}
                        </Text>
                    </Tappable>
                );
            })}
        </View>
    );
};

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', borderRadius: corners.lg },
    segment: {
        flex: 1,
        minHeight: sizes.target,
        justifyContent: 'center',
        padding: spacing.xs,
        borderWidth: 3,
        borderRadius: corners.lg,
    },
});

export default SegmentBar;

// A few `{ label, value, tone }` figures side by side, for use inside a panel.
import { StyleSheet, View } from 'react-native';
import { spacing, usePalette } from '../../theme';
import Text from './Text';

const FigureStrip = ({ figures, variant = 'figure' }) => {
    const borderColor = usePalette().border;
    return (
        <View style={styles.strip}>
            {figures.map(({ label, value, tone }, index) => (
                <View
                    key={label}
                    accessible
                    role="group"
                    aria-label={`${label}: ${value}`}
                    style={[styles.figure, index > 0 && [styles.divided, { borderColor }]]}
                >
                    <Text variant={variant} tone={tone} centered tabular>
                        {value}
                    </Text>
                    <Text variant="caption" centered>
                        {label}
                    </Text>
                </View>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    strip: { flexDirection: 'row', paddingVertical: spacing.md },
    figure: { flex: 1, gap: 2, paddingHorizontal: spacing.xs },
    divided: { borderLeftWidth: StyleSheet.hairlineWidth },
});

export default FigureStrip;

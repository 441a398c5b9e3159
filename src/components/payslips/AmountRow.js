// A label and its amount, read out as one. A total stands out from the lines above it.
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Text } from '../kit';

const AmountRow = ({ label, amount, isTotal, variant }) => {
    const look = { variant, tone: isTotal ? 'text' : 'muted' };
    return (
        <View accessible role="group" aria-label={`${label}: ${amount}`} style={styles.row}>
            <Text {...look} style={[styles.label, isTotal && styles.total]}>
                {label}
            </Text>
            <Text {...look} tabular style={isTotal && styles.total}>
                {amount}
            </Text>
        </View>
    );
};

const styles = StyleSheet.create({
    row: {
        minHeight: sizes.row,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
    },
    label: { flex: 1 },
    total: { fontWeight: '600' },
});

export default AmountRow;

// How many things are waiting. Draws nothing for none.
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme';
import Text from './Text';

export const shortCount = (count) => (count > 99 ? '99+' : count);

const CountBadge = ({ count }) => {
    const palette = usePalette();
    return count > 0 ? (
        <View style={[styles.badge, { backgroundColor: palette.accent }]}>
            <Text variant="caption" tone="onAccent" tabular style={styles.count}>
                {shortCount(count)}
            </Text>
        </View>
    ) : null;
};

const styles = StyleSheet.create({
    badge: {
        minWidth: 22,
        minHeight: 22,
        paddingHorizontal: 6,
        borderRadius: 11,
        alignItems: 'center',
        justifyContent: 'center',
    },
    count: { fontWeight: '600' },
});

export default CountBadge;

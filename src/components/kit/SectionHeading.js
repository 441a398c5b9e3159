// The small grey heading over a panel, with an optional `{ label, onPress }` action.
import { StyleSheet, View } from 'react-native';
import { corners, sizes, spacing } from '../../theme';
import Tappable from './Tappable';
import Text from './Text';

const SectionHeading = ({ title, action, style }) => (
    <View style={[styles.heading, style]}>
        <Text role="heading" aria-level={2} variant="label" style={styles.title}>
            {title}
        </Text>
        {action ? (
            <Tappable onPress={action.onPress} style={styles.action}>
                <Text variant="label" tone="accent">
                    {action.label}
                </Text>
            </Tappable>
        ) : null}
    </View>
);

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs, zIndex: 1 },
    title: { flex: 1 },
    // The target reaches into the gaps above and below, so that it does not push the panel away.
    action: {
        minHeight: sizes.target,
        minWidth: sizes.target,
        marginVertical: -13,
        paddingHorizontal: spacing.xs,
        alignItems: 'flex-end',
        justifyContent: 'center',
        borderRadius: corners.sm,
    },
});

export default SectionHeading;

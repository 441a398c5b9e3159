// One band of the weekly grid: a heading with its total, seven columns, and what is wrong with them.
// Bands run from edge to edge, because seven thumb-sized cells take all of a small phone's width.
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { sizes, spacing, usePalette } from '../../theme';
import { Icon, Tappable, Text } from '../kit';

const Heading = ({ title, subtitle, total, action }) => {
    const Frame = action ? Tappable : View;
    return (
        <Frame
            style={styles.heading}
            {...(action && { 'aria-label': action.label, onPress: action.onPress })}
        >
            <Text variant="strong" style={styles.title}>
                {title}
                {subtitle ? <Text tone="muted">{` · ${subtitle}`}</Text> : null}
            </Text>
            {action ? <Icon name="pencil-outline" size={16} tone="faint" /> : null}
            <Text variant="strong" tabular style={styles.total}>
                {total}
            </Text>
        </Frame>
    );
};

const GridBand = ({ days, renderDay, problem, accessory, ...heading }) => {
    const palette = usePalette();
    const spare = useWindowDimensions().width - 7 * sizes.target;
    const paddingHorizontal = Math.max(0, Math.min(spacing.md, spare / 2));
    return (
        <View style={[styles.band, { backgroundColor: palette.surface, borderColor: palette.border }]}>
            {heading.title ? (
                <View style={styles.columns}>
                    <Heading {...heading} />
                    {accessory}
                </View>
            ) : null}
            <View style={[styles.columns, { paddingHorizontal }]}>
                {days.map((day, column) => (
                    <View key={day.day} style={styles.column}>
                        {renderDay(day, column)}
                    </View>
                ))}
            </View>
            {problem ? (
                <Text role="alert" variant="detail" tone="danger" style={styles.problem}>
                    {problem}
                </Text>
            ) : null}
        </View>
    );
};

const styles = StyleSheet.create({
    band: { paddingBottom: spacing.md, borderBottomWidth: StyleSheet.hairlineWidth },
    heading: {
        flex: 1,
        minHeight: sizes.target,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
    },
    title: { flexShrink: 1 },
    total: { marginLeft: 'auto', flexShrink: 0 },
    columns: { flexDirection: 'row' },
    column: { flex: 1 },
    problem: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});

export default GridBand;

// A bar for each of the largest departments, and one for the rest together.
import { headcountByDepartment } from '@staffroom/functions/domain/orgTree';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, usePalette } from '../../theme';
import { formatNumber } from '../../utils/format';
import { Text } from '../kit';

const MOST_BARS = 6;

const barsOf = (departments, t) => {
    const bars = departments.map((each) => ({
        ...each,
        name: each.name ?? t('directory.noDepartment'),
        tone: 'accent',
    }));
    if (bars.length > MOST_BARS) {
        const rest = bars.splice(MOST_BARS - 1);
        const count = rest.reduce((sum, each) => sum + each.count, 0);
        bars.push({ name: t('updates.insights.others', { count: rest.length }), count, tone: 'inputBorder' });
    }
    return bars;
};

const HeadcountChart = ({ departments, headcount }) => {
    const { t } = useTranslation();
    const palette = usePalette();
    const bars = barsOf(headcountByDepartment(departments, headcount), t);
    const longest = Math.max(...bars.map(({ count }) => count));
    return (
        <View style={styles.chart}>
            {bars.map(({ id, name, count, tone }) => (
                <View
                    key={id ?? name}
                    accessible
                    role="img"
                    aria-label={`${name}: ${t('directory.people', { count })}`}
                    style={styles.row}
                >
                    <Text variant="detail" numberOfLines={1} style={styles.name}>
                        {name}
                    </Text>
                    <View style={styles.plot}>
                        <View style={[styles.bar, { flexGrow: count, backgroundColor: palette[tone] }]} />
                        <Text variant="label" tone="text" tabular style={styles.count}>
                            {formatNumber(count)}
                        </Text>
                        <View style={{ flexGrow: longest - count }} />
                    </View>
                </View>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    chart: { gap: spacing.sm },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    name: { width: '40%' },
    plot: { flex: 1, flexDirection: 'row', alignItems: 'center' },
    bar: { height: 12, minWidth: 3, borderRadius: 3 },
    count: { minWidth: spacing.lg, marginLeft: spacing.sm },
});

export default HeadcountChart;

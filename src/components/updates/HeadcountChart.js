// A bar for each department's own people. It starts with the largest few.
import { headcountByDepartment } from '@staffroom/functions/domain/people/orgTree';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { combined } from '../../hooks/combined';
import { useCatalog } from '../../hooks/session';
import { spacing, usePalette } from '../../theme';
import { formatNumber } from '../../utils/format';
import { Panel, QueryState, Text } from '../kit';

const FEW = 5;

const Bar = ({ name, count, longest }) => {
    const { t } = useTranslation();
    return (
        <View
            accessible
            role="img"
            aria-label={`${name}: ${t('directory.people', { count })}`}
            style={styles.row}
        >
            <Text variant="detail" numberOfLines={1} style={styles.name}>
                {name}
            </Text>
            <View style={styles.plot}>
                <View style={[styles.bar, { flexGrow: count, backgroundColor: usePalette().accent }]} />
                <Text variant="label" tone="text" tabular style={styles.count}>
                    {formatNumber(count)}
                </Text>
                <View style={{ flexGrow: longest - count }} />
            </View>
        </View>
    );
};

const HeadcountChart = () => {
    const { t } = useTranslation();
    const [showsAll, setShowsAll] = useState(false);
    const query = combined(
        { departments: useCatalog('departments'), headcount: useCatalog('headcount') },
        headcountByDepartment,
    );
    const total = query.data?.length;
    const toggle = {
        label: showsAll ? t('updates.insights.showFewer') : t('updates.insights.showAll', { total }),
        onPress: () => setShowsAll(!showsAll),
    };
    return (
        <Panel
            padded
            title={t('updates.insights.headcount')}
            action={total > FEW ? toggle : null}
            style={styles.chart}
        >
            <QueryState compact query={query}>
                {(bars) =>
                    bars
                        .slice(0, showsAll ? total : FEW)
                        .map(({ id, name, count }) => (
                            <Bar
                                key={id}
                                name={name ?? t('directory.noDepartment')}
                                count={count}
                                longest={bars[0].count}
                            />
                        ))
                }
            </QueryState>
        </Panel>
    );
};

const styles = StyleSheet.create({
    chart: { gap: spacing.sm },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    name: { width: '40%' },
    plot: { flex: 1, flexDirection: 'row', alignItems: 'center' },
    bar: { height: 12, minWidth: 3, borderRadius: 3 },
    count: { marginLeft: spacing.sm },
});

export default HeadcountChart;

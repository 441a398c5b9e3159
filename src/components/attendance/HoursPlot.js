// A month's hours as one bar a day. Leave, holidays and missing clock-outs tint their day's column.
import { HOUR } from '@staffroom/functions/domain/days';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, usePalette } from '../../theme';
import { formatDuration } from '../../utils/format';
import { StatusLabel, Text } from '../kit';

const HEIGHT = 88;
const SCALE_STEP = 2 * HOUR;
const LEAST_SCALE = 8 * HOUR;

const MARKS = [
    {
        tone: 'warning',
        label: 'attendance.flags.missingOut',
        holds: ({ flags }) => flags.includes('missingOut'),
    },
    {
        tone: 'success',
        label: 'attendance.month.timeOff',
        holds: ({ kind, leave }) => kind === 'holiday' || leave > 0,
    },
];

const Column = ({ entry, scale }) => {
    const palette = usePalette();
    const tone = MARKS.find(({ holds }) => holds(entry))?.tone;
    const bar = {
        height: Math.max(2, (entry.worked / scale) * HEIGHT),
        backgroundColor: palette[entry.worked > 0 ? 'accent' : (tone ?? 'border')],
    };
    return (
        <View style={[styles.column, tone && { backgroundColor: palette[`${tone}Soft`] }]}>
            <View style={[styles.bar, bar]} />
        </View>
    );
};

const HoursPlot = ({ days }) => {
    const { t } = useTranslation();
    const borderColor = usePalette().border;
    const longest = Math.max(...days.map(({ worked }) => worked));
    const scale = Math.max(LEAST_SCALE, Math.ceil(longest / SCALE_STEP) * SCALE_STEP);
    const marks = MARKS.filter(({ holds }) => days.some(holds));
    const weekStarts = days.map((_, index) => index).filter((index) => index % 7 === 0);
    return (
        <View
            accessible
            role="img"
            aria-label={t('attendance.month.plot', { longest: formatDuration(longest) })}
            style={styles.plot}
        >
            <View style={styles.area}>
                <View style={[styles.grid, { borderColor }]} />
                <View style={styles.columns}>
                    {days.map((entry) => (
                        <Column key={entry.day} entry={entry} scale={scale} />
                    ))}
                </View>
                <View style={styles.dates}>
                    {weekStarts.map((index) => (
                        <Text
                            key={index}
                            variant="caption"
                            style={[styles.date, { left: `${(index / days.length) * 100}%` }]}
                        >
                            {index + 1}
                        </Text>
                    ))}
                </View>
                <View style={styles.legend}>
                    {marks.map(({ tone, label }) => (
                        <StatusLabel key={tone} tone={tone} label={t(label)} />
                    ))}
                </View>
            </View>
            <View style={styles.axis}>
                {[scale, scale / 2].map((level) => (
                    <Text key={level} variant="caption" tabular style={styles.level}>
                        {formatDuration(level)}
                    </Text>
                ))}
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    plot: {
        flexDirection: 'row',
        gap: spacing.sm,
        padding: spacing.lg,
        paddingTop: spacing.xl,
        paddingBottom: spacing.md,
    },
    area: { flex: 1 },
    grid: {
        position: 'absolute',
        width: '100%',
        height: HEIGHT / 2,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderBottomWidth: StyleSheet.hairlineWidth,
    },
    columns: { height: HEIGHT, flexDirection: 'row', gap: 2 },
    column: { flex: 1, justifyContent: 'flex-end' },
    bar: { borderTopLeftRadius: 2, borderTopRightRadius: 2 },
    dates: { height: spacing.xl },
    date: { position: 'absolute', top: spacing.xs },
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
    axis: { marginTop: -spacing.sm },
    level: { height: HEIGHT / 2, textAlign: 'right' },
});

export default HoursPlot;

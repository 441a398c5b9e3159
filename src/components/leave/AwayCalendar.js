// A month in which each day shows how many people are away. Tapping a day picks it, or lets it go.
import { dayOfMonth, monthOf } from '@staffroom/functions/domain/days';
import { awayOn } from '@staffroom/functions/domain/leave/absences';
import { daysOfWeek, weekStartsOf } from '@staffroom/functions/domain/timesheets/week';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/session';
import { corners, sizes, spacing, usePalette } from '../../theme';
import { formatDay, joinFacts } from '../../utils/format';
import { Dot, Tappable, Text } from '../kit';

const MOST_DOTS = 3;

const DayCell = ({ date, workday, count, isToday, isPicked, onPick }) => {
    const { t } = useTranslation();
    const palette = usePalette();
    const isOff = workday.kind !== 'working';
    return (
        <Tappable
            role="checkbox"
            aria-checked={isPicked}
            aria-label={joinFacts(formatDay(date, 'full'), workday.holiday, t('leave.out.count', { count }))}
            onPress={() => onPick(isPicked ? null : date)}
            style={styles.column}
        >
            <View
                style={[
                    styles.day,
                    isOff && { backgroundColor: palette.neutralSoft },
                    isToday && { borderColor: palette.accent },
                    isPicked && { backgroundColor: palette.accent },
                ]}
            >
                <Text variant={isOff ? 'detail' : 'strong'} tone={isPicked ? 'onAccent' : undefined} tabular>
                    {dayOfMonth(date)}
                </Text>
                <View style={styles.dots}>
                    {Array.from({ length: Math.min(count, MOST_DOTS) }, (_, index) => (
                        <Dot key={index} tone={isPicked ? 'onAccent' : 'accent'} style={styles.dot} />
                    ))}
                </View>
            </View>
        </Tappable>
    );
};

/** `workdays` is the viewer's own work calendar, whose days off are shaded. */
const AwayCalendar = ({ month, away, workdays, picked, onPick }) => {
    const today = useToday();
    const weeks = weekStartsOf(month).map(daysOfWeek);
    const drawDay = (date) =>
        monthOf(date) === month ? (
            <DayCell
                key={date}
                date={date}
                workday={workdays[date]}
                count={awayOn(away, date).length}
                isToday={date === today}
                isPicked={date === picked}
                onPick={onPick}
            />
        ) : (
            <View key={date} style={styles.column} />
        );
    return (
        <View style={styles.month}>
            <View aria-hidden style={[styles.week, styles.names]}>
                {weeks[0].map((date) => (
                    <Text key={date} variant="caption" centered style={styles.column}>
                        {formatDay(date, 'weekdayNarrow')}
                    </Text>
                ))}
            </View>
            {weeks.map((week) => (
                <View key={week[0]} style={styles.week}>
                    {week.map(drawDay)}
                </View>
            ))}
        </View>
    );
};

const styles = StyleSheet.create({
    month: { padding: spacing.xs },
    week: { flexDirection: 'row' },
    names: { paddingVertical: spacing.sm },
    column: { flex: 1, padding: 1, borderRadius: corners.md },
    day: {
        minHeight: sizes.target,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        borderRadius: corners.md,
        borderWidth: 1,
        borderColor: 'transparent',
    },
    dots: { height: 6, flexDirection: 'row', gap: 2 },
    dot: { width: 6, height: 6 },
});

export default AwayCalendar;

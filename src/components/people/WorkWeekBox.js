// Picks the days of a work week, where 0 is Sunday.
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { corners, sizes, usePalette } from '../../theme';
import { formatWeekday } from '../../utils/format';
import { Labelled, Tappable, Text } from '../kit';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

// A narrower phone has no room for seven targets in one row.
const WIDE_ENOUGH = 360;

const WorkWeekBox = ({ value, onChange, ...field }) => {
    const palette = usePalette();
    const share = useWindowDimensions().width < WIDE_ENOUGH ? styles.fiveInRow : styles.sevenInRow;
    const on = { backgroundColor: palette.accent, borderColor: palette.accent };
    const off = { backgroundColor: palette.surface, borderColor: palette.inputBorder };
    const toggle = (weekday, isOn) =>
        onChange(isOn ? value.filter((each) => each !== weekday) : [...value, weekday].sort());
    return (
        <Labelled {...field}>
            <View role="group" aria-label={field.label} style={styles.week}>
                {WEEKDAYS.map((weekday) => {
                    const isOn = value.includes(weekday);
                    return (
                        <Tappable
                            key={weekday}
                            role="checkbox"
                            aria-checked={isOn}
                            aria-label={formatWeekday(weekday, 'weekdayLong')}
                            onPress={() => toggle(weekday, isOn)}
                            style={[styles.day, share, isOn ? on : off]}
                        >
                            <Text
                                variant="label"
                                tone={isOn ? 'onAccent' : 'muted'}
                                maxFontSizeMultiplier={1.15}
                                numberOfLines={1}
                            >
                                {formatWeekday(weekday)}
                            </Text>
                        </Tappable>
                    );
                })}
            </View>
        </Labelled>
    );
};

const styles = StyleSheet.create({
    week: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
    sevenInRow: { flex: 1 },
    fiveInRow: { width: '19%' },
    day: {
        minHeight: sizes.target,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: corners.md,
        borderWidth: 1,
    },
});

export default WorkWeekBox;

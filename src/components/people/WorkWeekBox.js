// Picks the days of a work week, where 0 is Sunday.
import { StyleSheet, View } from 'react-native';
import { corners, sizes, usePalette } from '../../theme';
import { formatWeekday } from '../../utils/format';
import { Labelled, Tappable, Text } from '../kit';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

const WorkWeekBox = ({ value, onChange, ...field }) => {
    const palette = usePalette();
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
                            style={[styles.day, isOn ? on : off]}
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
    week: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
    day: {
        flexGrow: 1,
        flexBasis: sizes.target,
        maxWidth: 56,
        minHeight: sizes.target,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: corners.md,
        borderWidth: 1,
    },
});

export default WorkWeekBox;

// The grid's days, with a mark on today, holidays and leave.
import { dayOfMonth } from '@staffroom/functions/domain/days';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/session';
import { spacing } from '../../theme';
import { formatDay } from '../../utils/format';
import { Icon, Text } from '../kit';
import { timeOffOn } from './DaysOff';
import GridBand from './GridBand';

const DayHeader = ({ days }) => {
    const today = useToday();
    const renderDay = (facts) => {
        const { day, kind } = facts;
        const usualTone = kind === 'restDay' ? 'faint' : 'text';
        const timeOff = timeOffOn(facts);
        return (
            <View style={styles.day}>
                <Text variant="caption" tone={day === today ? 'accent' : 'faint'} numberOfLines={1}>
                    {formatDay(day, 'weekday')}
                </Text>
                <View style={styles.date}>
                    <Text variant="strong" tone={day === today ? 'accent' : usualTone} tabular>
                        {dayOfMonth(day)}
                    </Text>
                    {timeOff ? <Icon name={timeOff.icon} size={14} tone="accent" /> : null}
                </View>
            </View>
        );
    };
    return <GridBand days={days} renderDay={renderDay} />;
};

const styles = StyleSheet.create({
    day: { alignItems: 'center', paddingTop: spacing.sm },
    date: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});

export default DayHeader;

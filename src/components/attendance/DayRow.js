// One day of the month: its number over its weekday, what happened, and the hours.
import { dayOfMonth } from '@staffroom/functions/domain/days';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { occasionText, spanText } from '../../utils/attendanceText';
import { formatDay, formatDuration, joinFacts } from '../../utils/format';
import { ListRow, Text } from '../kit';
import FlagLabels from './FlagLabels';

const DayRow = ({ entry, employeeId, onPress }) => {
    const { t } = useTranslation();
    const { day, shifts, worked, running, flags, isAbsent, kind } = entry;
    const unattended = (isAbsent && 'absent') || (kind === 'restDay' ? 'restDay' : 'noEvents');
    const words =
        shifts.length > 0
            ? {
                  title: spanText(shifts, day),
                  subtitle: joinFacts(
                      shifts.length > 1 && t('attendance.day.shiftCount', { count: shifts.length }),
                      occasionText(entry),
                  ),
                  value: formatDuration(worked + running),
              }
            : {
                  title: occasionText(entry) ?? t(`attendance.day.${unattended}`),
                  tone: isAbsent ? 'danger' : 'faint',
              };
    return (
        <ListRow
            leading={
                <View style={styles.date}>
                    <Text variant="title" tabular>
                        {dayOfMonth(day)}
                    </Text>
                    <Text variant="caption">{formatDay(day, 'weekday')}</Text>
                </View>
            }
            below={<FlagLabels flags={flags} employeeId={employeeId} />}
            chevron={false}
            onPress={onPress}
            {...words}
        />
    );
};

const styles = StyleSheet.create({
    date: { minWidth: 34, alignItems: 'center' },
});

export default DayRow;

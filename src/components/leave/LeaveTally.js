// What the picked dates cost, which days were skipped and why, and the balance afterwards.
import { weekdayOf } from '@staffroom/functions/domain/days';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { formatDay, formatWeekday } from '../../utils/format';
import { ListRow, Panel, Text } from '../kit';
import { formatDayCount } from './format';

export const SkippedDays = ({ skipped: { restDays, holidays } }) => {
    const { t } = useTranslation();
    if (restDays.length + holidays.length === 0) {
        return null;
    }
    const weekdays = [...new Set(restDays.map(weekdayOf))].map((weekday) => formatWeekday(weekday));
    return (
        <Panel title={t('leave.form.skipped')}>
            {restDays.length > 0 ? (
                <ListRow
                    title={t('leave.form.restDays', { count: restDays.length })}
                    value={weekdays.join(', ')}
                />
            ) : null}
            {holidays.map(({ date, name }) => (
                <ListRow key={date} title={name} value={formatDay(date, 'withWeekday')} />
            ))}
        </Panel>
    );
};

export const LeaveTally = ({ days, balances = [] }) => {
    const { t } = useTranslation();
    const afterwards = balances
        .filter(({ uncapped }) => !uncapped)
        .map(({ left, year }) => t('leave.form.leftAfter', { count: left, year }));
    return (
        <View role="status" aria-live="polite" style={styles.tally}>
            <Text variant="title" tabular>
                {formatDayCount(days)}
            </Text>
            <Text variant="detail" style={styles.afterwards}>
                {afterwards.join('\n')}
            </Text>
        </View>
    );
};

const styles = StyleSheet.create({
    tally: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    afterwards: { flex: 1, textAlign: 'right' },
});

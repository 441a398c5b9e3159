// Today's status, and the time worked as it runs.
import { presenceOf } from '@staffroom/functions/domain/attendance/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/session';
import { useNow } from '../../hooks/time';
import { spacing } from '../../theme';
import { spanText } from '../../utils/attendanceText';
import { formatDay, formatDuration, joinFacts } from '../../utils/format';
import { Text } from '../kit';
import PresenceLabel from './PresenceLabel';

const TICK = 10_000;

const detailOf = ({ status, shifts }, { clock, today, t }) => {
    const last = shifts.at(-1);
    switch (status) {
        case 'in':
            return joinFacts(
                spanText([last], today),
                last.in.offsite ? t('attendance.flags.offsite') : last.in.siteName,
            );
        case 'out':
            return joinFacts(
                spanText(shifts, today),
                last.out.unconfirmed && t('attendance.flags.unconfirmed'),
            );
        case 'missingOut':
            return t('attendance.today.forgotten', { day: formatDay(clock.day, 'withWeekday') });
        default:
            return t('attendance.today.notStarted');
    }
};

const TodaySummary = ({ clock }) => {
    const { t } = useTranslation();
    const today = useToday();
    const presence = presenceOf(clock, { today, now: useNow(TICK) });
    const worked = formatDuration(presence.worked);
    const isOvernight = presence.status === 'in' && clock.day < today;
    const workedLabel = t(isOvernight ? 'attendance.worked' : 'attendance.today.worked');
    return (
        <View style={styles.summary}>
            <View style={styles.status}>
                <PresenceLabel status={presence.status} />
                <Text variant="detail">{detailOf(presence, { clock, today, t })}</Text>
            </View>
            {presence.status === 'missingOut' ? null : (
                <View accessible role="group" aria-label={`${workedLabel}: ${worked}`} style={styles.worked}>
                    <Text variant="figure">{worked}</Text>
                    <Text variant="caption">{workedLabel}</Text>
                </View>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    status: { flex: 1, gap: spacing.xs },
    worked: { alignItems: 'flex-end' },
});

export default TodaySummary;

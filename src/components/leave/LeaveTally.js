// What the picked dates cost, and the balance afterwards.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { formatDayCount } from '../../utils/leaveText';
import { Text } from '../kit';

const LeaveTally = ({ days, balances = [] }) => {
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

export default LeaveTally;

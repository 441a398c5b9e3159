// A notification in the list, bold and dotted until it is read.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatTime } from '../../utils/format';
import { Dot, ListRow, Text } from '../kit';

const TOPIC_ICONS = {
    approvals: 'checkbox-marked-circle-outline',
    attendance: 'clock-outline',
    leave: 'calendar-heart-outline',
    payslips: 'wallet-outline',
    people: 'account-outline',
    profile: 'account-circle-outline',
    security: 'shield-lock-outline',
    timesheets: 'table-clock',
    updates: 'bullhorn-outline',
};

// Without it, a sentence that begins with an Arabic or Hebrew name would be laid out from the right.
const LEFT_TO_RIGHT_MARK = '\u200e';

const NotificationRow = ({ notification: { kind, title, createdAt, readAt }, onPress }) => {
    const { t } = useTranslation();
    return (
        <ListRow
            icon={TOPIC_ICONS[kind.split('.')[0]] ?? 'bell-outline'}
            title={<Text style={!readAt && styles.unread}>{LEFT_TO_RIGHT_MARK + title}</Text>}
            subtitle={formatTime(createdAt)}
            lines={4}
            trailing={readAt ? null : <Dot label={t('common.unread')} />}
            chevron={false}
            onPress={onPress}
        />
    );
};

const styles = StyleSheet.create({
    unread: { fontWeight: '600' },
});

export default NotificationRow;

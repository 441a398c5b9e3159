// Under a message that failed: why, and what can be done about it.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { refusalText } from '../../i18n/refusalText';
import { Button, Text } from '../kit';

const FailedActions = ({ failure, onRetry, onDelete }) => {
    const { t } = useTranslation();
    return (
        <View style={styles.actions}>
            {failure === 'serverFailed' ? null : (
                <Text role="alert" variant="caption" tone="danger" style={styles.reason}>
                    {refusalText({ code: failure })}
                </Text>
            )}
            <Button compact variant="quiet" label={t('common.delete')} onPress={onDelete} />
            <Button compact variant="quiet" icon="refresh" label={t('common.retry')} onPress={onRetry} />
        </View>
    );
};

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
    reason: { flex: 1, textAlign: 'right' },
});

export default FailedActions;

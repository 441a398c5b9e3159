// A status, as a dot and a word.
import { StyleSheet, View } from 'react-native';
import Dot from './Dot';
import Text from './Text';

const StatusLabel = ({ label, tone = 'neutral' }) => (
    <View style={styles.status}>
        <Dot tone={tone} />
        <Text variant="detail" tone={tone} style={styles.word}>
            {label}
        </Text>
    </View>
);

const styles = StyleSheet.create({
    status: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
    word: { fontWeight: '500', flexShrink: 1 },
});

export default StatusLabel;

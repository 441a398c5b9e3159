// A labelled line across a thread: a new day, or where the unread messages begin.
import { StyleSheet, View } from 'react-native';
import { spacing, usePalette } from '../../theme';
import { Text } from '../kit';

const ThreadSeparator = ({ label, accented }) => {
    const line = [styles.line, { backgroundColor: usePalette()[accented ? 'accent' : 'border'] }];
    return (
        <View style={styles.separator}>
            <View style={line} />
            <Text role="heading" aria-level={2} variant="label" tone={accented ? 'accent' : 'muted'}>
                {label}
            </Text>
            <View style={line} />
        </View>
    );
};

const styles = StyleSheet.create({
    separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingTop: spacing.md },
    line: { flex: 1, height: StyleSheet.hairlineWidth },
});

export default ThreadSeparator;

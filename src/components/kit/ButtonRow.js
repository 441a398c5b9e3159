// Buttons side by side, sharing the width equally.
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

const ButtonRow = ({ children }) => (
    <View style={styles.row}>
        {Children.toArray(children).map((child) => (
            <View key={child.key} style={styles.share}>
                {child}
            </View>
        ))}
    </View>
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md },
    share: { flex: 1 },
});

export default ButtonRow;

// Buttons side by side, equal in width and, when a label wraps, in height.
import { Children, cloneElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

const ButtonRow = ({ children }) => (
    <View style={styles.row}>
        {Children.toArray(children).map((child) => (
            <View key={child.key} style={styles.share}>
                {cloneElement(child, { style: [child.props.style, styles.button] })}
            </View>
        ))}
    </View>
);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md },
    share: { flex: 1 },
    button: { flexGrow: 1 },
});

export default ButtonRow;

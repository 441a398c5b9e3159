// A small mark. Give it a label where no word beside it says the same.
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme';

const Dot = ({ tone = 'accent', label, style }) => (
    <View
        role={label ? 'img' : undefined}
        aria-label={label}
        style={[styles.dot, { backgroundColor: usePalette()[tone] }, style]}
    />
);

const styles = StyleSheet.create({
    dot: { width: 8, height: 8, borderRadius: 4 },
});

export default Dot;

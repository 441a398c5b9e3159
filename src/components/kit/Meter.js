// A bar that is filled to a `fraction` between 0 and 1.
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme';

const Meter = ({ label, fraction }) => {
    const palette = usePalette();
    const percent = Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.bar, { backgroundColor: palette.sunken }]}
        >
            <View style={[styles.bar, { width: `${percent}%`, backgroundColor: palette.accent }]} />
        </View>
    );
};

const styles = StyleSheet.create({
    bar: { height: 6, borderRadius: 3 },
});

export default Meter;

// A control with its label above, and its error or hint below.
import { StyleSheet, View } from 'react-native';
import Text from './Text';
import { useSpoken } from './useSpoken';

const Labelled = ({ ref, label, hint, error, style, children }) => {
    useSpoken(error);
    return (
        <View ref={ref} style={[styles.field, style]}>
            {label ? <Text variant="label">{label}</Text> : null}
            {children}
            {error ? (
                <Text role="alert" variant="detail" tone="danger">
                    {error}
                </Text>
            ) : null}
            {hint && !error ? <Text variant="caption">{hint}</Text> : null}
        </View>
    );
};

const styles = StyleSheet.create({
    field: { gap: 6 },
});

export default Labelled;

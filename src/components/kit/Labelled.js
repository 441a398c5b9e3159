// A control with its label above, and its error or hint below.
import { StyleSheet, View } from 'react-native';
import Text from './Text';

const Labelled = ({ label, hint, error, style, children }) => (
    <View style={[styles.field, style]}>
        {label ? <Text variant="label">{label}</Text> : null}
        {children}
        {error ? (
            <Text role="alert" aria-live="polite" variant="detail" tone="danger">
                {error}
            </Text>
        ) : null}
        {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
);

const styles = StyleSheet.create({
    field: { gap: 6 },
});

export default Labelled;

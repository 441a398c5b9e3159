// A key or recovery code, in letters that are hard to mistake for one another.
import { Platform, StyleSheet } from 'react-native';
import { Text } from '../kit';

const CodeText = ({ style, ...props }) => (
    <Text selectable centered style={[styles.code, style]} {...props} />
);

const styles = StyleSheet.create({
    code: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }), lineHeight: 26 },
});

export default CodeText;

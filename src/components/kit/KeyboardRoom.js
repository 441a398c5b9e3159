// Makes room for the keyboard. An edge-to-edge window, like a modal, is not resized by the system.
// Safe areas are measured within that room, so no space is kept for a home bar that the keyboard covers.
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

const KeyboardRoom = ({ initialMetrics, children }) => (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaProvider initialMetrics={initialMetrics}>{children}</SafeAreaProvider>
    </KeyboardAvoidingView>
);

const styles = StyleSheet.create({
    fill: { flex: 1 },
});

export default KeyboardRoom;

// Makes room for the keyboard. An edge-to-edge window, like a modal, is not resized by the system.
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

const KeyboardRoom = ({ style, children }) => (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, style]}>
        {children}
    </KeyboardAvoidingView>
);

const styles = StyleSheet.create({
    fill: { flex: 1 },
});

export default KeyboardRoom;

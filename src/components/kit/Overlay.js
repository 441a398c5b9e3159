// A layer over the whole screen, which Android's back button closes.
// One inside another shares its Modal: when two nested Modals close together, iOS can dismiss only the
// inner one and leave the outer one over the app.
import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import KeyboardRoom from './KeyboardRoom';
import Toasts from './Toasts';

const SetCover = createContext(null);

const Overlay = ({ label, onClose, children }) => {
    const isFocused = useIsFocused();
    const setCoverBelow = useContext(SetCover);
    // `{ close }` while another overlay lies over this one.
    const [cover, setCover] = useState(null);
    const closeTopmost = () => (cover ? cover.close() : onClose());

    const close = useEffectEvent(closeTopmost);
    useEffect(() => {
        setCoverBelow?.({ close: () => close() });
        return () => setCoverBelow?.(null);
    }, [setCoverBelow]);

    // A keyboard that is already open belongs to a field underneath.
    useEffect(() => {
        if (Keyboard.isVisible()) {
            Keyboard.dismiss();
        }
    }, []);

    const layer = (
        <SetCover value={setCover}>
            <View aria-hidden={Boolean(cover)} collapsable={false} style={styles.fill}>
                {children}
            </View>
        </SetCover>
    );
    if (setCoverBelow) {
        return (
            <Portal>
                <View role="dialog" aria-label={label} style={styles.fill}>
                    {layer}
                </View>
            </Portal>
        );
    }
    // A Modal would also cover a screen that an alert or a sign-in request opens, so it steps aside.
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            visible={isFocused}
            animationType="fade"
            aria-label={label}
            onRequestClose={closeTopmost}
        >
            <KeyboardRoom>
                <Portal.Host>{layer}</Portal.Host>
                <Toasts overSheet />
            </KeyboardRoom>
        </Modal>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
});

export default Overlay;

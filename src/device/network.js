// Whether the phone has a connection.
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export const network = {
    watch: (onChange) => {
        // By default NetInfo would keep probing a third party's address.
        NetInfo.configure({ reachabilityShouldRun: () => false });
        const stopListening = NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
        // iOS does not report a change that happened while the app was in the background.
        const resuming = AppState.addEventListener(
            'change',
            (state) => state === 'active' && NetInfo.refresh(),
        );
        return () => {
            stopListening();
            resuming.remove();
        };
    },
};

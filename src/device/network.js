// Whether the phone has a connection.
import NetInfo from '@react-native-community/netinfo';

export const network = {
    watch: (onChange) => {
        // By default NetInfo would keep probing a third party's address.
        NetInfo.configure({ reachabilityShouldRun: () => false });
        return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
    },
};
